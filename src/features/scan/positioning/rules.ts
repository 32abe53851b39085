/** The conditions for a photo. `benchmarks/capture_thresholds.py` compares them with the gate. */
import { DISTANCE_TOLERANCE_MM } from './framing';
import type { FaceObservation } from './observation';

export const CHECKS = ['position', 'angle', 'light'] as const;

export type Check = (typeof CHECKS)[number];
export type Quantity = Exclude<keyof FaceObservation, 'hasOtherFaces' | 'backlightStops'>;

type Rule = { correction: string; check: Check | 'expression'; quantity: Quantity } & (
  { min: number } | { max: number }
);

/** In order of priority. Directions are the user's own, which a mirrored preview preserves. */
const RULES = [
  { correction: 'backlight', check: 'light', quantity: 'glareStops', max: 2.7 },
  { correction: 'tooDark', check: 'light', quantity: 'lightLevel', min: 85 },
  { correction: 'tooBright', check: 'light', quantity: 'clippedFraction', max: 0.2 },
  { correction: 'coloredLight', check: 'light', quantity: 'warmthStops', min: 0 },
  { correction: 'coloredLight', check: 'light', quantity: 'warmthStops', max: 3 },
  { correction: 'coloredLight', check: 'light', quantity: 'tintStops', min: -0.8 },
  { correction: 'coloredLight', check: 'light', quantity: 'tintStops', max: 0.3 },
  { correction: 'coloredLight', check: 'light', quantity: 'tintImbalanceStops', max: 0.45 },
  {
    correction: 'moveCloser',
    check: 'position',
    quantity: 'offsetZMm',
    max: DISTANCE_TOLERANCE_MM,
  },
  { correction: 'moveBack', check: 'position', quantity: 'offsetZMm', min: -DISTANCE_TOLERANCE_MM },
  { correction: 'moveLeft', check: 'position', quantity: 'offsetXMm', max: 22 },
  { correction: 'moveRight', check: 'position', quantity: 'offsetXMm', min: -22 },
  { correction: 'moveUp', check: 'position', quantity: 'offsetYMm', max: 25 },
  { correction: 'moveDown', check: 'position', quantity: 'offsetYMm', min: -25 },
  { correction: 'turnLeft', check: 'angle', quantity: 'yawDegrees', min: -10 },
  { correction: 'turnRight', check: 'angle', quantity: 'yawDegrees', max: 10 },
  { correction: 'chinUp', check: 'angle', quantity: 'pitchDegrees', min: -13 },
  { correction: 'chinDown', check: 'angle', quantity: 'pitchDegrees', max: 13 },
  { correction: 'levelHead', check: 'angle', quantity: 'rollDegrees', min: -8 },
  { correction: 'levelHead', check: 'angle', quantity: 'rollDegrees', max: 8 },
  // These follow the pose, because they depend on it.
  { correction: 'wipeLens', check: 'light', quantity: 'hazeFraction', max: 0.135 },
  { correction: 'unevenLight', check: 'light', quantity: 'sideStops', min: -1.5 },
  { correction: 'unevenLight', check: 'light', quantity: 'sideStops', max: 1.5 },
  { correction: 'overheadLight', check: 'light', quantity: 'overheadStops', max: 1.15 },
  { correction: 'relaxFace', check: 'expression', quantity: 'smileProbability', max: 0.7 },
  { correction: 'openEyes', check: 'expression', quantity: 'eyesOpenProbability', min: 0.2 },
] as const satisfies readonly Rule[];

export type Correction = (typeof RULES)[number]['correction'];

/** How far inside its limit a quantity must return before its correction is withdrawn. */
const HYSTERESIS: Record<Quantity, number> = {
  lightLevel: 6,
  clippedFraction: 0.04,
  sideStops: 0.15,
  overheadStops: 0.15,
  glareStops: 0.15,
  hazeFraction: 0.01,
  tintImbalanceStops: 0.05,
  warmthStops: 0.1,
  tintStops: 0.05,
  offsetXMm: 3,
  offsetYMm: 3,
  offsetZMm: 3,
  yawDegrees: 1.5,
  pitchDegrees: 1.5,
  rollDegrees: 1.5,
  smileProbability: 0.1,
  eyesOpenProbability: 0.1,
};

const RELAXED_LIMIT_FACTOR = 1.5;

/** Returns the first rule that gives `instruction`, if it is a correction. */
export function findRule(instruction: string | null): Rule | undefined {
  return RULES.find(({ correction }) => correction === instruction);
}

/** Returns what `face` must correct, most important first. */
export function findCorrections(
  face: FaceObservation,
  previousCorrections: readonly Correction[] = [],
  relaxedQuantities: readonly Quantity[] = [],
): Correction[] {
  return RULES.filter((rule) => {
    const margin = previousCorrections.includes(rule.correction) ? HYSTERESIS[rule.quantity] : 0;
    const factor = relaxedQuantities.includes(rule.quantity) ? RELAXED_LIMIT_FACTOR : 1;
    const value = face[rule.quantity] / factor;
    return 'min' in rule ? value < rule.min + margin : value > rule.max - margin;
  }).map(({ correction }) => correction);
}

export function findPassedChecks(corrections: readonly Correction[]): Check[] {
  return CHECKS.filter((check) => !corrections.some((item) => findRule(item)?.check === check));
}
