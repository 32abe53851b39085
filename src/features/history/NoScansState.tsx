import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { StippledFace } from '@/components/face/StippledFace';
import { Button, EmptyState, type ButtonProps } from '@/components/ui';
import { useStartScan } from '@/features/scan/useStartScan';

interface NoScansStateProps {
  /** Defaults to the stippled face. */
  illustration?: ReactNode;
  message: string;
  buttonVariant?: ButtonProps['variant'];
}

export function NoScansState({ illustration, message, buttonVariant }: NoScansStateProps) {
  const { t } = useTranslation();
  const startScan = useStartScan();
  const { height } = useWindowDimensions();
  return (
    <EmptyState
      illustration={illustration ?? <StippledFace height={height * 0.23} />}
      title={t('home.empty.title')}
      message={message}
    >
      <Button label={t('home.empty.action')} variant={buttonVariant} onPress={startScan} />
    </EmptyState>
  );
}
