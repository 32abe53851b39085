import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, navigateBack, TipsCard } from '@/components/ui';
import { useAppDispatch } from '@/state/thunks';

import { DiscardSheet } from './DiscardSheet';
import { FaceIllustration } from './FaceIllustration';
import { StatusLayout } from './StatusLayout';
import type { WaitReason } from './useCapturePhase';
import { captureStateChanged, type Capture } from '../captureQueueSlice';

const DETAILS = [
  { name: 'stored', icon: 'lock-closed-outline' },
  { name: 'counts', icon: 'calendar-outline' },
  { name: 'appears', icon: 'home-outline' },
] as const;

export function WaitingView({ capture, reason }: { capture: Capture; reason: WaitReason }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const isDisconnected = reason === 'offline' || reason === 'unreachable';
  const canRetry = reason === 'unreachable' || reason === 'busy';

  function retryUpload() {
    dispatch(captureStateChanged({ id: capture.id, state: { status: 'queued', delayCode: null } }));
  }

  return (
    <StatusLayout
      renderIllustration={(height) => (
        <FaceIllustration
          height={height}
          icon={isDisconnected ? 'cloud-offline-outline' : 'time-outline'}
        />
      )}
      title={t('scan.waiting.title')}
      message={t(`scan.waiting.${reason}`)}
      footer={
        <>
          <Button label={t('common.done')} onPress={navigateBack} />
          <View className="flex-row flex-wrap justify-center">
            {canRetry && (
              <Button isCompact label={t('common.retry')} variant="text" onPress={retryUpload} />
            )}
            <Button
              isCompact
              label={t('scan.discard.action')}
              variant="dangerText"
              onPress={() => setIsDiscarding(true)}
            />
          </View>
        </>
      }
    >
      <TipsCard
        title={t('scan.waiting.detailsTitle')}
        tips={DETAILS.map(({ name, icon }) => ({ icon, text: t(`scan.waiting.${name}`) }))}
      />
      <DiscardSheet
        capture={capture}
        isOpen={isDiscarding}
        onClose={() => setIsDiscarding(false)}
      />
    </StatusLayout>
  );
}
