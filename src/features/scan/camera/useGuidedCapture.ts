import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import type { CameraSession } from '@/services/capture/types';
import { useServices } from '@/services/context';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

import { selectBlurCount, selectCameraProfile } from './cameraSlice';
import { chooseFraming } from '../positioning/framing';
import { summarizeLight } from '../positioning/lighting';
import { startSamplingLoop, takeSample } from '../positioning/samplingLoop';
import { INITIAL_POSITIONING, type PositioningState } from '../positioning/stateMachine';
import { selectIsFlashEnabled } from '../scanPreferencesSlice';
import type { SubmitPhoto } from '../useSubmitPhoto';

export type CaptureStage = 'guiding' | 'capturing' | 'captured';

/**
 * Guides the user while `camera` is set, and takes one photo when the hold ends or `takePhoto` is
 * called. `positioning` is null while guidance is unavailable.
 */
export function useGuidedCapture(camera: CameraSession | null, submitPhoto: SubmitPhoto) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { faceDetector, fileStore } = useServices();
  const { optics } = useSelector(selectCameraProfile);
  const blurCount = useSelector(selectBlurCount);
  const isFlashEnabled = useSelector(selectIsFlashEnabled);
  const framing = useMemo(() => chooseFraming(optics, blurCount), [optics, blurCount]);
  const [positioning, setPositioning] = useState<PositioningState | null>(INITIAL_POSITIONING);
  const [stage, setStage] = useState<CaptureStage>('guiding');
  const [isLightIgnored, setIsLightIgnored] = useState(false);
  const isGuiding = stage === 'guiding';

  useEffect(() => {
    if (!camera || !isGuiding) return;
    return startSamplingLoop({
      getSample: () => takeSample({ camera, faceDetector, fileStore }, framing),
      isLightIgnored,
      onChange(state) {
        setPositioning(state);
        if (state?.shouldCapture) setStage('capturing');
      },
    });
  }, [camera, isGuiding, faceDetector, fileStore, framing, isLightIgnored]);

  // An instruction from before a pause must not be spoken after it.
  useEffect(() => () => setPositioning(INITIAL_POSITIONING), [camera, isLightIgnored]);

  const capturePhoto = useEffectEvent(
    async (session: CameraSession, signal: AbortSignal, onCaptured: () => void) => {
      const light = positioning?.face ? summarizeLight(positioning.face) : null;
      try {
        const { uri, isFlashUsed } = await session.takePhoto(isFlashEnabled);
        if (!signal.aborted) {
          onCaptured();
          // After the exposure, because a vibration would blur it.
          void impactAsync(ImpactFeedbackStyle.Medium);
          if (await submitPhoto(uri, { camera: { isFlashUsed, light } })) return true;
        }
        await fileStore.deleteTemporaryFile(uri);
      } catch {
        if (!signal.aborted) dispatch(showToast({ message: t('scan.camera.photoFailed') }));
      }
      return false;
    },
  );

  useEffect(() => {
    if (!camera || isGuiding) return;
    const controller = new AbortController();
    void capturePhoto(camera, controller.signal, () => setStage('captured')).then((isSubmitted) => {
      if (isSubmitted) return;
      setPositioning(INITIAL_POSITIONING);
      setStage('guiding');
    });
    return () => controller.abort();
  }, [camera, isGuiding]);

  return {
    framing,
    positioning,
    stage,
    takePhoto: () => setStage('capturing'),
    ignoreLight: () => setIsLightIgnored(true),
  };
}
