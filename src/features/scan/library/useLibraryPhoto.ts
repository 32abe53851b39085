import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecoveredPhoto } from '@/features/photoRecovery/useRecoveredPhoto';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/services/context';
import type { Photo } from '@/services/photoPicker';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

/** Holds the picker's copy of a photo, and deletes it when it is replaced or the screen closes. */
export function useLibraryPhoto() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { fileStore, photoPicker } = useServices();
  const [photo, setPhoto] = useState<Photo | null>(null);

  useRecoveredPhoto(setPhoto);

  useEffect(() => {
    if (photo) return () => void fileStore.deleteTemporaryFile(photo.uri);
  }, [fileStore, photo]);

  const { runAction: pickPhoto, isPending: isPicking } = useAsyncAction(async () => {
    try {
      const result = await photoPicker.pickPhoto('library');
      if (result.status === 'picked') setPhoto(result.photo);
    } catch {
      dispatch(showToast({ message: t('scan.library.pickFailed') }));
    }
  });

  return { photo, isPicking, pickPhoto, clearPhoto: () => setPhoto(null) };
}
