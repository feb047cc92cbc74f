import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import type { Zone } from '@/contract/zones';
import { useGetEditableZoneQuery } from '@/src/api/lot';
import { useCreateZoneMutation, useUpdateZoneMutation } from '@/src/api/zones';
import {
  AppText,
  FormScroll,
  FormTextField,
  QueryScreen,
  Screen,
  SubmitButton,
} from '@/src/components/common';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useZodForm } from '@/src/hooks/useZodForm';
import type { ScreenProps } from '@/src/navigation/routes';
import { useToast } from '@/src/providers/ToastProvider';
import { StrandedSheet } from '../StrandedSheet';
import { OutlineField } from './OutlineField';
import { DriverInfoFields, SpaceFields, TermFields } from './ZoneFields';
import { toFormValues, zoneFormSchema } from './zoneForm';

function ZoneEditor({ title, zone }: { title: string; zone?: Zone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [createZone] = useCreateZoneMutation();
  const [updateZone] = useUpdateZoneMutation();
  const form = useZodForm(zoneFormSchema, {
    defaultValues: toFormValues(zone),
    async onSubmit({ polygon, ...fields }) {
      if (zone) {
        const body = { ...fields, polygon: polygon ?? undefined };
        await updateZone({ params: { id: zone.id }, body }).unwrap();
      } else {
        if (!polygon) throw new Error('polygon must not be null for a new zone');
        await createZone({ body: { ...fields, polygon } }).unwrap();
      }
      showToast(t('zoneEditor.saved'));
      allowLeave();
      navigation.goBack();
    },
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const { control } = form;

  const footer = (
    <>
      {/* The chips and the map cannot take focus, so their errors may be scrolled out of view. */}
      {Object.keys(form.formState.errors).length > 0 && (
        <AppText variant="caption" color="danger" className="text-center">
          {t('zoneEditor.hasErrors')}
        </AppText>
      )}
      <SubmitButton form={form} label={t('common.save')} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <FormScroll>
        <FormTextField control={control} name="name" kind="name" label={t('zoneEditor.name')} />
        <SpaceFields control={control} />
        <TermFields control={control} />
        <OutlineField control={control} storedPolygon={zone?.polygon} />
        <DriverInfoFields control={control} />
      </FormScroll>
      <StrandedSheet error={form.submitError} />
    </Screen>
  );
}

export function ZoneEditorScreen({ route }: ScreenProps<'ZoneEditor'>) {
  const { t } = useTranslation();
  const zoneId = route.params?.zoneId;
  const query = useGetEditableZoneQuery(zoneId ? { params: { id: zoneId } } : skipToken);
  if (!zoneId) return <ZoneEditor title={t('zoneEditor.newTitle')} />;

  const title = t('zoneEditor.editTitle');
  return (
    <QueryScreen title={title} query={query}>
      {(zone) => <ZoneEditor title={title} zone={zone} />}
    </QueryScreen>
  );
}
