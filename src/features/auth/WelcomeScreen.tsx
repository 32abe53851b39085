import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { StippledFace } from '@/components/face/StippledFace';
import {
  Badge,
  Banner,
  Button,
  EmptyState,
  FadeIn,
  Footnote,
  Screen,
  StackHeader,
  Text,
} from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import { ThemeScope } from '@/state/theme';

import { BirthYearForm } from './BirthYearForm';
import { Glow } from './Glow';
import { selectWasAccountDeleted } from './signInSlice';

/** The height of everything on the screen except the face. */
const RESERVED_HEIGHT = 400;
const MIN_FACE_HEIGHT = 140;
const MAX_FACE_HEIGHT = 390;
const WORDMARK_DELAY_MS = 200;

function Introduction() {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const freeHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const faceHeight = clamp(freeHeight, MIN_FACE_HEIGHT, MAX_FACE_HEIGHT);

  return (
    <View className="grow justify-center gap-3">
      <View className="items-center">
        <Glow size={Math.min(width, faceHeight * 1.1)} />
        <StippledFace height={faceHeight} />
      </View>
      <FadeIn delayMs={WORDMARK_DELAY_MS}>
        <Text role="heading" variant="display" className="text-center">
          {t('common.appName')}
        </Text>
        <Text variant="subheading" color="primary" className="mb-3 text-center">
          {t('account.welcome.purpose')}
        </Text>
        <View className="max-w-72 self-center">
          <Footnote text={t('account.welcome.disclaimer')} />
        </View>
      </FadeIn>
    </View>
  );
}

interface WelcomeScreenProps {
  /** Given if the age gate interrupts a sign-in that would create an account. */
  newAccount?: { onContinue: () => void; onBack: () => void };
}

export function WelcomeScreen({ newAccount }: WelcomeScreenProps) {
  const { t } = useTranslation();
  const [isBlocked, setIsBlocked] = useState(false);
  const wasAccountDeleted = useSelector(selectWasAccountDeleted);
  const goBack = isBlocked ? () => setIsBlocked(false) : newAccount?.onBack;
  useBackButton(() => goBack?.(), goBack !== undefined);

  return (
    <ThemeScope scheme="dark">
      <Screen
        header={
          newAccount ? (
            <StackHeader onLeadingPress={goBack} />
          ) : (
            <View className="min-h-14 flex-row items-center px-5">
              <Badge label={t('account.welcome.audience')} color="primary" />
            </View>
          )
        }
        footer={
          !isBlocked && (
            <BirthYearForm onAdult={newAccount?.onContinue} onUnderage={() => setIsBlocked(true)} />
          )
        }
      >
        {wasAccountDeleted && (
          <Banner tone="success" message={t('account.welcome.accountDeleted')} />
        )}
        {newAccount && !isBlocked && <Banner message={t('account.welcome.newAccount')} />}
        {isBlocked ? (
          <EmptyState
            icon="hourglass-outline"
            title={t('account.welcome.blocked.title')}
            message={t('account.welcome.blocked.message')}
          >
            <Button
              label={t('common.back')}
              variant="secondary"
              onPress={() => setIsBlocked(false)}
            />
          </EmptyState>
        ) : (
          <Introduction />
        )}
      </Screen>
    </ThemeScope>
  );
}
