import { useTranslation } from 'react-i18next';

import { useDeleteProductReportMutation, type ProductReportSummary } from '@/api/generated/api';
import { DeleteSheet } from '@/components/connected';
import { useAppDispatch } from '@/state/thunks';

import { storeProductHistory } from './history/storeProductHistory';
import { getDisplayName } from './productNames';

interface DeleteReportSheetProps {
  report: ProductReportSummary;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteReportSheet({ report, onClose, onDeleted }: DeleteReportSheetProps) {
  const { t } = useTranslation();
  const [deleteReport] = useDeleteProductReportMutation();
  const dispatch = useAppDispatch();

  function handleDeleted() {
    // Every later page of the stored history has shifted by one report.
    void dispatch(storeProductHistory());
    onDeleted?.();
  }

  return (
    <DeleteSheet
      title={t('products.delete.title')}
      message={t('products.delete.message', { name: getDisplayName(report) })}
      deletedMessage={t('products.delete.done')}
      requestDeletion={() => deleteReport({ reportId: report.id })}
      onClose={onClose}
      onDeleted={handleDeleted}
    />
  );
}
