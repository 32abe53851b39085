/** Makes the files on this device match `scanPhotosSlice`. */
import { isNotFound } from '@/api/errors';
import type { ScanFindings } from '@/api/generated/api';
import { createSerialQueue } from '@/services/serialQueue';
import type { AppThunk, ThunkExtra } from '@/state/thunks';

import { buildOverlay, planPhotoEdits } from './overlay';
import {
  photoAdded,
  photoRemoved,
  photoUpdated,
  selectIsKeepingPhotos,
  selectScanPhotos,
  type ScanPhoto,
} from './scanPhotosSlice';

/** Keeps `deleteUnusedFiles` from running between the write of a file and its action. */
const enqueueTask = createSerialQueue();

interface UploadedPhoto extends Pick<ScanPhoto, 'scanId' | 'capturedAt' | 'isMirrored'> {
  photoUri: string;
}

/** Takes over the photo of a ready scan. If that fails, the report shows its map alone. */
export function adoptScanPhoto({ photoUri, ...fields }: UploadedPhoto): AppThunk<Promise<void>> {
  return (dispatch, _, { services, storage }) => {
    const userId = storage.user?.id;
    return enqueueTask(async () => {
      if (!userId) return;
      const area = 'recentScanPhotos';
      const imagePath = await services.fileStore.storeFile(area, userId, photoUri);
      if (userId !== storage.user?.id) return;
      dispatch(photoAdded({ ...fields, area, imagePath, overlayPath: null }));
    }).catch(() => undefined);
  };
}

/** Resolves to null if the system purged the file or the server no longer has the findings. */
async function cropToFace(
  photo: ScanPhoto,
  userId: string,
  { apiClient, services: { fileStore, cropPhoto } }: ThunkExtra,
): Promise<ScanPhoto | null> {
  const uri = await fileStore.getFileUri(photo.area, photo.imagePath);
  if (uri === null) return null;
  // Bypasses RTK Query, whose offline cache would outlive the photo.
  const result = await apiClient.sendRequest({ url: `/scans/${photo.scanId}/findings` });
  if (isNotFound(result.error)) return null;
  if (result.error) throw result.error;

  const findings = result.data as ScanFindings;
  const edits = planPhotoEdits(findings, photo.isMirrored);
  const crop = await cropPhoto(uri, edits);
  const overlayJson = JSON.stringify(buildOverlay(findings, edits, crop));
  return {
    ...photo,
    imagePath: await fileStore.storeFile(photo.area, userId, crop.uri),
    overlayPath: await fileStore.storeText(photo.area, userId, overlayJson),
  };
}

/** Resolves to null if the system purged a file. */
async function moveToKeptArea(
  photo: ScanPhoto,
  userId: string,
  { services: { fileStore } }: ThunkExtra,
): Promise<ScanPhoto | null> {
  const uri = await fileStore.getFileUri(photo.area, photo.imagePath);
  const overlayJson =
    photo.overlayPath && (await fileStore.readText(photo.area, photo.overlayPath));
  if (!uri || !overlayJson) return null;
  const area = 'keptScanPhotos';
  const overlayPath = await fileStore.storeText(area, userId, overlayJson);
  return { ...photo, area, overlayPath, imagePath: await fileStore.storeFile(area, userId, uri) };
}

/** Applies `convert` to each photo that `isDue`, and resolves to the converted photos. */
function convertPhotos(
  isDue: (photo: ScanPhoto) => boolean,
  convert: typeof cropToFace,
): AppThunk<Promise<ScanPhoto[]>> {
  return async (dispatch, getState, extra) => {
    const userId = extra.storage.user?.id;
    if (!userId) return [];
    const convertedPhotos: ScanPhoto[] = [];
    for (const photo of selectScanPhotos(getState())) {
      if (photo.hasFailed || !isDue(photo)) continue;
      try {
        const converted = await convert(photo, userId, extra);
        dispatch(converted ? photoUpdated(converted) : photoRemoved(photo.scanId));
        if (converted) convertedPhotos.push(converted);
      } catch {
        dispatch(photoUpdated({ ...photo, hasFailed: true }));
      }
    }
    return convertedPhotos;
  };
}

/** Spares only the files of listed photos, and the kept photos of users who are signed out. */
function deleteUnusedFiles(area: ScanPhoto['area']): AppThunk<Promise<void>> {
  return async (_, getState, { services: { fileStore }, storage }) => {
    const files = await fileStore.listFiles(area);
    const photos = selectScanPhotos(getState()).filter((photo) => photo.area === area);
    const usedPaths = new Set(photos.flatMap((photo) => [photo.imagePath, photo.overlayPath]));
    const isOwnFile = (path: string) => path.startsWith(`${storage.user?.id}/`);
    const unusedFiles = files.filter(
      ({ path }) => !usedPaths.has(path) && (area === 'recentScanPhotos' || isOwnFile(path)),
    );
    await Promise.all(unusedFiles.map(({ path }) => fileStore.deleteFile(area, path)));
  };
}

/** Removes the photos of scans that another device has deleted. */
export function removeOrphanedPhotos(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    // Selected before the request, because its response can lack a scan that is made meanwhile.
    const photos = selectScanPhotos(getState());
    if (photos.length === 0) return;
    const result = await apiClient.sendRequest({ url: '/scans/ids' });
    if (result.error || !Array.isArray(result.data)) return;
    const scanIds = new Set(result.data);
    for (const { scanId } of photos) {
      if (!scanIds.has(scanId)) dispatch(photoRemoved(scanId));
    }
  };
}

export function syncScanPhotos(): AppThunk<Promise<void>> {
  return (dispatch, getState, { apiClient, storage }) =>
    enqueueTask(async () => {
      const croppedPhotos = await dispatch(convertPhotos((item) => !item.overlayPath, cropToFace));
      if (selectIsKeepingPhotos(getState())) {
        const isRecentCrop = ({ area, overlayPath }: ScanPhoto) =>
          area === 'recentScanPhotos' && overlayPath !== null;
        await dispatch(convertPhotos(isRecentCrop, moveToKeptArea));
      }
      await storage.saveChanges();
      for (const { scanId } of croppedPhotos) {
        // If this fails, the server deletes the findings within the hour.
        void apiClient.sendRequest({ method: 'DELETE', url: `/scans/${scanId}/findings` });
      }
      await dispatch(deleteUnusedFiles('recentScanPhotos'));
      await dispatch(deleteUnusedFiles('keptScanPhotos'));
    });
}
