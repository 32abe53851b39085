import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Touchable } from '@/components/ui';

import { useVoicePrompts } from '../voice/useVoicePrompts';

export function MuteButton() {
  const { t } = useTranslation();
  const { isEnabled, setIsEnabled } = useVoicePrompts();
  return (
    <IconButton
      icon={isEnabled ? 'volume-high-outline' : 'volume-mute-outline'}
      accessibilityLabel={t(isEnabled ? 'scan.camera.mute' : 'scan.camera.unmute')}
      onPress={() => setIsEnabled(!isEnabled)}
    />
  );
}

interface CameraControlsProps {
  isCameraReady: boolean;
  isCapturing: boolean;
  onChoosePhoto: () => void;
  onTakePhoto: () => void;
  onShowHelp: () => void;
}

export function CameraControls({
  isCameraReady,
  isCapturing,
  onChoosePhoto,
  onTakePhoto,
  onShowHelp,
}: CameraControlsProps) {
  const { t } = useTranslation();
  const isShutterDisabled = !isCameraReady || isCapturing;
  return (
    <View className="flex-row items-center justify-center gap-14">
      <IconButton
        icon="images-outline"
        variant="surface"
        accessibilityLabel={t('scan.choosePhoto')}
        isDisabled={isCapturing}
        onPress={onChoosePhoto}
      />
      <Touchable
        aria-label={t('scan.camera.shutter')}
        disabled={isShutterDisabled}
        onPress={onTakePhoto}
        className={clsx(
          'h-[68px] w-[68px] rounded-full border-[3px] border-primary p-1',
          isShutterDisabled && 'opacity-40',
        )}
      >
        <View className="flex-1 rounded-full bg-primary" />
      </Touchable>
      <IconButton
        icon="help"
        variant="surface"
        accessibilityLabel={t('scan.help.title')}
        isDisabled={isCapturing}
        onPress={onShowHelp}
      />
    </View>
  );
}
