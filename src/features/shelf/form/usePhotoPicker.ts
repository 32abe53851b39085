import { useState } from 'react';

import { useRecoveredPhoto } from '@/features/photoRecovery/useRecoveredPhoto';
import { useServices } from '@/services/context';
import type { Photo, PhotoSource } from '@/services/photoPicker';

type PickerStatus = 'idle' | 'pending' | 'permissionDenied' | 'failed';

/** Calls `onPicked` with the URI of a resized temporary copy, and deletes the original. */
export function usePhotoPicker(onPicked: (uri: string) => void) {
  const { photoPicker, fileStore, resizeShelfPhoto } = useServices();
  const [status, setStatus] = useState<PickerStatus>('idle');

  async function acceptPhoto(photo: Photo) {
    const deleteOriginal = () => fileStore.deleteTemporaryFile(photo.uri);
    onPicked(await resizeShelfPhoto(photo).finally(deleteOriginal));
  }

  useRecoveredPhoto((photo) => void acceptPhoto(photo).catch(() => setStatus('failed')));

  async function pickPhoto(source: PhotoSource) {
    setStatus('pending');
    try {
      const result = await photoPicker.pickPhoto(source);
      if (result.status === 'picked') await acceptPhoto(result.photo);
      setStatus(result.status === 'permissionDenied' ? 'permissionDenied' : 'idle');
    } catch {
      setStatus('failed');
    }
  }

  return { status, pickPhoto };
}

export type PhotoPickerState = ReturnType<typeof usePhotoPicker>;
