import type { CareStep, Scan, ScanFindings, Zone, ZoneResult } from '@/api/generated/api';
import { ZONES } from '@/constants/skin';

type ZoneOverrides = Partial<Record<Zone, Partial<ZoneResult>>>;

const SCORES = { poreSize: 31, oil: 42, redness: 23, darkSpots: 14, breakouts: 5, blackheads: 6 };

export const HIDDEN_ZONE: Partial<ZoneResult> = {
  hiddenReason: 'hair',
  noShapeReason: null,
  poreType: null,
  poreShape: null,
  poreSize: null,
  oil: null,
  redness: null,
  darkSpots: null,
  breakouts: null,
  blackheads: null,
  poresPerCm2: null,
  shapeConfidence: null,
  isShapeClear: false,
  uncertainty: null,
  grid: [],
  guidance: 'Hair covered your forehead. Tie or clip it back for your next scan.',
  productTypes: [],
  caution: null,
};

export function buildZones(overrides: ZoneOverrides = {}): ZoneResult[] {
  return ZONES.map((zone) => ({
    zone,
    poreType: 'mixed',
    poreShape: 'round',
    ...SCORES,
    uncertainty: { poreSize: 4, oil: 4, redness: 4, darkSpots: 4, breakouts: 4, blackheads: 4 },
    hiddenReason: null,
    noShapeReason: null,
    poresPerCm2: 30,
    shapeConfidence: 0.9,
    shapeEvidence: null,
    isShapeClear: false,
    grid: [{ x: 0, y: 0, ...SCORES }],
    guidance: 'Simple care is enough.',
    productTypes: ['Gentle cleanser'],
    caution: null,
    ...overrides[zone],
  }));
}

export function buildReadyScan(overrides: ZoneOverrides = {}, scanDay = '2027-01-09'): Scan {
  return {
    id: `scan-${scanDay}`,
    status: 'ready',
    errorCode: null,
    capturedAt: `${scanDay}T09:00:00Z`,
    scanDay,
    photoPath: null,
    qualityScore: 92,
    pixelsPerMm: 10,
    hasLimitedDetail: false,
    isFlashUsed: false,
    analyzerVersion: '1',
    zones: buildZones(overrides),
    carePlan: { steps: [], basics: ['a gentle cleanser', 'sunscreen'], exclusions: [] },
  };
}

export function buildCareStep(overrides: Partial<CareStep> = {}): CareStep {
  return {
    concern: 'oil_prone_pores',
    band: 'marked',
    zones: ['forehead', 'nose'],
    hasStretchedPores: false,
    productType: 'Salicylic acid exfoliant',
    shortName: 'salicylic acid',
    instruction: 'Salicylic acid helps keep pores clear.',
    slots: ['pm'],
    weekdays: ['mon', 'thu'],
    introWeekdays: ['mon'],
    introWeekCount: 2,
    caution: null,
    ...overrides,
  };
}

/** An upright face with one breakout and one patch of shine on its forehead. */
export const FINDINGS: ScanFindings = {
  faceBox: [0.2, 0.1, 0.8, 0.9],
  quarterTurnCount: 0,
  zones: [
    {
      zone: 'forehead',
      outline: [
        [0.3, 0.2],
        [0.7, 0.2],
        [0.5, 0.4],
      ],
      marks: [{ metric: 'breakouts', x: 0.4, y: 0.25, radius: 0.01 }],
      regions: [
        {
          metric: 'oil',
          outline: [
            [0.5, 0.2],
            [0.6, 0.2],
            [0.5, 0.3],
          ],
        },
      ],
    },
  ],
};
