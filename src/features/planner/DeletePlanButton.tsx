import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeletePlanMutation } from '@/api/generated/api';
import { ConfirmSheet, IconButton } from '@/components/ui';
import { useAsyncAction } from '@/features/auth/useAsyncAction';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

interface DeletePlanButtonProps {
  planId: string;
  accessibilityLabel: string;
  onDeleted?: () => void;
}

export function DeletePlanButton({ planId, accessibilityLabel, onDeleted }: DeletePlanButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [deletePlan] = useDeletePlanMutation();
  const deletion = useAsyncAction(async () => {
    await deletePlan({ planId }).unwrap();
    setIsSheetOpen(false);
    dispatch(showToast({ message: t('planner.delete.done') }));
    onDeleted?.();
  });

  function openSheet() {
    deletion.clearError();
    setIsSheetOpen(true);
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        variant="muted"
        accessibilityLabel={accessibilityLabel}
        onPress={openSheet}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        isDestructive
        title={t('planner.delete.title')}
        message={t('planner.delete.message')}
        confirmLabel={t('common.delete')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.runAction}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
