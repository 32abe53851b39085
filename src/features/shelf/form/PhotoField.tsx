import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Icon, Touchable } from '@/components/ui';
import { useServices } from '@/services/context';

import type { DraftFieldProps } from './draft';
import type { PhotoPickerState } from './usePhotoPicker';
import { ProductPhoto } from '../photos/ProductPhoto';
import { usePhotoUri } from '../photos/usePhotoUri';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline', labelKey: 'shelf.form.takePhoto' },
  { source: 'library', icon: 'images-outline', labelKey: 'shelf.form.choosePhoto' },
] as const;

export function PhotoField({
  draft,
  onChange,
  picker,
}: DraftFieldProps & { picker: PhotoPickerState }) {
  const { t } = useTranslation();
  const { fileStore, openSystemSettings } = useServices();
  const { pickedPhotoUri } = draft;
  const storedPhoto = usePhotoUri(draft.photoPath);
  const uri = pickedPhotoUri ?? storedPhoto.uri;

  useEffect(() => {
    if (pickedPhotoUri) return () => void fileStore.deleteTemporaryFile(pickedPhotoUri);
  }, [fileStore, pickedPhotoUri]);

  return (
    <>
      <View className="flex-row items-center gap-4">
        <View>
          <ProductPhoto uri={uri} productType={draft.productType} className="h-24 w-20" />
          {uri !== null && (
            <Touchable
              aria-label={t('shelf.form.removePhoto')}
              onPress={() => onChange({ photoPath: null, pickedPhotoUri: null })}
              className="absolute right-0 top-0 h-11 w-11 items-end p-1"
            >
              <View className="h-6 w-6 items-center justify-center rounded-full bg-surface">
                <Icon name="close" size={15} color="textPrimary" />
              </View>
            </Touchable>
          )}
        </View>
        <View className="flex-1 gap-2">
          {SOURCES.map(({ source, icon, labelKey }) => (
            <Button
              key={source}
              isCompact
              variant="secondary"
              icon={icon}
              label={t(labelKey)}
              isDisabled={picker.status === 'pending'}
              onPress={() => picker.pickPhoto(source)}
            />
          ))}
        </View>
      </View>
      {picker.status === 'failed' && <Banner tone="danger" message={t('shelf.form.photoFailed')} />}
      {picker.status === 'permissionDenied' && (
        <Banner
          icon="camera-outline"
          message={t('shelf.form.cameraDenied')}
          action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
        />
      )}
    </>
  );
}
