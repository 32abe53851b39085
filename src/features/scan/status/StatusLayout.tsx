import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, Text } from '@/components/ui';

import { ScanHeader } from '../sharedControls';

/** The height that the header, the text and one card need. */
const RESERVED_HEIGHT = 410;
const FOOTER_HEIGHT = 170;
const MIN_ILLUSTRATION_HEIGHT = 120;
const MAX_ILLUSTRATION_HEIGHT = 340;

interface StatusLayoutProps extends PropsWithChildren {
  renderIllustration: (height: number) => ReactNode;
  title: string;
  message: string;
  footer?: ReactNode;
}

export function StatusLayout({
  renderIllustration,
  title,
  message,
  footer,
  children,
}: StatusLayoutProps) {
  const insets = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const freeHeight = safeHeight - RESERVED_HEIGHT - (footer ? FOOTER_HEIGHT : 0);
  const height = Math.min(Math.max(freeHeight, MIN_ILLUSTRATION_HEIGHT), MAX_ILLUSTRATION_HEIGHT);
  return (
    <Screen header={<ScanHeader />} footer={footer}>
      <View className="grow justify-center gap-4">
        {renderIllustration(height)}
        <View aria-live="polite" className="gap-1">
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
          <Text color="textSecondary" className="text-center">
            {message}
          </Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}
