import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, Screen, Sheet, Text } from '@/components/ui';
import { useFontScale } from '@/hooks/useFontScale';
import type { CameraSession } from '@/services/capture/types';
import { useServices } from '@/services/context';
import { useAppDispatch } from '@/state/thunks';

import { CameraControls, MuteButton } from './CameraControls';
import { cameraProfileChanged, selectCameraProfile } from './cameraSlice';
import { GuidanceCaption } from './GuidanceCaption';
import { ScanAnywayOffer } from './ScanAnywayOffer';
import { useGuidedCapture } from './useGuidedCapture';
import { Viewfinder } from './Viewfinder';
import { canIgnoreLight } from '../positioning/stateMachine';
import { ScanTips } from '../ScanTips';
import { PrivacyFootnote, ScanHeader } from '../sharedControls';
import type { SubmitPhoto } from '../useSubmitPhoto';
import { UsualLightNote } from '../usualLight/UsualLightNote';

/** The native camera can neither answer nor report an error, as when another app holds it. */
const CAMERA_TIMEOUT_MS = 20_000;
/** At a font scale of 1. A shorter window drops the checks and the footnote, to enlarge the oval. */
const MIN_FULL_LAYOUT_HEIGHT = 500;

function HelpSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('scan.help.title')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Text color="textSecondary">{t('scan.help.message')}</Text>
      <ScanTips />
    </Sheet>
  );
}

interface GuidedCameraProps {
  isRunning: boolean;
  submitPhoto: SubmitPhoto;
  onChoosePhoto: () => void;
  onCameraError: () => void;
}

export function GuidedCamera({
  isRunning,
  submitPhoto,
  onChoosePhoto,
  onCameraError,
}: GuidedCameraProps) {
  const dispatch = useAppDispatch();
  const profile = useSelector(selectCameraProfile);
  const { faceCamera, fillLight } = useServices();
  const [session, setSession] = useState<CameraSession | null>(null);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const { framing, positioning, stage, takePhoto, ignoreLight } = useGuidedCapture(
    isHelpOpen ? null : session,
    submitPhoto,
  );
  const isCompact = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT * useFontScale();
  const isCapturing = stage !== 'guiding';
  const isAwaitingCamera = isRunning && (session === null || isCapturing);
  const handleTimeout = useEffectEvent(onCameraError);

  useEffect(() => {
    if (!isAwaitingCamera) return;
    const timer = setTimeout(() => handleTimeout(), CAMERA_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isAwaitingCamera]);

  useEffect(() => {
    if (!isRunning) return;
    fillLight.turnOn();
    return () => fillLight.turnOff();
  }, [fillLight, isRunning]);

  return (
    <Screen header={<ScanHeader trailing={<MuteButton />} />} isScrollable={false}>
      <View className="flex-1 gap-4 px-5 pb-4">
        <View className="flex-1 gap-2">
          <UsualLightNote light={positioning?.face ?? null} />
          <Viewfinder framing={framing} positioning={positioning} stage={stage}>
            {isRunning && (
              <faceCamera.Preview
                profile={profile}
                onProfileChange={(changes) => dispatch(cameraProfileChanged(changes))}
                onReady={setSession}
                onError={onCameraError}
              />
            )}
          </Viewfinder>
          {positioning && canIgnoreLight(positioning) && !isCapturing && (
            <ScanAnywayOffer isStacked={isCompact} onAccept={ignoreLight} />
          )}
        </View>
        <GuidanceCaption
          positioning={positioning}
          isCapturing={isCapturing}
          isSilent={isHelpOpen}
          hasChecks={!isCompact}
        />
        <CameraControls
          isCameraReady={session !== null}
          isCapturing={isCapturing}
          onChoosePhoto={onChoosePhoto}
          onTakePhoto={takePhoto}
          onShowHelp={() => setIsHelpOpen(true)}
        />
        {!isCompact && <PrivacyFootnote />}
      </View>
      <HelpSheet isOpen={isHelpOpen} onClose={() => setIsHelpOpen(false)} />
    </Screen>
  );
}
