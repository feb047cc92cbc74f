import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { FooterHeightContext } from './StickyFooter';

// Room under the caret for the rest of the field and its error message.
const CARET_CLEARANCE = 56;

/** Keeps the focused field visible above the keyboard and the screen's footer. */
export function FormScroll({ children }: { children: ReactNode }) {
  const footerHeight = useContext(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + CARET_CLEARANCE}
      contentContainerStyle={{ flexGrow: 1 }}
      keyboardShouldPersistTaps="handled"
    >
      <View className="grow gap-4 p-4">{children}</View>
    </KeyboardAwareScrollView>
  );
}
