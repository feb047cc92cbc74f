import { Pressable, View } from 'react-native';
import type { ColorName } from '@/src/constants/colors';
import { FLOATING_SHADOW } from '@/src/constants/layout';
import { CountBadge } from '../content/Badge';
import { Icon, type IconName } from '../content/Icon';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
  /** Adds a background and a shadow, for use over a map. */
  isFloating?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'foreground',
  badgeCount,
  isDisabled = false,
  isFloating = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={badgeCount ? `${label}, ${badgeCount}` : label}
      disabled={isDisabled}
      className={`h-touch w-touch items-center justify-center rounded-full active:bg-muted ${isFloating ? 'bg-card' : ''}`}
      style={isFloating ? FLOATING_SHADOW : undefined}
      onPress={() => void onPress()}
    >
      <Icon name={icon} size={24} color={isDisabled ? 'hint' : color} />
      <View className="absolute right-1 top-1.5">
        <CountBadge count={badgeCount} />
      </View>
    </Pressable>
  );
}
