import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';
import { RADII } from '@/src/constants/layout';
import { useTheme } from '@/src/providers/ThemeProvider';

interface CardProps {
  children: ReactNode;
  /** Makes `children` one button, named by its text. Other controls then belong in `footer`. */
  onPress?: () => void;
  /** Shown under a divider, outside the pressable area. */
  footer?: ReactNode;
  isHighlighted?: boolean;
  /** False for content that reaches the edges, such as an image. */
  isPadded?: boolean;
  testID?: string;
}

export function Card({
  children,
  onPress,
  footer,
  isHighlighted,
  isPadded = true,
  testID,
}: CardProps) {
  const { colors } = useTheme();
  const borderColor = isHighlighted ? colors.primary : colors.border;
  const contentClassName = isPadded ? 'gap-2 p-4' : '';
  return (
    <PaperCard
      mode="contained"
      testID={testID}
      style={{ borderRadius: RADII.card, borderWidth: 1, borderColor }}
    >
      <View className="overflow-hidden" style={{ borderRadius: RADII.card - 1 }}>
        {onPress ? (
          <Pressable
            role="button"
            className={`active:bg-muted ${contentClassName}`}
            onPress={onPress}
          >
            {children}
          </Pressable>
        ) : (
          <View className={contentClassName}>{children}</View>
        )}
        {footer ? <View className="mx-4 gap-2 border-t border-border py-3">{footer}</View> : null}
      </View>
    </PaperCard>
  );
}
