/** The one request that moves a capture forward: its upload, or a poll of its scan. */
import { HttpStatusCode } from 'axios';

import type { ApiError } from '@/api/errors';
import type { Scan } from '@/api/generated/api';
import type { AppThunk } from '@/state/thunks';

import type { Capture, CaptureState } from '../captureQueueSlice';
import { sendPhoto } from './sendPhoto';

/** `error` is set if the request failed and is worth repeating. */
interface StepResult {
  state: CaptureState;
  error?: ApiError;
}

/** The answers about the photo or the quota. Any other error leaves the capture queued. */
const REFUSAL_STATUSES: (number | null)[] = [
  HttpStatusCode.PaymentRequired,
  HttpStatusCode.ContentTooLarge,
  HttpStatusCode.UnprocessableContent,
];

function toCaptureState({ id, status, errorCode }: Scan): CaptureState {
  if (status === 'failed') return { status, errorCode: errorCode ?? 'unknown' };
  return { status: status === 'ready' ? 'ready' : 'analysing', scanId: id };
}

function uploadCapture(capture: Capture, signal: AbortSignal): AppThunk<Promise<StepResult>> {
  return async (dispatch, _, { services }) => {
    const photoUri = await services.fileStore.getFileUri('captures', capture.filePath);
    if (photoUri === null) return { state: { status: 'failed', errorCode: 'capture_missing' } };

    const result = await dispatch(sendPhoto(capture, photoUri, signal));
    if (!result.error) return { state: toCaptureState(result.data as Scan) };
    const { error } = result;
    return REFUSAL_STATUSES.includes(error.status)
      ? { state: { status: 'failed', errorCode: error.code } }
      : { state: { status: 'queued', delayCode: error.code }, error };
  };
}

function pollScan(scanId: string, signal: AbortSignal): AppThunk<Promise<StepResult>> {
  return async (_dispatch, _, { apiClient }) => {
    // Bypasses RTK Query, whose offline cache would answer with a stale status.
    const result = await apiClient.sendRequest({ url: `/scans/${scanId}`, signal });
    if (!result.error) return { state: toCaptureState(result.data as Scan) };
    const { error } = result;
    return error.status === HttpStatusCode.NotFound
      ? { state: { status: 'failed', errorCode: error.code } }
      : { state: { status: 'analysing', scanId, hasPollFailed: true }, error };
  };
}

export function requestNextState(
  capture: Capture,
  signal: AbortSignal,
): AppThunk<Promise<StepResult>> {
  const { state } = capture;
  return state.status === 'analysing'
    ? pollScan(state.scanId, signal)
    : uploadCapture(capture, signal);
}
