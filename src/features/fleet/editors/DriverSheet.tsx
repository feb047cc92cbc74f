import { useTranslation } from 'react-i18next';
import { rosterDriverInputSchema, type RosterDriver } from '@/contract/fleet';
import {
  useCreateRosterDriverMutation,
  useDeleteRosterDriverMutation,
  useUpdateRosterDriverMutation,
} from '@/src/api/fleet';
import { FormTextField, Sheet, SubmitButton } from '@/src/components/common';
import { useZodForm } from '@/src/hooks/useZodForm';
import { formatPhone } from '@/src/i18n/formatPhone';
import { RemoveButton } from './RemoveButton';

interface DriverSheetProps {
  /** Omitted for a new driver. It sets the form's initial values only. */
  driver?: RosterDriver;
  isOpen: boolean;
  onClose: () => void;
  onSaved: (driver: RosterDriver) => void;
}

/** Closing the sheet keeps what was typed. */
export function DriverSheet({ driver, isOpen, onClose, onSaved }: DriverSheetProps) {
  const { t } = useTranslation();
  const [createDriver] = useCreateRosterDriverMutation();
  const [updateDriver] = useUpdateRosterDriverMutation();
  const [deleteDriver] = useDeleteRosterDriverMutation();
  const form = useZodForm(rosterDriverInputSchema, {
    defaultValues: {
      name: driver?.name ?? '',
      phone: driver?.phone ? formatPhone(driver.phone) : '',
    },
    async onSubmit(body) {
      const request = driver
        ? updateDriver({ params: { id: driver.id }, body })
        : createDriver({ body });
      onSaved(await request.unwrap());
      onClose();
      if (!driver) form.reset();
    },
  });

  return (
    <Sheet
      title={t(driver ? 'fleet.drivers.edit' : 'fleet.drivers.add')}
      isOpen={isOpen}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        kind="name"
        label={t('fleet.drivers.name')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        kind="phone"
        // Autofill would offer the dispatcher's own number.
        autoComplete="off"
        label={t('fleet.drivers.phone')}
      />
      <SubmitButton form={form} label={t('common.save')} />
      {driver && (
        <RemoveButton
          name={driver.name}
          onRemove={() =>
            deleteDriver({ params: { id: driver.id } })
              .unwrap()
              .then(onClose)
          }
        />
      )}
    </Sheet>
  );
}
