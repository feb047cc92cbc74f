import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  rosterTruckInputSchema,
  type RosterDriver,
  type RosterTruck,
  type RosterTruckInput,
} from '@/contract/fleet';
import { EQUIPMENT_SIZES, type EquipmentSize } from '@/contract/primitives';
import {
  useCreateRosterTruckMutation,
  useDeleteRosterTruckMutation,
  useUpdateRosterTruckMutation,
} from '@/src/api/fleet';
import {
  FormChoiceChips,
  FormTextField,
  Sheet,
  SubmitButton,
  TextField,
  useFormField,
} from '@/src/components/common';
import { useTruckOptions } from '@/src/hooks/useTruckOptions';
import { useZodForm } from '@/src/hooks/useZodForm';
import { DriverSuggestions } from '../DriverSuggestions';
import { RemoveButton } from './RemoveButton';

const MOST_COMMON_SIZE = 'chassis40';

function UsualDriverField({
  control,
  drivers,
}: {
  control: Control<RosterTruckInput>;
  drivers: RosterDriver[];
}) {
  const { t } = useTranslation();
  const { fieldProps, focusProps } = useFormField({ control, name: 'driverName' });
  const text = fieldProps.value ?? '';
  return (
    <View className="gap-2">
      <TextField
        {...fieldProps}
        {...focusProps}
        kind="name"
        label={t('fleet.trucks.usualDriver')}
        hint={t('fleet.trucks.usualDriverHint')}
        value={text}
      />
      {text !== '' && (
        <DriverSuggestions drivers={drivers} text={text} onSelect={fieldProps.onChange} />
      )}
    </View>
  );
}

interface TruckSheetProps {
  /** Omitted for a new truck. It sets the form's initial values only. */
  truck?: RosterTruck;
  drivers: RosterDriver[];
  sizes?: readonly EquipmentSize[];
  isOpen: boolean;
  onClose: () => void;
  onSaved: (truck: RosterTruck) => void;
}

/** Closing the sheet keeps what was typed. */
export function TruckSheet({
  truck,
  drivers,
  sizes = EQUIPMENT_SIZES,
  isOpen,
  onClose,
  onSaved,
}: TruckSheetProps) {
  const { t } = useTranslation();
  const { equipmentOptions } = useTruckOptions();
  const [createTruck] = useCreateRosterTruckMutation();
  const [updateTruck] = useUpdateRosterTruckMutation();
  const [deleteTruck] = useDeleteRosterTruckMutation();
  const form = useZodForm(rosterTruckInputSchema, {
    defaultValues: {
      plate: truck?.plate ?? '',
      equipment:
        truck?.equipment ?? (sizes.includes(MOST_COMMON_SIZE) ? MOST_COMMON_SIZE : sizes[0]),
      driverName: truck?.driverName ?? '',
    },
    async onSubmit(body) {
      const request = truck
        ? updateTruck({ params: { id: truck.id }, body })
        : createTruck({ body });
      onSaved(await request.unwrap());
      onClose();
      if (!truck) form.reset();
    },
  });

  return (
    <Sheet
      title={t(truck ? 'fleet.trucks.edit' : 'fleet.trucks.add')}
      isOpen={isOpen}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="plate"
        kind="plate"
        label={t('truck.plateLabel')}
      />
      <UsualDriverField control={form.control} drivers={drivers} />
      <FormChoiceChips
        control={form.control}
        name="equipment"
        label={t('truck.equipmentLabel')}
        options={equipmentOptions.filter(({ value }) => sizes.includes(value))}
      />
      <SubmitButton form={form} label={t('common.save')} />
      {truck && (
        <RemoveButton
          name={truck.plate}
          onRemove={() =>
            deleteTruck({ params: { id: truck.id } })
              .unwrap()
              .then(onClose)
          }
        />
      )}
    </Sheet>
  );
}
