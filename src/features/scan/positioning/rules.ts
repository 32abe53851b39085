/** The conditions for a photo. Each limit is stricter than the server's quality gate. */
import type { FaceObservation } from './observation';

export const CHECKS = ['position', 'angle', 'light'] as const;

export type Check = (typeof CHECKS)[number];
export type Quantity = Exclude<keyof FaceObservation, 'hasOtherFaces'>;

type Rule = { correction: string; check: Check; quantity: Quantity } & (
  { min: number } | { max: number }
);

/** 8.2 px/mm on a 5 MP camera, whose photo is 1944 pixels wide. */
export const MIN_EYE_DISTANCE = 0.265;

/** In order of priority. Directions are the user's own, which a mirrored preview preserves. */
const RULES = [
  { correction: 'tooDark', check: 'light', quantity: 'lightLevel', min: 85 },
  { correction: 'tooBright', check: 'light', quantity: 'clippedFraction', max: 0.15 },
  { correction: 'moveCloser', check: 'position', quantity: 'eyeDistance', min: MIN_EYE_DISTANCE },
  { correction: 'moveBack', check: 'position', quantity: 'eyeDistance', max: 0.37 },
  { correction: 'moveLeft', check: 'position', quantity: 'offsetX', max: 0.08 },
  { correction: 'moveRight', check: 'position', quantity: 'offsetX', min: -0.08 },
  { correction: 'moveUp', check: 'position', quantity: 'offsetY', max: 0.09 },
  { correction: 'moveDown', check: 'position', quantity: 'offsetY', min: -0.09 },
  { correction: 'turnLeft', check: 'angle', quantity: 'yawDegrees', min: -10 },
  { correction: 'turnRight', check: 'angle', quantity: 'yawDegrees', max: 10 },
  { correction: 'chinUp', check: 'angle', quantity: 'pitchDegrees', min: -13 },
  { correction: 'chinDown', check: 'angle', quantity: 'pitchDegrees', max: 13 },
  { correction: 'levelHead', check: 'angle', quantity: 'rollDegrees', min: -8 },
  { correction: 'levelHead', check: 'angle', quantity: 'rollDegrees', max: 8 },
  { correction: 'unevenLight', check: 'light', quantity: 'imbalanceStops', max: 1 },
] as const satisfies readonly Rule[];

export type Correction = (typeof RULES)[number]['correction'];

/** How far inside its limit a quantity must return before its correction is withdrawn. */
const HYSTERESIS: Record<Quantity, number> = {
  lightLevel: 6,
  clippedFraction: 0.04,
  imbalanceStops: 0.15,
  eyeDistance: 0.01,
  offsetX: 0.02,
  offsetY: 0.02,
  yawDegrees: 2,
  pitchDegrees: 2,
  rollDegrees: 2,
};

/** Returns what `face` must correct, most important first. */
export function findCorrections(
  face: FaceObservation,
  previousCorrections: readonly Correction[],
): Correction[] {
  return RULES.filter((rule) => {
    const margin = previousCorrections.includes(rule.correction) ? HYSTERESIS[rule.quantity] : 0;
    const value = face[rule.quantity];
    return 'min' in rule ? value < rule.min + margin : value > rule.max - margin;
  }).map(({ correction }) => correction);
}

export function findPassedChecks(corrections: readonly Correction[]): Check[] {
  return CHECKS.filter(
    (check) => !RULES.some((rule) => rule.check === check && corrections.includes(rule.correction)),
  );
}
