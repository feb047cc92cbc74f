import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName, Tone } from '@/src/constants/colors';
import { useTheme } from '@/src/providers/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: a glyph is text, and would otherwise become part of an accessible name. */
export function Icon({ name, size = 20, color = 'label' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
