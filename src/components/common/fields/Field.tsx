import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../content/AppText';
import { Icon, type IconName } from '../content/Icon';

export interface FieldProps {
  label: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
  /** For layout, such as `flex-1`. */
  className?: string;
}

/** A control with its label above and its hint or error beneath. */
export function Field({
  label,
  hint,
  error,
  className = '',
  children,
}: Partial<FieldProps> & { children?: ReactNode }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      {label ? (
        <AppText variant="label" color="label">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

interface PickerBoxProps {
  text: string | undefined;
  placeholder?: string;
  icon: IconName;
  hasError: boolean;
}

/** The closed state of a field that opens a picker. */
export function PickerBox({ text, placeholder, icon, hasError }: PickerBoxProps) {
  const { t } = useTranslation();
  return (
    <View
      className={`min-h-[50px] flex-row items-center gap-1 rounded-control border bg-card px-3 py-1 ${hasError ? 'border-danger' : 'border-outline'}`}
    >
      <AppText variant="input" color={text ? 'foreground' : 'secondary'} className="flex-1">
        {text || (placeholder ?? t('common.choose'))}
      </AppText>
      <Icon name={icon} size={18} color="secondary" />
    </View>
  );
}
