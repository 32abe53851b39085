import { renderRouter, screen } from 'expo-router/testing-library';

import { refetchQueries } from '@/api/baseApi';
import { api, type Scan } from '@/api/generated/api';
import { launchTestApp } from '@test-support/app';
import { buildEntitlement } from '@test-support/entitlements';
import { advanceTime, flushUpdates, pressControl } from '@test-support/interactions';
import { buildProgress, buildScanDays } from '@test-support/progress';
import { buildReadyScan } from '@test-support/reports';
import type { MockResponse } from '@test-support/server';

import { HomeScreen } from './HomeScreen';

const SCAN = buildReadyScan();

function buildListResponse(scan: Scan): MockResponse {
  return { data: { items: [scan], nextOffset: null } };
}

/** Shows `SCAN`, and then refetches the scan list with the result `listResponse`. */
async function renderAndRefetch(listResponse: MockResponse) {
  const responses: Record<string, MockResponse> = {
    '/scans': buildListResponse(SCAN),
    [`/scans/${SCAN.id}`]: { data: SCAN },
  };
  const { store, wrapper } = await launchTestApp({
    handleRequest: ({ url = '' }) => responses[url] ?? 'unreachable',
  });
  renderRouter({ index: HomeScreen }, { wrapper });
  await screen.findByText('Latest report');
  responses['/scans'] = listResponse;
  await flushUpdates(() => store.dispatch(refetchQueries()));
  return { store, responses };
}

test('an unreachable server shows the stored report with a notice', async () => {
  await renderAndRefetch('unreachable');

  expect(screen.getByText('Latest report')).toBeOnTheScreen();
  expect(screen.getByText("Can't connect")).toBeOnTheScreen();
});

test('reconnecting removes the notice', async () => {
  const { responses } = await renderAndRefetch('unreachable');
  responses['/scans'] = buildListResponse(SCAN);

  await pressControl('Reconnect');

  expect(screen.queryByText("Can't connect")).toBeNull();
});

test('a later success of the same request removes the notice', async () => {
  const { store, responses } = await renderAndRefetch('unreachable');
  responses['/scans'] = buildListResponse(SCAN);

  await flushUpdates(() => store.dispatch(api.util.invalidateTags(['scans'])));

  expect(screen.queryByText("Can't connect")).toBeNull();
});

test('a deleted report is not shown while the previous one fails to load', async () => {
  await renderAndRefetch(buildListResponse(buildReadyScan({}, '2027-01-02')));

  expect(await screen.findByText("This didn't load")).toBeOnTheScreen();
});

test("today's report becomes yesterday's at midnight", async () => {
  await renderAndRefetch(buildListResponse(SCAN));
  jest.setSystemTime(new Date(`${SCAN.scanDay}T23:57:00`));
  await advanceTime(60_000);
  expect(screen.getByText('Today')).toBeOnTheScreen();

  await advanceTime(180_000);

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test("a Free user who deleted today's report is not offered a first scan", async () => {
  const responses: Record<string, MockResponse> = {
    '/scans': { data: { items: [], nextOffset: null } },
    '/entitlement': { data: buildEntitlement('free', { scan: 0 }) },
  };
  const { wrapper } = await launchTestApp({
    handleRequest: ({ url = '' }) => responses[url] ?? 'unreachable',
  });

  renderRouter({ index: HomeScreen }, { wrapper });

  expect(await screen.findByText(/You can scan again tomorrow/)).toBeOnTheScreen();
  expect(screen.queryByText('Start your first scan')).toBeNull();
});

test('the first report of another analyzer version says that the scoring changed', async () => {
  const { store, responses } = await renderAndRefetch(buildListResponse(SCAN));
  const scanDays = buildScanDays([40]).map((day) => ({ ...day, analyzerVersion: 'earlier' }));
  responses['/progress'] = { data: buildProgress(scanDays) };

  await flushUpdates(() => store.dispatch(refetchQueries()));

  expect(screen.getByText(/scoring has been updated/)).toBeOnTheScreen();
});
