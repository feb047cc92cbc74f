import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/src/constants/colors';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  value: string | ReactElement;
  valueColor?: ColorName;
  /** Emphasizes the row, as for a total. */
  isStrong?: boolean;
}

/** The value moves to its own line when it does not fit beside the label. */
export function DetailRow({ label, value, valueColor, isStrong = false }: DetailRowProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-4">
      <AppText
        variant={isStrong ? 'row' : 'body'}
        color={isStrong ? 'foreground' : 'secondary'}
        className="shrink"
      >
        {label}
      </AppText>
      <View className="shrink grow items-end">
        {typeof value === 'string' ? (
          <AppText
            variant={isStrong ? 'heading' : 'bodyStrong'}
            color={valueColor}
            className="text-right"
          >
            {value}
          </AppText>
        ) : (
          value
        )}
      </View>
    </View>
  );
}
