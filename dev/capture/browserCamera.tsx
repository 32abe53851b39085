import { CameraView } from 'expo-camera';

import { createFrontCamera } from '@/services/capture/frontCamera';
import type { CameraSession, FaceCamera, PreviewProps } from '@/services/capture/types';

import { loadSamplePhoto } from './samplePhoto';
import { SamplePreview } from './SamplePreview';
import { browserFileStore } from '../browser/fileStore';

const MAX_RESOLUTION = { width: { ideal: 4096 }, height: { ideal: 4096 } };

/** The middle 3:4 of a 1080p webcam. A browser reports no optics. */
const WEBCAM_PROFILE = { optics: { photoWidth: 810, focalLengthMm: 32 }, canChangeSize: false };

const frontCamera = createFrontCamera(browserFileStore);

/** A browser opens a webcam at 640×480, which is too coarse for the analyzer. */
async function raiseWebcamResolution(): Promise<void> {
  const video = document.querySelector('video');
  await video?.play();
  if (video?.srcObject instanceof MediaStream)
    await video.srcObject.getVideoTracks()[0]?.applyConstraints(MAX_RESOLUTION);
}

function WebcamPreview(props: PreviewProps) {
  function handleReady(session: CameraSession) {
    props.onProfileChange(WEBCAM_PROFILE);
    const webcamSession: CameraSession = {
      sampleFrame: () => session.sampleFrame(),
      // A browser has no screen flash.
      takePhoto: () => session.takePhoto(false),
    };
    const startSession = () => props.onReady(webcamSession);
    raiseWebcamResolution().then(startSession, startSession);
  }

  return <frontCamera.Preview {...props} profile={WEBCAM_PROFILE} onReady={handleReady} />;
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
