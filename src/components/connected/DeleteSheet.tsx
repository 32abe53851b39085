import { useTranslation } from 'react-i18next';

import { isNotFound } from '@/api/errors';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

import { ConfirmSheet } from '../ui';

interface DeleteSheetProps {
  title: string;
  message: string;
  deletedMessage: string;
  requestDeletion: () => Promise<{ error?: unknown }>;
  onClose: () => void;
  /** Called after `onClose` if the deletion succeeded. */
  onDeleted?: () => void;
}

/** Confirms the deletion of a server resource. It is open while it is mounted. */
export function DeleteSheet({
  title,
  message,
  deletedMessage,
  requestDeletion,
  onClose,
  onDeleted,
}: DeleteSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deletion = useAsyncAction(async () => {
    const { error } = await requestDeletion();
    // The retry of a request that timed out finds the resource already deleted.
    if (error && !isNotFound(error)) throw error;
    dispatch(showToast({ message: deletedMessage }));
    onClose();
    onDeleted?.();
  });

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={title}
      message={message}
      confirmLabel={t('common.delete')}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.runAction}
      onClose={onClose}
    />
  );
}
