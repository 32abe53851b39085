import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/connected';
import { Button, Card, Screen, StackHeader, Text } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';

import { BrandHeader } from './BrandHeader';

interface SignInLayoutProps extends PropsWithChildren {
  title: string;
  message: string;
  /** Completes `message`. */
  email?: string;
  onBack: () => void;
}

/** The page that every sign-in step shares: the brand above one card. */
export function SignInLayout({ title, message, email, onBack, children }: SignInLayoutProps) {
  const { t } = useTranslation();
  useBackButton(onBack);
  return (
    <Screen header={<StackHeader onLeadingPress={onBack} />}>
      <BrandHeader />
      <OfflineBanner message={t('account.signIn.offline')} />
      <Card hasPadding={false} className="gap-3 p-5">
        <View className="pb-1">
          <Text role="heading" variant="heading" className="mb-1">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          {email !== undefined && <Text variant="bodyStrong">{email}</Text>}
        </View>
        {children}
      </Card>
      <Button
        isCompact
        variant="text"
        icon="lock-closed-outline"
        label={t('account.signIn.privacy')}
        onPress={() => router.navigate('/privacy')}
      />
    </Screen>
  );
}
