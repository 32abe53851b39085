import { matchUsualLight, type LightMatch } from './lightMatch';
import type { LightSummary } from '../positioning/lighting';

const USUAL: LightSummary = {
  lightLevel: 160,
  sideStops: 0.3,
  overheadStops: 0.4,
  warmthStops: 1.5,
  backlightStops: -1,
};

it.each<[LightMatch, Partial<LightSummary>]>([
  ['same', { lightLevel: 150, sideStops: 0.1 }],
  ['same', { backlightStops: -4 }],
  ['darker', { lightLevel: 110 }],
  ['brighter', { lightLevel: 210 }],
  ['fromLeft', { sideStops: 1 }],
  ['fromRight', { sideStops: -0.4 }],
  ['higher', { overheadStops: 1.2 }],
  ['lower', { overheadStops: -0.4 }],
  ['warmer', { warmthStops: 2.5 }],
  ['cooler', { warmthStops: 0.5 }],
  ['behind', { backlightStops: 1.5 }],
])('gives %s for %j', (expected, changes) => {
  expect(matchUsualLight({ ...USUAL, ...changes }, [USUAL])).toBe(expected);
});

it('names the largest of several differences', () => {
  expect(matchUsualLight({ ...USUAL, lightLevel: 120, warmthStops: 3.5 }, [USUAL])).toBe('warmer');
});

it('is not moved by one unusual scan', () => {
  expect(matchUsualLight(USUAL, [USUAL, USUAL, { ...USUAL, lightLevel: 20 }])).toBe('same');
});

it('keeps the shown difference just inside its tolerance', () => {
  expect(matchUsualLight({ ...USUAL, lightLevel: 132 }, [USUAL], 'darker')).toBe('darker');
});
