import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  Card,
  IconButton,
  IconTile,
  ProgressBar,
  Spinner,
  Text,
  Touchable,
  type IconName,
} from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import { formatDateTime } from '@/i18n/format';
import { useAppDispatch } from '@/state/thunks';

import {
  captureRemoved,
  isCaptureUnfinished,
  selectCaptures,
  type Capture,
  type VisibleCapture,
} from './captureQueueSlice';
import { DiscardSheet } from './status/DiscardSheet';
import { getRetakeReason } from './status/retakeReasons';
import { useCapturePhase, type CapturePhase } from './status/useCapturePhase';

const TILES: Record<CapturePhase['status'], { icon: IconName; color?: ColorToken }> = {
  waiting: { icon: 'time-outline' },
  uploading: { icon: 'cloud-upload-outline' },
  analysing: { icon: 'scan-outline' },
  ready: { icon: 'checkmark-circle-outline', color: 'success' },
  failed: { icon: 'camera-reverse-outline', color: 'warning' },
};

function DiscardButton({ capture }: { capture: Capture }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        accessibilityLabel={t('scan.discard.action')}
        onPress={() => setIsConfirming(true)}
      />
      <DiscardSheet
        capture={capture}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function CaptureAction({ capture }: { capture: Capture }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (capture.state.status === 'queued') return <DiscardButton capture={capture} />;
  if (isCaptureUnfinished(capture)) return <Spinner />;
  return (
    <IconButton
      icon="close"
      accessibilityLabel={t('scan.pending.dismiss')}
      onPress={() => dispatch(captureRemoved(capture.id))}
    />
  );
}

function CaptureCard({ capture }: { capture: VisibleCapture }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const phase = useCapturePhase(capture);
  const reportPath = phase.status === 'ready' ? `/report/${phase.scanId}` : null;
  const isReportOpen = usePathname() === reportPath;
  const openCapture = () => router.navigate(reportPath ?? `/scan/${capture.id}`);

  // Home stays mounted under a report, whichever link opened it.
  useEffect(() => {
    if (isReportOpen) dispatch(captureRemoved(capture.id));
  }, [dispatch, isReportOpen, capture.id]);

  return (
    <Card hasPadding={false} className="flex-row items-center pr-1.5">
      <Touchable onPress={openCapture} className="flex-1 flex-row items-center gap-3 py-3 pl-4">
        <IconTile {...TILES[phase.status]} />
        <View aria-live="polite" className="flex-1 gap-0.5">
          <Text variant="bodyStrong">{t(`scan.pending.${phase.status}`)}</Text>
          <Text variant="caption" color="textMuted">
            {phase.status === 'failed'
              ? t(`scan.retake.reasons.${getRetakeReason(phase.errorCode)}.title`)
              : formatDateTime(capture.capturedAt)}
          </Text>
          {phase.status === 'uploading' && <ProgressBar fraction={phase.fraction} height={4} />}
        </View>
      </Touchable>
      <View className="w-11 items-center">
        <CaptureAction capture={capture} />
      </View>
    </Card>
  );
}

/** One card for each capture that is on its way or whose outcome the user has not seen. */
export function PendingCaptures() {
  return useSelector(selectCaptures).map((capture) => (
    <CaptureCard key={capture.id} capture={capture} />
  ));
}
