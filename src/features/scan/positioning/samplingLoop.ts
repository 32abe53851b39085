import type { CameraSession, FaceDetector } from '@/services/capture/types';
import type { FileStore } from '@/services/fileStore';

import type { Framing } from './framing';
import { observeFrame, type Sample } from './observation';
import {
  advancePositioning,
  findNextDeadline,
  INITIAL_POSITIONING,
  type PositioningState,
} from './stateMachine';

/** Leaves the JavaScript thread free for touches, and caps the rate at 15 samples a second. */
const SAMPLE_DELAY_MS = 67;
const RETRY_DELAY_MS = 500;
/** Shorter than the interval at which the voice repeats an instruction. */
const SAMPLE_TIMEOUT_MS = 4000;
/** A sample that is older on arrival counts as failed. */
const MAX_SAMPLE_AGE_MS = 3000;

/** A camera's first frames can fail, so fewer failures in a row are not reported. */
const MAX_FAILURE_COUNT = 5;

interface SampleSources {
  camera: CameraSession;
  faceDetector: FaceDetector;
  fileStore: Pick<FileStore, 'deleteTemporaryFile'>;
}

export async function takeSample(
  { camera, faceDetector, fileStore }: SampleSources,
  framing: Framing,
): Promise<Sample> {
  const frame = await camera.sampleFrame();
  try {
    return observeFrame(frame, await faceDetector.detectFaces(frame.uri), framing);
  } finally {
    await fileStore.deleteTemporaryFile(frame.uri);
    await fileStore.deleteTemporaryFile(frame.thumbnail.uri);
  }
}

interface SamplingLoopOptions {
  getSample: () => Promise<Sample>;
  isLightIgnored: boolean;
  /** Receives null while the camera or the detector keeps failing or answers too late. */
  onChange: (state: PositioningState | null) => void;
}

/** Feeds the state machine one sample at a time. Returns a function that stops the loop. */
export function startSamplingLoop({
  getSample,
  isLightIgnored,
  onChange,
}: SamplingLoopOptions): () => void {
  let state = { ...INITIAL_POSITIONING, isLightIgnored };
  let failureCount = 0;
  let isStopped = false;
  let sampleTimer: ReturnType<typeof setTimeout> | undefined;
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;
  let timeoutTimer = setTimeout(reportUnavailable, SAMPLE_TIMEOUT_MS);

  function reportUnavailable() {
    clearTimeout(deadlineTimer);
    onChange(null);
  }

  function advanceState(sample: Sample) {
    const nowMs = performance.now();
    state = advancePositioning(state, sample, nowMs);
    const delayMs = Math.ceil(findNextDeadline(state, nowMs) - nowMs);
    clearTimeout(deadlineTimer);
    if (delayMs < SAMPLE_TIMEOUT_MS) deadlineTimer = setTimeout(advanceState, delayMs, sample);
    onChange(state);
  }

  async function processSample() {
    const sample = await getSample().catch(() => null);
    if (isStopped) return;
    const isUsable = sample && performance.now() - sample.capturedAtMs <= MAX_SAMPLE_AGE_MS;
    sampleTimer = setTimeout(processSample, isUsable ? SAMPLE_DELAY_MS : RETRY_DELAY_MS);
    failureCount = isUsable ? 0 : failureCount + 1;
    if (isUsable) {
      clearTimeout(timeoutTimer);
      timeoutTimer = setTimeout(reportUnavailable, SAMPLE_TIMEOUT_MS);
      advanceState(sample);
    } else {
      state = { ...state, hold: null };
      if (failureCount >= MAX_FAILURE_COUNT) reportUnavailable();
    }
  }

  void processSample();
  return () => {
    isStopped = true;
    [sampleTimer, deadlineTimer, timeoutTimer].forEach(clearTimeout);
  };
}
