import { suggestAvoidTerms } from './avoidTerms';

describe('suggestAvoidTerms', () => {
  it('offers commonly avoided families before anything is typed', () => {
    expect(suggestAvoidTerms('')).toEqual([
      'Fragrance',
      'Essential oils',
      'Alcohol',
      'Sulphates',
      'Parabens',
      'Silicones',
    ]);
  });

  it.each([
    ['fra', 'Fragrance'],
    ['  PARAB', 'Parabens'],
    ['perfu', 'Fragrance'],
    ['sulf', 'Sulphates'],
    ['sulp', 'Sulphates'],
    ['sulph', 'Sulphates'],
    ['lav', 'Lavender'],
    ['phenoxy', 'Phenoxyethanol'],
    ['hazel', 'Hazelnut'],
  ])('ranks the best match for "%s" first', (query, expectedTerm) => {
    expect(suggestAvoidTerms(query)[0]).toBe(expectedTerm);
  });

  it('matches the start of a later word', () => {
    expect(suggestAvoidTerms('hazel')).toContain('Witch hazel');
  });

  it('omits chosen terms in any letter case', () => {
    expect(suggestAvoidTerms('fra', ['FRAGRANCE'])).not.toContain('Fragrance');
  });

  it('omits a family that is chosen under another of its names', () => {
    expect(suggestAvoidTerms('', ['Parfum'])).not.toContain('Fragrance');
  });

  it('returns at most six terms', () => {
    expect(suggestAvoidTerms('sodium')).toHaveLength(6);
  });

  it.each(['zzzz', '???', 'отдушка'])('returns nothing for "%s"', (query) => {
    expect(suggestAvoidTerms(query)).toEqual([]);
  });
});
