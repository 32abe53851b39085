/** Decides which of two products fits the user better. */
import type { ConflictKind, ProductReport } from '@/api/generated/api';

import type { ShelfOverlap } from './shelfOverlaps';

export interface ComparedProduct {
  report: ProductReport;
  /** False if the report could be missing a conflict. */
  isFullyChecked: boolean;
  /** Null if the user has no other product. */
  overlaps: ShelfOverlap[] | null;
}

export type ProductPair = readonly [ComparedProduct, ComparedProduct];

type Exclusion = 'notice' | 'prohibited' | 'avoided';
type Preference = 'skin' | 'shelf' | 'matches';

export type Recommendation =
  | {
      outcome: 'winner';
      winner: ComparedProduct;
      other: ComparedProduct;
      reason: Exclusion | Preference;
    }
  | { outcome: 'unsure'; unchecked: ComparedProduct[] }
  | { outcome: 'tie' | 'neither' };

export function listIngredients(findings: readonly { ingredient: string }[]): string[] {
  return [...new Set(findings.map(({ ingredient }) => ingredient))];
}

export function listConflicts({ conflicts }: ProductReport, kind: ConflictKind) {
  return conflicts.filter((conflict) => conflict.kind === kind);
}

/** The conflicts that do not rule a product out. */
export function listSkinConflicts({ conflicts }: ProductReport) {
  return conflicts.filter(({ kind }) => kind !== 'avoid_list' && kind !== 'prohibited');
}

/** The matches whose ingredient is not a conflict too. */
export function listBenefits({ matches, conflicts }: ProductReport) {
  const conflictingIngredients = listIngredients(conflicts);
  return matches.filter(({ ingredient }) => !conflictingIngredients.includes(ingredient));
}

function findExclusion({ report }: ComparedProduct): Exclusion | null {
  if (report.safetyNotices.length > 0) return 'notice';
  if (listConflicts(report, 'prohibited').length > 0) return 'prohibited';
  return listConflicts(report, 'avoid_list').length > 0 ? 'avoided' : null;
}

function countOverlaps({ overlaps }: ComparedProduct, kind: ShelfOverlap['kind']): number {
  return overlaps?.filter((overlap) => overlap.kind === kind).length ?? 0;
}

/** In order of importance. The product with the lower cost wins. */
const PREFERENCES: [Preference, getCost: (product: ComparedProduct) => number][] = [
  ['skin', ({ report }) => listIngredients(listSkinConflicts(report)).length],
  ['shelf', (product) => countOverlaps(product, 'clash')],
  ['matches', ({ report }) => -listIngredients(listBenefits(report)).length],
  ['shelf', (product) => countOverlaps(product, 'doubled')],
];

/** Only a fully checked product without an exclusion can win. */
export function recommendProduct(products: ProductPair): Recommendation {
  const [first, second] = products;
  const [firstExclusion, secondExclusion] = products.map(findExclusion);
  const unchecked = products.filter(({ isFullyChecked }) => !isFullyChecked);

  function chooseWinner(winner: ComparedProduct, reason: Exclusion | Preference): Recommendation {
    if (!winner.isFullyChecked) return { outcome: 'unsure', unchecked };
    return { outcome: 'winner', winner, other: winner === first ? second : first, reason };
  }

  if (firstExclusion && secondExclusion) return { outcome: 'neither' };
  if (firstExclusion) return chooseWinner(second, firstExclusion);
  if (secondExclusion) return chooseWinner(first, secondExclusion);
  for (const [reason, getCost] of PREFERENCES) {
    const difference = getCost(first) - getCost(second);
    if (difference !== 0) return chooseWinner(difference < 0 ? first : second, reason);
  }
  return unchecked.length > 0 ? { outcome: 'unsure', unchecked } : { outcome: 'tie' };
}
