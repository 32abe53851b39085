import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeletePlanMutation } from '@/api/generated/api';
import { DeleteSheet } from '@/components/connected';
import { IconButton } from '@/components/ui';

interface DeletePlanButtonProps {
  planId: string;
  accessibilityLabel: string;
  onDeleted?: () => void;
}

export function DeletePlanButton({ planId, accessibilityLabel, onDeleted }: DeletePlanButtonProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [deletePlan] = useDeletePlanMutation();
  return (
    <>
      <IconButton
        icon="trash-outline"
        variant="muted"
        accessibilityLabel={accessibilityLabel}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DeleteSheet
          title={t('planner.delete.title')}
          message={t('planner.delete.message')}
          deletedMessage={t('planner.delete.done')}
          requestDeletion={() => deletePlan({ planId })}
          onClose={() => setIsSheetOpen(false)}
          onDeleted={onDeleted}
        />
      )}
    </>
  );
}
