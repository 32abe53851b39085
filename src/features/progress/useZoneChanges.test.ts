import { renderHook } from '@testing-library/react-native';

import { api, type ScanDay } from '@/api/generated/api';
import { launchTestApp } from '@test-support/app';
import { buildProgress, buildScanDays } from '@test-support/progress';

import { useZoneChanges } from './useZoneChanges';

const RISING_DAYS = buildScanDays([20, 20, 20, 20, 70, 70, 70, 70]);

async function renderNoseChanges(scanDays: ScanDay[], scanId = scanDays.at(-1)!.scanId) {
  const data = buildProgress(scanDays);
  const { store, wrapper } = await launchTestApp({ handleRequest: () => ({ data }) });
  await store.dispatch(api.endpoints.getProgress.initiate({}));
  return renderHook(() => useZoneChanges({ id: scanId }, 'nose'), { wrapper }).result.current;
}

test('the latest report gets the change that Progress shows', async () => {
  const { changeByMetric } = await renderNoseChanges(RISING_DAYS);

  expect(changeByMetric.poreSize).toMatchObject({ direction: 'higher', toScore: 70 });
});

test('an earlier report gets no change', async () => {
  expect(await renderNoseChanges(RISING_DAYS, 'scan-2')).toEqual({ changeByMetric: {} });
});

test('a score with limited detail gets no change', async () => {
  const scanDays = RISING_DAYS.map((day, index) => ({ ...day, hasLimitedDetail: index === 7 }));

  expect((await renderNoseChanges(scanDays)).changeByMetric.poreSize).toBeUndefined();
});

test('a second report says how many scan days a trend needs', async () => {
  expect(await renderNoseChanges(RISING_DAYS.slice(0, 2))).toEqual({
    changeByMetric: {},
    caption: '4 more scan days for a trend',
  });
});
