import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCorrectProductIngredientsMutation, type ProductReport } from '@/api/generated/api';
import { Banner, navigateBack } from '@/components/ui';

import { IngredientListField } from '../input/fields';
import { ReportForm } from '../input/ReportForm';
import { validateIngredientList } from '../input/validation';
import { LoadedReport } from '../LoadedReport';

function CorrectionForm({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  const [ingredientsText, setIngredientsText] = useState(report.ingredientsText);
  const [correctIngredients] = useCorrectProductIngredientsMutation();
  const request = { reportId: report.id, ingredientCorrection: { ingredientsText } };
  const uncertainIngredients = report.ingredientDetails.filter(({ isUncertain }) => isUncertain);
  return (
    <ReportForm
      title={t('products.correctionForm.title')}
      heading={t('products.correctionForm.heading')}
      message={t('products.correctionForm.message', { count: report.remainingCorrections })}
      submitLabel={t('products.correctionForm.submit')}
      hasUnsavedInput={ingredientsText !== report.ingredientsText}
      validationError={validateIngredientList(ingredientsText)}
      onSubmit={() => correctIngredients(request).unwrap()}
      onSubmitted={navigateBack}
    >
      {({ fieldError }) => (
        <>
          <IngredientListField
            value={ingredientsText}
            error={fieldError}
            onChange={setIngredientsText}
          />
          {uncertainIngredients.length > 0 && (
            <Banner
              tone="warning"
              icon="help-circle-outline"
              title={t('products.correctionForm.uncertain')}
              message={uncertainIngredients.map(({ name }) => name).join(' · ')}
            />
          )}
        </>
      )}
    </ReportForm>
  );
}

export function CorrectionScreen() {
  return <LoadedReport>{(report) => <CorrectionForm report={report} />}</LoadedReport>;
}
