import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductReport } from '@/api/generated/api';
import { Button, navigateBack } from '@/components/ui';

import { DeleteReportSheet } from '../DeleteReportSheet';
import { canRenameProduct } from './permissions';

export function ReportActions({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {report.productName !== null && canRenameProduct(report) && (
        <Button
          variant="secondary"
          icon="pricetag-outline"
          label={t('products.report.rename')}
          onPress={() => router.navigate(`/product/${report.id}/name`)}
        />
      )}
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={t('products.report.delete')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DeleteReportSheet
          report={report}
          onClose={() => setIsSheetOpen(false)}
          onDeleted={navigateBack}
        />
      )}
    </>
  );
}
