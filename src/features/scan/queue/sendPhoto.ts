import type { ApiResult } from '@/api/client';
import type { AppThunk } from '@/state/thunks';

import type { Capture } from '../captureQueueSlice';
import { uploadProgressed } from '../uploadProgressSlice';

/** Limits the time without progress. A total timeout would fail every upload on a slow network. */
const IDLE_TIMEOUT_MS = 20_000;

export function sendPhoto(
  capture: Capture,
  photoUri: string,
  signal: AbortSignal,
): AppThunk<Promise<ApiResult>> {
  return async (dispatch, _, { apiClient, services }) => {
    const form = new FormData();
    form.append('capturedAt', capture.capturedAt);
    form.append('timeZone', capture.timeZone);
    form.append('isMirrored', String(capture.isMirrored));
    await services.fileStore.appendPhoto(form, 'photo', photoUri);

    const idleController = new AbortController();
    const startIdleTimer = () => setTimeout(() => idleController.abort(), IDLE_TIMEOUT_MS);
    let idleTimer = startIdleTimer();
    try {
      return await apiClient.sendRequest({
        method: 'POST',
        url: '/scans',
        headers: { 'Idempotency-Key': capture.id },
        body: form,
        timeout: 0,
        signal: AbortSignal.any([signal, idleController.signal]),
        onUploadProgress({ progress }) {
          clearTimeout(idleTimer);
          idleTimer = startIdleTimer();
          if (progress) dispatch(uploadProgressed({ captureId: capture.id, fraction: progress }));
        },
      });
    } finally {
      clearTimeout(idleTimer);
    }
  };
}
