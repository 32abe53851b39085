import { useTranslation } from 'react-i18next';

import { isNotFound } from '@/api/errors';
import { useDeleteScanMutation, type ScanSummary } from '@/api/generated/api';
import { ConfirmSheet } from '@/components/ui';
import { formatDate } from '@/i18n/format';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

interface DeleteScanSheetProps {
  scan: ScanSummary;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteScanSheet({ scan, onClose, onDeleted }: DeleteScanSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [deleteScan, { isLoading, error }] = useDeleteScanMutation();

  async function handleConfirm() {
    const result = await deleteScan({ scanId: scan.id });
    // The retry of a request that timed out finds the scan already deleted.
    if (result.error && !isNotFound(result.error)) return;
    dispatch(showToast({ message: t('progress.history.deleted') }));
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('progress.history.deleteTitle')}
      message={t('progress.history.deleteMessage', { time: formatDate(scan.capturedAt) })}
      confirmLabel={t('common.delete')}
      isLoading={isLoading}
      error={error}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
