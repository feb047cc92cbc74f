import { Pressable, Switch, View } from 'react-native';
import { PALETTES } from '@/src/constants/colors';
import { useTheme } from '@/src/providers/ThemeProvider';
import { RowLabel, type RowLabelProps } from './RowLabel';

// White in both themes, as the platforms draw it. `activeThumbColor` is react-native-web's name.
const THUMB_COLORS = { thumbColor: PALETTES.light.card, activeThumbColor: PALETTES.light.card };

export interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  /** False inside a container that has its own horizontal padding. */
  isPadded?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  isPadded = true,
  ...labelProps
}: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <View className={`justify-center ${isPadded ? 'mx-4' : ''}`}>
      {/* The whole row, around the switch too, is a touch target. Assistive technology uses the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        className="min-h-14 flex-row items-center gap-3 py-3 pr-[72px] active:opacity-60"
        onPress={() => onChange(!value)}
      >
        <RowLabel {...labelProps} color={isDisabled ? 'secondary' : undefined} />
      </Pressable>
      <Switch
        {...THUMB_COLORS}
        aria-label={labelProps.label}
        className="absolute right-0"
        value={value}
        disabled={isDisabled}
        trackColor={{ false: colors.hint, true: colors.primary }}
        ios_backgroundColor={colors.hint}
        onValueChange={onChange}
      />
    </View>
  );
}
