import type { CameraSession, FaceDetector } from '@/services/capture/types';
import type { FileStore } from '@/services/fileStore';

import { observeFace } from './observation';
import {
  advancePositioning,
  INITIAL_POSITIONING,
  type PositioningState,
  type Sample,
} from './stateMachine';

/** Leaves the JavaScript thread free for touches, and caps the rate at 15 samples a second. */
const SAMPLE_DELAY_MS = 67;
const RETRY_DELAY_MS = 500;
const SAMPLE_TIMEOUT_MS = 5000;

/** A camera's first frames can fail, so fewer failures in a row are not reported. */
const MAX_FAILURE_COUNT = 5;

interface SamplingLoopOptions {
  camera: CameraSession;
  faceDetector: FaceDetector;
  fileStore: Pick<FileStore, 'deleteTemporaryFile'>;
  /** Receives null while the camera or the detector keeps failing or does not answer. */
  onChange: (state: PositioningState | null) => void;
}

async function takeSample({ camera, faceDetector, fileStore }: SamplingLoopOptions) {
  const frame = await camera.sampleFrame();
  const timestampMs = performance.now();
  try {
    const faces = await faceDetector.detectFaces(frame.uri);
    return { timestampMs, face: observeFace(frame, faces) } satisfies Sample;
  } finally {
    await fileStore.deleteTemporaryFile(frame.uri);
    await fileStore.deleteTemporaryFile(frame.thumbnail.uri);
  }
}

/** Feeds the state machine one sample at a time. Returns a function that stops the loop. */
export function startSamplingLoop(options: SamplingLoopOptions): () => void {
  let state = INITIAL_POSITIONING;
  let failureCount = 0;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function processSample() {
    timer = setTimeout(() => options.onChange(null), SAMPLE_TIMEOUT_MS);
    const sample = await takeSample(options).catch(() => null);
    clearTimeout(timer);
    if (isStopped) return;
    failureCount = sample ? 0 : failureCount + 1;
    state = sample
      ? advancePositioning(state, sample)
      : { ...state, hold: null, shouldCapture: false };
    timer = setTimeout(processSample, sample ? SAMPLE_DELAY_MS : RETRY_DELAY_MS);
    options.onChange(failureCount < MAX_FAILURE_COUNT ? state : null);
  }

  void processSample();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
