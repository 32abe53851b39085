import {
  activeFamilies,
  findActiveFamilies,
  findActiveIngredients,
  suggestActiveIngredients,
} from './activeIngredients';
import familyCases from '../../../server/tests/ingredients/active_family_cases.json';

describe('findActiveIngredients in a product name', () => {
  it.each([
    ['Night Serum with 0.3% RETINOL', ['Retinol']],
    ['Rétinol0.5', ['Retinol']],
    ['Glycolic Toner', ['Glycolic Acid']],
    ['AHA 30% + BHA 2% Peel', ['AHA', 'BHA']],
    ['Vitamin-C Glow Drops', ['Vitamin C']],
    ['Vit C serum', ['Vitamin C']],
    ['15% L-Ascorbic Acid', ['L-Ascorbic Acid']],
    ['Retinoid 2% Emulsion', ['Retinoids']],
    ['Adapalene and benzoyl peroxide gel', ['Adapalene', 'Benzoyl Peroxide']],
    ['Oil-free retinol cream, fragrance-free', ['Retinol']],
  ])('finds the actives of "%s"', (productName, expectedNames) => {
    expect(findActiveIngredients(productName)).toEqual(expectedNames);
  });

  it.each([
    'Retinol-free night cream',
    'Bakuchiol Retinol Alternative',
    'Phyto-retinol oil',
    'Cleanser without salicylic acid',
    'Vitamin C-free brightener',
    'Sahara Alpha Cream',
    '',
  ])('finds none in "%s"', (productName) => {
    expect(findActiveIngredients(productName)).toEqual([]);
  });
});

describe('findActiveIngredients in an ingredient list', () => {
  it('returns each active once, under its reference name', () => {
    const names = ['AQUA', 'RETINYL PALMITATE', 'Salicylic acid (2%)', 'salicylic acid'];
    expect(findActiveIngredients(names)).toEqual(['Retinyl Palmitate', 'Salicylic Acid']);
  });

  it('keeps the printed name of a member that the reference lacks', () => {
    expect(findActiveIngredients(['Retinyl Oleate'])).toEqual(['Retinyl Oleate']);
  });

  it.each(['Citric Acid', 'BHA', 'Benzyl Salicylate', 'Sodium Lactate', 'Ascorbyl Palmitate'])(
    'does not count %s',
    (name) => {
      expect(findActiveIngredients([name])).toEqual([]);
    },
  );
});

describe('findActiveFamilies', () => {
  it.each(Object.entries(familyCases))('agrees with the server on "%s"', (name, expectedIds) => {
    const families = findActiveIngredients([name]).flatMap((active) => findActiveFamilies(active));
    expect(families.map(({ id }) => id)).toEqual(expectedIds);
  });

  it.each([
    ['retinal', 'retinoid'],
    ['Tretinoin 0.05%', 'retinoid'],
    ['Retinyl Oleate', 'retinoid'],
    ['lactic acid', 'aha'],
    ['AHAs', 'aha'],
    ['bha', 'bha'],
    ['Ascorbic Acid', 'vitamin_c'],
    ['Citric Acid', undefined],
  ])('maps "%s" to %s', (activeIngredient, expectedId) => {
    expect(findActiveFamilies(activeIngredient)[0]?.id).toBe(expectedId);
  });

  it.each(activeFamilies)('maps the label and every member of $id to it', (family) => {
    const names = [family.label, ...family.memberNames];
    expect(names.filter((name) => findActiveFamilies(name)[0] !== family)).toEqual([]);
  });

  it('gives retinoids a pregnancy caution', () => {
    expect(findActiveFamilies('Retinol')[0]?.caution).toContain('pregnant');
  });
});

describe('suggestActiveIngredients', () => {
  it('offers the family before its members', () => {
    expect(suggestActiveIngredients('retin').slice(0, 2)).toEqual(['Retinoids', 'Retinol']);
  });
});
