import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '@/contract/rules/portTime';
import { useServerNow } from '@/src/hooks/useServerNow';
import { Badge } from '../content/Badge';

const STALE_AFTER_MS = 15 * MINUTE_MS;

export function isStale(observedAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(observedAt) > STALE_AFTER_MS;
}

/** Appears once the source's observation is more than 15 minutes old by the server's clock. */
export function StaleLabel({ observedAt }: { observedAt: string | null | undefined }) {
  const { t } = useTranslation();
  const now = useServerNow();
  if (!observedAt || !isStale(observedAt, now)) return null;
  return <Badge tone="warning" icon="time-outline" label={t('common.stale')} />;
}
