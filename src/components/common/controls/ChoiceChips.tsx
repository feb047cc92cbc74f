import { Pressable, View } from 'react-native';
import { AppText } from '../content/AppText';
import { Icon } from '../content/Icon';
import { Field, type FieldProps } from '../fields/Field';
import type { Option } from './option';

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Chip({ role, label, isSelected, onPress }: ChipProps) {
  const color = isSelected ? 'primary' : 'label';
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      className={`min-h-touch min-w-touch max-w-full flex-row items-center justify-center gap-1.5 rounded-control border px-3.5 py-2 active:opacity-60 ${isSelected ? 'border-primary bg-primary-tint' : 'border-outline bg-card'}`}
      onPress={onPress}
    >
      {role === 'checkbox' && (
        <Icon name={isSelected ? 'checkmark' : 'add'} size={16} color={color} />
      )}
      <AppText variant={isSelected ? 'bodyStrong' : 'body'} color={color} className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}

export interface ChoiceChipsProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceChips<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceChipsProps<Value>) {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

export interface MultiChoiceChipsProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiChoiceChips<Value extends string>({
  options,
  value: selectedValues,
  onChange,
  ...fieldProps
}: MultiChoiceChipsProps<Value>) {
  function toggleValue(toggledValue: Value) {
    onChange(
      selectedValues.includes(toggledValue)
        ? selectedValues.filter((value) => value !== toggledValue)
        : [...selectedValues, toggledValue],
    );
  }

  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} className="flex-row flex-wrap gap-2">
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            isSelected={selectedValues.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </View>
    </Field>
  );
}
