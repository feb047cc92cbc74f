import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/src/hooks/useFormat';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useServerNow } from '@/src/hooks/useServerNow';
import { useAppSelector } from '@/src/store/hooks';
import { selectClockOffsetMs } from '@/src/store/serverClockSlice';
import { AppText } from '../content/AppText';
import { Icon } from '../content/Icon';

/** `fetchedAt` is when the displayed data arrived, in epoch milliseconds on the phone's clock. */
export function OfflineBanner({ fetchedAt }: { fetchedAt?: number }) {
  const { t } = useTranslation();
  const { formatRecentInstant } = useFormat();
  const isOffline = useIsOffline();
  const now = useServerNow();
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  if (!isOffline) return null;

  const time = fetchedAt && formatRecentInstant(new Date(fetchedAt + clockOffsetMs), now);
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-warning-tint px-4 py-2"
    >
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <AppText variant="captionStrong" color="warning" className="shrink">
        {time ? t('common.offlineUpdated', { time }) : t('common.offline')}
      </AppText>
    </View>
  );
}
