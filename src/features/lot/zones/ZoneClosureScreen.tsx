import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { dateSchema } from '@/contract/primitives';
import {
  addCalendarDays,
  getPortHourStart,
  toInstant,
  toPortDate,
  toPortTime,
} from '@/contract/rules/portTime';
import { closureInputSchema, type Zone } from '@/contract/zones';
import { useCreateClosureMutation, useGetZoneQuery } from '@/src/api/zones';
import {
  AppText,
  ControlRow,
  FormDateField,
  FormScroll,
  FormTextField,
  FormTimeField,
  PortTimeNote,
  QueryScreen,
  Screen,
  SubmitButton,
} from '@/src/components/common';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { usePort } from '@/src/hooks/usePort';
import { useServerNow } from '@/src/hooks/useServerNow';
import { useZodForm } from '@/src/hooks/useZodForm';
import type { ScreenProps } from '@/src/navigation/routes';
import { useToast } from '@/src/providers/ToastProvider';
import { integerTextSchema } from './numberText';
import { StrandedSheet } from './StrandedSheet';

const closureFormSchema = z.object({
  spaces: integerTextSchema.pipe(closureInputSchema.shape.spaces),
  startDate: dateSchema,
  startTime: z.iso.time(),
  endDate: dateSchema,
  endTime: z.iso.time(),
  reason: closureInputSchema.shape.reason,
});

function ClosureForm({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = usePort();
  const { showToast } = useToast();
  const [createClosure] = useCreateClosureMutation();
  const hourStart = getPortHourStart(useServerNow(), timeZone);
  const today = toPortDate(hourStart, timeZone);
  const currentHour = toPortTime(hourStart, timeZone);

  const form = useZodForm(closureFormSchema, {
    defaultValues: {
      spaces: '',
      startDate: today,
      startTime: currentHour,
      endDate: addCalendarDays(today, 1),
      endTime: currentHour,
      reason: '',
    },
    serverFields: { start: 'startDate', end: 'endDate' },
    async onSubmit({ startDate, startTime, endDate, endTime, ...fields }) {
      const start = toInstant(startDate, startTime, timeZone).toISOString();
      const end = toInstant(endDate, endTime, timeZone).toISOString();
      await createClosure({ params: { id: zone.id }, body: { ...fields, start, end } }).unwrap();
      showToast(t('staffZones.closures.saved'));
      allowLeave();
      navigation.goBack();
    },
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const { control } = form;
  const title = t('staffZones.closures.add');

  return (
    <Screen title={title} footer={<SubmitButton form={form} label={title} />}>
      <FormScroll>
        <AppText color="label">{t('staffZones.closures.intro', { name: zone.name })}</AppText>
        <FormTextField
          control={control}
          name="spaces"
          kind="integer"
          label={t('staffZones.closures.spacesLabel')}
          hint={t('staffZones.closures.spacesHint', { totalSpaces: zone.totalSpaces })}
        />
        {(['start', 'end'] as const).map((boundary) => (
          <ControlRow key={boundary}>
            <FormDateField
              control={control}
              name={`${boundary}Date`}
              label={t(`parking.stay.${boundary}Date`)}
              minDate={today}
            />
            <FormTimeField
              control={control}
              name={`${boundary}Time`}
              label={t(`parking.stay.${boundary}Time`)}
            />
          </ControlRow>
        ))}
        <PortTimeNote />
        <FormTextField
          control={control}
          name="reason"
          label={t('lot.reason')}
          hint={t('staffZones.closures.reasonHint')}
        />
      </FormScroll>
      <StrandedSheet error={form.submitError} />
    </Screen>
  );
}

export function ZoneClosureScreen({ route }: ScreenProps<'ZoneClosure'>) {
  const { t } = useTranslation();
  const query = useGetZoneQuery({ params: { id: route.params.zoneId } });
  return (
    <QueryScreen title={t('staffZones.closures.add')} query={query}>
      {(zone) => <ClosureForm zone={zone} />}
    </QueryScreen>
  );
}
