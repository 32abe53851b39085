/** Chooses one instruction from a sequence of samples, and decides when to take the photo. */
import type { FaceObservation } from './observation';
import {
  findCorrections,
  findPassedChecks,
  type Check,
  type Correction,
  type Quantity,
} from './rules';

export const HOLD_DURATION_MS = 1000;

/** An instruction stays this long after the last sample that called for it. */
const INSTRUCTION_DEBOUNCE_MS = 300;

/** The most that each quantity may differ from its value at the start of the hold. */
const MAX_DRIFT: [Quantity, number][] = [
  ['offsetX', 0.025],
  ['offsetY', 0.025],
  ['eyeDistance', 0.02],
  ['yawDegrees', 5],
  ['pitchDegrees', 5],
  ['rollDegrees', 4],
];

export type Instruction = 'noFace' | 'multipleFaces' | Correction | 'holdStill';

export interface Sample {
  timestampMs: number;
  face: FaceObservation | null;
}

interface Hold {
  startedAtMs: number;
  initialFace: FaceObservation;
}

export interface PositioningState {
  /** Null before the first sample. */
  instruction: Instruction | null;
  confirmedAtMs: number;
  passedChecks: Check[];
  corrections: Correction[];
  hold: Hold | null;
  shouldCapture: boolean;
}

export const INITIAL_POSITIONING: PositioningState = {
  instruction: null,
  confirmedAtMs: -Infinity,
  passedChecks: [],
  corrections: [],
  hold: null,
  shouldCapture: false,
};

function chooseInstruction(face: FaceObservation | null, corrections: Correction[]): Instruction {
  if (!face) return 'noFace';
  if (face.hasOtherFaces) return 'multipleFaces';
  return corrections[0] ?? 'holdStill';
}

function isStill({ initialFace }: Hold, face: FaceObservation): boolean {
  return MAX_DRIFT.every(
    ([quantity, maxDrift]) => Math.abs(face[quantity] - initialFace[quantity]) <= maxDrift,
  );
}

function continueHold(hold: Hold | null, face: FaceObservation, timestampMs: number): Hold {
  return hold && isStill(hold, face) ? hold : { startedAtMs: timestampMs, initialFace: face };
}

/** Depends on the samples' timestamps and not on their rate. One bad sample breaks the hold. */
export function advancePositioning(
  state: PositioningState,
  { face, timestampMs }: Sample,
): PositioningState {
  const corrections = face ? findCorrections(face, state.corrections) : state.corrections;
  const instruction = chooseInstruction(face, corrections);
  const hold =
    face && instruction === 'holdStill' ? continueHold(state.hold, face, timestampMs) : null;
  const shouldCapture = hold !== null && timestampMs - hold.startedAtMs >= HOLD_DURATION_MS;

  const isDebounced =
    instruction !== state.instruction &&
    timestampMs - state.confirmedAtMs < INSTRUCTION_DEBOUNCE_MS;
  if (isDebounced) return { ...state, corrections, hold, shouldCapture };

  const passedChecks = face && !face.hasOtherFaces ? findPassedChecks(corrections) : [];
  return {
    instruction,
    confirmedAtMs: timestampMs,
    passedChecks,
    corrections,
    hold,
    shouldCapture,
  };
}
