import { Pressable } from 'react-native';
import { AppText } from '../content/AppText';
import { CountBadge } from '../content/Badge';
import { Icon } from '../content/Icon';
import { RowLabel, type RowLabelProps } from './RowLabel';

interface MenuRowProps extends RowLabelProps {
  onPress: () => unknown;
  /** The current setting, shown before the chevron. */
  value?: string;
  badgeCount?: number;
  /** Red and without a chevron, for an action such as signing out. */
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function MenuRow({
  onPress,
  value,
  badgeCount,
  isDestructive = false,
  isDisabled = false,
  ...labelProps
}: MenuRowProps) {
  const enabledColor = isDestructive ? 'danger' : undefined;
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:bg-muted"
      onPress={() => void onPress()}
    >
      <RowLabel {...labelProps} color={isDisabled ? 'secondary' : enabledColor} />
      {value ? (
        <AppText color="secondary" className="max-w-[45%] text-right">
          {value}
        </AppText>
      ) : null}
      <CountBadge count={badgeCount} />
      {!isDestructive && <Icon name="chevron-forward" size={18} color="hint" />}
    </Pressable>
  );
}
