import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextStyle } from 'react-native';

import { Banner, Button, ErrorBanner, TextField } from '@/components/ui';
import { fontFamilies } from '@/constants/typography';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { getErrorMessage } from '@/i18n/errorMessage';
import { useAppDispatch } from '@/state/thunks';

import { CODE_LENGTH, extractCode } from './emailInput';
import { sendSignInEmail } from './sessionThunks';
import { SignInLayout } from './SignInLayout';
import { emailDiscarded } from './signInSlice';
import { useCodeSignIn } from './useCodeSignIn';
import { WelcomeScreen } from './WelcomeScreen';

const CODE_STYLE: TextStyle = {
  fontFamily: fontFamilies.semibold,
  fontSize: 26,
  letterSpacing: 10,
  textAlign: 'center',
};

export function CodeStep({ email }: { email: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);
  const signIn = useCodeSignIn(email);
  const resend = useAsyncAction(async () => {
    changeCode('');
    await dispatch(sendSignInEmail(email));
    setIsResent(true);
  });
  const discardEmail = () => dispatch(emailDiscarded());

  function changeCode(text: string) {
    const nextCode = extractCode(text);
    setCode(nextCode);
    setIsResent(false);
    signIn.clearError();
    if (nextCode.length === CODE_LENGTH && nextCode !== code) void signIn.runAction(nextCode);
  }

  if (signIn.needsBirthYear) {
    return (
      <WelcomeScreen
        newAccount={{ onContinue: () => signIn.runAction(code), onBack: discardEmail }}
      />
    );
  }
  return (
    <SignInLayout
      title={t('account.signIn.code.title')}
      message={t('account.signIn.code.message')}
      email={email}
      onBack={discardEmail}
    >
      <TextField
        label={t('account.signIn.code.label')}
        hint={t('account.signIn.code.hint')}
        placeholder={'·'.repeat(CODE_LENGTH)}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={CODE_STYLE}
        value={code}
        onChangeText={changeCode}
        error={signIn.error ? getErrorMessage(signIn.error) : undefined}
      />
      <Button
        label={t('account.signIn.submit')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={signIn.isPending}
        onPress={() => signIn.runAction(code)}
      />
      <ErrorBanner error={resend.error} />
      {isResent && <Banner tone="success" message={t('account.signIn.code.resent')} />}
      <View className="-mb-2 gap-1">
        <Button
          variant="secondary"
          label={t('account.signIn.code.resend')}
          isLoading={resend.isPending}
          onPress={resend.runAction}
        />
        <Button
          isCompact
          variant="text"
          label={t('account.signIn.code.changeEmail')}
          onPress={discardEmail}
        />
      </View>
    </SignInLayout>
  );
}
