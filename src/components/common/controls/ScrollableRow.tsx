import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Fills the width, and scrolls sideways when large text makes its child wider than the screen. */
export function ScrollableRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      className="shrink-0 grow-0"
      contentContainerClassName="grow"
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      {children}
    </ScrollView>
  );
}
