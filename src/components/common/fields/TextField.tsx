import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { BareInput, type BareInputProps } from './BareInput';
import { Field, type FieldProps } from './Field';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill settings for each kind of content. */
const INPUT_KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  plate: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps
  extends FieldProps, Omit<BareInputProps, 'onChange' | 'onChangeText' | 'style'> {
  value: string;
  onChange: (text: string) => void;
  kind?: keyof typeof INPUT_KINDS;
  /** Shown at the end of the box, such as a unit or a card brand. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  className,
  kind = 'text',
  trailing,
  onChange,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';
  const validBorder = isFocused ? 'border-primary' : 'border-outline';

  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View
        className={`flex-row items-center rounded-control border ${error ? 'border-danger' : validBorder} ${inputProps.readOnly ? 'bg-muted' : 'bg-card'}`}
      >
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          secureTextEntry={isPassword && !isRevealed}
          {...INPUT_KINDS[kind]}
          {...inputProps}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing ? <View className="pr-3">{trailing}</View> : null}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hideText' : 'common.showText')}
            color="secondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}
