import type { ScanDay, Zone } from '@/api/generated/api';
import type { Metric } from '@/constants/skin';

const FINE_DETAIL_METRICS: readonly Metric[] = ['poreSize', 'blackheads'];

/** One metric of one zone on one scan day. */
export interface Reading {
  day: string;
  /** Null if the zone was hidden. */
  score: number | null;
  /** True if the photo had too little detail for this metric. */
  isLimited: boolean;
  analyzerVersion: string | null;
}

export type MeasuredReading = Reading & { score: number };

export function toReading(scan: Omit<ScanDay, 'scanId'>, zone: Zone, metric: Metric): Reading {
  return {
    day: scan.scanDay,
    score: scan.zones.find((result) => result.zone === zone)?.[metric] ?? null,
    isLimited: scan.hasLimitedDetail && FINE_DETAIL_METRICS.includes(metric),
    analyzerVersion: scan.analyzerVersion,
  };
}

export function isMeasured(reading: Reading): reading is MeasuredReading {
  return reading.score !== null;
}

export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function computeMeanScore(readings: readonly MeasuredReading[]): number {
  return Math.round(computeMean(readings.map(({ score }) => score)));
}
