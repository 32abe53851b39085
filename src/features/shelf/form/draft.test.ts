import { buildShelfItem } from '@test-support/shelfItems';

import { convertDraftToItem, createDraft, renameDraft, validateDraft, type Draft } from './draft';
import { createPrefilledDraft } from './prefill';

function buildDraft(overrides: Partial<Draft>): Draft {
  return { ...createDraft(buildShelfItem('Serum'), 'am'), ...overrides };
}

test.each(['12', '12M', ' 12 m ', '12 Months'])('the period "%s" is 12 months', (paoText) => {
  expect(convertDraftToItem(buildDraft({ paoText })).paoMonths).toBe(12);
});

test.each(['0', '61', '1,5', '-3', 'soon'])('the period "%s" is refused', (paoText) => {
  expect(validateDraft(buildDraft({ paoText })).paoText).toMatch('from 1 to 60');
});

test.each([
  ['blank', '  ', 'Give this product a name.'],
  ['too long', 'x'.repeat(201), 'Shorten the name to 200 characters.'],
])('a name that is %s is refused', (_, name, expectedError) => {
  expect(validateDraft(buildDraft({ name })).name).toBe(expectedError);
});

test('more than 40 active ingredients are refused', () => {
  const activeText = Array.from({ length: 41 }, (_, index) => `Extract ${index}`).join('; ');

  expect(validateDraft(buildDraft({ activeText })).activeText).toMatch('Keep to 40');
});

test('typed active ingredients are saved without being confirmed, and only once', () => {
  const draft = buildDraft({ activeIngredients: ['Retinol'], activeText: 'retinol, Urea' });

  expect(convertDraftToItem(draft).activeIngredients).toEqual(['Retinol', 'Urea']);
});

describe('renameDraft', () => {
  const retinolDraft = buildDraft({
    name: 'Retinol serum',
    activeIngredients: ['Retinol'],
    productType: 'serum',
  });

  test("replaces the old name's ingredient and type with the new name's", () => {
    expect(renameDraft(retinolDraft, 'Glycolic toner')).toMatchObject({
      activeIngredients: ['Glycolic Acid'],
      productType: 'toner',
    });
  });

  test('keeps an ingredient that the label lists', () => {
    const draft = { ...retinolDraft, ingredientNames: ['Aqua', 'Retinol'] };

    expect(renameDraft(draft, 'Night serum').activeIngredients).toEqual(['Retinol']);
  });

  test('keeps the type if the new name states none', () => {
    expect(renameDraft(retinolDraft, 'The blue one').productType).toBe('serum');
  });

  test('does not add back an ingredient that the user removed', () => {
    expect(renameDraft(buildDraft({ name: 'Retinol' }), 'Retinol serum').activeIngredients).toEqual(
      [],
    );
  });
});

test.each(['{', '{"a":1}', '[1,null]', undefined])(
  'a prefill ignores the malformed ingredient list %s',
  (ingredientNames) => {
    expect(createPrefilledDraft({ ingredientNames }, new Date()).ingredientNames).toEqual([]);
  },
);

test('a prefill with an unknown slot is unsorted', () => {
  expect(createPrefilledDraft({ slots: 'noon' }, new Date()).placement).toBe('unsorted');
});
