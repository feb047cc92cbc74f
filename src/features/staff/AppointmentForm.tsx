import { useTranslation } from 'react-i18next';
import { staffAppointmentSchema } from '@/contract/staffMembers';
import { useAppointStaffMemberMutation } from '@/src/api/staff';
import { AppText, FormTextField, SubmitButton } from '@/src/components/common';
import { useZodForm } from '@/src/hooks/useZodForm';
import { useToast } from '@/src/providers/ToastProvider';

export function AppointmentForm({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [appointStaffMember] = useAppointStaffMemberMutation();
  const form = useZodForm(staffAppointmentSchema, {
    defaultValues: { email: '' },
    async onSubmit(body) {
      const { name } = await appointStaffMember({ body }).unwrap();
      showToast(t('staff.members.appointed', { name }));
      onDone();
    },
  });

  return (
    <>
      <AppText color="secondary">{t('staff.members.appointMessage')}</AppText>
      <FormTextField
        control={form.control}
        name="email"
        kind="email"
        autoComplete="off"
        label={t('auth.fields.email')}
        hint={t('staff.members.emailHint')}
        onSubmitEditing={() => void form.submit()}
      />
      <SubmitButton form={form} label={t('staff.members.appointSubmit')} />
    </>
  );
}
