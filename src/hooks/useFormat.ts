import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatter, type Formatter } from '@/src/i18n/createFormatter';
import { usePort } from './usePort';
import { useSettings } from './useSettings';

/** Formatters for port time and the user's language and units. */
export function useFormat(): Formatter {
  const { t } = useTranslation();
  const { language, units } = useSettings();
  const { timeZone } = usePort();
  return useMemo(
    () => createFormatter(t, { language, timeZone }, units),
    [t, language, timeZone, units],
  );
}
