import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ConfirmSheet, ToggleRow } from '@/components/ui';
import { useServices } from '@/services/context';
import { useAppDispatch } from '@/state/thunks';

import { describeBackup } from './KeepPhotosOffer';
import { keepingChosen, selectIsKeepingPhotos, selectScanPhotos } from './scanPhotosSlice';

const BYTES_PER_MEGABYTE = 1_000_000;

function useKeptMegabytes(): number {
  const { fileStore } = useServices();
  const photos = useSelector(selectScanPhotos);
  const [byteCount, setByteCount] = useState(0);

  useEffect(() => {
    if (photos.length === 0) return;
    const paths = new Set(photos.flatMap((photo) => [photo.imagePath, photo.overlayPath]));
    void fileStore.listFiles('keptScanPhotos').then((files) => {
      const ownFiles = files.filter(({ path }) => paths.has(path));
      setByteCount(ownFiles.reduce((sum, file) => sum + file.byteCount, 0));
    });
  }, [fileStore, photos]);

  return byteCount / BYTES_PER_MEGABYTE;
}

export function KeepScanPhotosRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isKeeping = useSelector(selectIsKeepingPhotos);
  const count = useSelector(selectScanPhotos).length;
  const megabytes = useKeptMegabytes().toFixed(1);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasKeptPhotos = isKeeping && count > 0;
  const summary = hasKeptPhotos
    ? t('report.keep.usage', { count, megabytes })
    : t('report.keep.purpose');

  function deletePhotos() {
    dispatch(keepingChosen(false));
    setIsConfirming(false);
  }

  return (
    <>
      <ToggleRow
        icon="images-outline"
        label={t('report.keep.label')}
        description={`${summary} ${describeBackup()}`}
        value={isKeeping}
        onChange={(value) =>
          hasKeptPhotos ? setIsConfirming(true) : dispatch(keepingChosen(value))
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('report.keep.stopTitle', { count })}
        message={t('report.keep.stopMessage')}
        confirmLabel={t('report.keep.stopConfirm')}
        onConfirm={deletePhotos}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
