import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findExceededLimit } from '@/api/photoLimits';
import {
  Banner,
  Button,
  ErrorBanner,
  ListRow,
  RowGroup,
  Screen,
  StackHeader,
  ToggleRow,
} from '@/components/ui';
import type { DetectedFace } from '@/services/capture/types';
import { useServices } from '@/services/context';
import type { Photo } from '@/services/photoPicker';

import { PrivacyFootnote } from '../sharedControls';
import type { SubmitPhoto } from '../useSubmitPhoto';
import { isTooSmallForPores } from './photoDetail';

function DetailWarning({ photo }: { photo: Photo }) {
  const { t } = useTranslation();
  const { faceDetector } = useServices();
  const [faces, setFaces] = useState<DetectedFace[]>([]);

  useEffect(() => {
    faceDetector.detectFaces(photo.uri).then(setFaces, () => setFaces([]));
  }, [faceDetector, photo.uri]);

  if (!isTooSmallForPores(photo, faces)) return null;
  return (
    <Banner
      tone="warning"
      title={t('scan.library.smallTitle')}
      message={t('scan.library.smallMessage')}
    />
  );
}

interface PhotoConfirmationProps {
  photo: Photo;
  isSubmitting: boolean;
  submitPhoto: SubmitPhoto;
  onChoosePhoto: () => void;
  onBack: () => void;
}

export function PhotoConfirmation({
  photo,
  isSubmitting,
  submitPhoto,
  onChoosePhoto,
  onBack,
}: PhotoConfirmationProps) {
  const { t } = useTranslation();
  const [isMirrored, setIsMirrored] = useState(false);
  const exceededLimit = findExceededLimit(photo);

  return (
    <Screen
      header={<StackHeader title={t('scan.library.title')} onLeadingPress={onBack} />}
      footer={
        <>
          <Button
            label={t('scan.library.use')}
            isDisabled={exceededLimit !== null}
            isLoading={isSubmitting}
            onPress={() => submitPhoto(photo.uri, isMirrored)}
          />
          <Button
            label={t('scan.library.chooseAnother')}
            variant="secondary"
            onPress={onChoosePhoto}
          />
        </>
      }
    >
      {exceededLimit ? <ErrorBanner error={exceededLimit} /> : <DetailWarning photo={photo} />}
      <View className="min-h-48 grow overflow-hidden rounded-card bg-surfaceMuted">
        <Image
          source={photo.uri}
          contentFit="contain"
          // A cached copy would outlive the photo's deletion.
          cachePolicy="none"
          accessibilityLabel={t('scan.library.photo')}
          style={[StyleSheet.absoluteFill, { transform: [{ scaleX: isMirrored ? -1 : 1 }] }]}
        />
      </View>
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          label={t('scan.library.countsAsNow')}
          description={t('scan.library.countsAsNowDescription')}
        />
        <ToggleRow
          icon="swap-horizontal-outline"
          label={t('scan.library.flip')}
          description={t('scan.library.flipDescription')}
          value={isMirrored}
          onChange={setIsMirrored}
        />
      </RowGroup>
      <PrivacyFootnote />
    </Screen>
  );
}
