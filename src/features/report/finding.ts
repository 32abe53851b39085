import { t } from 'i18next';

import type { Zone, ZoneResult } from '@/api/generated/api';
import { METRICS, ZONES } from '@/constants/skin';

const MIN_NOTABLE_SCORE = 50;

/** In the order in which they are named. A group precedes the zones that it replaces. */
const AREAS = [
  { name: 'face', zones: ZONES },
  { name: 'tZone', zones: ['forehead', 'nose'] },
  { name: 'forehead', zones: ['forehead'] },
  { name: 'nose', zones: ['nose'] },
  { name: 'cheeks', zones: ['left_cheek', 'right_cheek'] },
  { name: 'left_cheek', zones: ['left_cheek'] },
  { name: 'right_cheek', zones: ['right_cheek'] },
  { name: 'chin', zones: ['chin'] },
] as const;

/** Names zones as people do: "T-zone and chin". */
export function describeAreas(results: readonly { zone: Zone }[]): string {
  const remainingZones = new Set(results.map(({ zone }) => zone));
  const names: string[] = [];
  for (const { name, zones } of AREAS) {
    if (!zones.every((zone) => remainingZones.has(zone))) continue;
    zones.forEach((zone) => remainingZones.delete(zone));
    names.push(t(`report.findings.areas.${name}`));
  }
  const last = names.pop() ?? '';
  return names.length > 0 ? t('report.findings.list', { first: names.join(', '), last }) : last;
}

function describeHighestScore(results: readonly ZoneResult[]): string {
  const [highest] = results
    .flatMap((result) => METRICS.map((metric) => ({ result, metric, score: result[metric] ?? 0 })))
    .sort((first, second) => second.score - first.score);
  if (!highest || highest.score < MIN_NOTABLE_SCORE) return t('report.findings.balanced');
  return t(`report.findings.highest.${highest.metric}`, { areas: describeAreas([highest.result]) });
}

/** Sums a report up in one sentence: its pore types, or else its highest score. */
export function describeFinding(results: readonly ZoneResult[]): string {
  const oily = results.filter(({ poreType }) => poreType === 'oil_prone');
  const stretched = results.filter(({ poreType }) => poreType === 'firmness_related');

  if (oily.length > 0 && stretched.length > 0) {
    const isTeardrop = stretched.every(({ poreShape }) => poreShape === 'teardrop');
    return t('report.findings.oilAndFirmness', {
      oilyAreas: describeAreas(oily),
      shape: t(`report.findings.shapes.${isTeardrop ? 'teardrop' : 'stretched'}`),
      firmnessAreas: describeAreas(stretched),
    });
  }
  if (oily.length > 0) return t('report.findings.oil', { areas: describeAreas(oily) });
  if (stretched.length > 0) {
    return t('report.findings.firmness', { areas: describeAreas(stretched) });
  }
  return describeHighestScore(results);
}
