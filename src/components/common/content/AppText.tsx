import { Text, type TextProps } from 'react-native';
import type { ColorName } from '@/src/constants/colors';
import { TEXT_VARIANTS, type TextVariant } from '@/src/constants/typography';
import { useTheme } from '@/src/providers/ThemeProvider';

const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/** `variant` and `color` set the type; `className` is for layout and alignment. */
export function AppText({ variant = 'body', color = 'foreground', style, ...props }: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
