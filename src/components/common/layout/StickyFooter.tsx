import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

/** The height of the screen's footer, which covers content while it rides on the keyboard. */
export const FooterHeightContext = createContext(0);

interface StickyFooterProps {
  /** The distance from the footer to the bottom of the window. */
  bottomOffset: number;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

export function StickyFooter({ bottomOffset, onHeightChange, children }: StickyFooterProps) {
  return (
    <KeyboardStickyView offset={{ opened: bottomOffset }}>
      <View
        className="border-t border-border bg-background"
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      >
        <View className="w-full max-w-content gap-2 self-center px-4 py-3">{children}</View>
      </View>
    </KeyboardStickyView>
  );
}
