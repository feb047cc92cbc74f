import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RosterDriver } from '@/contract/fleet';
import { IconButton, MenuRow } from '@/src/components/common';
import { useExternalApps } from '@/src/hooks/useExternalApps';
import { formatPhone } from '@/src/i18n/formatPhone';

export function DriverRow({
  driver: { name, phone },
  onPress,
}: {
  driver: RosterDriver;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { callPhone } = useExternalApps();
  return (
    <View className="flex-row items-center pl-4">
      <View className={`rounded-full ${phone ? 'bg-primary-tint' : 'bg-muted'}`}>
        <IconButton
          icon="call-outline"
          color="primary"
          label={t('fleet.drivers.call', { name })}
          isDisabled={!phone}
          onPress={() => phone && callPhone(phone)}
        />
      </View>
      <View className="flex-1">
        <MenuRow
          label={name}
          description={phone ? formatPhone(phone) : t('fleet.drivers.noPhone')}
          onPress={onPress}
        />
      </View>
    </View>
  );
}
