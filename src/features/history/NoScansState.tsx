import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { StippledFace } from '@/components/face/StippledFace';
import { Button, EmptyState, type ButtonProps } from '@/components/ui';
import { selectActiveCapture } from '@/features/scan/captureQueueSlice';
import { useScanAllowance, useStartScan } from '@/features/scan/useStartScan';

interface NoScansStateProps {
  /** Defaults to the stippled face. */
  illustration?: ReactNode;
  message: string;
  buttonVariant?: ButtonProps['variant'];
}

/** Offers a first scan, unless one is under way or today's allowance is used. */
export function NoScansState({ illustration, message, buttonVariant }: NoScansStateProps) {
  const { t } = useTranslation();
  const startScan = useStartScan();
  const allowance = useScanAllowance();
  const activeCapture = useSelector(selectActiveCapture);
  const { height } = useWindowDimensions();
  const picture = illustration ?? <StippledFace height={height * 0.23} />;

  if (activeCapture || allowance?.isExhausted) {
    const reason = activeCapture ? 'firstReport' : 'scanUsed';
    return (
      <EmptyState
        illustration={picture}
        title={t(`home.${reason}.title`)}
        message={t(`home.${reason}.message`)}
      />
    );
  }
  return (
    <EmptyState illustration={picture} title={t('home.empty.title')} message={message}>
      <Button label={t('home.empty.action')} variant={buttonVariant} onPress={startScan} />
    </EmptyState>
  );
}
