import { useEffect, useState } from 'react';

import { useServices } from '@/services/context';

/** Resolves a stored photo. `uri` is null while it loads, if it is missing, or without a path. */
export function usePhotoUri(photoPath: string | null): { uri: string | null; isMissing: boolean } {
  const { fileStore } = useServices();
  const [result, setResult] = useState<{ photoPath: string; uri: string | null }>();

  useEffect(() => {
    if (photoPath === null) return;
    let isCurrent = true;
    void fileStore
      .getFileUri('shelf', photoPath)
      .then((uri) => isCurrent && setResult({ photoPath, uri }));
    return () => {
      isCurrent = false;
    };
  }, [fileStore, photoPath]);

  if (result?.photoPath !== photoPath) return { uri: null, isMissing: false };
  return { uri: result.uri, isMissing: result.uri === null };
}
