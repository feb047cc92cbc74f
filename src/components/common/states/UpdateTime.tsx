import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/src/hooks/useFormat';
import { useServerNow } from '@/src/hooks/useServerNow';
import { AppText } from '../content/AppText';
import { StaleLabel } from './StaleLabel';

interface UpdateTimeProps {
  observedAt: string | null | undefined;
  wording?: 'updated' | 'captured';
}

/** When the source observed a value, with the stale label once that is old. */
export function UpdateTime({ observedAt, wording = 'updated' }: UpdateTimeProps) {
  const { t } = useTranslation();
  const { formatRecentInstant } = useFormat();
  const now = useServerNow();
  if (!observedAt) return null;
  return (
    <View className="shrink flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <AppText variant="caption" color="secondary" className="shrink">
        {t(`updateTime.${wording}`, { time: formatRecentInstant(observedAt, now) })}
      </AppText>
      <StaleLabel observedAt={observedAt} />
    </View>
  );
}
