import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

export interface Photo {
  uri: string;
  width: number;
  height: number;
  fileSize?: number;
}

export type PickerResult =
  { status: 'picked'; photo: Photo } | { status: 'cancelled' } | { status: 'permissionDenied' };

export interface PhotoPicker {
  /** Opens the system camera or photo library and returns a full-resolution temporary file. */
  pickPhoto(source: PhotoSource): Promise<PickerResult>;
}

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 1,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

export const systemPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'permissionDenied' };
    }
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const photo = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
    if (!photo) return { status: 'cancelled' };
    const { uri, width, height, fileSize } = photo;
    return { status: 'picked', photo: { uri, width, height, fileSize } };
  },
};
