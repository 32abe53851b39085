import { HttpStatusCode } from 'axios';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { isApiError } from '@/api/errors';
import { Button, ErrorBanner } from '@/components/ui';
import { selectUserId } from '@/state/session';

import { parseEmailLink, type EmailLink } from './emailInput';
import { SignedInLinkNotice } from './SignedInLinkNotice';
import { SignInLayout } from './SignInLayout';
import { selectCanSignIn, selectPendingEmail } from './signInSlice';
import { useCodeSignIn } from './useCodeSignIn';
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
  const pendingEmail = useSelector(selectPendingEmail);
  const signIn = useCodeSignIn(email);
  const submitCode = () => signIn.runAction(code);

  // A link that this device did not request needs a tap. Otherwise a stranger could send their own
  // link and receive the user's scans in their account.
  const signInIfRequested = useEffectEvent(() => {
    if (pendingEmail?.address === email) void submitCode();
  });
  useEffect(() => signInIfRequested(), []);

  if (signIn.needsBirthYear) {
    return <WelcomeScreen newAccount={{ onContinue: submitCode, onBack: openSignIn }} />;
  }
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
        onPress={submitCode}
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
  const canSignIn = useSelector(selectCanSignIn);
  const userId = useSelector(selectUserId);
  const [hasBeenSignedOut, setHasBeenSignedOut] = useState(false);
  if (!userId && !hasBeenSignedOut) setHasBeenSignedOut(true);

  if (userId) {
    return (
      <SignedInLinkNotice userId={userId} linkEmail={hasBeenSignedOut ? undefined : link?.email} />
    );
  }
  if (!canSignIn) return <WelcomeScreen />;
  return link ? <LinkConfirmation key={link.code} {...link} /> : <InvalidLink />;
}
