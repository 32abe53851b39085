import { useTranslation } from 'react-i18next';

import { useDeleteScanMutation, type ScanSummary } from '@/api/generated/api';
import { DeleteSheet } from '@/components/connected';
import { formatDate } from '@/i18n/format';

interface DeleteScanSheetProps {
  scan: ScanSummary;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteScanSheet({ scan, onClose, onDeleted }: DeleteScanSheetProps) {
  const { t } = useTranslation();
  const [deleteScan] = useDeleteScanMutation();
  return (
    <DeleteSheet
      title={t('progress.history.deleteTitle')}
      message={t('progress.history.deleteMessage', { time: formatDate(scan.capturedAt) })}
      deletedMessage={t('progress.history.deleted')}
      requestDeletion={() => deleteScan({ scanId: scan.id })}
      onClose={onClose}
      onDeleted={onDeleted}
    />
  );
}
