import { View } from 'react-native';
import { TONES, type Tone } from '@/src/constants/colors';
import { SINGLE_LINE_MAX_FONT_SCALE } from '@/src/constants/typography';
import { useTheme } from '@/src/providers/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  icon: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps) {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    // The outer row keeps the badge at its content size in a row or a column.
    <View className="max-w-full flex-row items-start">
      <View
        className="shrink flex-row items-center gap-1 rounded-control px-2 py-1"
        style={{ backgroundColor: colors[tint] }}
      >
        <Icon name={icon} size={15} color={color} />
        <AppText variant="captionStrong" color={color} className="shrink">
          {label}
        </AppText>
      </View>
    </View>
  );
}

const MAX_DISPLAYED_COUNT = 99;

/** The number of items that need attention. Renders nothing for zero. */
export function CountBadge({ count = 0 }: { count?: number }) {
  if (count === 0) return null;
  return (
    <View className="min-w-[18px] items-center rounded-full bg-danger px-[5px] py-px">
      <AppText
        variant="small"
        color="background"
        maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}
