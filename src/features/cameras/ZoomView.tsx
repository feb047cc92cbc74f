import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { IconButton } from '@/src/components/common';

const MAX_SCALE = 6;
const TOGGLE_SCALE = 3;
/** Of the tallest common camera frame. It keeps a pan from moving the image off the screen. */
const CONTENT_ASPECT_RATIO = 4 / 3;

function clampOffset(offset: number, contentSize: number, viewportSize: number): number {
  'worklet';
  const limit = Math.max(0, contentSize - viewportSize) / 2;
  return Math.min(limit, Math.max(-limit, offset));
}

/** Zooms `children` by pinch, double tap or button, and pans them while they are zoomed. */
export function ZoomView({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [{ width, height }, setViewport] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const toVisibleOffset = ({ x, y }: { x: number; y: number }) => {
    'worklet';
    const contentWidth = width * scale.get();
    return {
      x: clampOffset(x, contentWidth, width),
      y: clampOffset(y, contentWidth / CONTENT_ASPECT_RATIO, height),
    };
  };

  const toggleZoom = () => {
    'worklet';
    scale.set(withTiming(scale.get() > 1 ? 1 : TOGGLE_SCALE));
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { x, y } = toVisibleOffset(offset.get());
      offset.set({ x: x + changeX, y: y + changeY });
    }),
    Gesture.Tap().numberOfTaps(2).maxDistance(20).onEnd(toggleZoom),
  );

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = toVisibleOffset(offset.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-4 right-4">
        <IconButton
          isFloating
          icon="search-outline"
          label={t('cameras.zoom')}
          onPress={toggleZoom}
        />
      </View>
    </View>
  );
}
