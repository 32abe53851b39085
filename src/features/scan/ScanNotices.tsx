/** The screens that take the camera's place when it cannot be used. */
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, navigateBack, Screen } from '@/components/ui';
import { useServices } from '@/services/context';

import { ChoosePhotoButton, ScanHeader } from './sharedControls';
import { useStartScan } from './useStartScan';

function Notice(props: ComponentProps<typeof EmptyState>) {
  return (
    <Screen header={<ScanHeader />}>
      <EmptyState {...props} />
    </Screen>
  );
}

interface PermissionNoticeProps {
  /** Omitted if the system no longer shows its permission dialog. */
  onAskAgain?: () => void;
  onChoosePhoto: () => void;
}

export function PermissionNotice({ onAskAgain, onChoosePhoto }: PermissionNoticeProps) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  return (
    <Notice
      icon="camera-outline"
      title={t('scan.permission.title')}
      message={t('scan.permission.message')}
    >
      <Button
        label={t('common.openSettings')}
        icon="settings-outline"
        onPress={openSystemSettings}
      />
      <ChoosePhotoButton onPress={onChoosePhoto} />
      {onAskAgain && (
        <Button label={t('scan.permission.allow')} variant="text" onPress={onAskAgain} />
      )}
    </Notice>
  );
}

interface CameraErrorNoticeProps {
  onRetry: () => void;
  onChoosePhoto: () => void;
}

export function CameraErrorNotice({ onRetry, onChoosePhoto }: CameraErrorNoticeProps) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="videocam-off-outline"
      title={t('scan.camera.failedTitle')}
      message={t('scan.camera.failedMessage')}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      <ChoosePhotoButton onPress={onChoosePhoto} />
    </Notice>
  );
}

export function LimitNotice() {
  const { t } = useTranslation();
  const startScan = useStartScan();
  return (
    <Notice icon="calendar-outline" title={t('scan.limit.title')} message={t('scan.limit.message')}>
      <Button label={t('scan.limit.action')} icon="sparkles-outline" onPress={startScan} />
      <Button label={t('scan.backToHome')} variant="secondary" onPress={navigateBack} />
    </Notice>
  );
}
