import { t } from 'i18next';

import type { IconName } from '@/components/ui/Icon';

import { systemPhotoPicker, type PhotoSource, type PickerResult } from '../photoPicker';

/** One way to get a photo of a label. */
export interface LabelSource {
  icon: IconName;
  getTitle(): string;
  pickPhoto(): Promise<PickerResult>;
}

export interface ProductServices {
  /** The first is Product Scan's main action. */
  labelSources: readonly [LabelSource, ...LabelSource[]];
}

function createPickerSource(source: PhotoSource, icon: IconName): LabelSource {
  return {
    icon,
    getTitle: () => t(`products.scan.sources.${source}`),
    pickPhoto: () => systemPhotoPicker.pickPhoto(source),
  };
}

export function createProductServices(): ProductServices {
  return {
    labelSources: [
      createPickerSource('camera', 'camera'),
      createPickerSource('library', 'images-outline'),
    ],
  };
}
