/** The conclusion and the table rows of the Compare screen. */
import { t } from 'i18next';

import type { IngredientMatch, Zone } from '@/api/generated/api';
import { getDisplayName, getFullName } from '@/features/products/productNames';
import { describeAreas } from '@/i18n/areas';

import {
  listBenefits,
  listConflicts,
  listIngredients,
  listSkinConflicts,
  type ComparedProduct,
  type ProductPair,
  type Recommendation,
} from './recommendation';
import { formatWithinSentence } from './shelfOverlaps';

export interface CellLine {
  tone: 'good' | 'bad' | 'caution' | 'neutral';
  text: string;
}

export interface ComparisonRow {
  title: string;
  /** One for each product. */
  cells: CellLine[][];
}

const MAX_NAME_COUNT = 3;
const AREA_ZONES: Zone[][] = [['forehead', 'nose'], ['left_cheek', 'right_cheek'], ['chin']];
const OVERLAP_TONES = { clash: 'bad', doubled: 'caution', planned: 'neutral' } as const;
const SAFETY_TONES = {
  found: 'bad',
  possibly_related: 'caution',
  none_found: 'neutral',
  could_not_check: 'neutral',
} as const;

export function describeRecommendation(recommendation: Recommendation) {
  const { outcome } = recommendation;
  if (outcome === 'winner') return describeWinner(recommendation);
  const headline = t(`comparison.headlines.${outcome}`);
  if (outcome !== 'unsure') return { headline, reason: t(`comparison.reasons.${outcome}`) };
  const [name, otherName] = recommendation.unchecked.map(({ report }) => getDisplayName(report));
  return {
    headline,
    reason: otherName
      ? t('comparison.reasons.bothUnsure')
      : t('comparison.reasons.unsure', { name: name! }),
  };
}

function describeWinner({ winner, other, reason }: Extract<Recommendation, { outcome: 'winner' }>) {
  // Two brands can sell products of one name.
  const needsBrand = getDisplayName(winner.report) === getDisplayName(other.report);
  const getName = ({ report }: ComparedProduct) =>
    (needsBrand && getFullName(report)) || getDisplayName(report);
  const helpedZones = listBenefits(winner.report).flatMap(({ zones }) => zones);
  const advantage =
    reason === 'avoided' && helpedZones.length > 0
      ? t('comparison.reasons.avoidedAndHelps', { areas: describeAreas(helpedZones) })
      : t(`comparison.reasons.${reason}`, { other: getName(other) });
  const hasClash = winner.overlaps?.some(({ kind }) => kind === 'clash');
  return {
    headline: t('comparison.headlines.winner', { name: getName(winner) }),
    reason: hasClash ? t('comparison.reasons.withClash', { advantage }) : advantage,
  };
}

function describeFindings(tone: CellLine['tone'], findings: IngredientMatch[]): CellLine[] {
  const ingredients = listIngredients(findings);
  if (ingredients.length === 0) return [];
  const names = ingredients.slice(0, MAX_NAME_COUNT).join(', ');
  const count = ingredients.length - MAX_NAME_COUNT;
  return [{ tone, text: count > 0 ? t('comparison.cells.more', { names, count }) : names }];
}

/** Finding nothing is good news only in a fully checked list. */
function describeAbsence({ isFullyChecked }: ComparedProduct, text: string): CellLine {
  return isFullyChecked
    ? { tone: 'good', text }
    : { tone: 'caution', text: t('comparison.cells.unchecked') };
}

function describeAvoidList(product: ComparedProduct): CellLine[] {
  const lines = describeFindings('bad', listConflicts(product.report, 'avoid_list'));
  return lines.length > 0 ? lines : [describeAbsence(product, t('comparison.cells.nothing'))];
}

/** An empty `areaZones` selects the findings that name no zone. */
function describeArea({ report }: ComparedProduct, areaZones: Zone[]): CellLine[] {
  const isInArea = ({ zones }: IngredientMatch) =>
    areaZones.length === 0 ? zones.length === 0 : zones.some((zone) => areaZones.includes(zone));
  return [
    ...describeFindings('bad', listSkinConflicts(report).filter(isInArea)),
    ...describeFindings('good', listBenefits(report).filter(isInArea)),
  ];
}

function describeShelf(product: ComparedProduct): CellLine[] {
  const { overlaps } = product;
  if (!overlaps) return [{ tone: 'neutral', text: t('comparison.cells.emptyShelf') }];
  if (overlaps.length === 0) return [describeAbsence(product, t('comparison.cells.noClash'))];
  const lines = overlaps.map(({ kind, ingredient, shelfIngredient }): CellLine => ({
    tone: OVERLAP_TONES[kind],
    text: t(`comparison.cells.${kind}`, {
      ingredient,
      shelfIngredient: formatWithinSentence(shelfIngredient),
    }),
  }));
  return [...new Map(lines.map((line) => [line.text, line])).values()];
}

function describeSafety({ report: { safetyStatus } }: ComparedProduct): CellLine[] {
  return [{ tone: SAFETY_TONES[safetyStatus], text: t(`comparison.cells.${safetyStatus}`) }];
}

/** Areas with the same findings share a row. */
function buildAreaRows(products: ProductPair): ComparisonRow[] {
  const areas = new Map<string, { zones: Zone[]; cells: CellLine[][] }>();
  for (const zones of AREA_ZONES) {
    const cells = products.map((product) => describeArea(product, zones));
    const key = JSON.stringify(cells);
    areas.set(key, { zones: [...(areas.get(key)?.zones ?? []), ...zones], cells });
  }
  return [...areas.values()].map(({ zones, cells }) => ({
    title: t('comparison.rows.area', { area: describeAreas(zones) }),
    cells,
  }));
}

/** Leaves out the rows in which neither product has anything to show. */
export function buildRows(products: ProductPair): ComparisonRow[] {
  const rows = [
    { title: t('comparison.rows.avoid'), cells: products.map(describeAvoidList) },
    {
      title: t('comparison.rows.prohibited'),
      cells: products.map(({ report }) =>
        describeFindings('bad', listConflicts(report, 'prohibited')),
      ),
    },
    ...buildAreaRows(products),
    {
      title: t('comparison.rows.skin'),
      cells: products.map((product) => describeArea(product, [])),
    },
    { title: t('comparison.rows.shelf'), cells: products.map(describeShelf) },
    { title: t('comparison.rows.safety'), cells: products.map(describeSafety) },
  ];
  return rows.filter(({ cells }) => cells.some((lines) => lines.length > 0));
}
