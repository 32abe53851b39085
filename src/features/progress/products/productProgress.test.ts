import { parseISO } from 'date-fns/parseISO';

import type { ScanDay } from '@/api/generated/api';
import type { ShelfItem } from '@/features/shelf/types';
import { buildScanDays, getDay, repeatScore } from '@test-support/progress';
import { buildShelfItem } from '@test-support/shelfItems';

import { findProductProgress, isStartedItem } from './productProgress';

/** Weekly scans in which the nose's pores fall in week 7. */
const FALLING_DAYS = buildScanDays([...repeatScore(60, 6), ...repeatScore(40, 6)], {
  intervalDays: 7,
});

function buildRetinol(openedDayIndex: number, fields: Partial<ShelfItem> = {}) {
  const item = buildShelfItem('Serum', { activeIngredients: ['Retinol'], ...fields });
  return { ...item, openedAt: getDay(openedDayIndex) };
}

function findProgress(item: ReturnType<typeof buildRetinol>, scanDays: ScanDay[] = FALLING_DAYS) {
  return findProductProgress(item, scanDays, parseISO(scanDays.at(-1)!.scanDay));
}

test('a shift in a targeted metric is reported with the week', () => {
  expect(findProgress(buildRetinol(21))).toMatchObject({
    weekNumber: 9,
    status: 'changed',
    groups: [{ metric: 'poreSize', zones: ['nose'], fromScore: 60, toScore: 40 }],
  });
});

test('a shift in a metric that the product does not target is left out', () => {
  const item = buildRetinol(21, { activeIngredients: ['Benzoyl Peroxide'] });

  expect(findProgress(item)).toMatchObject({ status: 'steady', steadyMetrics: ['breakouts'] });
});

test('a shift in a zone where the product is not applied is left out', () => {
  expect(findProgress(buildRetinol(21, { zones: ['chin'] })).status).toBe('steady');
});

test('no change in the second week is too early, even with daily scans', () => {
  const progress = findProgress(buildRetinol(9), buildScanDays(repeatScore(50, 20)));

  expect(progress).toMatchObject({ weekNumber: 2, status: 'tooEarly' });
});

test('a product opened months before the first scan has no baseline', () => {
  expect(findProgress(buildRetinol(-90)).status).toBe('noBaseline');
});

test('scans from months before the opened date are no baseline', () => {
  const scanDays = FALLING_DAYS.map((day, index) =>
    index < 6 ? { ...day, scanDay: getDay(index - 200) } : day,
  );

  expect(findProgress(buildRetinol(40), scanDays).status).toBe('steady');
});

test('scans by an earlier analyzer version are no baseline', () => {
  const scanDays = FALLING_DAYS.map((day, index) => ({
    ...day,
    analyzerVersion: index < 6 ? '1' : '2',
  }));

  expect(findProgress(buildRetinol(7), scanDays).status).toBe('noBaseline');
});

test.each<Partial<ShelfItem>>([
  { openedAt: null },
  { pausedAt: getDay(30) },
  { activeIngredients: [] },
])('an item with %j is not followed', (fields) => {
  expect(isStartedItem({ ...buildRetinol(0), ...fields })).toBe(false);
});
