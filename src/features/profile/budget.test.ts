import { findCurrency, parseBudget } from './budget';

test.each([
  ['20', 20],
  ['20.50', 20.5],
  ['20,50', 20.5],
  [' €20 ', 20],
  ['20 €', 20],
  ['US$20', 20],
  ['20 eur', 20],
  ['20.', 20],
  [',5', 0.5],
  ['0', 0],
  ['２０', 20],
  ['1,000', 1000],
  ['1.000', 1000],
  ['1.000,50', 1000.5],
  ['1,000.50', 1000.5],
  ['1\u202f000,5', 1000.5],
  ["1'000", 1000],
  ['₹1,00,000', 100_000],
  ['1,000,000', 1_000_000],
])('reads %j as %d', (text, amount) => {
  expect(parseBudget(text, 'EUR')).toEqual({ amount });
});

test.each([
  ['', 'empty'],
  [' € ', 'empty'],
  ['-5', 'negative'],
  ['€-5', 'negative'],
  ['twenty', 'malformed'],
  ['.', 'malformed'],
  ['20-30', 'malformed'],
  ['20 50', 'malformed'],
  ['20€50', 'malformed'],
  ['1e3', 'malformed'],
  ['1,000,5', 'malformed'],
  ['0.505', 'tooPrecise'],
  ['20.5055', 'tooPrecise'],
  ['1000000.01', 'tooLarge'],
])('refuses %j as %s', (text, error) => {
  expect(parseBudget(text, 'EUR')).toEqual({ error });
});

test.each([
  ['3,000', { amount: 3000 }],
  ['3000.00', { amount: 3000 }],
  ['3000.5', { error: 'fractionalYen' }],
])('reads %j in yen as %j', (text, expectedResult) => {
  expect(parseBudget(text, 'JPY')).toEqual(expectedResult);
});

test.each([
  [' €20 ', 'EUR'],
  ['20 cad', 'CAD'],
  ['$20', undefined],
  ['20', undefined],
])('finds the currency of %j to be %s', (text, currency) => {
  expect(findCurrency(text)).toBe(currency);
});
