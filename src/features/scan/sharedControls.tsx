import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Footnote, StackHeader } from '@/components/ui';

export function ScanHeader({ trailing }: { trailing?: ReactNode }) {
  const { t } = useTranslation();
  return <StackHeader leading="close" title={t('scan.title')} trailing={trailing} />;
}

export function ChoosePhotoButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('scan.choosePhoto')}
      icon="images-outline"
      variant="secondary"
      onPress={onPress}
    />
  );
}

export function PrivacyFootnote() {
  const { t } = useTranslation();
  return <Footnote icon="lock-closed-outline" text={t('scan.privacy')} />;
}
