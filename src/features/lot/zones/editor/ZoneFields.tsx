import { useTranslation } from 'react-i18next';
import { AMENITIES, ZONE_MODES } from '@/contract/zones';
import {
  AppText,
  Banner,
  ControlRow,
  FormChoiceChips,
  FormMultiChoiceChips,
  FormTextField,
  Section,
} from '@/src/components/common';
import { useTruckOptions } from '@/src/hooks/useTruckOptions';
import type { ZoneFormControl } from './zoneForm';

interface FieldsProps {
  control: ZoneFormControl;
}

export function SpaceFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  const { equipmentOptions, powerOptions } = useTruckOptions();
  return (
    <Section title={t('zoneEditor.spaces')}>
      <Banner message={t('zoneEditor.spacesNote')} />
      <FormTextField
        control={control}
        name="totalSpaces"
        kind="integer"
        label={t('zoneEditor.totalSpaces')}
      />
      <FormMultiChoiceChips
        control={control}
        name="sizes"
        label={t('truck.equipmentLabel')}
        options={equipmentOptions}
      />
      <FormMultiChoiceChips
        control={control}
        name="power"
        label={t('truck.powerLabel')}
        hint={t('zoneEditor.powerHint')}
        options={powerOptions}
      />
    </Section>
  );
}

export function TermFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('zoneEditor.terms')}>
      <AppText variant="caption" color="secondary" className="-mt-2">
        {t('zoneEditor.termsNote')}
      </AppText>
      <ControlRow>
        <FormTextField
          control={control}
          name="hourlyRateCents"
          kind="decimal"
          label={t('zoneEditor.hourlyRate')}
        />
        <FormTextField
          control={control}
          name="dailyCapCents"
          kind="decimal"
          label={t('zoneEditor.dailyCap')}
        />
      </ControlRow>
      <FormChoiceChips
        control={control}
        name="mode"
        label={t('zoneEditor.mode')}
        options={ZONE_MODES.map((value) => ({ value, label: t(`parking.modes.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="cancelWindowHours"
        kind="integer"
        label={t('zoneEditor.cancelWindow')}
        hint={t('zoneEditor.cancelWindowHint')}
      />
    </Section>
  );
}

export function DriverInfoFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('zoneEditor.driverInfo')}>
      <FormMultiChoiceChips
        control={control}
        name="amenities"
        label={t('zoneEditor.amenities')}
        options={AMENITIES.map((value) => ({ value, label: t(`parking.amenities.${value}`) }))}
      />
      <FormTextField
        multiline
        control={control}
        name="rules"
        label={t('zoneEditor.rules')}
        hint={t('zoneEditor.rulesHint')}
      />
      <FormTextField
        multiline
        control={control}
        name="rulesEs"
        label={t('zoneEditor.rulesEs')}
        hint={t('zoneEditor.rulesEsHint')}
      />
    </Section>
  );
}
