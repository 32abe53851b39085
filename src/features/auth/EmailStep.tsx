import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner, Button, ErrorBanner, TextField } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { selectHasSessionExpired } from '@/state/session';
import { useAppDispatch } from '@/state/thunks';

import { parseEmail } from './emailInput';
import { PlatformButtons } from './PlatformButtons';
import { sendSignInEmail } from './sessionThunks';
import { SignInLayout } from './SignInLayout';
import { ageGateReopened } from './signInSlice';

interface EmailStepProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function EmailStep({ text, onChangeText }: EmailStepProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  const [isInvalid, setIsInvalid] = useState(false);
  const delivery = useAsyncAction((email: string) => dispatch(sendSignInEmail(email)));

  function submitEmail() {
    const email = parseEmail(text);
    setIsInvalid(email === null);
    if (email !== null) void delivery.runAction(email);
  }

  return (
    <SignInLayout
      title={t('account.signIn.title')}
      message={t('account.signIn.message')}
      onBack={() => dispatch(ageGateReopened())}
    >
      {hasSessionExpired && <Banner message={t('account.signIn.sessionExpired')} />}
      <TextField
        label={t('account.signIn.email')}
        placeholder={t('account.signIn.emailPlaceholder')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        value={text}
        onChangeText={(nextText) => {
          onChangeText(nextText);
          setIsInvalid(false);
        }}
        onSubmitEditing={submitEmail}
        error={isInvalid ? t('account.signIn.invalidEmail') : undefined}
      />
      <ErrorBanner error={delivery.error} />
      <Button
        label={t('account.signIn.send')}
        isLoading={delivery.isPending}
        onPress={submitEmail}
      />
      <PlatformButtons />
    </SignInLayout>
  );
}
