import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { t } from 'i18next';
import { useEffect, useState } from 'react';

import { navigateBack } from '@/components/ui';
import { useAppDispatch, type AppThunk } from '@/state/thunks';
import { showToast } from '@/state/toast';

import { convertDraftToItem, renameDraft, validateDraft, type Draft } from './draft';
import { storePhoto } from '../photos/photoFiles';
import { selectShelfItem, shelfActions } from '../shelfSlice';

/** Adds or updates the draft's item. Rejects, and changes nothing, if the photo is not stored. */
function saveDraft(draft: Draft): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const item = convertDraftToItem(draft);
    if (draft.pickedPhotoUri) item.photoPath = await dispatch(storePhoto(draft.pickedPhotoUri));

    const outcome = selectShelfItem(getState(), item.id) ? 'updated' : 'added';
    dispatch(shelfActions.itemSaved({ item, placement: draft.placement }));
    // This toast also withdraws an earlier Undo, which could revert the edit or exceed the limit.
    dispatch(showToast({ message: t(`shelf.toasts.${outcome}`, { name: item.name }) }));
  };
}

type FormStatus = 'editing' | 'invalid' | 'saving' | 'saved' | 'failed';

export interface ItemFormOptions {
  createInitialDraft: () => Draft;
  /** Runs before a valid draft is saved. Returning false cancels the save. */
  confirmSave?: () => boolean | Promise<boolean>;
}

export function useItemForm({ createInitialDraft, confirmSave = () => true }: ItemFormOptions) {
  const dispatch = useAppDispatch();
  const [initialDraft] = useState(createInitialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [status, setStatus] = useState<FormStatus>('editing');
  const errors = validateDraft(draft);

  // Navigating in an effect lets the discard guard see `saved` first.
  useEffect(() => {
    if (status === 'saved') navigateBack();
  }, [status]);

  function changeDraft(changes: Partial<Draft>) {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
  }

  function changeName(name: string) {
    setDraft((currentDraft) => renameDraft(currentDraft, name));
  }

  async function submitDraft() {
    if (Object.values(errors).some(Boolean)) return setStatus('invalid');
    setStatus('saving');
    if (!(await confirmSave())) return setStatus('editing');
    try {
      await dispatch(saveDraft(draft));
      void notificationAsync(NotificationFeedbackType.Success);
      setStatus('saved');
    } catch {
      setStatus('failed');
    }
  }

  return {
    draft,
    status,
    errors: status === 'invalid' ? errors : undefined,
    hasUnsavedInput: status !== 'saved' && JSON.stringify(draft) !== JSON.stringify(initialDraft),
    changeDraft,
    changeName,
    submitDraft,
  };
}
