import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RosterDriver } from '@/contract/fleet';
import { IconButton, MenuRow } from '@/src/components/common';
import { useDevice } from '@/src/device/DeviceContext';
import { useToast } from '@/src/providers/ToastProvider';
import { formatPhone } from '../formatPhone';

export function DriverRow({
  driver: { name, phone },
  onPress,
}: {
  driver: RosterDriver;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { openUrl } = useDevice();
  const { showToast } = useToast();
  return (
    <View className="flex-row items-center pl-4">
      <View className={`rounded-full ${phone ? 'bg-primary-tint' : 'bg-muted'}`}>
        <IconButton
          icon="call-outline"
          color="primary"
          label={t('fleet.drivers.call', { name })}
          isDisabled={!phone}
          onPress={() =>
            openUrl(`tel:${phone}`).catch(() => showToast(t('fleet.drivers.cannotCall'), 'danger'))
          }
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
