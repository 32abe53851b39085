import { renderRouter, screen } from 'expo-router/testing-library';

import { launchTestApp } from '@test-support/app';
import { flushUpdates, pressControl } from '@test-support/interactions';
import { buildReadyScan } from '@test-support/reports';
import type { MockResponse } from '@test-support/server';

import { HistoryScreen } from './HistoryScreen';

async function deleteOnlyScan(deletionResponse: MockResponse) {
  let items = [buildReadyScan()];
  const { wrapper } = await launchTestApp({
    handleRequest({ method, url }) {
      if (url === '/scans') return { data: { items, nextOffset: null } };
      if (method !== 'delete' || deletionResponse === 'unreachable') return 'unreachable';
      items = [];
      return deletionResponse;
    },
  });
  renderRouter({ index: HistoryScreen }, { wrapper });
  await flushUpdates();
  await pressControl(/Delete the report from/);
  await pressControl('Delete');
}

test('a deleted report leaves the list', async () => {
  await deleteOnlyScan({ status: 204 });

  expect(screen.getByText('No scans yet')).toBeOnTheScreen();
});

test('deleting a report that is already deleted succeeds', async () => {
  await deleteOnlyScan({ status: 404, data: { code: 'not_found' } });

  expect(screen.getByText('Report deleted')).toBeOnTheScreen();
});

test('a failed deletion says why', async () => {
  await deleteOnlyScan('unreachable');

  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
});
