import { useState, type ComponentType, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View, type ScrollViewProps } from 'react-native';
import UntypedModalSelector, { type ModalSelectorProps } from 'react-native-modal-selector';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_MAX_WIDTH } from '@/src/constants/layout';
import { useTheme } from '@/src/providers/ThemeProvider';
import { AppText } from '../content/AppText';
import { Icon } from '../content/Icon';
import type { Option } from '../controls/option';
import { SheetHeader } from '../overlays/SheetHeader';
import { Field, PickerBox, type FieldProps } from './Field';

// The library's declaration requires FlatList's props, and omits `scrollViewPassThruProps`.
const ModalSelector = UntypedModalSelector as unknown as ComponentType<
  ModalSelectorProps & { scrollViewPassThruProps: ScrollViewProps }
>;

// The library wraps each row in a touchable that has no role or state. The row takes the focus.
const ROW_WRAPPER_PROPS = { focusable: false };

interface OptionRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({ label, isSelected, onPress }: OptionRowProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      className="min-h-14 flex-row items-center gap-3 px-1.5 py-2 active:opacity-60"
      onPress={onPress}
    >
      <AppText
        variant={isSelected ? 'row' : 'input'}
        color={isSelected ? 'primary' : 'foreground'}
        className="flex-1"
      >
        {label}
      </AppText>
      {isSelected && <Icon name="checkmark" size={22} color="primary" />}
    </Pressable>
  );
}

/** Includes the backdrop: the library's `backdropPressToClose` remounts the list on each render. */
function ListHeader({ title, onClose }: { title: string; onClose: () => void }) {
  // A modal has its own view hierarchy, so it declares the theme's variables again.
  const { cssVariables } = useTheme();
  return (
    <View className="grow" style={cssVariables}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="min-h-24 grow outline-none"
        onPress={onClose}
      />
      <View className="w-full max-w-content self-center rounded-t-sheet bg-card">
        <SheetHeader title={title} onClose={onClose} />
      </View>
    </View>
  );
}

export interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  /** Replaces the visible label and the closed field. */
  children?: ReactNode;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  children,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = fieldProps;
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function openList() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectValue(selectedValue: Value) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <Field {...fieldProps} label={children ? undefined : label}>
      <ModalSelector
        visible={isOpen}
        animationType="fade"
        passThruProps={ROW_WRAPPER_PROPS}
        onModalClose={() => setIsOpen(false)}
        header={<ListHeader title={label} onClose={() => setIsOpen(false)} />}
        data={options.map((option) => ({
          key: option.value,
          label: option.label,
          component: (
            <OptionRow
              label={option.label}
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ),
        }))}
        overlayStyle={{ padding: 0, backgroundColor: colors.scrim }}
        optionContainerStyle={styles.container}
        scrollViewPassThruProps={{
          style: [styles.list, { backgroundColor: colors.card }],
          contentContainerStyle: { paddingBottom: insets.bottom },
          alwaysBounceVertical: false,
        }}
        optionStyle={{ padding: 0, borderBottomColor: colors.border }}
        cancelContainerStyle={styles.hidden}
        customSelector={
          <Pressable
            role="button"
            aria-label={selectedLabel ? `${label}, ${selectedLabel}` : label}
            aria-expanded={isOpen}
            className="active:opacity-70"
            onPress={openList}
          >
            {children ?? (
              <PickerBox
                text={selectedLabel}
                placeholder={placeholder}
                icon="chevron-down"
                hasError={Boolean(error)}
              />
            )}
          </Pressable>
        }
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, padding: 0, marginBottom: 0, backgroundColor: 'transparent' },
  list: { flexGrow: 0, width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
  hidden: { display: 'none' },
});
