import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, Card, IconTile, Text } from '@/components/ui';
import { useAppDispatch } from '@/state/thunks';

import { keepingChosen, selectHasSeenOffer, selectScanPhotos } from './scanPhotosSlice';

/** iOS backs up the document directory. The Android build turns backups off. */
export function describeBackup(): string {
  return translate(Platform.OS === 'ios' ? 'report.keep.inBackup' : 'report.keep.notInBackup');
}

/** Shown on the first report that has a photo, and never again. */
export function KeepPhotosOffer({ scanId }: { scanId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasSeenOffer = useSelector(selectHasSeenOffer);
  const photo = useSelector(selectScanPhotos).find((item) => item.scanId === scanId);
  if (hasSeenOffer || !photo?.overlayPath) return null;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="images-outline" />
        <Text role="heading" variant="bodyStrong" className="flex-1">
          {t('report.keep.offerTitle')}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {t('report.keep.offerMessage')} {describeBackup()}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          label={t('report.keep.decline')}
          variant="secondary"
          className="grow"
          onPress={() => dispatch(keepingChosen(false))}
        />
        <Button
          isCompact
          label={t('report.keep.accept')}
          variant="secondary"
          className="grow"
          onPress={() => dispatch(keepingChosen(true))}
        />
      </View>
    </Card>
  );
}
