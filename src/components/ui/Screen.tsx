import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '@/constants/layout';
import { useScheme } from '@/state/theme';

import { FadeIn } from './FadeIn';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';

/** The padding and spacing of a screen's content, also for a list's `contentContainerStyle`. */
export const SCREEN_CONTENT_STYLE = {
  flexGrow: 1,
  gap: 12,
  paddingHorizontal: SCREEN_PADDING,
  paddingTop: 4,
  paddingBottom: 24,
};

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** True on a tab, where the tab bar covers the bottom inset. */
  isTab?: boolean;
  /** False if `children` is a virtualized list or has its own layout. */
  isScrollable?: boolean;
}

export function Screen({ header, footer, isTab, isScrollable = true, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const scheme = useScheme();
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {header}
        <View className="flex-1" style={{ paddingBottom: footer ? 0 : bottomInset }}>
          {isScrollable ? (
            <KeyboardAwareScrollView>
              <FadeIn style={SCREEN_CONTENT_STYLE}>{children}</FadeIn>
            </KeyboardAwareScrollView>
          ) : (
            children
          )}
        </View>
        {footer && (
          <View
            className="gap-2 border-t border-textPrimary/8 bg-surfaceSheet px-5 pt-3"
            style={{ paddingBottom: Math.max(bottomInset, 12) }}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
