import { StyleSheet, View } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import { CONTENT_MAX_WIDTH, TOUCH_TARGET } from '@/src/constants/layout';
import { TEXT_VARIANTS } from '@/src/constants/typography';
import { useTheme } from '@/src/providers/ThemeProvider';
import type { Option } from './option';
import { ScrollableRow } from './ScrollableRow';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <ScrollableRow>
      <View role="group" aria-label={label} className="grow">
        <SegmentedButtons
          value={value}
          onValueChange={onChange}
          buttons={options.map((option) => ({
            ...option,
            checkedColor: colors.onPrimary,
            style: [styles.segment, option.value === value && { backgroundColor: colors.primary }],
            labelStyle: styles.label,
          }))}
        />
      </View>
    </ScrollableRow>
  );
}

const styles = StyleSheet.create({
  // Sized by label instead of equally, so that four segments fit on a narrow phone.
  segment: { flex: undefined, flexGrow: 1, flexBasis: 'auto', minWidth: TOUCH_TARGET },
  // Paper fixes a segment's padding at 9 by 16 points. These margins make it 15 by 6.
  label: {
    ...TEXT_VARIANTS.captionStrong,
    marginVertical: 6,
    marginHorizontal: -10,
    maxWidth: CONTENT_MAX_WIDTH,
  },
});
