import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, TipsCard } from '@/components/ui';

import { ReportForm } from './ReportForm';
import { useCreateReport } from './useCreateReport';
import { MAX_NAME_LENGTH, validateName } from './validation';

export function NameScreen() {
  const { t } = useTranslation();
  const { name: initialName = '' } = useLocalSearchParams<{ name?: string }>();
  const [name, setName] = useState(initialName);
  const { createReport, openReport } = useCreateReport();
  return (
    <ReportForm
      title={t('products.scan.typeName')}
      heading={t('products.nameForm.heading')}
      message={t('products.nameForm.message')}
      submitLabel={t('products.form.submit')}
      hasUnsavedInput={name !== initialName}
      validationError={validateName(name)}
      onSubmit={() => createReport({ name })}
      onSubmitted={openReport}
    >
      {({ fieldError, submitForm }) => (
        <>
          <TextField
            autoFocus
            label={t('products.nameForm.label')}
            placeholder={t('products.nameForm.placeholder')}
            icon="search"
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="search"
            maxLength={MAX_NAME_LENGTH}
            value={name}
            error={fieldError}
            onChangeText={setName}
            onSubmitEditing={submitForm}
          />
          <TipsCard
            title={t('products.nameForm.tips.title')}
            tips={[
              { icon: 'pricetag-outline', text: t('products.nameForm.tips.variant') },
              { icon: 'gift-outline', text: t('products.nameForm.tips.free') },
              { icon: 'lock-closed-outline', text: t('products.nameForm.tips.privacy') },
            ]}
          />
        </>
      )}
    </ReportForm>
  );
}
