import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Sheet, Text, TextField } from '@/components/ui';
import { useAppDispatch } from '@/state/thunks';

import { checkBirthYear, type AgeCheck } from './ageGate';
import { ageConfirmed } from './signInSlice';

interface BirthYearFormProps {
  onAdult?: () => void;
  onUnderage: () => void;
}

export function BirthYearForm({ onAdult, onUnderage }: BirthYearFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [check, setCheck] = useState<AgeCheck>();

  function confirmAge(birthYear: number) {
    dispatch(ageConfirmed(birthYear));
    onAdult?.();
  }

  function submitYear() {
    const result = checkBirthYear(text, new Date().getFullYear());
    setCheck(result);
    if (result.status !== 'invalid') Keyboard.dismiss();
    if (result.status === 'adult') confirmAge(result.birthYear);
    if (result.status === 'underage') onUnderage();
  }

  return (
    <>
      <TextField
        label={t('account.welcome.birthYear')}
        placeholder={t('account.welcome.birthYearPlaceholder')}
        icon="calendar-clear-outline"
        inputMode="numeric"
        autoComplete="birthdate-year"
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          setCheck(undefined);
        }}
        onSubmitEditing={submitYear}
        error={check?.status === 'invalid' ? t(`account.welcome.errors.${check.error}`) : undefined}
      />
      <Button label={t('common.continue')} className="mt-1" onPress={submitYear} />
      {check?.status === 'turns18ThisYear' && (
        <Sheet
          isOpen
          title={t('account.welcome.birthday.title')}
          onClose={() => setCheck(undefined)}
          footer={
            <>
              <Button
                label={t('account.welcome.birthday.yes')}
                onPress={() => confirmAge(check.birthYear)}
              />
              <Button
                label={t('account.welcome.birthday.no')}
                variant="secondary"
                onPress={onUnderage}
              />
            </>
          }
        >
          <Text color="textSecondary">{t('account.welcome.birthday.message')}</Text>
        </Sheet>
      )}
    </>
  );
}
