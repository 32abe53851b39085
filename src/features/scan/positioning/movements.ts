/**
 * Predicts when the user has moved far enough.
 *
 * A sample can be two seconds old by the time the user reacts to it, so waiting to see the face
 * arrive would make it overshoot. An instruction therefore ends when the face is expected at its
 * target, and that quantity gets no other instruction until a sample shows where the face stopped.
 */
import type { FaceObservation } from './observation';
import { findRule, type Correction, type Quantity } from './rules';

const REACTION_TIME_MS = 500;
const MAX_REACTION_TIME_MS = 900;
/** The time that speaking an instruction takes. */
const MIN_DURATION_MS = 700;
/** A speed measured over less time is mostly the error of `REACTION_TIME_MS`. */
const MIN_MEASURED_DURATION_MS = 700;

/** Units per second, assumed until the user's own speed has been measured. */
const DEFAULT_SPEEDS: Partial<Record<Quantity, number>> = {
  offsetXMm: 40,
  offsetYMm: 40,
  offsetZMm: 65,
  yawDegrees: 16,
  pitchDegrees: 16,
  rollDegrees: 14,
};

interface Movement {
  correction: Correction;
  quantity: Quantity;
  /** The target is 0. */
  initialValue: number;
  /** Units per second toward the target. */
  speed: number;
  startedAtMs: number;
  /** When the instruction ends. Infinite while the user does not move. */
  endsAtMs: number;
  /** True once a sample shows where the face stopped. */
  isObserved: boolean;
  /** True if this or an earlier movement of the quantity undid an overshoot. */
  hasReversed: boolean;
}

/** The latest movement of each quantity. Only the last one can be in progress. */
export type Movements = readonly Movement[];

function predictEnd(startedAtMs: number, initialValue: number, speed: number): number {
  return startedAtMs + Math.max((1000 * Math.abs(initialValue)) / speed, MIN_DURATION_MS);
}

export function findActiveMovement(movements: Movements, nowMs: number): Movement | undefined {
  return movements.find(({ endsAtMs }) => nowMs < endsAtMs);
}

/** Updates the speeds, and the end of the active movement, from a sample. */
export function observeMovements(
  movements: Movements,
  face: FaceObservation,
  capturedAtMs: number,
  nowMs: number,
): Movements {
  return movements.map((movement) => {
    if (movement.isObserved) return movement;
    const { quantity, initialValue, startedAtMs, endsAtMs } = movement;
    const isObserved = capturedAtMs >= endsAtMs + MAX_REACTION_TIME_MS;
    const durationMs = Math.min(capturedAtMs - REACTION_TIME_MS, endsAtMs) - startedAtMs;
    if (durationMs < MIN_MEASURED_DURATION_MS) return { ...movement, isObserved };

    const progress = (initialValue - face[quantity]) * Math.sign(initialValue);
    const speed = (1000 * Math.max(progress, 0)) / durationMs;
    const isActive = nowMs < endsAtMs;
    return {
      ...movement,
      speed,
      isObserved,
      endsAtMs: isActive ? Math.max(predictEnd(startedAtMs, initialValue, speed), nowMs) : endsAtMs,
    };
  });
}

/**
 * Returns the first of `corrections` that does not rest on a sample from before the user moved.
 * Movements along other axes may follow at once. Light and expression wait for a new sample.
 */
export function findCurrentCorrection(
  corrections: readonly Correction[],
  movements: Movements,
  nowMs: number,
): Correction | undefined {
  return corrections.find((correction, index) => {
    const { quantity } = findRule(correction)!;
    if (!(quantity in DEFAULT_SPEEDS)) return index === 0;
    const movement = movements.find((item) => item.quantity === quantity);
    if (!movement || movement.isObserved) return true;
    return movement.correction === correction && nowMs < movement.endsAtMs;
  });
}

/** The quantities whose limits may be narrower than the user's smallest movement. */
export function findReversedQuantities(movements: Movements): Quantity[] {
  return movements.filter(({ hasReversed }) => hasReversed).map(({ quantity }) => quantity);
}

export function endMovements(movements: Movements, nowMs: number): Movements {
  return movements.map((item) => ({ ...item, endsAtMs: Math.min(item.endsAtMs, nowMs) }));
}

/** Adds the movement that `correction` asks for, if it asks for one. */
export function startMovement(
  movements: Movements,
  correction: Correction,
  face: FaceObservation,
  nowMs: number,
): Movements {
  const { quantity } = findRule(correction)!;
  const previous = movements.find((movement) => movement.quantity === quantity);
  const speed = previous?.speed ?? DEFAULT_SPEEDS[quantity];
  if (speed === undefined) return movements;
  const initialValue = face[quantity];
  const endsAtMs = predictEnd(nowMs, initialValue, speed);
  const hasReversed =
    !!previous && (previous.hasReversed || previous.initialValue * initialValue < 0);
  return [
    ...movements.filter((movement) => movement !== previous),
    {
      correction,
      quantity,
      initialValue,
      speed,
      startedAtMs: nowMs,
      endsAtMs,
      isObserved: false,
      hasReversed,
    },
  ];
}
