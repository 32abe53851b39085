import { t } from 'i18next';

import type { AppThunk } from '@/state/thunks';
import { showToast } from '@/state/toast';

import { convertDraftToItem, type Draft } from './draft';
import { storePhoto } from '../photos/photoFiles';
import { selectShelfItem, shelfActions } from '../shelfSlice';

/** Adds or updates the draft's item. Rejects, and changes nothing, if the photo is not stored. */
export function saveDraft(draft: Draft): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const item = convertDraftToItem(draft);
    if (draft.pickedPhotoUri) item.photoPath = await dispatch(storePhoto(draft.pickedPhotoUri));

    const outcome = selectShelfItem(getState(), item.id) ? 'updated' : 'added';
    dispatch(shelfActions.itemSaved({ item, placement: draft.placement }));
    // This toast also withdraws an earlier Undo, which could revert the edit or exceed the limit.
    dispatch(showToast({ message: t(`shelf.toasts.${outcome}`, { name: item.name }) }));
  };
}
