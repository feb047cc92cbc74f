import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import type { ColorName } from '@/src/constants/colors';
import { TOUCH_TARGET } from '@/src/constants/layout';
import { SINGLE_LINE_MAX_FONT_SCALE, TEXT_VARIANTS } from '@/src/constants/typography';
import { useTheme } from '@/src/providers/ThemeProvider';
import { Icon, type IconName } from '../content/Icon';

type ButtonVariant = 'filled' | 'tinted' | 'outlined' | 'danger' | 'text';

interface VariantStyle {
  mode: 'contained' | 'outlined' | 'text';
  color: ColorName;
  background?: ColorName;
}

const VARIANTS: Record<ButtonVariant, VariantStyle> = {
  filled: { mode: 'contained', color: 'onPrimary', background: 'primary' },
  tinted: { mode: 'contained', color: 'primary', background: 'primaryTint' },
  outlined: { mode: 'outlined', color: 'foreground' },
  danger: { mode: 'outlined', color: 'danger' },
  text: { mode: 'text', color: 'primary' },
};

export interface ButtonProps {
  /** Shown on one line. */
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Replaces `label` for screen readers, where several buttons have the same one. */
  accessibilityLabel?: string;
  /** For layout, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  className,
}: ButtonProps) {
  const { colors } = useTheme();
  const { mode, color, background } = VARIANTS[variant];

  function renderIcon() {
    if (isLoading) return <ActivityIndicator aria-hidden color={colors.secondary} />;
    return icon && <Icon name={icon} color={isDisabled ? 'secondary' : color} />;
  }

  return (
    <View className={className}>
      <PaperButton
        compact
        mode={mode}
        textColor={colors[color]}
        buttonColor={background && colors[background]}
        icon={icon || isLoading ? renderIcon : undefined}
        disabled={isDisabled || isLoading}
        accessibilityLabel={accessibilityLabel}
        maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
        style={styles.frame}
        contentStyle={styles.content}
        labelStyle={TEXT_VARIANTS.button}
        onPress={() => void onPress()}
      >
        {label}
      </PaperButton>
    </View>
  );
}

const styles = StyleSheet.create({
  // Every variant has a border, so that buttons in a row have the same height.
  frame: { borderWidth: 1 },
  content: { minHeight: TOUCH_TARGET, paddingHorizontal: 8 },
});
