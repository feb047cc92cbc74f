import { Pressable } from 'react-native';
import { AppText } from '../content/AppText';
import { Icon } from '../content/Icon';
import { Field } from '../fields/Field';

export interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
  isDisabled?: boolean;
}

export function Checkbox({ label, value, onChange, error, isDisabled = false }: CheckboxProps) {
  const uncheckedColor = error ? 'danger' : 'secondary';
  return (
    <Field error={error}>
      <Pressable
        role="checkbox"
        aria-checked={value}
        disabled={isDisabled}
        className="min-h-touch flex-row gap-3 py-3 active:opacity-60"
        onPress={() => onChange(!value)}
      >
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={24}
          color={value ? 'primary' : uncheckedColor}
        />
        <AppText color={isDisabled ? 'secondary' : 'foreground'} className="flex-1 pt-0.5">
          {label}
        </AppText>
      </Pressable>
    </Field>
  );
}
