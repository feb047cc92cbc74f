import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isFieldErrorCode } from '@/contract/errors';
import { Checkbox, type CheckboxProps } from '../controls/Checkbox';
import {
  ChoiceChips,
  MultiChoiceChips,
  type ChoiceChipsProps,
  type MultiChoiceChipsProps,
} from '../controls/ChoiceChips';
import { SwitchRow, type SwitchRowProps } from '../controls/SwitchRow';
import { DateField, TimeField, type DateFieldProps, type TimeFieldProps } from './DateTimeField';
import { SelectField, type SelectFieldProps } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';

interface Binding<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

type BoundProps<Values extends FieldValues, Props> = Binding<Values> &
  Omit<Props, 'value' | 'onChange' | 'error'>;

/** Binds a control to a form field. `fieldProps.error` is translated. */
export function useFormField<Values extends FieldValues>(binding: Binding<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(binding);
  const message = fieldState.error?.message ?? fieldState.error?.root?.message ?? '';
  const code = isFieldErrorCode(message) ? message : 'invalid';
  const error = fieldState.error && t(`fieldErrors.${code}`);
  return {
    fieldProps: { value: field.value, onChange: field.onChange, error },
    focusProps: { ref: field.ref, onBlur: field.onBlur },
  };
}

interface FormTextFieldProps extends TextFieldProps {
  /** Rewrites the text while it is typed, as when grouping a card number. */
  formatText?: (text: string) => string;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  formatText = (text) => text,
  ...props
}: BoundProps<Values, FormTextFieldProps>) {
  const { fieldProps, focusProps } = useFormField({ control, name });
  return (
    <TextField
      {...focusProps}
      {...props}
      value={String(fieldProps.value ?? '')}
      error={fieldProps.error}
      onChange={(text) => fieldProps.onChange(formatText(text))}
    />
  );
}

export function FormSelectField<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, SelectFieldProps<string>>) {
  const { fieldProps } = useFormField({ control, name });
  return <SelectField {...props} {...fieldProps} />;
}

export function FormChoiceChips<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, ChoiceChipsProps<string>>) {
  const { fieldProps } = useFormField({ control, name });
  return <ChoiceChips {...props} {...fieldProps} />;
}

export function FormMultiChoiceChips<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, MultiChoiceChipsProps<string>>) {
  const { fieldProps } = useFormField({ control, name });
  return <MultiChoiceChips {...props} {...fieldProps} />;
}

export function FormDateField<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, DateFieldProps>) {
  const { fieldProps } = useFormField({ control, name });
  return <DateField {...props} {...fieldProps} value={fieldProps.value ?? ''} />;
}

export function FormTimeField<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, TimeFieldProps>) {
  const { fieldProps } = useFormField({ control, name });
  return <TimeField {...props} {...fieldProps} value={fieldProps.value ?? ''} />;
}

export function FormCheckbox<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, CheckboxProps>) {
  const { fieldProps } = useFormField({ control, name });
  return <Checkbox {...props} {...fieldProps} value={Boolean(fieldProps.value)} />;
}

export function FormSwitchRow<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, SwitchRowProps>) {
  const { value, onChange } = useFormField({ control, name }).fieldProps;
  return <SwitchRow isPadded={false} {...props} value={Boolean(value)} onChange={onChange} />;
}
