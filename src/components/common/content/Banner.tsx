import { Pressable, View } from 'react-native';
import { TONES, type Tone } from '@/src/constants/colors';
import { useTheme } from '@/src/providers/ThemeProvider';
import { AppText } from './AppText';
import { Icon, TONE_ICONS, type IconName } from './Icon';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

export function Banner({ message, title, tone = 'info', icon, action }: BannerProps) {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  const isAlert = tone === 'danger';
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? 'assertive' : undefined}
      className="flex-row gap-2 rounded-control p-3"
      style={{ backgroundColor: colors[tint] }}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={color} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
        ) : null}
        <AppText color={color}>{message}</AppText>
        {action && (
          <Pressable
            role="button"
            className="-mb-3 -mt-2 min-h-touch min-w-touch justify-center self-start active:opacity-60"
            onPress={() => void action.onPress()}
          >
            <AppText variant="bodyStrong" color={color} className="underline">
              {action.label}
            </AppText>
          </Pressable>
        )}
      </View>
    </View>
  );
}
