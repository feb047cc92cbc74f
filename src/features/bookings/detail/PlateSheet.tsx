import { useTranslation } from 'react-i18next';
import { bookingEndpoints, type Booking } from '@/contract/bookings';
import { useChangePlateMutation } from '@/src/api/bookings';
import { FormTextField, Sheet, SubmitButton } from '@/src/components/common';
import { useZodForm } from '@/src/hooks/useZodForm';
import { useToast } from '@/src/providers/ToastProvider';

interface PlateSheetProps {
  booking: Booking;
  isOpen: boolean;
  onClose: () => void;
}

export function PlateSheet({ booking, isOpen, onClose }: PlateSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [changePlate] = useChangePlateMutation();
  const form = useZodForm(bookingEndpoints.changePlate.body, {
    defaultValues: { plate: '' },
    async onSubmit(body) {
      const { plate } = await changePlate({ params: { id: booking.id }, body }).unwrap();
      showToast(t('bookingChanges.plate.changed', { plate }));
      form.reset();
      onClose();
    },
  });

  return (
    <Sheet title={t('bookingChanges.plate.title')} isOpen={isOpen} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="plate"
        kind="plate"
        label={t('bookingChanges.plate.label')}
        hint={t(`bookingChanges.plate.${booking.seriesId ? 'seriesHint' : 'hint'}`, {
          plate: booking.plate,
        })}
        onSubmitEditing={() => void form.submit()}
      />
      <SubmitButton form={form} label={t('common.save')} />
    </Sheet>
  );
}
