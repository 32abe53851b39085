import { api } from '@/api/generated/api';
import { historyErased } from '@/features/settings/historyErasureSlice';
import { launchTestApp } from '@test-support/app';
import { CENTERED_FACE } from '@test-support/capture';

import { lightRecorded, selectLightRecords } from './usualLightSlice';

async function recordScans(scanIds: string[]) {
  const { store } = await launchTestApp({ handleRequest: () => ({ status: 204 }) });
  scanIds.forEach((scanId) => store.dispatch(lightRecorded({ scanId, light: CENTERED_FACE })));
  const listScanIds = () => selectLightRecords(store.getState()).map(({ scanId }) => scanId);
  return { store, listScanIds };
}

it('keeps the latest seven scans', async () => {
  const { listScanIds } = await recordScans([...'123456789']);

  expect(listScanIds()).toEqual([...'3456789']);
});

it('drops the record of a deleted scan', async () => {
  const { store, listScanIds } = await recordScans(['1', '2']);

  await store.dispatch(api.endpoints.deleteScan.initiate({ scanId: '1' }));

  expect(listScanIds()).toEqual(['2']);
});

it('drops every record when the history is deleted', async () => {
  const { store, listScanIds } = await recordScans(['1', '2']);

  await store.dispatch(api.endpoints.deleteHistory.initiate());

  expect(listScanIds()).toEqual([]);
});

it('drops every record when another phone has deleted the history', async () => {
  const { store, listScanIds } = await recordScans(['1', '2']);

  store.dispatch(historyErased('2027-01-09T09:00:00Z'));

  expect(listScanIds()).toEqual([]);
});
