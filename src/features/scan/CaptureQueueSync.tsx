import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useIsOnline } from '@/state/device';
import { useAppDispatch } from '@/state/thunks';

import { selectActiveCapture, selectNextUnsynced } from './captureQueueSlice';
import { startCaptureSync, type CaptureSync } from './queue/captureSync';
import { useVoicePromptsSync } from './voice/useVoicePrompts';

/** Sends the queued captures and an offline mute, whichever screen is open. */
export function CaptureQueueSync() {
  const dispatch = useAppDispatch();
  const capture = useSelector(selectNextUnsynced);
  const isDiscarded = capture?.state.status === 'discarded';
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const syncRef = useRef<CaptureSync>(null);
  const captureId = capture?.id;
  const activeState = useSelector(selectActiveCapture)?.state;
  const isUploadRequested = activeState?.status === 'queued' && activeState.delayCode === null;

  // A discard restarts the sync, which aborts the upload.
  useEffect(() => {
    if (!captureId) return;
    const sync = dispatch(startCaptureSync(captureId));
    syncRef.current = sync;
    return sync.stop;
  }, [dispatch, captureId, isDiscarded]);

  useEffect(() => {
    if (isOnline && isAppActive) syncRef.current?.retryNow();
  }, [isOnline, isAppActive]);

  useEffect(() => {
    if (isUploadRequested) syncRef.current?.retryNow();
  }, [isUploadRequested]);

  useVoicePromptsSync();

  return null;
}
