import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormScroll,
  FormSelectField,
  FormTextField,
  Screen,
  Section,
  SubmitButton,
} from '@/src/components/common';
import { ContactFields } from '@/src/features/auth';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useTruckOptions } from '@/src/hooks/useTruckOptions';
import { useZodForm } from '@/src/hooks/useZodForm';
import { useUser } from '@/src/navigation/AccessGate';
import type { ScreenProps } from '@/src/navigation/routes';
import { useToast } from '@/src/providers/ToastProvider';
import { useProfileActions } from '../useProfileActions';
import { CredentialsSection } from './CredentialsSection';
import { createProfileFormSchema, toProfileFormValues } from './profileForm';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const user = useUser();
  const { showToast } = useToast();
  const { saveProfile } = useProfileActions();
  const { equipmentOptions } = useTruckOptions();
  const form = useZodForm(createProfileFormSchema(user), {
    defaultValues: toProfileFormValues(user),
    async onSubmit(changes) {
      await saveProfile(changes);
      showToast(t('account.profile.saved'));
      allowLeave();
      navigation.goBack();
    },
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  return (
    <Screen
      title={t('account.profile.title')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <FormScroll>
        <FormProvider {...form}>
          <ContactFields />
        </FormProvider>
        <Section title={t('account.profile.truck')}>
          <FormTextField
            control={form.control}
            name="defaultPlate"
            kind="plate"
            label={t('auth.fields.plate')}
          />
          <FormSelectField
            control={form.control}
            name="defaultEquipment"
            label={t('truck.equipmentLabel')}
            hint={t('account.profile.truckHint')}
            options={[{ value: '', label: t('account.profile.noEquipment') }, ...equipmentOptions]}
          />
        </Section>
        <CredentialsSection />
      </FormScroll>
    </Screen>
  );
}
