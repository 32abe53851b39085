import { HttpStatusCode } from 'axios';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { isApiError } from '@/api/errors';
import { Button, ErrorBanner } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/state/thunks';

import { parseEmailLink, type EmailLink } from './emailInput';
import { signInWithCode } from './sessionThunks';
import { SignInLayout } from './SignInLayout';
import { selectHasPassedAgeGate, selectPendingEmail } from './signInSlice';
import { WelcomeScreen } from './WelcomeScreen';

const openSignIn = () => router.dismissTo('/sign-in');

function InvalidLink() {
  const { t } = useTranslation();
  return (
    <SignInLayout
      title={t('account.signIn.link.invalidTitle')}
      message={t('account.signIn.link.invalidMessage')}
      onBack={openSignIn}
    >
      <Button label={t('account.signIn.link.restart')} onPress={openSignIn} />
    </SignInLayout>
  );
}

function LinkConfirmation({ email, code }: EmailLink) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pendingEmail = useSelector(selectPendingEmail);
  const signIn = useAsyncAction(() => dispatch(signInWithCode(email, code)));

  // A link that this device did not request needs a tap. Otherwise a stranger could send their own
  // link and receive the user's scans in their account.
  const signInIfRequested = useEffectEvent(() => {
    if (pendingEmail?.address === email) void signIn.runAction();
  });
  useEffect(() => signInIfRequested(), []);

  if (isApiError(signIn.error) && signIn.error.status === HttpStatusCode.UnprocessableEntity) {
    return <InvalidLink />;
  }
  return (
    <SignInLayout
      title={t('account.signIn.link.title')}
      message={t('account.signIn.link.message')}
      email={email}
      onBack={openSignIn}
    >
      <ErrorBanner error={signIn.error} />
      <Button
        label={t('account.signIn.submit')}
        isLoading={signIn.isPending}
        onPress={signIn.runAction}
      />
      <Button
        variant="secondary"
        label={t('account.signIn.link.cancel')}
        isDisabled={signIn.isPending}
        onPress={openSignIn}
      />
    </SignInLayout>
  );
}

export function EmailLinkScreen() {
  const link = parseEmailLink(useLocalSearchParams());
  const hasPassedAgeGate = useSelector(selectHasPassedAgeGate);

  if (!hasPassedAgeGate) return <WelcomeScreen />;
  return link ? <LinkConfirmation key={link.code} {...link} /> : <InvalidLink />;
}
