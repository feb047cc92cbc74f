import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RosterDriver } from '@/contract/fleet';
import { AppText, Banner, ControlRow, IconButton, TextField } from '@/src/components/common';
import { DriverSuggestions } from '../DriverSuggestions';
import type { FleetTruck } from './selection';

interface SelectedTruckProps {
  truck: FleetTruck;
  drivers: RosterDriver[];
  /** Translated messages. `truck` concerns the whole truck. */
  errors: { truck?: string; driverName?: string; reference?: string };
  onChange: (truck: FleetTruck) => void;
  onRemove: () => void;
}

export function SelectedTruck({ truck, drivers, errors, onChange, onRemove }: SelectedTruckProps) {
  const { t } = useTranslation();
  // Not cleared on blur, which would remove a suggestion before its press is handled.
  const [wasDriverFocused, setWasDriverFocused] = useState(false);
  const { plate, equipment, driverName, reference = '' } = truck;
  const changeDriver = (name: string) => onChange({ ...truck, driverName: name });

  return (
    <View className="gap-2 border-t border-border pb-1">
      <View className="-mb-2 -mr-3 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <AppText variant="row">{plate}</AppText>
          {equipment && (
            <AppText variant="caption" color="secondary">
              {t(`truck.equipment.${equipment}`)}
            </AppText>
          )}
        </View>
        <IconButton
          icon="close"
          color="secondary"
          label={t('fleet.picker.removeTruck', { plate })}
          onPress={onRemove}
        />
      </View>
      {errors.truck ? <Banner tone="danger" message={errors.truck} /> : null}
      <ControlRow>
        <TextField
          kind="name"
          label={t('fleet.picker.driver')}
          aria-label={`${t('fleet.picker.driver')}, ${plate}`}
          value={driverName}
          error={errors.driverName}
          onChange={changeDriver}
          onFocus={() => setWasDriverFocused(true)}
        />
        <TextField
          autoCapitalize="characters"
          autoCorrect={false}
          label={t('fleet.picker.reference')}
          aria-label={`${t('fleet.picker.reference')}, ${plate}`}
          placeholder={t('fleet.picker.optional')}
          value={reference}
          error={errors.reference}
          onChange={(text) => onChange({ ...truck, reference: text })}
        />
      </ControlRow>
      {wasDriverFocused && (
        <DriverSuggestions drivers={drivers} text={driverName} onSelect={changeDriver} />
      )}
    </View>
  );
}
