import { buildAvoidFilter } from '@test-support/avoidFilters';

import { findAvoidedTerm } from './avoidedIngredients';

const cream = {
  activeIngredients: ['Retinal'],
  ingredientNames: ['Aqua', 'Retinal', 'BHA', 'Parfum (Fragrance)'],
};

test('a listed ingredient gives the term that excludes it', () => {
  const filters = [buildAvoidFilter('Nuts'), buildAvoidFilter('perfume', { nameKeys: ['parfum'] })];

  expect(findAvoidedTerm(cream, filters)).toBe('perfume');
});

test("an active ingredient's family gives the label of its filter", () => {
  const filter = buildAvoidFilter('pregnant', {
    label: 'Retinoids',
    activeFamilyIds: ['retinoid'],
  });

  expect(findAvoidedTerm(cream, [filter])).toBe('Retinoids');
});

test('the antioxidant BHA does not match salicylic acid', () => {
  const filter = buildAvoidFilter('Salicylic acid', { activeFamilyIds: ['bha'] });

  expect(findAvoidedTerm(cream, [filter])).toBeUndefined();
});
