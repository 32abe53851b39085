import { getDay } from '@test-support/progress';

import { findChange } from '../changes';
import type { ExclusionReason, Reading } from '../readings';
import { buildChartPoints, computeScoreAxis, getDayPosition, MAX_POINT_COUNT } from './series';
import { computeTrend } from './trend';

function buildReading(
  dayIndex: number,
  score = 50,
  exclusionReason: ExclusionReason | null = null,
): Reading {
  return { day: getDay(dayIndex), score, uncertainty: 4, exclusionReason };
}

function buildPoints(readings: Reading[]) {
  return buildChartPoints(readings, computeTrend(readings, findChange(readings)));
}

function buildDailyPoints(scores: number[]) {
  return buildPoints(scores.map((score, index) => buildReading(index, score)));
}

test('points are spaced in proportion to time', () => {
  const points = buildPoints([buildReading(0), buildReading(1), buildReading(4)]);

  expect(points.map(({ endDay }) => getDayPosition(points, endDay))).toEqual([0, 0.25, 1]);
});

test('three years of daily readings are averaged into a readable number of points', () => {
  expect(buildDailyPoints(Array(1095).fill(50))).toHaveLength(MAX_POINT_COUNT);
});

test.each(['limitedDetail', 'otherVersion'] as const)(
  'an average leaves out %s readings if it has comparable ones',
  (reason) => {
    const readings = Array.from({ length: 2 * MAX_POINT_COUNT }, (_, index) =>
      index % 2 === 0 ? buildReading(index, 60) : buildReading(index, 10, reason),
    );

    expect(new Set(buildPoints(readings).map(({ score }) => score))).toEqual(new Set([60]));
  },
);

test('two scan days give an almost level trend', () => {
  const [first, second] = buildDailyPoints([30, 60]).map(({ trend }) => trend!.score);

  expect(Math.abs(second! - first!)).toBeLessThan(3);
});

test('the trend keeps both levels of a shift', () => {
  const points = buildDailyPoints([20, 20, 20, 20, 70, 70, 70]);

  expect(points.map(({ trend }) => trend?.score)).toEqual([20, 20, 20, 20, 70, 70, 70]);
});

test('a gradual change is drawn without a step', () => {
  const points = buildDailyPoints(Array.from({ length: 24 }, (_, index) => 70 - index));
  const scores = points.map(({ trend }) => trend!.score);

  const dailyDrops = scores.slice(1).map((score, index) => scores[index]! - score);

  expect(Math.max(...dailyDrops)).toBeCloseTo(1);
});

test('an excluded reading does not move the trend', () => {
  const points = buildPoints([buildReading(0, 90, 'otherVersion'), buildReading(1, 40)]);

  expect(points.map(({ trend }) => trend?.score)).toEqual([undefined, 40]);
});

test("the normal range widens with the user's own variation", () => {
  const getWidth = (scores: number[]) => {
    const { low, high } = buildDailyPoints(scores)[0]!.trend!;
    return high - low;
  };

  expect(getWidth([35, 65, 35, 65, 35, 65])).toBeGreaterThan(2 * getWidth(Array(6).fill(50)));
});

test.each([
  [[72, 84], 60, 40],
  [[33, 68], 30, 40],
  [[100], 60, 40],
  [[0, 3], 0, 40],
  [[15, 95], 0, 100],
])('the axis for scores %j starts at %i and spans %i', (scores, min, span) => {
  expect(computeScoreAxis(scores)).toMatchObject({ min, span });
});
