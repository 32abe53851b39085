import { mentionsPregnancy, namesPregnancy } from './pregnancyTerms';

test.each([
  'pregnant',
  'Breast-feeding',
  'I’m pregnant!',
  'pregnant / breastfeeding',
  'Pregnancy safe',
])('%j names pregnancy and no ingredient', (text) => {
  expect(namesPregnancy(text)).toBe(true);
});

test('a term that also names an ingredient only mentions pregnancy', () => {
  expect(mentionsPregnancy('Arbutin (pregnancy)')).toBe(true);
  expect(namesPregnancy('Arbutin (pregnancy)')).toBe(false);
});

test('an ingredient with a similar name does not mention pregnancy', () => {
  expect(mentionsPregnancy('Pregnenolone acetate')).toBe(false);
});
