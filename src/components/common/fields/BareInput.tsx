import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { TEXT_VARIANTS } from '@/src/constants/typography';
import { useTheme } from '@/src/providers/ThemeProvider';

export type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed text input. Its parent draws the border and shows the focus. */
export function BareInput(props: BareInputProps) {
  const { colors } = useTheme();
  const color = props.readOnly ? colors.secondary : colors.foreground;
  return (
    <TextInput
      className={`min-w-0 flex-1 px-3 ${props.multiline ? 'min-h-24 py-3' : 'min-h-touch py-2'}`}
      style={[TEXT_VARIANTS.input, { color, outlineStyle: 'solid', outlineWidth: 0 }]}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.primary}
      {...props}
    />
  );
}
