/** Adds and removes captures together with their files. */
import { randomUUID } from 'expo-crypto';

import { getTimeZone } from '@/api/timeZone';
import { selectUserId } from '@/state/session';
import type { AppThunk } from '@/state/thunks';

import { captureQueued, captureRemoved, selectCaptures, type Capture } from '../captureQueueSlice';

/** Moves the temporary file at `photoUri` into the queue, and resolves to the capture's id. */
export function queueCapture(photoUri: string, isMirrored = false): AppThunk<Promise<string>> {
  return async (dispatch, getState, { services }) => {
    const userId = selectUserId(getState());
    if (!userId) throw new Error('queueCapture requires a signed-in user.');
    const capture: Capture = {
      id: randomUUID(),
      capturedAt: new Date().toISOString(),
      timeZone: getTimeZone(),
      isMirrored,
      filePath: await services.fileStore.storeFile('captures', userId, photoUri),
      state: { status: 'queued', delayCode: null },
    };
    dispatch(captureQueued(capture));
    return capture.id;
  };
}

export function discardCapture({ id, filePath }: Capture): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    await services.fileStore.deleteFile('captures', filePath);
    dispatch(captureRemoved(id));
  };
}

export function discardAllCaptures(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const captures = selectCaptures(getState());
    await Promise.all(captures.map((capture) => dispatch(discardCapture(capture))));
  };
}
