/** The requests that move a capture forward. */
import { HttpStatusCode } from 'axios';

import type { ApiClient } from '@/api/client';
import type { ApiError } from '@/api/errors';
import type { Scan } from '@/api/generated/api';
import type { FileStore } from '@/services/fileStore';

import type { Capture, CaptureState } from '../captureQueueSlice';

/** Limits the time without progress. A total timeout would fail every upload on a slow network. */
const IDLE_TIMEOUT_MS = 20_000;

/** The answers about the photo or the quota. Any other error leaves the capture queued. */
const REFUSAL_STATUSES: (number | null)[] = [
  HttpStatusCode.PaymentRequired,
  HttpStatusCode.ContentTooLarge,
  HttpStatusCode.UnprocessableContent,
];

interface RequestContext {
  apiClient: ApiClient;
  fileStore: FileStore;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

interface StepResult {
  /** Null if the capture no longer exists. */
  state: CaptureState | null;
  /** The response, if it holds the finished report. */
  report?: Scan;
  /** Set if the request failed and is worth repeating. */
  error?: ApiError;
}

export function requestNextState(capture: Capture, context: RequestContext): Promise<StepResult> {
  const { id, state } = capture;
  if (state.status === 'discarded') return discardUpload(id, context);
  if (state.status === 'analysing') return pollScan(state.scanId, context);
  return uploadCapture(capture, context);
}

async function uploadCapture(
  capture: Capture,
  { apiClient, fileStore, signal, onProgress }: RequestContext,
): Promise<StepResult> {
  const photoUri = await fileStore.getFileUri('captures', capture.filePath);
  if (photoUri === null) return { state: { status: 'failed', errorCode: 'capture_missing' } };

  const form = new FormData();
  form.append('capturedAt', capture.capturedAt);
  form.append('timeZone', capture.timeZone);
  form.append('isMirrored', String(capture.isMirrored));
  form.append('isFlashUsed', String(capture.camera?.isFlashUsed ?? false));
  await fileStore.appendPhoto(form, 'photo', photoUri);

  const idleController = new AbortController();
  const startIdleTimer = () => setTimeout(() => idleController.abort(), IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();
  const result = await apiClient
    .sendRequest({
      method: 'POST',
      url: '/scans',
      headers: { 'Idempotency-Key': capture.id },
      body: form,
      timeout: 0,
      signal: AbortSignal.any([signal, idleController.signal]),
      onUploadProgress({ progress }) {
        clearTimeout(idleTimer);
        idleTimer = startIdleTimer();
        if (progress) onProgress(progress);
      },
    })
    .finally(() => clearTimeout(idleTimer));

  if (!result.error) return toStepResult(result.data as Scan);
  const { error } = result;
  return REFUSAL_STATUSES.includes(error.status)
    ? { state: { status: 'failed', errorCode: error.code } }
    : { state: { status: 'queued', delayCode: error.code }, error };
}

async function pollScan(
  scanId: string,
  { apiClient, signal }: RequestContext,
): Promise<StepResult> {
  // Bypasses RTK Query, whose offline cache would answer with a stale status.
  const result = await apiClient.sendRequest({ url: `/scans/${scanId}`, signal });
  if (!result.error) return toStepResult(result.data as Scan);
  const { error } = result;
  return error.status === HttpStatusCode.NotFound
    ? { state: { status: 'failed', errorCode: error.code } }
    : { state: { status: 'analysing', scanId, hasPollFailed: true }, error };
}

/** An upload whose response was lost has created a scan, which this deletes and refunds. */
async function discardUpload(
  captureId: string,
  { apiClient, signal }: RequestContext,
): Promise<StepResult> {
  const url = `/scans/uploads/${captureId}`;
  const { error } = await apiClient.sendRequest({ method: 'DELETE', url, signal });
  return { state: error ? { status: 'discarded' } : null, error };
}

function toStepResult(scan: Scan): StepResult {
  const { id: scanId, status, errorCode } = scan;
  if (status === 'failed') return { state: { status, errorCode: errorCode ?? 'unknown' } };
  if (status === 'ready') return { state: { status, scanId }, report: scan };
  return { state: { status: 'analysing', scanId } };
}
