import type { ProductReport } from '@/api/generated/api';
import { buildConflict, buildMatch, SAFETY_NOTICE } from '@test-support/comparison';
import { buildProductReport } from '@test-support/products';
import { buildShelfItem } from '@test-support/shelfItems';

import { recommendProduct, type ComparedProduct } from './recommendation';
import { findShelfOverlaps } from './shelfOverlaps';

const SHELF = [buildShelfItem('Night serum', { activeIngredients: ['Retinol'] })];

function buildProduct(fields: Partial<ProductReport> = {}, isFullyChecked = true): ComparedProduct {
  const report = buildProductReport(fields);
  return { report, isFullyChecked, overlaps: findShelfOverlaps(report, SHELF) };
}

const MATCHES = [buildMatch('Niacinamide'), buildMatch('Zinc PCA')];
const AVOIDED = { conflicts: [buildConflict('Parfum', 'avoid_list')] };

const FAULTS: [string, Partial<ProductReport>][] = [
  ['notice', { safetyNotices: [SAFETY_NOTICE] }],
  ['prohibited', { conflicts: [buildConflict('Lilial', 'prohibited')] }],
  ['avoided', AVOIDED],
  ['skin', { conflicts: [buildConflict('Coconut Oil', 'skin_profile')] }],
  ['shelf', { ingredients: ['Lactic Acid'] }],
];

describe.each(FAULTS)('a fault of kind %s', (reason, fault) => {
  const faulty = buildProduct({ ...fault, matches: MATCHES });

  it('outweighs more matches, in either order', () => {
    const winner = buildProduct();
    const expected = { outcome: 'winner', winner, other: faulty, reason };

    expect([recommendProduct([faulty, winner]), recommendProduct([winner, faulty])]).toEqual([
      expected,
      expected,
    ]);
  });

  it('does not make an incomplete report win', () => {
    expect(recommendProduct([faulty, buildProduct({}, false)]).outcome).toBe('unsure');
  });
});

it('prefers more matches between two products without faults', () => {
  const winner = buildProduct({ matches: MATCHES });

  expect(recommendProduct([buildProduct(), winner])).toMatchObject({ winner, reason: 'matches' });
});

it('recommends neither of two products with avoided ingredients', () => {
  const products = [buildProduct(AVOIDED), buildProduct({ ...AVOIDED, matches: MATCHES })] as const;

  expect(recommendProduct(products).outcome).toBe('neither');
});

it('calls two equal products a tie', () => {
  expect(recommendProduct([buildProduct(), buildProduct()]).outcome).toBe('tie');
});

it('calls no tie with an incomplete report', () => {
  expect(recommendProduct([buildProduct(), buildProduct({}, false)]).outcome).toBe('unsure');
});
