import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findExceededLimit } from '@/api/photoLimits';
import {
  Banner,
  Button,
  EmptyState,
  ErrorBanner,
  ListRow,
  RowGroup,
  Screen,
  StackHeader,
  ToggleRow,
} from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import type { DetectedFace } from '@/services/capture/types';
import { useServices } from '@/services/context';
import type { Photo } from '@/services/photoPicker';

import { MIN_FULL_DETAIL_PIXELS_PER_MM } from '../positioning/framing';
import { EYE_DISTANCE_MM, measureEyeDistance } from '../positioning/geometry';
import { PrivacyFootnote } from '../sharedControls';
import type { SubmitPhoto } from '../useSubmitPhoto';

function findWarning(faces: DetectedFace[]) {
  if (faces.length === 0) return 'noFace';
  const pixelsPerMm = Math.max(...faces.map(measureEyeDistance)) / EYE_DISTANCE_MM;
  return pixelsPerMm < MIN_FULL_DETAIL_PIXELS_PER_MM ? 'small' : null;
}

function PhotoWarning({ photo }: { photo: Photo }) {
  const { t } = useTranslation();
  const { faceDetector } = useServices();
  const [faces, setFaces] = useState<DetectedFace[] | null>(null);

  useEffect(() => {
    faceDetector.detectFaces(photo.uri).then(setFaces, () => setFaces(null));
  }, [faceDetector, photo.uri]);

  const warning = faces && findWarning(faces);
  if (!warning) return null;
  return (
    <Banner
      tone="warning"
      title={t(`scan.library.${warning}Title`)}
      message={t(`scan.library.${warning}Message`)}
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

  useBackButton(onBack);

  const header = <StackHeader title={t('scan.library.title')} onLeadingPress={onBack} />;
  // The picker reports a width of 0 or -1 for a file that it cannot decode.
  if (photo.width <= 0 && !exceededLimit) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="document-outline"
          title={t('scan.library.unreadableTitle')}
          message={t('scan.library.unreadableMessage')}
        >
          <Button label={t('scan.library.chooseAnother')} onPress={onChoosePhoto} />
          {/* Android 8 cannot decode HEIC, which the server reads. */}
          <Button
            label={t('scan.library.sendAnyway')}
            variant="text"
            isLoading={isSubmitting}
            onPress={() => submitPhoto(photo.uri, { isMirrored })}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          <Button
            label={t('scan.library.use')}
            isDisabled={exceededLimit !== null}
            isLoading={isSubmitting}
            onPress={() => submitPhoto(photo.uri, { isMirrored })}
          />
          <Button
            label={t('scan.library.chooseAnother')}
            variant="secondary"
            onPress={onChoosePhoto}
          />
        </>
      }
    >
      {exceededLimit ? <ErrorBanner error={exceededLimit} /> : <PhotoWarning photo={photo} />}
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
