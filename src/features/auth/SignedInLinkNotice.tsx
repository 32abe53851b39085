import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useGetProfileQuery } from '@/api/generated/api';
import { Button, LoadingState, Screen, Text } from '@/components/ui';
import { useAppDispatch } from '@/state/thunks';

import { signOut } from './sessionThunks';
import { SignInLayout } from './SignInLayout';
import { selectOnboardingUserId } from './signInSlice';

interface SignedInLinkNoticeProps {
  userId: string;
  /** Undefined if the link is malformed or has just signed the user in. */
  linkEmail: string | undefined;
}

/** Explains a sign-in link for another account, and returns to the app for any other link. */
export function SignedInLinkNotice({ userId, linkEmail }: SignedInLinkNoticeProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'account.signIn.otherAccount' });
  const dispatch = useAppDispatch();
  const { data: profile, isLoading } = useGetProfileQuery();
  const appPath = useSelector(selectOnboardingUserId) === userId ? '/onboarding' : '/';
  const isForOtherAccount = linkEmail !== undefined && linkEmail !== profile?.email;

  useEffect(() => {
    if (!isForOtherAccount) router.dismissTo(appPath);
  }, [appPath, isForOtherAccount]);

  if (isLoading || !isForOtherAccount) {
    return (
      <Screen>
        <LoadingState cardHeights={[240]} />
      </Screen>
    );
  }
  const returnToApp = () => router.dismissTo(appPath);
  return (
    <SignInLayout title={t('title')} message={t('message')} email={linkEmail} onBack={returnToApp}>
      <Text variant="caption" color="textMuted">
        {profile?.email ? t('currentAccount', { email: profile.email }) : t('unnamedAccount')}{' '}
        {t('dataNote')}
      </Text>
      <Button label={t('stay')} onPress={returnToApp} />
      <Button variant="secondary" label={t('switch')} onPress={() => dispatch(signOut())} />
    </SignInLayout>
  );
}
