import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraSession } from '@/services/capture/types';
import { useServices } from '@/services/context';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

import { startSamplingLoop } from '../positioning/samplingLoop';
import { INITIAL_POSITIONING, type PositioningState } from '../positioning/stateMachine';
import type { SubmitPhoto } from '../useSubmitPhoto';

/**
 * Guides the user while `camera` is set, and takes one photo when the hold ends or `takePhoto` is
 * called. `positioning` is null while guidance is unavailable.
 */
export function useGuidedCapture(camera: CameraSession | null, submitPhoto: SubmitPhoto) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { faceDetector, fileStore } = useServices();
  const [positioning, setPositioning] = useState<PositioningState | null>(INITIAL_POSITIONING);
  const [isCapturing, setIsCapturing] = useState(false);

  useEffect(() => {
    if (!camera || isCapturing) return;
    return startSamplingLoop({
      camera,
      faceDetector,
      fileStore,
      onChange(state) {
        setPositioning(state);
        if (state?.shouldCapture) setIsCapturing(true);
      },
    });
  }, [camera, isCapturing, faceDetector, fileStore]);

  // An instruction from before a pause must not be spoken after it.
  useEffect(() => () => setPositioning(INITIAL_POSITIONING), [camera]);

  const capturePhoto = useEffectEvent(async (session: CameraSession, signal: AbortSignal) => {
    try {
      const photoUri = await session.takePhoto();
      if (!signal.aborted) {
        // After the exposure, because a vibration would blur it.
        void impactAsync(ImpactFeedbackStyle.Medium);
        if (await submitPhoto(photoUri)) return true;
      }
      await fileStore.deleteTemporaryFile(photoUri);
    } catch {
      if (!signal.aborted) dispatch(showToast({ message: t('scan.camera.photoFailed') }));
    }
    return false;
  });

  useEffect(() => {
    if (!camera || !isCapturing) return;
    const controller = new AbortController();
    void capturePhoto(camera, controller.signal).then((isSubmitted) => {
      if (isSubmitted) return;
      setPositioning(INITIAL_POSITIONING);
      setIsCapturing(false);
    });
    return () => controller.abort();
  }, [camera, isCapturing]);

  return { positioning, isCapturing, takePhoto: () => setIsCapturing(true) };
}
