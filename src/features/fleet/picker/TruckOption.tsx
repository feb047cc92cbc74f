import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { RosterTruck } from '@/contract/fleet';
import { AppText, Icon } from '@/src/components/common';
import { describeTruck } from '../describeTruck';

interface TruckOptionProps {
  truck: RosterTruck;
  isSelected: boolean;
  fitsZone: boolean;
  isLimitReached: boolean;
  onToggle: () => void;
}

export function TruckOption({
  truck,
  isSelected,
  fitsZone,
  isLimitReached,
  onToggle,
}: TruckOptionProps) {
  const { t } = useTranslation();
  const isDisabled = !isSelected && (!fitsZone || isLimitReached);
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDisabled}
      className="-mx-4 min-h-14 flex-row items-center gap-3 px-4 py-2 active:bg-muted"
      onPress={onToggle}
    >
      {isSelected ? (
        <Icon name="checkbox" size={24} color="primary" />
      ) : (
        <Icon
          name={fitsZone ? 'square-outline' : 'ban-outline'}
          size={24}
          color={isDisabled ? 'hint' : 'secondary'}
        />
      )}
      <View className="flex-1 gap-0.5">
        <AppText variant="row" color={isDisabled ? 'secondary' : 'foreground'}>
          {truck.plate}
        </AppText>
        <AppText variant="caption" color="secondary">
          {describeTruck(t, truck)}
        </AppText>
        {!fitsZone && (
          <AppText variant="caption" color="warning">
            {t('fleet.picker.sizeNotTaken')}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}
