import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope, useScheme } from '@/state/theme';

import { DoubleTapGuard } from './DoubleTapGuard';
import { FadeIn } from './FadeIn';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useModalQueue } from './useModalQueue';

const SLIDE_OFFSET = 64;

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
}

export function Sheet({ isOpen, onClose, title, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scheme = useScheme();
  const isVisible = useModalQueue(isOpen);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isVisible}
      onRequestClose={onClose}
    >
      <ThemeScope scheme={scheme}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-scrim/60"
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 12 }}
        >
          <FadeIn offset={SLIDE_OFFSET} style={{ flexShrink: 1 }}>
            <View
              className="shrink rounded-t-sheet bg-surfaceSheet"
              style={{ paddingBottom: Math.max(insets.bottom, 16) }}
            >
              <View className="flex-row items-center gap-2 pb-1 pl-5 pr-3 pt-4">
                <Text role="heading" variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-3 px-5 py-1"
              >
                {children}
              </ScrollView>
              {footer && <View className="gap-2 px-5 pt-3">{footer}</View>}
            </View>
          </FadeIn>
        </KeyboardAvoidingView>
        <DoubleTapGuard />
      </ThemeScope>
    </Modal>
  );
}
