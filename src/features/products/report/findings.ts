import { t } from 'i18next';

import type { IngredientMatch, ProductReport, RelatedIngredient } from '@/api/generated/api';
import { unquoteTerm } from '@/features/ingredients/termList';
import { describeAreas } from '@/i18n/areas';

const MAX_SUMMARY_NAME_COUNT = 4;

export const FLAG_COLORS = { conflict: 'danger', match: 'success' } as const;

export type IngredientFlag = keyof typeof FLAG_COLORS;

/** Maps ingredient names to their flag. One that both helps and conflicts is a conflict. */
export function flagIngredients({ matches, conflicts }: ProductReport) {
  return new Map<string, IngredientFlag>([
    ...matches.map(({ ingredient }) => [ingredient, 'match'] as const),
    ...conflicts.map(({ ingredient }) => [ingredient, 'conflict'] as const),
  ]);
}

/** "Your T-zone and chin", a skin trait, or "Your goals" before the first face scan. */
export function describeSubject({ zones, trait }: IngredientMatch, flag: IngredientFlag): string {
  if (trait) return t(`products.report.forTraits.${flag}.${trait}`);
  if (zones.length === 0) return t('products.report.forGoals');
  return t('products.report.forAreas', { areas: describeAreas(zones) });
}

export function listUncertainNames({ ingredientDetails }: ProductReport): string[] {
  return ingredientDetails.filter(({ isUncertain }) => isUncertain).map(({ name }) => name);
}

/** "Parfum, Linalool, Citral and 2 more". */
export function summarizeNames(names: readonly string[]): string {
  const distinctNames = [...new Set(names)];
  const shownNames = distinctNames.slice(0, MAX_SUMMARY_NAME_COUNT).join(', ');
  const count = distinctNames.length - MAX_SUMMARY_NAME_COUNT;
  return count > 0 ? t('products.report.andMore', { names: shownNames, count }) : shownNames;
}

export function describeRelatedIngredient({ ingredient, avoidTerm }: RelatedIngredient): string {
  return t('products.report.relatedIngredient', { ingredient, term: unquoteTerm(avoidTerm) });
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
