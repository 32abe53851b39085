import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';

import type { Progress, ScanDay, Zone } from '@/api/generated/api';
import { ZONES, type Metric } from '@/constants/skin';

const SCORES = { poreSize: 31, oil: 42, redness: 23, darkSpots: 14, breakouts: 5, blackheads: 6 };

interface SeriesOptions {
  zones?: readonly Zone[];
  metric?: Metric;
  uncertainty?: number;
  /** The days from one scan to the next. */
  intervalDays?: number;
  firstDate?: Date;
}

/** Returns the ISO date that is `dayIndex` days after `firstDate`. */
export function getDay(dayIndex: number, firstDate = new Date(2027, 0, 1)): string {
  return formatISO(addDays(firstDate, dayIndex), { representation: 'date' });
}

/** Returns `count` copies of `score`. */
export function repeatScore(score: number | null, count: number): (number | null)[] {
  return Array.from({ length: count }, () => score);
}

/** Builds one scan day for each of `scores`: by default the nose's pores. The rest is constant. */
export function buildScanDays(
  scores: readonly (number | null)[],
  options: SeriesOptions = {},
): ScanDay[] {
  const { zones = ['nose'], metric = 'poreSize', uncertainty = 4, intervalDays = 1 } = options;
  const uncertainties = Object.fromEntries(Object.keys(SCORES).map((key) => [key, uncertainty]));
  return scores.map((score, index) => ({
    scanDay: getDay(index * intervalDays, options.firstDate),
    scanId: `scan-${index}`,
    analyzerVersion: '2',
    hasLimitedDetail: false,
    isFlashUsed: false,
    zones: ZONES.map((zone) => ({
      zone,
      ...SCORES,
      ...(zones.includes(zone) && { [metric]: score }),
      uncertainty: uncertainties as typeof SCORES,
    })),
  }));
}

/** The rolling profile repeats the latest day's scores. */
export function buildProgress(scanDays: ScanDay[], overrides: Partial<Progress> = {}): Progress {
  const latestZones = scanDays.at(-1)?.zones ?? [];
  return {
    scanDays,
    hasEarlierDays: false,
    rollingProfile: latestZones.map((zone) => ({ ...zone, poreShape: 'round', poreType: 'mixed' })),
    profileDayCount: Math.min(scanDays.length, 7),
    ...overrides,
  };
}
