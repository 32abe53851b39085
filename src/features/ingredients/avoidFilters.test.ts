import { buildAvoidFilter } from '@test-support/avoidFilters';

import { isExcludedBy } from './avoidFilters';

const filter = buildAvoidFilter('Fragrance', {
  nameKeys: ['parfum', 'benzylsalicylate'],
  pattern: '^musk\\b|\\bfragrance\\b',
});

test.each([
  'BENZYL SALICYLATE*',
  'Profumo/Parfum',
  'Profumo (Parfum)',
  'Musk Ketone',
  'Tocopherol (with fragrance)',
])('the filter excludes %s', (printedName) => {
  expect(isExcludedBy(filter, printedName)).toBe(true);
});

test.each(['Benzyl Alcohol', 'Fragrance-free'])('the filter allows %s', (printedName) => {
  expect(isExcludedBy(filter, printedName)).toBe(false);
});
