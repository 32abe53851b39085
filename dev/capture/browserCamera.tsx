import { CameraView } from 'expo-camera';

import { frontCamera } from '@/services/capture/frontCamera';
import type { CameraSession, FaceCamera, PreviewProps } from '@/services/capture/types';

import { loadSamplePhoto } from './samplePhoto';
import { SamplePreview } from './SamplePreview';

const MAX_RESOLUTION = { width: { ideal: 4096 }, height: { ideal: 4096 } };

/** A browser opens a webcam at 640×480, which is too coarse for the analyzer. */
async function raiseWebcamResolution(): Promise<void> {
  const stream = document.querySelector('video')?.srcObject;
  if (stream instanceof MediaStream)
    await stream.getVideoTracks()[0]?.applyConstraints(MAX_RESOLUTION);
}

function WebcamPreview({ onReady, onError }: PreviewProps) {
  function handleReady(session: CameraSession) {
    const startSession = () => raiseWebcamResolution().finally(() => onReady(session));
    document.querySelector('video')?.addEventListener('playing', startSession, { once: true });
  }

  return <frontCamera.Preview onReady={handleReady} onError={onError} />;
}

/** The real camera if the computer has one, and the rendered sample face if it has none. */
export function createBrowserCamera(): FaceCamera {
  let hasWebcam = false;
  const detection = CameraView.isAvailableAsync().then((isAvailable) => {
    hasWebcam = isAvailable;
    // Loaded now, so that a scan can also be tried offline.
    if (!hasWebcam) loadSamplePhoto().catch(() => undefined);
  });

  return {
    async getPermission() {
      await detection;
      return hasWebcam ? frontCamera.getPermission() : 'granted';
    },
    requestPermission: async () => (hasWebcam ? frontCamera.requestPermission() : 'granted'),
    Preview: (props) => (hasWebcam ? <WebcamPreview {...props} /> : <SamplePreview {...props} />),
  };
}
