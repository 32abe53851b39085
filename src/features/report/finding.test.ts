import { buildZones, HIDDEN_ZONE } from '@test-support/reports';

import { describeFinding } from './finding';

const OILY = { poreType: 'oil_prone' } as const;
const TEARDROP = { poreType: 'firmness_related', poreShape: 'teardrop' } as const;

test.each([
  [
    'Oil-prone T-zone, with teardrop pores on your cheeks',
    { forehead: OILY, nose: OILY, left_cheek: TEARDROP, right_cheek: TEARDROP },
  ],
  [
    'Oil-prone pores on your nose, left cheek and chin',
    { nose: OILY, left_cheek: OILY, chin: OILY },
  ],
  ['Firmness-related pores on your right cheek', { right_cheek: TEARDROP }],
  ['Redness shows most on your chin', { chin: { redness: 70 }, nose: { oil: 55 } }],
  ['Your skin looks calm and balanced', { forehead: HIDDEN_ZONE }],
])('the finding is "%s"', (expectedFinding, overrides) => {
  expect(describeFinding(buildZones(overrides))).toBe(expectedFinding);
});
