import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isAfter } from 'date-fns/isAfter';

import { api } from '@/api/generated/api';
import { historyErased } from '@/features/settings/historyErasureSlice';

import type { LightSummary } from './positioning/lighting';

export type CaptureState =
  /** `delayCode` is the error code of the last upload attempt. Clearing it starts another. */
  | { status: 'queued'; delayCode: string | null }
  | { status: 'analysing'; scanId: string; hasPollFailed?: boolean }
  | { status: 'ready'; scanId: string }
  | { status: 'failed'; errorCode: string }
  /** Hidden from the user. The server may have received it, and has not been told yet. */
  | { status: 'discarded' };

export interface CameraConditions {
  isFlashUsed: boolean;
  /** Null if no sample showed the face. */
  light: LightSummary | null;
}

/** A face photo, from the moment it is taken until the user has seen its outcome. */
export interface Capture {
  /** Also the upload's idempotency key. */
  id: string;
  /** A `FileStore` path. The file is deleted when the scan ends. */
  filePath: string;
  capturedAt: string;
  timeZone: string;
  isMirrored: boolean;
  /** Absent for a library photo. */
  camera?: CameraConditions;
  state: CaptureState;
}

export function isCaptureUnfinished({ state }: Capture): boolean {
  return state.status === 'queued' || state.status === 'analysing';
}

export type VisibleCapture = Capture & { state: Exclude<CaptureState, { status: 'discarded' }> };

function isCaptureVisible(capture: Capture): capture is VisibleCapture {
  return capture.state.status !== 'discarded';
}

/** The user's captures, oldest first. */
export const captureQueueSlice = createSlice({
  name: 'captureQueue',
  initialState: [] as Capture[],
  reducers: {
    // A new photo supersedes earlier outcomes. An unseen report stays in the history.
    captureQueued: (captures, { payload }: PayloadAction<Capture>) => [
      ...captures.filter(({ state }) => state.status !== 'failed' && state.status !== 'ready'),
      payload,
    ],
    captureStateChanged(captures, { payload }: PayloadAction<Pick<Capture, 'id' | 'state'>>) {
      const capture = captures.find(({ id }) => id === payload.id);
      if (capture) capture.state = payload.state;
    },
    captureRemoved: (captures, { payload: captureId }: PayloadAction<string>) =>
      captures.filter(({ id }) => id !== captureId),
  },
  extraReducers: (builder) =>
    builder
      .addCase(historyErased, (captures, { payload: deletedAt }) =>
        captures.filter(
          ({ state, capturedAt }) => state.status !== 'ready' || isAfter(capturedAt, deletedAt),
        ),
      )
      .addMatcher(api.endpoints.deleteScan.matchFulfilled, (captures, { meta }) =>
        captures.filter(
          ({ state }) => state.status !== 'ready' || state.scanId !== meta.arg.originalArgs.scanId,
        ),
      ),
  selectors: {
    selectCaptures: createSelector([(captures: Capture[]) => captures], (captures) =>
      captures.filter(isCaptureVisible),
    ),
    /** Captures are sent in order, because the server dates none before the last ready scan. */
    selectActiveCapture: (captures) => captures.find(isCaptureUnfinished),
    /** A discard is sent before a later upload, which may need the quota that it releases. */
    selectNextUnsynced: (captures) =>
      captures.find((capture) => isCaptureUnfinished(capture) || !isCaptureVisible(capture)),
  },
});

export const { captureQueued, captureStateChanged, captureRemoved } = captureQueueSlice.actions;
export const { selectCaptures, selectActiveCapture, selectNextUnsynced } =
  captureQueueSlice.selectors;
