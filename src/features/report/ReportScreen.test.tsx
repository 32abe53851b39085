import { fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';

import type { Scan } from '@/api/generated/api';
import { launchTestApp } from '@test-support/app';
import { buildProgress, buildReadyScan, HIDDEN_ZONE } from '@test-support/reports';

import { ReportScreen } from './ReportScreen';
import { ZoneDetailScreen } from './ZoneDetailScreen';

async function renderReport(scan: Scan, earlierScans: Scan[] = []) {
  const responses: Record<string, unknown> = {
    [`/scans/${scan.id}`]: scan,
    '/progress': buildProgress([...earlierScans, scan]),
  };
  const { wrapper } = await launchTestApp({
    handleRequest: ({ url = '' }) => (url in responses ? { data: responses[url] } : 'unreachable'),
  });
  renderRouter(
    { 'report/[id]/index': ReportScreen, 'report/[id]/[zone]': ZoneDetailScreen },
    { wrapper, initialUrl: `/report/${scan.id}` },
  );
  const [foreheadCard] = await screen.findAllByTestId('zone-card');
  return { foreheadCard: within(foreheadCard!) };
}

test('a zone card shows all six scores', async () => {
  const { foreheadCard } = await renderReport(buildReadyScan());

  const scores = foreheadCard.getAllByText(/^\d+$/).map(({ props }) => props.children);

  expect(scores).toEqual(['31', '42', '23', '14', '5', '6']);
});

test('a hidden zone gives its reason and no score', async () => {
  const { foreheadCard } = await renderReport(buildReadyScan({ forehead: HIDDEN_ZONE }));

  expect(foreheadCard.getByText('Hidden by hair')).toBeOnTheScreen();
  expect(foreheadCard.queryByText(/\d/)).toBeNull();
});

test('a low-resolution scan says that it has limited detail', async () => {
  await renderReport({ ...buildReadyScan(), hasLimitedDetail: true });

  expect(screen.getByText('Limited detail')).toBeOnTheScreen();
});

test("a metric chip changes the map's scores", async () => {
  await renderReport(buildReadyScan());

  fireEvent.press(screen.getByRole('radio', { name: 'Redness' }));

  expect(screen.getByRole('button', { name: 'Nose, Redness: 23' })).toBeOnTheScreen();
});

test('Zone detail reports only the change that exceeds the noise', async () => {
  const earlierScan = buildReadyScan({ nose: { redness: 32, oil: 45 } }, '2027-01-02');
  await renderReport(buildReadyScan(), [earlierScan]);

  fireEvent.press(screen.getByRole('button', { name: 'Nose, Pores: 31' }));

  expect(await screen.findByText('Down 9')).toBeOnTheScreen();
  expect(screen.getAllByText('Steady')).toHaveLength(5);
});
