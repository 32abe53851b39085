import { useEffect, useState } from 'react';

import { findExceededLimit } from '@/api/photoLimits';
import { useRecoveredPhoto } from '@/features/photoRecovery/useRecoveredPhoto';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/services/context';
import type { PickerResult } from '@/services/photoPicker';
import type { LabelSource } from '@/services/products';

import { useCreateReport } from './useCreateReport';

/** Picks and uploads a label photo. It is kept for a retry until the screen closes. */
export function useLabelPhoto() {
  const { fileStore } = useServices();
  const { createReport, openReport } = useCreateReport();
  const [lastResult, setLastResult] = useState<PickerResult>({ status: 'cancelled' });
  const photo = lastResult.status === 'picked' ? lastResult.photo : undefined;
  const photoUri = photo?.uri;

  useEffect(() => {
    if (photoUri) return () => void fileStore.deleteTemporaryFile(photoUri);
  }, [fileStore, photoUri]);

  const upload = useAsyncAction(async (getResult: () => Promise<PickerResult>) => {
    const result = await getResult();
    setLastResult(result);
    if (result.status !== 'picked' || findExceededLimit(result.photo)) return;
    const report = await createReport({ photoUri: result.photo.uri });
    if (report) openReport(report);
  });
  useRecoveredPhoto((recoveredPhoto) =>
    upload.runAction(async () => ({ status: 'picked', photo: recoveredPhoto })),
  );

  return {
    isPending: upload.isPending,
    isPermissionDenied: lastResult.status === 'permissionDenied',
    error: upload.error ?? (photo && findExceededLimit(photo)),
    canRetry: photo !== undefined && upload.error !== undefined,
    submitPhoto: (source: LabelSource) => upload.runAction(() => source.pickPhoto()),
    retryUpload: () => upload.runAction(async () => lastResult),
  };
}
