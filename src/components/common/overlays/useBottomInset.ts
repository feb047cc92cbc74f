import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height that the keyboard or the system bar covers at the bottom of the window. */
export function useBottomInset(): number {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return Math.max(keyboardHeight, useSafeAreaInsets().bottom);
}
