import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '@/src/constants/layout';
import { OfflineBanner } from '../states/OfflineBanner';
import { Header } from './Header';
import { FooterHeightContext, StickyFooter } from './StickyFooter';

interface ScreenFrameProps {
  title: string;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** The `fulfilledTimeStamp` of the screen's query, for the offline banner. */
  fetchedAt?: number;
  children?: ReactNode;
}

/** The frame of every screen: safe areas, header, offline banner, content column and footer. */
export function Screen({ title, actions, footer, fetchedAt, children }: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: isTab ? 0 : insets.bottom,
      }}
    >
      <Header title={title} isTab={isTab} actions={actions} />
      <OfflineBanner fetchedAt={fetchedAt} />
      <View role="main" className="w-full max-w-content flex-1 self-center">
        <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
      </View>
      {footer ? (
        <StickyFooter
          bottomOffset={insets.bottom + (isTab ? TAB_BAR_HEIGHT : 0)}
          onHeightChange={setFooterHeight}
        >
          {footer}
        </StickyFooter>
      ) : null}
    </View>
  );
}
