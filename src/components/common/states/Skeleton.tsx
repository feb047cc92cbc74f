import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '@/src/providers/ThemeProvider';
import { Card } from '../content/Card';

const PULSE_DURATION_MS = 800;

/** A pulsing block. `className` sets its size. */
export function Skeleton({ className }: { className: string }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View className={`rounded-control bg-border ${className}`} />
    </Animated.View>
  );
}

export function CardSkeletons({ count = 3 }: { count?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: count }, (_value, index) => (
        <Card key={index}>
          <Skeleton className="h-5 w-1/2" />
          <Skeleton className="h-8 w-1/3" />
          <Skeleton className="h-4 w-5/6" />
        </Card>
      ))}
    </View>
  );
}

export function Spinner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="grow items-center justify-center p-4">
      <ActivityIndicator
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        size="large"
        color={colors.primary}
      />
    </View>
  );
}
