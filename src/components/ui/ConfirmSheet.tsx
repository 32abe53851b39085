import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  function handleConfirm() {
    if (isDestructive) void notificationAsync(NotificationFeedbackType.Warning);
    onConfirm();
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={handleConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            isDisabled={isLoading}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {children}
      <ErrorBanner error={error} />
    </Sheet>
  );
}
