import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useIsOnline } from '@/state/device';
import { useAppDispatch } from '@/state/thunks';

import { selectActiveCapture } from './captureQueueSlice';
import { startCaptureSync, type CaptureSync } from './queue/captureSync';
import { useVoicePromptsSync } from './voice/useVoicePrompts';

/** Sends the queued captures and an offline mute, whichever screen is open. */
export function CaptureQueueSync() {
  const dispatch = useAppDispatch();
  const capture = useSelector(selectActiveCapture);
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const syncRef = useRef<CaptureSync>(null);
  const captureId = capture?.id;
  const isUploadRequested = capture?.state.status === 'queued' && capture.state.delayCode === null;

  useEffect(() => {
    if (!captureId) return;
    const sync = dispatch(startCaptureSync(captureId));
    syncRef.current = sync;
    return sync.stop;
  }, [dispatch, captureId]);

  useEffect(() => {
    if (isOnline && isAppActive) syncRef.current?.retryNow();
  }, [isOnline, isAppActive]);

  useEffect(() => {
    if (isUploadRequested) syncRef.current?.retryNow();
  }, [isUploadRequested]);

  useVoicePromptsSync();

  return null;
}
