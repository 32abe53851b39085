import { saveChanges } from '@/state/device';
import { selectUserId } from '@/state/session';
import type { AppThunk } from '@/state/thunks';
import { selectToast } from '@/state/toast';

import { selectUnusedPhotoPaths, shelfActions } from '../shelfSlice';

/** Moves the file at `temporaryUri` into the document directory, and returns its path. */
export function storePhoto(temporaryUri: string): AppThunk<Promise<string>> {
  return async (_dispatch, getState, { services: { fileStore } }) => {
    const userId = selectUserId(getState());
    if (userId === undefined) throw new Error('storePhoto requires a signed-in user.');
    return fileStore.storeFile('shelf', userId, temporaryUri);
  };
}

/** Deletes the files that no item uses, unless Undo or the stored shelf could still need them. */
export function deleteUnusedPhotos(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { fileStore } }) => {
    const photoPaths = selectUnusedPhotoPaths(getState());
    if (photoPaths.length === 0 || selectToast(getState())?.undoAction) return;
    if (!(await dispatch(saveChanges()))) return;

    // A path whose deletion fails stays listed for the next call.
    await Promise.allSettled(
      photoPaths.map(async (photoPath) => {
        await fileStore.deleteFile('shelf', photoPath);
        dispatch(shelfActions.photoDeleted(photoPath));
      }),
    );
  };
}
