import { buildShelfItem } from '@test-support/shelfItems';

import { findTimingTips } from './timingTips';

const buildProduct = (...activeIngredients: string[]) =>
  buildShelfItem(activeIngredients.join(), { activeIngredients });

test.each([
  ['pm', 'Glycolic Acid', 'Retinol', 'am'],
  ['pm', 'lactic acid', 'RETINAL', 'am'],
  ['pm', 'Salicylic Acid', 'Adapalene', 'am'],
  ['pm', 'Benzoyl Peroxide', 'Retinol', 'am'],
  ['pm', 'Ascorbic Acid', 'Benzoyl Peroxide', 'am'],
  ['am', 'Retinol', 'AHA', 'pm'],
  ['am', 'Benzoyl Peroxide', 'Vitamin C', 'pm'],
] as const)('in %s, %s beside %s should move to %s', (slot, moved, other, betterSlot) => {
  const routines = { am: [], pm: [], [slot]: [buildProduct(other), buildProduct(moved)] };

  expect(findTimingTips(routines, slot)).toMatchObject([
    { item: { id: moved }, otherItem: { id: other }, clash: { first: { betterSlot } } },
  ]);
});

test.each([
  ['Retinol', 'Niacinamide'],
  ['Retinol', 'Citric Acid'],
  ['Vitamin C', 'Glycolic Acid'],
])('%s beside %s gets no tip', (first, second) => {
  const routines = { am: [], pm: [buildProduct(first), buildProduct(second)] };

  expect(findTimingTips(routines, 'pm')).toEqual([]);
});

test('a product does not clash with itself', () => {
  const routines = { am: [], pm: [buildProduct('Adapalene', 'Benzoyl Peroxide')] };

  expect(findTimingTips(routines, 'pm')).toEqual([]);
});

test('a product that clashes with two others gets one tip', () => {
  const pm = ['Retinol', 'Glycolic Acid', 'Retinal'].map((active) => buildProduct(active));

  expect(findTimingTips({ am: [], pm }, 'pm')).toMatchObject([
    { clashingItems: [{ id: 'Retinol' }, { id: 'Retinal' }] },
  ]);
});

test('a tip reports a product that the move would clash with', () => {
  const routines = {
    am: [buildProduct('Vitamin C')],
    pm: [buildProduct('Retinol'), buildProduct('Benzoyl Peroxide')],
  };

  expect(findTimingTips(routines, 'pm')).toMatchObject([{ targetConflict: { id: 'Vitamin C' } }]);
});

test('no move is offered toward a product that is in both routines', () => {
  const retinol = buildProduct('Retinol');
  const routines = { am: [retinol], pm: [retinol, buildProduct('Glycolic Acid')] };

  expect(findTimingTips(routines, 'pm')).toMatchObject([{ canMove: false }]);
});
