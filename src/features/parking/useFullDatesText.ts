import { useTranslation } from 'react-i18next';
import { useFormat } from '@/src/hooks/useFormat';

/** Returns a function that names the full dates of a series in a sentence. */
export function useFullDatesText(): (fullDates: string[]) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (fullDates) =>
    t('parking.fullDates', {
      dates: fullDates.map((date) => formatDate(date, 'monthDay')).join(', '),
    });
}
