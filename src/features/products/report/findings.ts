import { t } from 'i18next';

import type { IngredientMatch, ProductReport, Zone } from '@/api/generated/api';
import { describeAreas } from '@/i18n/areas';

export const FLAG_COLORS = { conflict: 'danger', match: 'success' } as const;

export type IngredientFlag = keyof typeof FLAG_COLORS;

/** Maps ingredient names to their flag. One that both helps and conflicts is a conflict. */
export function flagIngredients({ matches, conflicts }: ProductReport) {
  return new Map<string, IngredientFlag>([
    ...matches.map(({ ingredient }) => [ingredient, 'match'] as const),
    ...conflicts.map(({ ingredient }) => [ingredient, 'conflict'] as const),
  ]);
}

/** "Your T-zone and chin", or "Your goals" before the first face scan. */
export function describeZones(zones: readonly Zone[]): string {
  if (zones.length === 0) return t('products.report.forGoals');
  return t('products.report.forAreas', { areas: describeAreas(zones) });
}

export function joinIngredientNames(findings: readonly IngredientMatch[]): string {
  return findings.map(({ ingredient }) => ingredient).join(', ');
}

/** Returns the groups in order of first appearance. */
export function groupFindings<Finding extends IngredientMatch>(
  findings: readonly Finding[],
  getKey: (finding: Finding) => string,
) {
  const groups = new Map<string, { key: string; first: Finding; findings: Finding[] }>();
  for (const finding of findings) {
    const key = getKey(finding);
    const group = groups.get(key) ?? { key, first: finding, findings: [] };
    group.findings.push(finding);
    groups.set(key, group);
  }
  return [...groups.values()];
}
