import { findAvoidedTerm } from './avoidedIngredients';

const cream = {
  activeIngredients: ['Retinal'],
  ingredientNames: ['Aqua', 'Cetyl Alcohol', 'Retinal', 'BHA', 'Parfum (Fragrance)'],
};

test.each([
  ['Retinoids', 'Retinoids'],
  ['perfume', 'perfume'],
  ['pregnant', 'Retinoids'],
])('the avoid term %s matches as %s', (term, expectedTerm) => {
  expect(findAvoidedTerm(cream, [term])).toBe(expectedTerm);
});

test('a family that is no active ingredient matches a listed member', () => {
  const lotion = { activeIngredients: [], ingredientNames: ['Aqua', 'Methylparaben'] };

  expect(findAvoidedTerm(lotion, ['Nuts', 'Parabens'])).toBe('Parabens');
});

test('a fatty alcohol does not match alcohol', () => {
  expect(findAvoidedTerm(cream, ['Alcohol'])).toBeUndefined();
});

test('the antioxidant BHA does not match salicylic acid', () => {
  expect(findAvoidedTerm(cream, ['Salicylic acid'])).toBeUndefined();
});
