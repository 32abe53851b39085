import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Footnote, TipsCard } from '@/components/ui';

import { FaceIllustration } from './FaceIllustration';
import { getRetakeReason, RETAKE_REASONS, TIP_ICONS } from './retakeReasons';
import { StatusLayout } from './StatusLayout';
import { useChooseAnotherPhoto } from '../library/useLibraryPhoto';
import { useStartScan } from '../useStartScan';

interface RetakeViewProps {
  errorCode: string;
  isLibraryPhoto: boolean;
}

function RetakeButtons({ isLibraryPhoto }: Pick<RetakeViewProps, 'isLibraryPhoto'>) {
  const { t } = useTranslation();
  const startScan = useStartScan(() => router.replace('/scan'));
  const choosePhoto = useStartScan(useChooseAnotherPhoto());
  return (
    <>
      {isLibraryPhoto && (
        <Button
          label={t('scan.retake.chooseAnother')}
          icon="images-outline"
          onPress={choosePhoto}
        />
      )}
      <Button
        label={t('scan.retake.action')}
        icon="camera-outline"
        variant={isLibraryPhoto ? 'secondary' : 'primary'}
        onPress={startScan}
      />
    </>
  );
}

export function RetakeView({ errorCode, isLibraryPhoto }: RetakeViewProps) {
  const { t } = useTranslation();
  const reason = getRetakeReason(errorCode);
  const { tips, ...illustration } = RETAKE_REASONS[reason];

  return (
    <StatusLayout
      renderIllustration={(height) => <FaceIllustration height={height} {...illustration} />}
      title={t(`scan.retake.reasons.${reason}.title`)}
      message={t(`scan.retake.reasons.${reason}.message`)}
      footer={<RetakeButtons isLibraryPhoto={isLibraryPhoto} />}
    >
      {tips.length > 0 && (
        <TipsCard
          title={t('scan.retake.tipsTitle')}
          tips={tips.map((tip) => ({ icon: TIP_ICONS[tip], text: t(`scan.retake.tips.${tip}`) }))}
        />
      )}
      <Footnote icon="lock-closed-outline" text={t('scan.retake.notCounted')} />
    </StatusLayout>
  );
}
