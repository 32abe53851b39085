import type { ShelfItem } from '@/features/shelf/types';
import { buildPlan } from '@test-support/planner';
import { buildShelfItem } from '@test-support/shelfItems';

import { findCoveringItems } from './shelfCoverage';

function listCoveredIds(fields: Partial<ShelfItem>, plan = buildPlan()): string[] {
  const items = [buildShelfItem('Mine', fields)];
  return [...findCoveringItems(plan, items, new Date('2027-01-09T00:00')).keys()];
}

test.each<[string, Partial<ShelfItem>, string]>([
  ['a link', { planLinks: [{ planId: '1', productId: 'retinoid' }] }, 'retinoid'],
  ['the type of a basic', { productType: 'cleanser' }, 'cleanser'],
  [
    'type and ingredient family',
    { productType: 'serum', activeIngredients: ['Retinal'] },
    'retinoid',
  ],
])('an item covers a product by %s', (_, fields, expectedId) => {
  expect(listCoveredIds(fields)).toEqual([expectedId]);
});

test.each<[string, Partial<ShelfItem>]>([
  ['is linked to another plan', { planLinks: [{ planId: '2', productId: 'retinoid' }] }],
  ['lacks the active ingredient', { productType: 'serum', activeIngredients: ['Niacinamide'] }],
  ['is rinsed off', { productType: 'mask', activeIngredients: ['Retinol'] }],
  ['adds another irritant', { productType: 'cleanser', activeIngredients: ['Glycolic Acid'] }],
  ['is paused', { productType: 'cleanser', pausedAt: '2027-01-01' }],
  ['has expired', { productType: 'cleanser', openedAt: '2025-01-01', paoMonths: 6 }],
])('an item that %s covers nothing', (_, fields) => {
  expect(listCoveredIds(fields)).toEqual([]);
});

test('a keyword identifies an ingredient that is no active', () => {
  const [product] = buildPlan().products;
  const plan = buildPlan({
    products: [{ ...product!, id: 'mask', productType: 'mask', keywords: ['clay'] }],
  });

  expect(listCoveredIds({ name: 'Pink Clay Mask', productType: 'mask' }, plan)).toEqual(['mask']);
});
