import { t } from 'i18next';

import type { ZoneResult } from '@/api/generated/api';
import { METRICS } from '@/constants/skin';
import { describeAreas } from '@/i18n/areas';

const MIN_NOTABLE_SCORE = 50;

function describeHighestScore(results: readonly ZoneResult[]): string {
  const [highest] = results
    .flatMap((result) => METRICS.map((metric) => ({ result, metric, score: result[metric] ?? 0 })))
    .sort((first, second) => second.score - first.score);
  if (!highest || highest.score < MIN_NOTABLE_SCORE) return t('report.findings.balanced');
  return t(`report.findings.highest.${highest.metric}`, {
    areas: describeAreas([highest.result.zone]),
  });
}

/** Sums a report up in one sentence: its pore types, or else its highest score. */
export function describeFinding(results: readonly ZoneResult[]): string {
  const oily = results.filter(({ poreType }) => poreType === 'oil_prone');
  const stretched = results.filter(({ poreType }) => poreType === 'firmness_related');
  const oilyAreas = describeAreas(oily.map(({ zone }) => zone));
  const firmnessAreas = describeAreas(stretched.map(({ zone }) => zone));

  if (oily.length > 0 && stretched.length > 0) {
    const isTeardrop = stretched.every(({ poreShape }) => poreShape === 'teardrop');
    return t('report.findings.oilAndFirmness', {
      oilyAreas,
      shape: t(`report.findings.shapes.${isTeardrop ? 'teardrop' : 'stretched'}`),
      firmnessAreas,
    });
  }
  if (oily.length > 0) return t('report.findings.oil', { areas: oilyAreas });
  if (stretched.length > 0) return t('report.findings.firmness', { areas: firmnessAreas });
  return describeHighestScore(results);
}
