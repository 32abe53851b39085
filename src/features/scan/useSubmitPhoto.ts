import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

import { queueCapture, type CaptureDetails } from './queue/captureFiles';

/** Resolves to false if the photo was not queued. The caller then still owns its file. */
export type SubmitPhoto = (photoUri: string, details: CaptureDetails) => Promise<boolean>;

/** Queues one photo and replaces the current screen with its status. */
export function useSubmitPhoto() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A second tap can arrive before `isSubmitting` has disabled the button.
  const isLockedRef = useRef(false);

  const submitPhoto: SubmitPhoto = async (photoUri, details) => {
    if (isLockedRef.current) return false;
    isLockedRef.current = true;
    setIsSubmitting(true);
    try {
      router.replace(`/scan/${await dispatch(queueCapture(photoUri, details))}`);
      return true;
    } catch {
      dispatch(showToast({ message: t('scan.camera.saveFailed') }));
      isLockedRef.current = false;
      setIsSubmitting(false);
      return false;
    }
  };

  return { submitPhoto, isSubmitting };
}
