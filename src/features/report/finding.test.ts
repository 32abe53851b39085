import { ZONES } from '@/constants/skin';
import { buildZones, HIDDEN_ZONE } from '@test-support/reports';

import { describeFinding } from './finding';

const LOW_SCORES = { poreSize: 39, oil: 39, redness: 19 };
const OILY = { poreType: 'oil_prone', oil: 70, poreSize: 65 } as const;
const TEARDROP = { poreType: 'firmness_related', poreShape: 'teardrop', poreSize: 50 } as const;

type Overrides = NonNullable<Parameters<typeof buildZones>[0]>;

function buildFace(overrides: Overrides) {
  return buildZones(
    Object.fromEntries(ZONES.map((zone) => [zone, { ...LOW_SCORES, ...overrides[zone] }])),
  );
}

test.each<[string, Overrides]>([
  [
    'Oil-prone T-\u2060zone, with teardrop pores on your cheeks',
    { forehead: OILY, nose: OILY, left_cheek: TEARDROP, right_cheek: TEARDROP },
  ],
  [
    'Oil-prone T-\u2060zone, with mild breakouts on your chin',
    { forehead: OILY, nose: OILY, chin: { breakouts: 20 } },
  ],
  ['Oil-prone nose, with moderate redness', { nose: { ...OILY, redness: 45 } }],
  ['Moderate pores and shine on your forehead', { forehead: { poreSize: 50, oil: 45 } }],
  ['Oil-prone skin', { forehead: OILY, nose: OILY, left_cheek: OILY, chin: OILY }],
  ['Teardrop pores on your right cheek', { right_cheek: TEARDROP }],
  ['Moderate pores on your nose', { nose: { poreSize: 40 } }],
  [
    'Marked redness on your chin, with moderate shine on your forehead',
    { chin: { redness: 70 }, forehead: { oil: 55, redness: 45 } },
  ],
  ['Marked redness and moderate pores on your nose', { nose: { redness: 70, poreSize: 55 } }],
  ['Moderate shine on your forehead', { forehead: { oil: 40 }, nose: { oil: 59 } }],
  [
    'Moderate to marked pores on your cheeks',
    { left_cheek: { poreSize: 59 }, right_cheek: { poreSize: 60 } },
  ],
  ['Mostly calm, with mild dark spots on your left cheek', { left_cheek: { darkSpots: 25 } }],
  ['Your skin looks calm and balanced', { right_cheek: { ...TEARDROP, poreSize: 39 } }],
  ['The skin we could see looks calm and balanced', { forehead: HIDDEN_ZONE }],
])('the finding is "%s"', (expectedFinding, overrides) => {
  expect(describeFinding(buildFace(overrides))).toBe(expectedFinding);
});

test("a nose's ordinary shine and redness make no headline", () => {
  const zones = buildFace({ nose: { oil: 59, redness: 39 } });

  expect(describeFinding(zones)).toBe('Your skin looks calm and balanced');
});

test('pore scores alone do not make a face calm and balanced', () => {
  const zones = buildFace({}).map((result) => ({ ...result, oil: null, redness: null }));

  expect(describeFinding(zones)).toBe('Skin report');
});
