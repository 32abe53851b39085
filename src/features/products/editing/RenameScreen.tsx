import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { useRenameProductReportMutation, type ProductReport } from '@/api/generated/api';
import { navigateBack } from '@/components/ui';

import { IdentityFields } from '../input/fields';
import { ReportForm } from '../input/ReportForm';
import { validateName } from '../input/validation';
import { LoadedReport } from '../LoadedReport';

function RenameForm({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  const savedIdentity = { productName: report.productName ?? '', brand: report.brand ?? '' };
  const [identity, setIdentity] = useState(savedIdentity);
  const [renameReport] = useRenameProductReportMutation();
  return (
    <ReportForm
      title={t('products.identityForm.title')}
      heading={t('products.identityForm.heading')}
      message={t('products.identityForm.message')}
      submitLabel={t('products.identityForm.submit')}
      hasUnsavedInput={!shallowEqual(identity, savedIdentity)}
      validationError={validateName(identity.productName)}
      onSubmit={() => renameReport({ reportId: report.id, productIdentity: identity }).unwrap()}
      onSubmitted={navigateBack}
    >
      {({ fieldError }) => (
        <IdentityFields
          nameLabel={t('products.form.name')}
          value={identity}
          error={fieldError}
          onChange={setIdentity}
        />
      )}
    </ReportForm>
  );
}

export function RenameScreen() {
  return <LoadedReport>{(report) => <RenameForm report={report} />}</LoadedReport>;
}
