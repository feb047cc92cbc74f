import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { normalizePlate } from '@/contract/primitives';
import type { Zone } from '@/contract/zones';
import {
  ControlRow,
  FormTextField,
  SegmentedControl,
  SelectField,
  TextField,
  useFormField,
} from '@/src/components/common';
import { FleetTruckPicker } from '@/src/features/fleet';
import { useTruckOptions } from '@/src/hooks/useTruckOptions';
import { useUser } from '@/src/navigation/AccessGate';
import type { Checkout } from './useCheckout';
import { TRUCK_MODES } from './useTruckForm';

interface TruckFieldsProps {
  zone: Zone;
  checkout: Checkout;
}

function PlateField({ checkout: { form, overlap } }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const { fieldProps, focusProps } = useFormField({ control: form.control, name: 'plate' });
  const plate = form.getValues('plate');
  const overlapError =
    overlap?.plate === normalizePlate(plate)
      ? t('fleet.picker.overlap', { orderNo: overlap.orderNo })
      : undefined;
  return (
    <TextField
      {...focusProps}
      className="flex-1"
      kind="plate"
      label={t('truck.plateLabel')}
      value={plate}
      error={fieldProps.error ?? overlapError}
      onChange={fieldProps.onChange}
    />
  );
}

/** A select that offers only the sizes or the power types of `zone`. */
function ZoneSelect({ name, zone, checkout }: TruckFieldsProps & { name: 'equipment' | 'power' }) {
  const { t } = useTranslation();
  const { equipmentOptions, powerOptions } = useTruckOptions();
  const { field } = useController({ control: checkout.form.control, name });
  const options =
    name === 'equipment'
      ? equipmentOptions.filter(({ value }) => zone.sizes.includes(value))
      : powerOptions.filter(({ value }) => zone.power.includes(value));
  const isSupported = options.some(({ value }) => value === field.value);
  return (
    <SelectField<string>
      className="flex-1"
      label={t(`truck.${name}Label`)}
      options={options}
      value={field.value}
      error={isSupported ? undefined : t('checkout.chooseSupported')}
      onChange={field.onChange}
    />
  );
}

export function TruckFields({ zone, checkout }: TruckFieldsProps) {
  const { t } = useTranslation();
  const { role } = useUser();
  const { form, isFleet, overlap, quote } = checkout;
  const { control, formState } = form;
  const modeField = useController({ control, name: 'mode' }).field;
  const trucksField = useController({ control, name: 'trucks' }).field;

  return (
    <>
      {role === 'dispatcher' && !quote.isClaim && (
        <SegmentedControl
          label={t('checkout.modes.label')}
          options={TRUCK_MODES.map((value) => ({ value, label: t(`checkout.modes.${value}`) }))}
          value={modeField.value}
          onChange={modeField.onChange}
        />
      )}
      {isFleet ? (
        <FleetTruckPicker
          value={trucksField.value}
          sizes={zone.sizes}
          errors={formState.errors.trucks}
          overlap={overlap}
          onChange={trucksField.onChange}
        />
      ) : (
        <ControlRow>
          <PlateField checkout={checkout} />
          <FormTextField control={control} name="reference" label={t('checkout.reference')} />
        </ControlRow>
      )}
      <ControlRow>
        {!isFleet && <ZoneSelect name="equipment" zone={zone} checkout={checkout} />}
        <ZoneSelect name="power" zone={zone} checkout={checkout} />
      </ControlRow>
    </>
  );
}
