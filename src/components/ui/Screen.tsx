import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import {
  useContext,
  useEffect,
  useState,
  type Key,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '@/constants/layout';
import { useScheme } from '@/state/theme';

import { FadeIn } from './FadeIn';
import { FooterHeightContext } from './FooterHeightContext';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';

/** The padding and spacing of a screen's content, also for a list's `contentContainerStyle`. */
export const SCREEN_CONTENT_STYLE = {
  flexGrow: 1,
  gap: 12,
  paddingHorizontal: SCREEN_PADDING,
  paddingTop: 4,
  paddingBottom: 24,
};

const FOOTER_PADDING = 12;

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** True on a tab, where the tab bar covers the bottom inset. */
  isTab?: boolean;
  /** False if `children` is a virtualized list or has its own layout. */
  isScrollable?: boolean;
  /** A change scrolls to the top and replays the content's entrance. */
  contentKey?: Key;
}

export function Screen({
  header,
  footer,
  isTab,
  isScrollable = true,
  contentKey,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const scheme = useScheme();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  // An open keyboard covers the home bar, so this part of the footer's padding goes behind it.
  const coveredPadding = Math.max(bottomInset - FOOTER_PADDING, 0);
  const footerHeight = footer ? Math.max(measuredFooterHeight - coveredPadding, 0) : 0;
  const reportFooterHeight = useContext(FooterHeightContext);

  useEffect(() => {
    if (!isFocused) return;
    reportFooterHeight(footerHeight);
    return () => reportFooterHeight(0);
  }, [isFocused, footerHeight, reportFooterHeight]);

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: footer ? 0 : bottomInset }}
    >
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      {header}
      {isScrollable ? (
        <View className="flex-1">
          <KeyboardAwareScrollView key={contentKey} footerHeight={footerHeight}>
            <FadeIn style={SCREEN_CONTENT_STYLE}>{children}</FadeIn>
          </KeyboardAwareScrollView>
        </View>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footerHeight}
          style={{ flex: 1 }}
        >
          {children}
        </KeyboardAvoidingView>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: coveredPadding }}>
          <View
            className="gap-2 border-t border-textPrimary/8 bg-surfaceSheet px-5"
            style={{ paddingTop: FOOTER_PADDING, paddingBottom: FOOTER_PADDING + coveredPadding }}
            onLayout={({ nativeEvent }) => setMeasuredFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
