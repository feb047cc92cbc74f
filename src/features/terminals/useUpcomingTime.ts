import { DAY_MS, HOUR_MS } from '@/contract/rules/portTime';
import { useFormat } from '@/src/hooks/useFormat';
import { useServerNow } from '@/src/hooks/useServerNow';

// Long enough to span a night between two shifts, and too short to be read as the wrong day.
const TIME_ONLY_WITHIN_MS = 16 * HOUR_MS;
const WEEKDAY_WITHIN_MS = 6 * DAY_MS;

/** Returns a formatter for a future instant: "07:00", "Mon 07:00" or "Mon, Jun 28, 07:00". */
export function useUpcomingTime(): (instant: string) => string {
  const { formatInstant } = useFormat();
  const now = useServerNow();
  return (instant) => {
    const remainingMs = Date.parse(instant) - now.getTime();
    if (remainingMs > WEEKDAY_WITHIN_MS) return formatInstant(instant, 'dateTime');
    const time = formatInstant(instant, 'time');
    return remainingMs > TIME_ONLY_WITHIN_MS
      ? `${formatInstant(instant, 'weekday')} ${time}`
      : time;
  };
}
