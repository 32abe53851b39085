import { format } from 'date-fns/format';

import type { Reading } from './readings';
import { buildChartPoints, computeScoreAxis, filterToRange, MAX_POINT_COUNT } from './series';

function buildReading(dayIndex: number, score: number | null = 50, isLimited = false): Reading {
  const day = format(new Date(2024, 0, 1 + dayIndex), 'yyyy-MM-dd');
  return { day, score, isLimited, analyzerVersion: '1' };
}

test('points are spaced in proportion to time', () => {
  const points = buildChartPoints([buildReading(0), buildReading(1), buildReading(4)]);

  expect(points.map(({ position }) => position)).toEqual([0, 0.25, 1]);
});

test('a hidden zone is a gap', () => {
  const points = buildChartPoints([buildReading(0), buildReading(1, null), buildReading(2)]);

  expect(points.map(({ score }) => score)).toEqual([50, null, 50]);
});

test('three years of daily readings are averaged into a readable number of points', () => {
  const readings = Array.from({ length: 1095 }, (_, index) => buildReading(index));

  expect(buildChartPoints(readings)).toHaveLength(MAX_POINT_COUNT);
});

test('an average leaves out limited readings if it has detailed ones', () => {
  const readings = Array.from({ length: 2 * MAX_POINT_COUNT }, (_, index) =>
    index % 2 === 0 ? buildReading(index, 60) : buildReading(index, 10, true),
  );

  expect(new Set(buildChartPoints(readings).map(({ score }) => score))).toEqual(new Set([60]));
});

test('a range ends on the latest scan day', () => {
  const readings = [buildReading(0), buildReading(40), buildReading(60)];

  expect(filterToRange(readings, 'month')).toEqual(readings.slice(1));
});

test.each([
  [[72, 84], 50, 50],
  [[100], 50, 50],
  [[0, 3], 0, 50],
  [[10, 90], 0, 100],
])('the axis for scores %j starts at %i and spans %i', (scores, min, span) => {
  expect(computeScoreAxis(scores)).toMatchObject({ min, span });
});
