import { shallowEqual } from 'react-redux';

import type { ApiError } from '@/api/errors';
import { api } from '@/api/generated/api';
import type { AppThunk } from '@/state/thunks';

import {
  captureStateChanged,
  isCaptureUnfinished,
  selectCapture,
  type Capture,
} from '../captureQueueSlice';
import { requestNextState } from './captureRequests';

const POLL_INTERVAL_MS = 400;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

const FILE_ERROR: ApiError = { status: null, code: 'unknown' };

export interface CaptureSync {
  /** Skips the wait before the next request. */
  retryNow(): void;
  stop(): void;
}

function computeRetryDelayMs({ retryAfterSeconds = 0 }: ApiError, failureCount: number): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.max(backoffMs, retryAfterSeconds * 1000);
}

/** Resolves to the error of a request that is worth repeating. */
function advanceCapture(
  capture: Capture,
  signal: AbortSignal,
): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, _, { services }) => {
    const { state, error } = await dispatch(requestNextState(capture, signal));
    if (signal.aborted) return;
    if (!isCaptureUnfinished({ ...capture, state })) {
      await services.fileStore.deleteFile('captures', capture.filePath);
      dispatch(api.util.invalidateTags(['scans', 'entitlement']));
    }
    const isUnchangedPoll = state.status === 'analysing' && shallowEqual(state, capture.state);
    if (!isUnchangedPoll) dispatch(captureStateChanged({ id: capture.id, state }));
    return error;
  };
}

/** Uploads a capture and polls its scan until it ends, with one request in flight at most. */
export function startCaptureSync(captureId: string): AppThunk<CaptureSync> {
  return (dispatch, getState) => {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isRequesting = false;
    let failureCount = 0;

    async function runStep() {
      const capture = selectCapture(getState(), captureId);
      if (isRequesting || !capture || !isCaptureUnfinished(capture)) return;
      clearTimeout(timer);
      isRequesting = true;
      const error = await dispatch(advanceCapture(capture, controller.signal)).catch(
        () => FILE_ERROR,
      );
      isRequesting = false;
      if (controller.signal.aborted) return;
      failureCount = error ? failureCount + 1 : 0;
      const delayMs = error ? computeRetryDelayMs(error, failureCount) : POLL_INTERVAL_MS;
      timer = setTimeout(runStep, delayMs);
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
