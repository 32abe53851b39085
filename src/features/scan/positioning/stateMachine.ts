/** Chooses one instruction from a sequence of samples, and decides when to take the photo. */
import {
  endMovements,
  findActiveMovement,
  findCurrentCorrection,
  findReversedQuantities,
  observeMovements,
  startMovement,
  type Movements,
} from './movements';
import type { FaceObservation, Sample } from './observation';
import {
  findCorrections,
  findPassedChecks,
  findRule,
  type Check,
  type Correction,
  type Quantity,
} from './rules';

export const HOLD_DURATION_MS = 1000;

/** An instruction stays this long after the last sample that called for it. */
const INSTRUCTION_DEBOUNCE_MS = 300;
/** The detector reads some resting faces as smiling, and some open eyes as closed. */
const EXPRESSION_TIMEOUT_MS = 3000;
const LIGHT_TIMEOUT_MS = 10_000;

/** The most that each quantity may differ from its value at the start of the hold. */
const MAX_DRIFT: [Quantity, number][] = [
  ['offsetXMm', 7],
  ['offsetYMm', 7],
  ['offsetZMm', 18],
  ['yawDegrees', 5],
  ['pitchDegrees', 5],
  ['rollDegrees', 4],
];

export type Instruction = 'noFace' | 'multipleFaces' | Correction | 'holdStill';

interface Hold {
  startedAtMs: number;
  initialFace: FaceObservation;
}

export interface PositioningState {
  /** Null before the first sample. */
  instruction: Instruction | null;
  confirmedAtMs: number;
  face: FaceObservation | null;
  passedChecks: Check[];
  corrections: Correction[];
  movements: Movements;
  hold: Hold | null;
  shouldCapture: boolean;
  /** After this time, a smile or closed eyes no longer delay the photo. */
  expressionDeadlineMs: number;
  /** The total time for which the instruction was about light. */
  lightPromptDurationMs: number;
  /** True once the user has chosen to scan in the light as it is. */
  isLightIgnored: boolean;
}

export const INITIAL_POSITIONING: PositioningState = {
  instruction: null,
  confirmedAtMs: -Infinity,
  face: null,
  passedChecks: [],
  corrections: [],
  movements: [],
  hold: null,
  shouldCapture: false,
  expressionDeadlineMs: Infinity,
  lightPromptDurationMs: 0,
  isLightIgnored: false,
};

const isAboutLight = (instruction: Instruction | null) => findRule(instruction)?.check === 'light';
const isAboutExpression = (instruction: Instruction) =>
  findRule(instruction)?.check === 'expression';

function isCorrectionWaived(state: PositioningState, correction: Correction, nowMs: number) {
  if (isAboutLight(correction)) return state.isLightIgnored;
  return isAboutExpression(correction) && nowMs >= state.expressionDeadlineMs;
}

function findFaceFault({ face, isUnlit }: Sample, isLightIgnored: boolean): Instruction | null {
  if (!face) return isUnlit && !isLightIgnored ? 'tooDark' : 'noFace';
  return face.hasOtherFaces ? 'multipleFaces' : null;
}

function continueHold(hold: Hold | null, face: FaceObservation, capturedAtMs: number): Hold {
  const isStill =
    hold &&
    MAX_DRIFT.every(
      ([quantity, maxDrift]) => Math.abs(face[quantity] - hold.initialFace[quantity]) <= maxDrift,
    );
  return isStill ? hold : { startedAtMs: capturedAtMs, initialFace: face };
}

function showInstruction(
  state: PositioningState,
  instruction: Instruction,
  nowMs: number,
): PositioningState {
  const { face, corrections } = state;
  let { movements, expressionDeadlineMs, lightPromptDurationMs } = state;
  if (instruction !== state.instruction) movements = endMovements(movements, nowMs);
  const correction = corrections.find((item) => item === instruction);
  if (face && correction && !findActiveMovement(movements, nowMs)) {
    movements = startMovement(movements, correction, face, nowMs);
  }
  if (isAboutExpression(instruction)) {
    expressionDeadlineMs = Math.min(expressionDeadlineMs, nowMs + EXPRESSION_TIMEOUT_MS);
  }
  if (isAboutLight(state.instruction)) lightPromptDurationMs += nowMs - state.confirmedAtMs;
  return {
    ...state,
    instruction,
    confirmedAtMs: nowMs,
    passedChecks: face && !face.hasOtherFaces ? findPassedChecks(corrections) : [],
    movements,
    expressionDeadlineMs,
    lightPromptDurationMs,
  };
}

/**
 * Depends on times and not on the sample rate. One bad sample breaks the hold. Call it again with
 * the same `sample` at the time that `findNextDeadline` returns.
 */
export function advancePositioning(
  state: PositioningState,
  sample: Sample,
  nowMs: number,
): PositioningState {
  const { face, capturedAtMs } = sample;
  const corrections = face
    ? findCorrections(face, state.corrections, findReversedQuantities(state.movements))
    : state.corrections;
  const movements = face
    ? observeMovements(state.movements, face, capturedAtMs, nowMs)
    : state.movements;
  const required = corrections.filter((item) => !isCorrectionWaived(state, item, nowMs));
  const faceFault = findFaceFault(sample, state.isLightIgnored);
  const instruction = faceFault ?? findCurrentCorrection(required, movements, nowMs) ?? 'holdStill';

  // The hold runs during a smile, so that the smile delays the photo by its timeout at most.
  const isInPosition = face && !faceFault && required.every(isAboutExpression);
  const hold = isInPosition ? continueHold(state.hold, face, capturedAtMs) : null;
  const shouldCapture =
    hold !== null && required.length === 0 && capturedAtMs - hold.startedAtMs >= HOLD_DURATION_MS;
  const nextState = { ...state, face, corrections, movements, hold, shouldCapture };

  // The end of a movement is not debounced, because the user would overshoot.
  const isMoving = !faceFault && movements.at(-1)?.correction === state.instruction;
  const isDebounced =
    instruction !== state.instruction &&
    !isMoving &&
    nowMs - state.confirmedAtMs < INSTRUCTION_DEBOUNCE_MS;
  return isDebounced ? nextState : showInstruction(nextState, instruction, nowMs);
}

/** Returns the next time at which `state` changes without a new sample, or infinity. */
export function findNextDeadline(state: PositioningState, nowMs: number): number {
  return Math.min(
    findActiveMovement(state.movements, nowMs)?.endsAtMs ?? Infinity,
    nowMs < state.expressionDeadlineMs ? state.expressionDeadlineMs : Infinity,
  );
}

/** True while the light has held up the scan for long enough to offer scanning anyway. */
export function canIgnoreLight(state: PositioningState): boolean {
  return (
    state.lightPromptDurationMs >= LIGHT_TIMEOUT_MS &&
    [state.instruction, ...state.corrections].some(isAboutLight)
  );
}

/** True if `instruction` starts or ends a movement, whose predicted end assumes no delay. */
export function isTimeCritical(instruction: string | null): boolean {
  const check = findRule(instruction)?.check;
  return instruction === 'holdStill' || check === 'position' || check === 'angle';
}
