import { compareWithMean, findOverallChange } from './changes';
import { toReading, type Reading } from './readings';

const NOISE = 5;

function buildReading(score: number | null, overrides: Partial<Reading> = {}): Reading {
  return { day: '2027-01-09', score, isLimited: false, analyzerVersion: '1', ...overrides };
}

test.each([
  [55, 'steady'],
  [45, 'steady'],
  [56, 'higher'],
  [44, 'lower'],
])('a score of %i against a mean of 50 is %s', (score, direction) => {
  const baseline = [buildReading(40), buildReading(60)];

  expect(compareWithMean(buildReading(score), baseline, NOISE)?.direction).toBe(direction);
});

test.each([
  ['a hidden zone', buildReading(null)],
  ['limited detail', buildReading(10, { isLimited: true })],
  ['another analyzer version', buildReading(10, { analyzerVersion: '2' })],
])('no change is claimed to or from %s', (_, reading) => {
  expect(compareWithMean(reading, [buildReading(50)], NOISE)).toBeNull();
  expect(compareWithMean(buildReading(50), [reading], NOISE)).toBeNull();
});

test('the overall change starts at the earliest comparable reading', () => {
  const readings = [
    buildReading(90, { day: '2027-01-01', isLimited: true }),
    buildReading(70, { day: '2027-01-02' }),
    buildReading(58),
  ];

  expect(findOverallChange(readings, NOISE)).toEqual({
    direction: 'lower',
    points: 12,
    sinceDay: '2027-01-02',
  });
});

test.each([
  ['poreSize', true],
  ['blackheads', true],
  ['redness', false],
] as const)('limited detail affects %s: %s', (metric, isLimited) => {
  const scan = { scanDay: '2027-01-09', analyzerVersion: '1', hasLimitedDetail: true, zones: [] };

  expect(toReading(scan, 'nose', metric).isLimited).toBe(isLimited);
});
