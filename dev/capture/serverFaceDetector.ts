import axios from 'axios';

import type { DetectedFace, FaceDetector } from '@/services/capture/types';
import type { FileStore } from '@/services/fileStore';

import { DEV_API_URL } from '../apiUrl';

const TIMEOUT_MS = 5000;

/** Stands in for ML Kit: sends each image to the dev server's face landmark model. */
export function createServerFaceDetector(fileStore: FileStore): FaceDetector {
  return {
    async detectFaces(imageUri) {
      const form = new FormData();
      await fileStore.appendPhoto(form, 'image', imageUri);
      const url = `${DEV_API_URL}/dev/face-detections`;
      return (await axios.postForm<DetectedFace[]>(url, form, { timeout: TIMEOUT_MS })).data;
    },
  };
}
