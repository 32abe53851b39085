import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Footnote, TipsCard } from '@/components/ui';

import { FaceIllustration } from './FaceIllustration';
import { getRetakeReason, RETAKE_REASONS, TIP_ICONS } from './retakeReasons';
import { StatusLayout } from './StatusLayout';
import { useStartScan } from '../useStartScan';

export function RetakeView({ errorCode }: { errorCode: string }) {
  const { t } = useTranslation();
  const startScan = useStartScan(() => router.replace('/scan'));
  const reason = getRetakeReason(errorCode);
  const { tips, ...illustration } = RETAKE_REASONS[reason];

  return (
    <StatusLayout
      renderIllustration={(height) => <FaceIllustration height={height} {...illustration} />}
      title={t(`scan.retake.reasons.${reason}.title`)}
      message={t(`scan.retake.reasons.${reason}.message`)}
      footer={<Button label={t('scan.retake.action')} icon="camera-outline" onPress={startScan} />}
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
