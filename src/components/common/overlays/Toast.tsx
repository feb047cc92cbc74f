import { StyleSheet, View } from 'react-native';
import { GUTTER } from '@/src/constants/layout';
import { AppText } from '../content/AppText';
import { Icon, TONE_ICONS } from '../content/Icon';
import { FadeIn } from './FadeIn';
import { useBottomInset } from './useBottomInset';

// Clears the tab bar or a one-button footer.
const BOTTOM_MARGIN = 90;

export interface ToastProps {
  message: string;
  tone: 'success' | 'info' | 'danger';
}

export function Toast({ message, tone }: ToastProps) {
  const bottomInset = useBottomInset();
  return (
    <FadeIn style={[styles.container, { bottom: bottomInset + BOTTOM_MARGIN }]}>
      <View
        role="alert"
        className="max-w-content shrink flex-row items-center gap-2 rounded-3xl bg-foreground px-4 py-3"
      >
        <Icon name={TONE_ICONS[tone]} color="background" />
        <AppText variant="label" color="background" className="shrink">
          {message}
        </AppText>
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
