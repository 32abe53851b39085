import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { api } from '@/api/generated/api';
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

describe('with three scans', () => {
  const SCANS = ['2027-01-09', '2027-01-05', '2027-01-01'].map((day, index) =>
    buildReadyScan({ chin: { breakouts: index === 0 ? 90 : 0 } }, day),
  );

  async function renderHistory() {
    const app = await launchTestApp({
      handleRequest: ({ url }) => ({
        data: SCANS.find(({ id }) => url === `/scans/${id}`) ?? { items: SCANS, nextOffset: null },
      }),
    });
    const routes = { index: HistoryScreen, 'compare-scans': () => null };
    const view = renderRouter(routes, { wrapper: app.wrapper });
    await flushUpdates();
    return view;
  }

  async function selectScans(...indices: number[]) {
    await pressControl('Compare two scans');
    for (const index of indices) fireEvent.press(screen.getAllByRole('checkbox')[index]!);
  }

  test("a row gives its report's finding", async () => {
    await renderHistory();

    expect(screen.getAllByTestId('scan-row')[0]).toHaveTextContent(/breakouts.*chin/i);
  });

  test('a report that was only listed opens offline', async () => {
    await renderHistory();

    const { store } = await launchTestApp();

    const query = api.endpoints.getScan.initiate({ scanId: SCANS[2]!.id });
    expect((await store.dispatch(query)).data).toEqual(SCANS[2]);
  });

  test('two selected scans are compared with the earlier one first', async () => {
    const view = await renderHistory();
    await selectScans(0, 2);

    await pressControl('Compare');

    expect(view.getSearchParams()).toEqual({ first: SCANS[2]!.id, second: SCANS[0]!.id });
  });

  test('one selected scan cannot be compared', async () => {
    await renderHistory();

    await selectScans(0);

    expect(screen.getByRole('button', { name: 'Choose 1 more scan' })).toBeDisabled();
  });

  test('a third selection replaces the second', async () => {
    await renderHistory();

    await selectScans(0, 1, 2);

    expect(screen.getAllByRole('checkbox')[1]).not.toBeChecked();
  });
});
