import { useState } from 'react';

import { useServices } from '@/services/context';
import type { PhotoSource } from '@/services/photoPicker';

type PickerStatus = 'idle' | 'pending' | 'permissionDenied' | 'failed';

/** Calls `onPicked` with the URI of a resized temporary copy, and deletes the original. */
export function usePhotoPicker(onPicked: (uri: string) => void) {
  const { photoPicker, fileStore, resizeShelfPhoto } = useServices();
  const [status, setStatus] = useState<PickerStatus>('idle');

  async function pickPhoto(source: PhotoSource) {
    setStatus('pending');
    try {
      const result = await photoPicker.pickPhoto(source);
      if (result.status === 'picked') {
        const deleteOriginal = () => fileStore.deleteTemporaryFile(result.photo.uri);
        onPicked(await resizeShelfPhoto(result.photo).finally(deleteOriginal));
      }
      setStatus(result.status === 'permissionDenied' ? 'permissionDenied' : 'idle');
    } catch {
      setStatus('failed');
    }
  }

  return { status, pickPhoto };
}

export type PhotoPickerState = ReturnType<typeof usePhotoPicker>;
