import { shallowEqual } from 'react-redux';

import type { ApiError } from '@/api/errors';
import { api, type Scan } from '@/api/generated/api';
import { adoptScanPhoto } from '@/features/report/photos/scanPhotoFiles';
import { computeBackoffMs } from '@/services/backoff';
import type { AppThunk } from '@/state/thunks';

import { blurReported } from '../camera/cameraSlice';
import {
  captureRemoved,
  captureStateChanged,
  selectNextUnsynced,
  type Capture,
  type CaptureState,
} from '../captureQueueSlice';
import { uploadProgressed } from '../uploadProgressSlice';
import { requestNextState } from './captureRequests';
import { lightRecorded } from '../usualLight/usualLightSlice';

const FIRST_POLL_DELAY_MS = 50;
/** Includes a poll's own duration, because the server holds it until the scan ends. */
const POLL_INTERVAL_MS = 400;

const FILE_ERROR: ApiError = { status: null, code: 'unknown' };

export interface CaptureSync {
  /** Skips the wait before the next request. */
  retryNow(): void;
  stop(): void;
}

function computeRetryDelayMs({ retryAfterSeconds = 0 }: ApiError, failureCount: number): number {
  return Math.max(computeBackoffMs(failureCount), retryAfterSeconds * 1000);
}

function computePollDelayMs({ status }: CaptureState, requestDurationMs: number): number {
  if (status === 'queued') return FIRST_POLL_DELAY_MS;
  return Math.max(POLL_INTERVAL_MS - requestDurationMs, 0);
}

/** Lets the report open without another request, and offline. */
function cacheReport(report: Scan): AppThunk<void> {
  return (dispatch, _getState, { storage }) => {
    const arg = { scanId: report.id };
    dispatch(api.util.upsertQueryEntries([{ endpointName: 'getScan', arg, value: report }]));
    void storage.user?.responses.saveResponse(`/scans/${report.id}`, report);
  };
}

/** Uploads a capture and polls its scan until it ends, with one request in flight at most. */
export function startCaptureSync(captureId: string): AppThunk<CaptureSync> {
  return (dispatch, getState, { apiClient, services: { fileStore } }) => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number) => dispatch(uploadProgressed({ captureId, fraction }));
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isRequesting = false;
    let failureCount = 0;

    async function runStep() {
      const capture = selectNextUnsynced(getState());
      if (isRequesting || capture?.id !== captureId) return;
      clearTimeout(timer);
      isRequesting = true;
      const startedAt = performance.now();
      const error = await advanceCapture(capture).catch(() => FILE_ERROR);
      isRequesting = false;
      if (signal.aborted) return;
      failureCount = error ? failureCount + 1 : 0;
      const delayMs = error
        ? computeRetryDelayMs(error, failureCount)
        : computePollDelayMs(capture.state, performance.now() - startedAt);
      timer = setTimeout(runStep, delayMs);
    }

    /** Resolves to the error of a request that is worth repeating. */
    async function advanceCapture(capture: Capture): Promise<ApiError | undefined> {
      const context = { apiClient, fileStore, signal, onProgress };
      const { state, report, error } = await requestNextState(capture, context);
      if (signal.aborted) return;
      if (!state || state.status === 'ready' || state.status === 'failed') {
        await finishCapture(capture, state, report);
      } else if (state.status === 'queued' || !shallowEqual(state, capture.state)) {
        dispatch(captureStateChanged({ id: captureId, state }));
      }
      return error;
    }

    async function finishCapture(capture: Capture, state: CaptureState | null, report?: Scan) {
      const { filePath, isMirrored, capturedAt, camera } = capture;
      if (state?.status === 'ready') {
        const { scanId } = state;
        const photoUri = await fileStore.getFileUri('captures', filePath);
        if (photoUri) await dispatch(adoptScanPhoto({ scanId, photoUri, isMirrored, capturedAt }));
        if (camera?.light) dispatch(lightRecorded({ scanId, light: camera.light }));
      }
      if (camera && state?.status === 'failed' && state.errorCode === 'blur') {
        dispatch(blurReported());
      }
      await fileStore.deleteFile('captures', filePath);
      dispatch(api.util.invalidateTags(['scans', 'entitlement']));
      if (report && !signal.aborted) dispatch(cacheReport(report));
      dispatch(state ? captureStateChanged({ id: captureId, state }) : captureRemoved(captureId));
    }

    void runStep();
    return {
      retryNow() {
        failureCount = 0;
        void runStep();
      },
      stop() {
        controller.abort();
        clearTimeout(timer);
      },
    };
  };
}
