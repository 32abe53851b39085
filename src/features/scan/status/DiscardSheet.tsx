import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { useAppDispatch } from '@/state/thunks';

import type { Capture } from '../captureQueueSlice';
import { discardCapture } from '../queue/captureFiles';

interface DiscardSheetProps {
  capture: Capture;
  isOpen: boolean;
  onClose: () => void;
}

export function DiscardSheet({ capture, isOpen, onClose }: DiscardSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmSheet
      isDestructive
      isOpen={isOpen}
      title={t('scan.discard.title')}
      message={t('scan.discard.message')}
      confirmLabel={t('scan.discard.confirm')}
      cancelLabel={t('scan.discard.cancel')}
      onConfirm={() => dispatch(discardCapture(capture))}
      onClose={onClose}
    />
  );
}
