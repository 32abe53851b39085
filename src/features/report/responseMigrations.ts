/** Adds the fields that the scan responses of version 1.1.0 lack. */
import type { MetricValues, PageScanSummary, Scan } from '@/api/generated/api';
import type { ResponseMigration } from '@/state/storage/responseMigration';

const NO_SCORES: MetricValues = {
  poreSize: null,
  oil: null,
  redness: null,
  darkSpots: null,
  breakouts: null,
  blackheads: null,
};

function migrateScan(scan: Scan): Scan {
  return {
    ...scan,
    isFlashUsed: false,
    carePlan: { steps: [], basics: [], exclusions: [] },
    zones: scan.zones.map((result) => ({
      ...result,
      uncertainty: null,
      shapeEvidence: null,
      isShapeClear: false,
      grid: result.grid.map((cell) => ({ ...NO_SCORES, ...cell })),
    })),
  };
}

function migrateScanPage(page: PageScanSummary): PageScanSummary {
  const items = page.items.map((scan) => ({
    ...scan,
    isFlashUsed: false,
    zones: scan.zones.map((summary) => ({ ...NO_SCORES, ...summary, poreShape: null })),
  }));
  return { ...page, items };
}

export const SCAN_RESPONSE_MIGRATIONS: ResponseMigration[] = [
  { urlPattern: /^\/scans\/[^/?]+$/, migrateResponse: migrateScan },
  { urlPattern: /^\/scans(\?|$)/, migrateResponse: migrateScanPage },
];
