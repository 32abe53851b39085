/** The server's band table. */
import type { Band, Zone } from '@/api/generated/api';
import bandTable from '@/api/generated/bands.json';

import { MAX_SCORE, type Metric } from './skin';

export const BANDS: readonly Band[] = ['minimal', 'mild', 'moderate', 'marked'];

export function getBand(score: number): Band {
  return BANDS.findLast((band) => score >= bandTable.minScoreByBand[band]) ?? 'minimal';
}

export function getBandRange(band: Band): { min: number; max: number } {
  const nextBand = BANDS[BANDS.indexOf(band) + 1];
  return {
    min: bandTable.minScoreByBand[band],
    max: nextBand ? bandTable.minScoreByBand[nextBand] - 1 : MAX_SCORE,
  };
}

export function needsCare(zone: Zone, metric: Metric, score: number | null): boolean {
  return score !== null && score >= bandTable.minCareScoresByZone[zone][metric];
}
