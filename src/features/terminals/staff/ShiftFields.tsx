import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatWeekday, isOvernight, WEEKDAYS } from '@/contract/rules/gateHours';
import { MAX_GATE_SHIFTS } from '@/contract/terminals';
import {
  AppText,
  Button,
  Card,
  ControlRow,
  FormMultiChoiceChips,
  FormTimeField,
  IconButton,
  Section,
} from '@/src/components/common';
import { useSettings } from '@/src/hooks/useSettings';
import type { ShiftGroup, TerminalFormControl } from './terminalForm';

const MAX_SHIFT_GROUPS = MAX_GATE_SHIFTS / WEEKDAYS.length;
const DEFAULT_SHIFT_GROUP: ShiftGroup = {
  weekdays: ['1', '2', '3', '4', '5'],
  opens: '07:00',
  closes: '17:00',
};

interface ShiftCardProps {
  control: TerminalFormControl;
  index: number;
  onRemove: () => void;
}

function ShiftCard({ control, index, onRemove }: ShiftCardProps) {
  const { t } = useTranslation();
  const { language } = useSettings();
  const name = `shiftGroups.${index}` as const;
  const group = useWatch({ control, name });
  const number = index + 1;

  return (
    <Card>
      <View className="-my-3 -mr-3 flex-row items-center justify-between">
        <AppText variant="row">{t('staffTerminals.shifts.title', { number })}</AppText>
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('staffTerminals.shifts.remove', { number })}
          onPress={onRemove}
        />
      </View>
      <FormMultiChoiceChips
        control={control}
        name={`${name}.weekdays`}
        label={t('staffTerminals.shifts.days')}
        options={WEEKDAYS.map((weekday) => ({
          value: String(weekday),
          label: formatWeekday(weekday, language),
        }))}
      />
      <ControlRow>
        <FormTimeField
          control={control}
          name={`${name}.opens`}
          label={t('staffTerminals.shifts.opens')}
        />
        <FormTimeField
          control={control}
          name={`${name}.closes`}
          label={t('staffTerminals.shifts.closes')}
          hint={isOvernight(group) ? t('staffTerminals.shifts.nextDay') : undefined}
        />
      </ControlRow>
    </Card>
  );
}

export function ShiftFields({ control }: { control: TerminalFormControl }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'shiftGroups' });
  return (
    <Section title={t('terminals.hours.title')}>
      {fields.length === 0 && (
        <AppText color="secondary">{t('staffTerminals.shifts.none')}</AppText>
      )}
      {fields.map(({ id }, index) => (
        <ShiftCard key={id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_SHIFT_GROUPS && (
        <Button
          variant="tinted"
          icon="add"
          label={t('staffTerminals.shifts.add')}
          onPress={() => append(DEFAULT_SHIFT_GROUP, { shouldFocus: false })}
        />
      )}
    </Section>
  );
}
