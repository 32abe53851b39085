import { useState } from 'react';

import { ConfirmSheet, ListRow, type IconName } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';

interface ConfirmedActionRowProps {
  icon: IconName;
  label: string;
  title: string;
  message: string;
  isDestructive?: boolean;
  onConfirm: () => Promise<void>;
}

/** A row that asks before it acts. If `onConfirm` rejects, the sheet stays open and says why. */
export function ConfirmedActionRow({
  icon,
  label,
  title,
  message,
  isDestructive,
  onConfirm,
}: ConfirmedActionRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const action = useAsyncAction(async () => {
    await onConfirm();
    setIsOpen(false);
  });

  function openSheet() {
    action.clearError();
    setIsOpen(true);
  }

  return (
    <>
      <ListRow icon={icon} label={label} isDestructive={isDestructive} onPress={openSheet} />
      <ConfirmSheet
        isOpen={isOpen}
        title={title}
        message={message}
        confirmLabel={label}
        isDestructive={isDestructive}
        isLoading={action.isPending}
        error={action.error}
        onConfirm={action.runAction}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
