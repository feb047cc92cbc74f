import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addCalendarDays, MINUTE_MS, toPortDate } from '@/contract/rules/portTime';
import { AppText, Icon } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';
import { usePort } from '@/src/hooks/usePort';
import { useServerNow } from '@/src/hooks/useServerNow';
import type { StayParams } from '@/src/navigation/routes';

function StayBoundary({ label, instant }: { label: string; instant: string }) {
  const { t } = useTranslation();
  const { formatDate, formatInstant } = useFormat();
  const { timeZone } = usePort();
  const today = toPortDate(useServerNow(MINUTE_MS), timeZone);
  const date = toPortDate(new Date(instant), timeZone);

  function formatDay(): string {
    if (date === today) return t('parking.stay.today');
    if (date === addCalendarDays(today, 1)) return t('parking.stay.tomorrow');
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'date' : 'fullDate');
  }

  return (
    <View className="flex-1">
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <AppText variant="title">{formatInstant(instant, 'time')}</AppText>
        <AppText variant="caption" color="label">
          {formatDay()}
        </AppText>
      </View>
    </View>
  );
}

interface StaySummaryProps {
  stay: StayParams;
  /** Shows a chevron, for a summary that opens the editor. */
  isEditable?: boolean;
}

/** Arrival and departure side by side, as a row of an unpadded card. */
export function StaySummary({ stay, isEditable = false }: StaySummaryProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <View className="gap-1.5 px-3 py-2.5">
      <View className="flex-row gap-6">
        <StayBoundary label={t('parking.stay.arrive')} instant={stay.start} />
        <StayBoundary label={t('parking.stay.depart')} instant={stay.end} />
      </View>
      {stay.freq && stay.until ? (
        <View className="flex-row items-center gap-1.5">
          <Icon name="repeat" size={16} color="primary" />
          <AppText variant="captionStrong" color="primary" className="flex-1">
            {t(`parking.stay.repeats.${stay.freq}`, { date: formatDate(stay.until, 'fullDate') })}
          </AppText>
        </View>
      ) : null}
      {isEditable && (
        <View className="absolute right-3 top-2.5">
          <Icon name="chevron-down" size={16} color="primary" />
        </View>
      )}
    </View>
  );
}
