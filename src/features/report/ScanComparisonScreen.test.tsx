import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { Scan } from '@/api/generated/api';
import { flushEffects, renderReportApp } from '@test-support/reportApp';
import { buildReadyScan, HIDDEN_ZONE } from '@test-support/reports';

import { openScanComparison } from './navigation';

const EARLIER = buildReadyScan({ nose: { poreSize: 58 }, chin: HIDDEN_ZONE }, '2027-01-02');
const LATER = buildReadyScan({ nose: { poreSize: 41 } });
const WARNING = "These scores can't be compared";

async function renderComparison(later: Scan, { hasLaterPhoto = false } = {}) {
  const { addPhoto } = await renderReportApp({ scans: [EARLIER, later] });
  if (hasLaterPhoto) await addPhoto(later);
  act(() => openScanComparison(later.id, EARLIER.id));
  await screen.findByText('Nose');
  await flushEffects();
}

test('the earlier score comes first, whichever scan was picked first', async () => {
  await renderComparison(LATER);

  expect(screen.getByLabelText('Nose: 58, then 41')).toBeOnTheScreen();
});

test('a hidden zone has no score', async () => {
  await renderComparison(LATER);

  expect(screen.getByLabelText('Chin: Not measured, then 31')).toBeOnTheScreen();
});

test('a scan without a photo stands beside one with a photo', async () => {
  await renderComparison(LATER, { hasLaterPhoto: true });

  expect(screen.getAllByTestId('photo-viewer')).toHaveLength(1);
  expect(screen.getByText('No photo kept')).toBeOnTheScreen();
});

test.each([
  [{ analyzerVersion: '2' }, 'Redness', true],
  [{ isFlashUsed: true }, 'Oil', true],
  [{ isFlashUsed: true }, 'Redness', false],
  [{ hasLimitedDetail: true }, 'Blackheads', true],
  [{ hasLimitedDetail: true }, 'Oil', false],
])('with %j, %s has a warning: %s', async (overrides, metricName, hasWarning) => {
  await renderComparison({ ...LATER, ...overrides });

  fireEvent.press(screen.getByRole('radio', { name: metricName }));

  expect(screen.queryByText(WARNING) !== null).toBe(hasWarning);
});
