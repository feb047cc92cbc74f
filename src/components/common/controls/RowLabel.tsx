import { View } from 'react-native';
import type { ColorName } from '@/src/constants/colors';
import { AppText } from '../content/AppText';
import { Icon, type IconName } from '../content/Icon';

export interface RowLabelProps {
  label: string;
  description?: string;
  icon?: IconName;
}

/** The leading part of a menu or switch row. */
export function RowLabel({
  label,
  description,
  icon,
  color,
}: RowLabelProps & { color?: ColorName }) {
  return (
    <>
      {icon && <Icon name={icon} size={22} color={color} />}
      <View className="flex-1 gap-0.5">
        <AppText variant="row" color={color}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="caption" color="secondary">
            {description}
          </AppText>
        ) : null}
      </View>
    </>
  );
}
