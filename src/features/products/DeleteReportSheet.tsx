import { useTranslation } from 'react-i18next';

import { useDeleteProductReportMutation, type ProductReportSummary } from '@/api/generated/api';
import { ConfirmSheet } from '@/components/ui';
import { useAsyncAction } from '@/features/auth/useAsyncAction';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

import { getDisplayName } from './productNames';

interface DeleteReportSheetProps {
  report: ProductReportSummary;
  onCancel: () => void;
  onDeleted: () => void;
}

export function DeleteReportSheet({ report, onCancel, onDeleted }: DeleteReportSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [deleteReport] = useDeleteProductReportMutation();
  const deletion = useAsyncAction(async () => {
    await deleteReport({ reportId: report.id }).unwrap();
    dispatch(showToast({ message: t('products.delete.done') }));
    onDeleted();
  });

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('products.delete.title')}
      message={t('products.delete.message', { name: getDisplayName(report) })}
      confirmLabel={t('common.delete')}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.runAction}
      onClose={onCancel}
    />
  );
}
