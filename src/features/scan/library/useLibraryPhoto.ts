import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { photoRecovered, pickerScreenFocused } from '@/features/photoRecovery/photoRecoverySlice';
import { useRecoveredPhoto } from '@/features/photoRecovery/useRecoveredPhoto';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/services/context';
import type { Photo } from '@/services/photoPicker';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

function useLibraryPicker(onPicked: (photo: Photo) => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { photoPicker } = useServices();
  return useAsyncAction(async () => {
    try {
      const result = await photoPicker.pickPhoto('library');
      if (result.status === 'picked') onPicked(result.photo);
    } catch {
      dispatch(showToast({ message: t('scan.library.pickFailed') }));
    }
  });
}

/** Holds the picker's copy of a photo, and deletes it when it is replaced or the screen closes. */
export function useLibraryPhoto() {
  const { fileStore } = useServices();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const { runAction: pickPhoto, isPending: isPicking } = useLibraryPicker(setPhoto);

  useRecoveredPhoto(setPhoto);

  useEffect(() => {
    if (photo) return () => void fileStore.deleteTemporaryFile(photo.uri);
  }, [fileStore, photo]);

  return { photo, isPicking, pickPhoto, clearPhoto: () => setPhoto(null) };
}

/**
 * Returns a function that opens the library from outside the scan screen. That screen then replaces
 * the current one and receives the photo through `useRecoveredPhoto`.
 */
export function useChooseAnotherPhoto(): () => void {
  const dispatch = useAppDispatch();
  const { runAction: pickPhoto } = useLibraryPicker((photo) => {
    dispatch(photoRecovered(photo));
    router.replace('/scan');
  });
  return () => {
    dispatch(pickerScreenFocused({ pathname: '/scan', params: {} }));
    void pickPhoto();
  };
}
