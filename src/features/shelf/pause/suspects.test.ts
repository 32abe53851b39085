import { buildShelfItem } from '@test-support/shelfItems';

import { findSuspects } from './suspects';

const cream = buildShelfItem('Cream', {
  activeIngredients: ['Retinol', 'Niacinamide'],
  irritantNames: ['Parfum', 'Linalool'],
});

test('an ingredient of another product is no suspect', () => {
  const serum = buildShelfItem('Serum', {
    ingredientNames: ['NIACINAMIDE'],
    irritantNames: ['Linalool'],
  });

  expect(findSuspects(cream, [serum], [])).toEqual(['Retinol', 'Parfum']);
});

test.each(['Fragrance', 'Fragrance (Parfum)', 'PARFUM/FRAGRANCE'])(
  'Parfum is no suspect if another product lists %s',
  (name) => {
    const serum = buildShelfItem('Serum', { ingredientNames: [name] });

    expect(findSuspects(cream, [serum], [])).not.toContain('Parfum');
  },
);

test('an avoided ingredient is not offered again', () => {
  expect(findSuspects(cream, [], ['parfum'])).not.toContain('Parfum');
});

test('at most five are offered, and many actives do not displace an allergen', () => {
  const activeIngredients = ['Retinol', 'Niacinamide', 'Peptides', 'Vitamin C', 'AHA', 'BHA'];

  const suspects = findSuspects({ ...cream, activeIngredients }, [], []);

  expect(suspects).toEqual(['Retinol', 'Parfum', 'Niacinamide', 'Linalool', 'Peptides']);
});
