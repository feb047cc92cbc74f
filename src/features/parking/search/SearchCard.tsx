import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Divider, Icon, SelectField, type Option } from '@/src/components/common';
import { useTruckOptions } from '@/src/hooks/useTruckOptions';
import { StayPicker } from '../stay/StayPicker';
import type { CurrentSearch } from '../useParkingSearch';

interface FilterSelectProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function FilterSelect<Value extends string>(props: FilterSelectProps<Value>) {
  const { label, options, value } = props;
  return (
    <SelectField {...props} className="flex-1">
      <View className="px-3 py-2.5">
        <View className="flex-row items-center justify-between">
          <AppText variant="caption" color="secondary" className="shrink">
            {label}
          </AppText>
          <Icon name="chevron-down" size={16} color="primary" />
        </View>
        <AppText variant="bodyStrong">
          {options.find((option) => option.value === value)?.label}
        </AppText>
      </View>
    </SelectField>
  );
}

export function SearchCard({ search }: { search: CurrentSearch }) {
  const { t } = useTranslation();
  const { equipmentOptions, powerOptions } = useTruckOptions();
  const { stay, preset, truck, changeSearch } = search;
  return (
    <Card isPadded={false} isHighlighted>
      <StayPicker
        stay={stay}
        preset={preset}
        onChange={(stayChoice) => changeSearch({ stayChoice })}
      />
      <Divider />
      <View className="flex-row">
        <FilterSelect
          label={t('truck.equipmentLabel')}
          options={equipmentOptions}
          value={truck.equipment}
          onChange={(equipment) => changeSearch({ equipment })}
        />
        <View className="w-px bg-border" />
        <FilterSelect
          label={t('truck.powerLabel')}
          options={powerOptions}
          value={truck.power}
          onChange={(power) => changeSearch({ power })}
        />
      </View>
    </Card>
  );
}
