import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import type { Scan } from '@/api/generated/api';
import { launchTestApp } from '@test-support/app';
import { buildProgress, buildReadyScan, HIDDEN_ZONE } from '@test-support/reports';

import { ProgressScreen } from './ProgressScreen';

async function renderProgress(scans: Scan[]) {
  const { wrapper } = await launchTestApp({
    handleRequest: ({ url }) =>
      url === '/progress' ? { data: buildProgress(scans) } : 'unreachable',
  });
  renderRouter({ index: ProgressScreen }, { wrapper });
  await screen.findByText('Your skin profile');
}

async function renderChart(scans: Scan[]) {
  await renderProgress(scans);
  fireEvent(screen.getByTestId('trend-chart'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
}

test('one scan day asks for another', async () => {
  await renderProgress([buildReadyScan()]);

  expect(screen.getByText('Scan again on another day to see a trend')).toBeOnTheScreen();
});

test('pressing a point shows its value', async () => {
  await renderChart([buildReadyScan({ nose: { poreSize: 77 } }, '2027-01-02'), buildReadyScan()]);

  fireEvent.press(screen.getByRole('radio', { name: /: 77$/ }));

  expect(screen.getByTestId('selected-value')).toHaveTextContent(/^77/);
});

test('a day on which the zone was hidden has no point', async () => {
  await renderChart([buildReadyScan({ nose: HIDDEN_ZONE }, '2027-01-02'), buildReadyScan()]);

  expect(screen.getAllByTestId('chart-point')).toHaveLength(1);
});

test('large text does not enlarge the score axis', async () => {
  await renderChart([buildReadyScan({ nose: { poreSize: 99 } }, '2027-01-02'), buildReadyScan()]);

  const axisLabel = screen.getByText('100', { includeHiddenElements: true });

  expect(axisLabel).toHaveProp('allowFontScaling', false);
});
