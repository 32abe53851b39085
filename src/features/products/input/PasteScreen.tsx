import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IdentityFields, IngredientListField } from './fields';
import { ReportForm } from './ReportForm';
import { useCreateReport } from './useCreateReport';
import { validateIngredientList } from './validation';

export function PasteScreen() {
  const { t } = useTranslation();
  const [ingredientsText, setIngredientsText] = useState('');
  const [identity, setIdentity] = useState({ productName: '', brand: '' });
  const { createReport, openReport } = useCreateReport();
  const input = { ingredientsText, ...identity };
  return (
    <ReportForm
      title={t('products.scan.pasteList')}
      heading={t('products.pasteForm.heading')}
      message={t('products.pasteForm.message')}
      submitLabel={t('products.form.submit')}
      hasUnsavedInput={Object.values(input).some(Boolean)}
      validationError={validateIngredientList(ingredientsText)}
      onSubmit={() => createReport(input)}
      onSubmitted={openReport}
    >
      {({ fieldError }) => (
        <>
          <IngredientListField
            value={ingredientsText}
            error={fieldError}
            onChange={setIngredientsText}
          />
          <IdentityFields
            nameLabel={t('products.form.optionalName')}
            value={identity}
            onChange={setIdentity}
          />
        </>
      )}
    </ReportForm>
  );
}
