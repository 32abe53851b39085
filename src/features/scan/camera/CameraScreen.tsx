import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useIsAppActive } from '@/hooks/useIsAppActive';
import { ThemeScope } from '@/state/theme';

import { CameraErrorNotice } from '../ScanNotices';
import type { SubmitPhoto } from '../useSubmitPhoto';
import { GuidedCamera } from './GuidedCamera';

interface CameraScreenProps {
  isPaused: boolean;
  submitPhoto: SubmitPhoto;
  onChoosePhoto: () => void;
}

/** Runs the camera while the user can see it. The screen stays ivory, because it is a fill light. */
export function CameraScreen({ isPaused, submitPhoto, onChoosePhoto }: CameraScreenProps) {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [hasFailed, setHasFailed] = useState(false);
  const isRunning = isFocused && isAppActive && !isPaused;

  if (hasFailed) {
    return <CameraErrorNotice onRetry={() => setHasFailed(false)} onChoosePhoto={onChoosePhoto} />;
  }
  return (
    <ThemeScope scheme="light">
      {/* The key discards the camera session, the hold and the prompt on every stop. */}
      <GuidedCamera
        key={String(isRunning)}
        isRunning={isRunning}
        submitPhoto={submitPhoto}
        onChoosePhoto={onChoosePhoto}
        onCameraError={() => setHasFailed(true)}
      />
    </ThemeScope>
  );
}
