import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { Image, Platform } from 'react-native';

import { createProductServices, type LabelSource, type ProductServices } from '@/services/products';

import { DEV_API_URL } from '../apiUrl';

const SAMPLE_LABEL_URL = `${DEV_API_URL}/dev/sample-label.jpg`;

/** Returns the URI of a temporary file, as the system picker does. */
async function downloadSampleLabel(): Promise<string> {
  if (Platform.OS === 'web') {
    const response = await fetch(SAMPLE_LABEL_URL);
    return URL.createObjectURL(await response.blob());
  }
  const destination = new File(Paths.cache, `${randomUUID()}.jpg`);
  return (await File.downloadFileAsync(SAMPLE_LABEL_URL, destination)).uri;
}

const sampleLabelSource: LabelSource = {
  icon: 'flask-outline',
  getTitle: () => 'Use the sample label',
  async pickPhoto() {
    const uri = await downloadSampleLabel();
    const size = await new Promise<{ width: number; height: number }>((resolve, reject) =>
      Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
    );
    return { status: 'picked', photo: { uri, ...size } };
  },
};

export function createDevProductServices(): ProductServices {
  return { labelSources: [...createProductServices().labelSources, sampleLabelSource] };
}
