import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '@/services/context';
import type { FileStore } from '@/services/fileStore';

import type { Overlay } from './overlay';
import { selectScanPhotos, type ScanPhoto } from './scanPhotosSlice';

export type PhotoState =
  { status: 'absent' | 'loading' | 'failed' } | { status: 'ready'; uri: string; overlay: Overlay };

async function loadPhoto(fileStore: FileStore, photo: ScanPhoto): Promise<PhotoState> {
  if (photo.overlayPath === null) return { status: photo.hasFailed ? 'failed' : 'loading' };
  const uri = await fileStore.getFileUri(photo.area, photo.imagePath);
  const overlayJson = await fileStore.readText(photo.area, photo.overlayPath);
  if (uri === null || overlayJson === null) return { status: 'absent' };
  return { status: 'ready', uri, overlay: JSON.parse(overlayJson) as Overlay };
}

export function useScanPhoto(scanId: string): PhotoState {
  const { fileStore } = useServices();
  const photo = useSelector(selectScanPhotos).find((item) => item.scanId === scanId);
  const [result, setResult] = useState<{ scanId: string; state: PhotoState }>();

  useEffect(() => {
    if (!photo) return;
    let isCurrent = true;
    void loadPhoto(fileStore, photo)
      .catch((): PhotoState => ({ status: 'absent' }))
      .then((state) => isCurrent && setResult({ scanId: photo.scanId, state }));
    return () => {
      isCurrent = false;
    };
  }, [fileStore, photo]);

  if (!photo) return { status: 'absent' };
  return result?.scanId === scanId ? result.state : { status: 'loading' };
}
