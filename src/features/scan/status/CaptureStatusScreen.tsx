import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { navigateBack, Screen } from '@/components/ui';
import { useAppDispatch } from '@/state/thunks';

import {
  captureRemoved,
  isCaptureUnfinished,
  selectCaptures,
  type VisibleCapture,
} from '../captureQueueSlice';
import { ProgressView } from './ProgressView';
import { RetakeView } from './RetakeView';
import { useCapturePhase } from './useCapturePhase';
import { WaitingView } from './WaitingView';

function CaptureStatus({ capture }: { capture: VisibleCapture }) {
  const dispatch = useAppDispatch();
  const phase = useCapturePhase(capture);
  const hasEnded = !isCaptureUnfinished(capture);
  const readyScanId = phase.status === 'ready' ? phase.scanId : null;

  useEffect(() => {
    if (readyScanId === null) return;
    void notificationAsync(NotificationFeedbackType.Success);
    router.replace(`/report/${readyScanId}`);
  }, [readyScanId]);

  // Home lists only the outcomes that the user has not seen.
  useEffect(() => {
    if (hasEnded) return () => void dispatch(captureRemoved(capture.id));
  }, [dispatch, hasEnded, capture.id]);

  if (phase.status === 'failed') {
    return <RetakeView errorCode={phase.errorCode} isLibraryPhoto={!capture.camera} />;
  }
  if (phase.status === 'waiting') return <WaitingView capture={capture} reason={phase.reason} />;
  return <ProgressView phase={phase} />;
}

/** Follows one capture to its report or its retake reason. `CaptureQueueSync` does the work. */
export function CaptureStatusScreen() {
  const { captureId } = useLocalSearchParams<{ captureId: string }>();
  const capture = useSelector(selectCaptures).find(({ id }) => id === captureId);
  const isDiscarded = capture === undefined;

  useEffect(() => {
    if (isDiscarded) navigateBack();
  }, [isDiscarded]);

  return capture ? <CaptureStatus capture={capture} /> : <Screen />;
}
