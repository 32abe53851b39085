import { useSelector } from 'react-redux';

import { Screen } from '@/components/ui';
import { useAppDispatch } from '@/state/thunks';

import { CameraScreen } from './camera/CameraScreen';
import { useCameraPermission } from './camera/useCameraPermission';
import { PhotoConfirmation } from './library/PhotoConfirmation';
import { useLibraryPhoto } from './library/useLibraryPhoto';
import { ScanIntro } from './ScanIntro';
import { LimitNotice, PermissionNotice } from './ScanNotices';
import { introSeen, selectHasSeenIntro } from './scanPreferencesSlice';
import { ScanHeader } from './sharedControls';
import { useScanAllowance } from './useStartScan';
import { useSubmitPhoto } from './useSubmitPhoto';

/** Gets one photo, from the camera or the library. Later scans skip the intro. */
export function ScanScreen() {
  const dispatch = useAppDispatch();
  const hasSeenIntro = useSelector(selectHasSeenIntro);
  const allowance = useScanAllowance();
  const { permission, requestPermission } = useCameraPermission();
  const { photo, isPicking, pickPhoto, clearPhoto } = useLibraryPhoto();
  const { submitPhoto, isSubmitting } = useSubmitPhoto();

  async function startCamera() {
    await requestPermission();
    dispatch(introSeen());
  }

  if (allowance?.isExhausted && !isSubmitting) return <LimitNotice />;
  if (photo) {
    return (
      <PhotoConfirmation
        key={photo.uri}
        photo={photo}
        isSubmitting={isSubmitting}
        submitPhoto={submitPhoto}
        onChoosePhoto={pickPhoto}
        onBack={clearPhoto}
      />
    );
  }
  if (permission === null) return <Screen header={<ScanHeader />} />;
  if (permission === 'blocked') return <PermissionNotice onChoosePhoto={pickPhoto} />;
  if (permission === 'denied') {
    return <PermissionNotice onAskAgain={startCamera} onChoosePhoto={pickPhoto} />;
  }
  if (permission === 'undetermined' || !hasSeenIntro) {
    return <ScanIntro onStart={startCamera} onChoosePhoto={pickPhoto} />;
  }
  return <CameraScreen isPaused={isPicking} submitPhoto={submitPhoto} onChoosePhoto={pickPhoto} />;
}
