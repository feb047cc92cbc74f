import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_COLUMN_WIDTH = 140;

/** Fields or buttons in equal columns, which stack when large text leaves their labels no room. */
export function ControlRow({ children }: { children: ReactNode }) {
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(
        children,
        (child) =>
          child && (
            <View className="shrink grow" style={{ flexBasis }}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}
