import { act, renderHook } from '@testing-library/react-native';

import { MAX_AVOID_TERMS } from './avoidList';
import { useAvoidInput } from './useAvoidInput';

const LISTS: [string, string[]][] = [
  ['Fragrance, 1,2-Hexanediol; Lanolin', ['Fragrance', '1,2-Hexanediol', 'Lanolin']],
  ['PEG-40,1,2-Hexanediol,Talc', ['PEG-40', '1,2-Hexanediol', 'Talc']],
  ['Yellow 5, 1, 2-Hexanediol', ['Yellow 5', '1, 2-Hexanediol']],
  ['2-Bromo-2-Nitropropane-1,3-Diol', ['2-Bromo-2-Nitropropane-1,3-Diol']],
  ['Laureth-7,N,N-Dimethylglycine', ['Laureth-7', 'N,N-Dimethylglycine']],
  [
    'Parabens (methylparaben, propylparaben), Talc',
    ['Parabens (methylparaben, propylparaben)', 'Talc'],
  ],
  ['- Shea  butter\r\n- Talc\r\n', ['Shea butter', 'Talc']],
  ['Ingredients: Aqua, Parfum, PARFUM.', ['Aqua', 'Parfum']],
];

const renderInput = (terms: string[] = []) => renderHook(() => useAvoidInput(terms)).result;

test.each(LISTS)('splits the pasted text %j', (text, expectedTerms) => {
  const input = renderInput();

  act(() => input.current.changeText(text));
  act(() => void input.current.commitText());

  expect(input.current).toMatchObject({ terms: expectedTerms, text: '' });
});

test.each(LISTS)('splits the typed text %j', (text, expectedTerms) => {
  const input = renderInput();

  for (const character of text) act(() => input.current.changeText(input.current.text + character));
  act(() => void input.current.commitText());

  expect(input.current).toMatchObject({ terms: expectedTerms, text: '' });
});

test('keeps an overlong name in the field and reports it', () => {
  const input = renderInput();
  const text = `Talc, ${'a'.repeat(101)}`;

  act(() => input.current.changeText(text));

  expect(input.current).toMatchObject({ terms: [], text, error: 'tooLong' });
});

test('keeps names that exceed the limit in the field and reports them', () => {
  const input = renderInput(Array.from({ length: MAX_AVOID_TERMS }, (_, index) => `PEG-${index}`));

  act(() => input.current.changeText('Talc, Mica'));

  expect(input.current).toMatchObject({ text: 'Talc, Mica', error: 'tooMany' });
});
