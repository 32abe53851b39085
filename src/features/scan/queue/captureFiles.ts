/** Adds and removes captures together with their files. */
import { randomUUID } from 'expo-crypto';

import { getTimeZone } from '@/api/timeZone';
import { selectUserId } from '@/state/session';
import type { AppThunk } from '@/state/thunks';

import {
  captureQueued,
  captureRemoved,
  captureStateChanged,
  isCaptureUnfinished,
  selectCaptures,
  type Capture,
} from '../captureQueueSlice';

export type CaptureDetails = Partial<Pick<Capture, 'isMirrored' | 'camera'>>;

/** Moves the temporary file at `photoUri` into the queue, and resolves to the capture's id. */
export function queueCapture(
  photoUri: string,
  details: CaptureDetails = {},
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { services }) => {
    const userId = selectUserId(getState());
    if (!userId) throw new Error('queueCapture requires a signed-in user.');
    const capture: Capture = {
      id: randomUUID(),
      capturedAt: new Date().toISOString(),
      timeZone: getTimeZone(),
      isMirrored: false,
      ...details,
      filePath: await services.fileStore.storeFile('captures', userId, photoUri),
      state: { status: 'queued', delayCode: null },
    };
    dispatch(captureQueued(capture));
    return capture.id;
  };
}

/** An unfinished capture stays queued, without its file, until the server has dropped it too. */
export function discardCapture(capture: Capture): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    const { id, filePath } = capture;
    dispatch(
      isCaptureUnfinished(capture)
        ? captureStateChanged({ id, state: { status: 'discarded' } })
        : captureRemoved(id),
    );
    await services.fileStore.deleteFile('captures', filePath);
  };
}

export function discardAllCaptures(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const captures = selectCaptures(getState());
    await Promise.all(captures.map((capture) => dispatch(discardCapture(capture))));
  };
}
