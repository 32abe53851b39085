import { useTranslation } from 'react-i18next';

import { useDeleteProductReportMutation, type ProductReportSummary } from '@/api/generated/api';
import { DeleteSheet } from '@/components/connected';

import { getDisplayName } from './productNames';

interface DeleteReportSheetProps {
  report: ProductReportSummary;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteReportSheet({ report, onClose, onDeleted }: DeleteReportSheetProps) {
  const { t } = useTranslation();
  const [deleteReport] = useDeleteProductReportMutation();
  return (
    <DeleteSheet
      title={t('products.delete.title')}
      message={t('products.delete.message', { name: getDisplayName(report) })}
      deletedMessage={t('products.delete.done')}
      requestDeletion={() => deleteReport({ reportId: report.id })}
      onClose={onClose}
      onDeleted={onDeleted}
    />
  );
}
