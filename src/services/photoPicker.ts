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

function toPhoto({ assets }: ImagePicker.ImagePickerResult): Photo | null {
  if (!assets?.[0]) return null;
  const { uri, width, height, fileSize } = assets[0];
  return { uri, width, height, fileSize };
}

export const systemPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'permissionDenied' };
    }
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const photo = toPhoto(await launchPicker(PICKER_OPTIONS));
    return photo ? { status: 'picked', photo } : { status: 'cancelled' };
  },
};

/** Returns, once, the photo of a picker that outlived its Android activity. */
export async function readPendingPhoto(): Promise<Photo | null> {
  // It rejects if the system has since revoked or deleted the file.
  const result = await ImagePicker.getPendingResultAsync().catch(() => null);
  return result && 'assets' in result ? toPhoto(result) : null;
}
