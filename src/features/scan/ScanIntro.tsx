import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { OfflineBanner } from '@/components/connected';
import { Button, Hero, Screen } from '@/components/ui';

import { selectIsFlashEnabled } from './scanPreferencesSlice';
import { ScanTips } from './ScanTips';
import { ChoosePhotoButton, PrivacyFootnote, ScanHeader } from './sharedControls';

interface ScanIntroProps {
  onStart: () => void;
  onChoosePhoto: () => void;
}

export function ScanIntro({ onStart, onChoosePhoto }: ScanIntroProps) {
  const { t } = useTranslation();
  const isFlashEnabled = useSelector(selectIsFlashEnabled);
  return (
    <Screen
      header={<ScanHeader />}
      footer={
        <>
          <Button label={t('scan.intro.start')} icon="camera-outline" onPress={onStart} />
          <ChoosePhotoButton onPress={onChoosePhoto} />
        </>
      }
    >
      <OfflineBanner message={t('scan.intro.offline')} />
      <View className="grow justify-center gap-4">
        <Hero
          icon="scan-outline"
          title={t('scan.intro.title')}
          message={t(isFlashEnabled ? 'scan.intro.flashMessage' : 'scan.intro.message')}
        />
        <ScanTips />
        <PrivacyFootnote />
      </View>
    </Screen>
  );
}
