import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HOUR_MS } from '@/contract/rules/portTime';
import { useFormat } from '@/src/hooks/useFormat';
import { useServerNow } from '@/src/hooks/useServerNow';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Names the port's time zone when the phone's differs at `at`, which defaults to now. */
export function PortTimeNote({ at }: { at?: Date | string }) {
  const { t } = useTranslation();
  const now = useServerNow(HOUR_MS);
  const zone = useFormat().formatZoneIfDifferent(at ?? now);
  if (!zone) return null;
  return (
    <View className="flex-row gap-1.5">
      <Icon name="globe-outline" size={16} color="secondary" />
      <AppText variant="caption" color="secondary" className="flex-1">
        {t('common.portTimeNote', { zone })}
      </AppText>
    </View>
  );
}
