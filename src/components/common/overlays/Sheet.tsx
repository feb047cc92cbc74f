import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_MAX_WIDTH, GUTTER, HEADER_HEIGHT } from '@/src/constants/layout';
import { useBackButton } from '@/src/hooks/useBackButton';
import { useTheme } from '@/src/providers/ThemeProvider';
import { SheetHeader } from './SheetHeader';
import { useBottomInset } from './useBottomInset';

// The library labels its parts in English, and groups the content into one accessibility element.
const NOT_ACCESSIBLE = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

function Backdrop({ style, ...props }: BottomSheetBackdropProps) {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      {...NOT_ACCESSIBLE}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: colors.scrim }]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View className="rounded-t-sheet bg-card" style={style} />;
}

interface SheetProps {
  title: string;
  isOpen: boolean;
  /** Called once the sheet has closed, whatever closed it. */
  onClose: () => void;
  /** Rendered at the root of the app, outside the contexts of the screen. */
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which stays above the keyboard. */
export function Sheet({ title, isOpen, onClose, children }: SheetProps) {
  const navigation = useContext(NavigationContext);
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  const dismissSheet = useCallback(() => {
    // Dismissing a modal that is not presented blocks its next presentation.
    if (isPresentedRef.current) modalRef.current?.dismiss();
  }, []);

  useEffect(() => {
    if (!isOpen) return dismissSheet();
    Keyboard.dismiss();
    isPresentedRef.current = true;
    modalRef.current?.present();
  }, [isOpen, dismissSheet]);

  // The sheet is drawn above the navigator, so it would cover the next screen too.
  useEffect(() => navigation?.addListener('blur', dismissSheet), [navigation, dismissSheet]);
  useBackButton(isOpen, dismissSheet);

  const renderHeader = useCallback(
    () => <SheetHeader title={title} onClose={dismissSheet} />,
    [title, dismissSheet],
  );

  function handleDismiss() {
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      {...NOT_ACCESSIBLE}
      stackBehavior="push"
      // Dragging the content would compete with picker wheels and text selection.
      enableContentPanningGesture={false}
      topInset={insets.top + HEADER_HEIGHT}
      style={{ marginHorizontal: Math.max(0, (width - CONTENT_MAX_WIDTH) / 2) }}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={renderHeader}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          className="gap-4 px-4 pt-4"
          style={{ paddingBottom: bottomInset + GUTTER }}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
