import { findClashes } from './clashes';

describe('findClashes', () => {
  it.each([
    ['Glycolic Acid', 'Retinol', 'retinoid_acid'],
    ['Salicylic Acid', 'Retinal', 'retinoid_acid'],
    ['Benzoyl Peroxide', 'Adapalene', 'retinoid_benzoyl_peroxide'],
    ['Ascorbic Acid', 'Benzoyl Peroxide', 'vitamin_c_benzoyl_peroxide'],
  ])('assigns %s to the morning and %s to the evening', (morningName, eveningName, pairId) => {
    expect(findClashes([morningName], [eveningName])).toMatchObject([
      {
        pairId,
        first: { ingredient: morningName, betterSlot: 'am' },
        second: { ingredient: eveningName, betterSlot: 'pm' },
      },
    ]);
  });

  it('keeps each side with its product when the order is reversed', () => {
    expect(findClashes(['Niacinamide', 'Retinol'], ['Lactic Acid'])).toMatchObject([
      { first: { ingredient: 'Retinol' }, second: { ingredient: 'Lactic Acid' } },
    ]);
  });

  it('reports a pair once when several members clash', () => {
    expect(findClashes(['Retinol'], ['Glycolic Acid', 'Salicylic Acid'])).toHaveLength(1);
  });

  it('ignores a pair within one product', () => {
    expect(findClashes(['Retinol', 'Glycolic Acid'], ['Niacinamide'])).toEqual([]);
  });

  it.each([
    ['Retinol', 'Retinal'],
    ['Retinol', 'Vitamin C'],
    ['Retinol', 'Citric Acid'],
    ['Glycolic Acid', 'Salicylic Acid'],
  ])('finds no clash between %s and %s', (firstName, secondName) => {
    expect(findClashes([firstName], [secondName])).toEqual([]);
  });
});
