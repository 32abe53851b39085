import type { ScanDay } from '@/api/generated/api';
import type { Metric } from '@/constants/skin';
import { buildScanDays, getDay, repeatScore } from '@test-support/progress';

import { findChange, findChanges, findChangeSince, isShift } from './changes';
import { listReadings } from './readings';

const RESIDUALS = [3, -5, 1, 6, -2, -3, 4, -6, 2, -1, 5, -4];

/** Returns twelve noisy scores, of which the last six are `points` higher. */
function buildScores(points: number, noiseFactor = 1) {
  return RESIDUALS.map((residual, index) => 40 + noiseFactor * residual + (index < 6 ? 0 : points));
}

function findNoseChange(scanDays: ScanDay[], metric: Metric = 'poreSize') {
  return findChange(listReadings(scanDays, { zone: 'nose', metric }));
}

function editLastSixDays(scanDays: ScanDay[], fields: Partial<ScanDay>) {
  return scanDays.map((day, index) => (index < 6 ? day : { ...day, ...fields }));
}

test.each([
  [20, 'higher'],
  [-20, 'lower'],
  [7, 'steady'],
  [0, 'steady'],
])('a shift of %i points on six of twelve days is %s', (points, direction) => {
  expect(findNoseChange(buildScanDays(buildScores(points))).direction).toBe(direction);
});

test('a shift gives the levels and first days of both windows', () => {
  expect(findNoseChange(buildScanDays(buildScores(20)))).toEqual({
    direction: 'higher',
    sinceDay: getDay(0),
    shiftDay: getDay(6),
    fromScore: 40,
    toScore: 60,
  });
});

test('50 points on the last three of seven days show within the week', () => {
  const scanDays = buildScanDays([22, 31, 14, 25, 80, 66, 73], { uncertainty: 10 });

  expect(findNoseChange(scanDays).direction).toBe('higher');
});

test('one outlier on the last day is no change', () => {
  expect(findNoseChange(buildScanDays([...buildScores(0), 95])).direction).toBe('steady');
});

test('one outlier after many identical scores is no change', () => {
  const scanDays = buildScanDays([...repeatScore(0, 90), 70], { uncertainty: 1 });

  expect(findNoseChange(scanDays).direction).toBe('steady');
});

test('one outlier on the first day is no change', () => {
  const scanDays = buildScanDays([70, ...repeatScore(0, 11)], { uncertainty: 1 });

  expect(findNoseChange(scanDays).direction).toBe('steady');
});

test('a shift within the served uncertainty is steady', () => {
  const scanDays = buildScanDays(buildScores(20), { uncertainty: 16 });

  expect(findNoseChange(scanDays).direction).toBe('steady');
});

test("a shift within the user's own variation is steady", () => {
  expect(findNoseChange(buildScanDays(buildScores(20, 4))).direction).toBe('steady');
});

test('a few points are no change, however many scans agree', () => {
  const scores = [...repeatScore(40, 45), ...repeatScore(45, 45)];

  expect(findNoseChange(buildScanDays(scores, { uncertainty: 0 })).direction).toBe('steady');
});

test('a slow drift over three months is found', () => {
  const scores = Array.from({ length: 90 }, (_, day) => 60 - day / 5 + RESIDUALS[day % 12]!);

  expect(findNoseChange(buildScanDays(scores)).direction).toBe('lower');
});

test('a rise that has ended is no change', () => {
  const scores = [...repeatScore(20, 60), ...repeatScore(60, 20), ...repeatScore(20, 4)];

  expect(findNoseChange(buildScanDays(scores)).direction).toBe('steady');
});

test.each([
  [[10, 90], 4],
  [[40, 41, 39, 40, 42], 1],
  [[40, null, null, null, 41, 39], 3],
])('%j is too early by %i scan days', (scores, missingDayCount) => {
  expect(findNoseChange(buildScanDays(scores))).toEqual({
    direction: 'too_early',
    missingDayCount,
  });
});

test('no change is claimed across analyzer versions', () => {
  const scanDays = editLastSixDays(buildScanDays(buildScores(40)), { analyzerVersion: '3' });

  expect(findNoseChange(scanDays)).toEqual({ direction: 'steady', sinceDay: getDay(6) });
});

test.each([
  ['poreSize', 'steady'],
  ['blackheads', 'steady'],
  ['redness', 'higher'],
] as const)('a rise of %s in photos with limited detail is %s', (metric, direction) => {
  const scanDays = buildScanDays(buildScores(40), { metric });

  const change = findNoseChange(editLastSixDays(scanDays, { hasLimitedDetail: true }), metric);

  expect(change.direction).toBe(direction);
});

test.each([
  ['oil', 'steady'],
  ['redness', 'higher'],
] as const)('a rise of %s after the flash was turned on is %s', (metric, direction) => {
  const scanDays = buildScanDays(buildScores(40), { metric });

  const change = findNoseChange(editLastSixDays(scanDays, { isFlashUsed: true }), metric);

  expect(change.direction).toBe(direction);
});

test('scans without a served uncertainty need a larger shift', () => {
  const scanDays = buildScanDays(buildScores(16));
  const oldDays = scanDays.map((day) => ({
    ...day,
    zones: day.zones.map((zone) => ({ ...zone, uncertainty: null })),
  }));

  expect(findNoseChange(scanDays).direction).toBe('higher');
  expect(findNoseChange(oldDays).direction).toBe('steady');
});

test('only the shifted series of the 30 is reported', () => {
  const changes = findChanges(buildScanDays(buildScores(20), { zones: ['chin'], metric: 'oil' }));

  expect(changes).toHaveLength(30);
  expect(changes.filter(isShift)).toMatchObject([{ zone: 'chin', metric: 'oil' }]);
});

describe('since a start day', () => {
  const scores = [...repeatScore(60, 10), ...repeatScore(30, 10)];
  const readings = listReadings(buildScanDays(scores), { zone: 'nose', metric: 'poreSize' });

  test('a later shift is found', () => {
    expect(findChangeSince(readings, getDay(8))).toMatchObject({ fromScore: 60, toScore: 30 });
  });

  test('an earlier shift is not counted', () => {
    expect(findChangeSince(readings, getDay(11)).direction).toBe('steady');
  });

  test('one later scan is too early', () => {
    expect(findChangeSince(readings, getDay(18))).toEqual({
      direction: 'too_early',
      missingDayCount: 2,
    });
  });
});
