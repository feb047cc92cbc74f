import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isFieldErrorCode } from '@/contract/errors';
import type { EquipmentSize } from '@/contract/primitives';
import { MAX_FLEET_TRUCKS } from '@/contract/zones';
import { useGetRosterQuery } from '@/src/api/fleet';
import { AppText, Button, Field, QueryState, Section, Sheet } from '@/src/components/common';
import { TruckSheet } from '../editors/TruckSheet';
import { SelectedTruck } from './SelectedTruck';
import { deselectTrucks, selectTrucks, type FleetTruck } from './selection';
import { TruckChecklist } from './TruckChecklist';

interface FleetTruckPickerProps {
  /** The checkout's `trucks`. */
  value: FleetTruck[];
  onChange: (trucks: FleetTruck[]) => void;
  /** The sizes that the zone takes. */
  sizes: readonly EquipmentSize[];
  /** The form's `formState.errors.trucks`. */
  errors?: FieldErrors<{ trucks: FleetTruck[] }>['trucks'];
  /** The `details` of a `plate_overlap` refusal. */
  overlap?: { plate: string; orderNo: string };
}

/** A checkout section in which a dispatcher chooses trucks and gives each a driver and a reference. */
export function FleetTruckPicker({
  value,
  onChange,
  sizes,
  errors,
  overlap,
}: FleetTruckPickerProps) {
  const { t } = useTranslation();
  const query = useGetRosterQuery();
  const [isChecklistOpen, setIsChecklistOpen] = useState(false);
  const [isNewTruckOpen, setIsNewTruckOpen] = useState(false);
  const drivers = query.currentData?.drivers ?? [];
  const isRosterEmpty = query.currentData?.trucks.length === 0;

  function translateError(error: { message?: string } | undefined): string | undefined {
    const code = error?.message ?? '';
    return error && t(`fieldErrors.${isFieldErrorCode(code) ? code : 'invalid'}`);
  }

  function getTruckError({ plate, equipment }: FleetTruck, index: number): string | undefined {
    if (equipment && !sizes.includes(equipment)) return t('fleet.picker.sizeNotTaken');
    if (plate === overlap?.plate) return t('fleet.picker.overlap', { orderNo: overlap.orderNo });
    return translateError(errors?.[index]?.plate ?? errors?.[index]?.equipment);
  }

  return (
    <View>
      <Section
        title={t('fleet.trucks.label')}
        trailing={
          <AppText variant="caption" color="secondary">
            {t('fleet.picker.count', { count: value.length, max: MAX_FLEET_TRUCKS })}
          </AppText>
        }
      >
        {value.length === 0 && (
          <Field hint={t('fleet.picker.empty')} error={errors && t('fleet.picker.required')} />
        )}
        {value.map((truck, index) => (
          <SelectedTruck
            key={truck.plate}
            truck={truck}
            drivers={drivers}
            errors={{
              truck: getTruckError(truck, index),
              driverName: translateError(errors?.[index]?.driverName),
              reference: translateError(errors?.[index]?.reference),
            }}
            onChange={(editedTruck) =>
              onChange(value.map((item) => (item === truck ? editedTruck : item)))
            }
            onRemove={() => onChange(deselectTrucks(value, [truck]))}
          />
        ))}
        <View className="flex-row flex-wrap gap-2">
          {!isRosterEmpty && (
            <Button
              variant="tinted"
              className="grow"
              label={t('fleet.picker.choose')}
              onPress={() => setIsChecklistOpen(true)}
            />
          )}
          <Button
            variant={isRosterEmpty ? 'tinted' : 'outlined'}
            className="grow"
            label={t('fleet.trucks.add')}
            isDisabled={value.length >= MAX_FLEET_TRUCKS}
            onPress={() => setIsNewTruckOpen(true)}
          />
        </View>
      </Section>
      <Sheet
        title={t('fleet.picker.sheetTitle')}
        isOpen={isChecklistOpen}
        onClose={() => setIsChecklistOpen(false)}
      >
        <QueryState query={query}>
          {({ trucks }) => (
            <TruckChecklist
              trucks={trucks}
              sizes={sizes}
              selection={value}
              onChange={onChange}
              onDone={() => setIsChecklistOpen(false)}
            />
          )}
        </QueryState>
      </Sheet>
      <TruckSheet
        drivers={drivers}
        sizes={sizes}
        isOpen={isNewTruckOpen}
        onClose={() => setIsNewTruckOpen(false)}
        onSaved={(truck) => onChange(selectTrucks(value, [truck]))}
      />
    </View>
  );
}
