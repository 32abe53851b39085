import type { MetricValues, PoreType, Zone } from '@/api/generated/api';

import type { ColorToken } from './colors';

/** Each metric is also the name of its color token. */
export type Metric = keyof MetricValues;

export const METRICS: readonly Metric[] = [
  'poreSize',
  'oil',
  'redness',
  'darkSpots',
  'breakouts',
  'blackheads',
];

export const ZONES: readonly Zone[] = ['forehead', 'nose', 'left_cheek', 'right_cheek', 'chin'];

export const PORE_TYPES: readonly PoreType[] = ['oil_prone', 'firmness_related', 'mixed'];

export const MAX_SCORE = 100;

const PORE_TYPE_COLORS: Record<PoreType, ColorToken> = {
  oil_prone: 'oilProne',
  firmness_related: 'firmnessRelated',
  mixed: 'mixed',
};

export function getPoreTypeColor(poreType: PoreType | null): ColorToken {
  return poreType ? PORE_TYPE_COLORS[poreType] : 'primary';
}
