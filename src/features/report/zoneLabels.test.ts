import { buildZones, HIDDEN_ZONE } from '@test-support/reports';

import { summarizePores } from './zoneLabels';

test.each([
  ['Mixed', { poreType: 'mixed' } as const],
  ['Moderate pores', { poreType: null, poreSize: 45, noShapeReason: 'side_light' } as const],
  ['Fine pores', { poreType: null, poreSize: 10, noShapeReason: 'fine_pores' } as const],
  ['Hidden', HIDDEN_ZONE],
])('the pores of a zone are summarized as "%s"', (expected, forehead) => {
  expect(summarizePores(buildZones({ forehead })[0]!)).toBe(expected);
});
