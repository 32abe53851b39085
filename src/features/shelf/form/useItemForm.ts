import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';

import { navigateBack } from '@/components/ui';
import { useAppDispatch } from '@/state/thunks';

import { renameDraft, validateDraft, type Draft } from './draft';
import { saveDraft } from './saveDraft';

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
