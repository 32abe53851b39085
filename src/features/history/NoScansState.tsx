import { useTranslation } from 'react-i18next';

import { StippledFace } from '@/components/face/StippledFace';
import { Button, EmptyState } from '@/components/ui';
import { useStartScan } from '@/features/scan/useStartScan';

interface NoScansStateProps {
  message: string;
  illustrationHeight?: number;
}

export function NoScansState({ message, illustrationHeight = 190 }: NoScansStateProps) {
  const { t } = useTranslation();
  const startScan = useStartScan();
  return (
    <EmptyState
      illustration={<StippledFace height={illustrationHeight} />}
      title={t('home.empty.title')}
      message={message}
    >
      <Button label={t('home.empty.action')} icon="scan" onPress={startScan} />
    </EmptyState>
  );
}
