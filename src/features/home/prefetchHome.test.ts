import { renderHook } from '@testing-library/react-native';

import { useGetProfileQuery } from '@/api/generated/api';
import { selectHasSessionExpired } from '@/state/session';
import { launchTestApp, TEST_USER_ID } from '@test-support/app';
import { advanceTime } from '@test-support/interactions';
import { memoryResponseStore } from '@test-support/responseStore';

import { prefetchHome } from './prefetchHome';

const SCAN = { id: 'scan-1', status: 'ready' };

jest.useFakeTimers();

it('loads the latest report before Home is rendered', async () => {
  const { store, listRequests } = await launchTestApp({
    handleRequest: ({ url }) => {
      if (url === '/scans') return { data: { items: [SCAN], nextOffset: null } };
      return url === '/scans/scan-1' ? { data: SCAN } : 'unreachable';
    },
  });

  await store.dispatch(prefetchHome());

  expect(listRequests('GET /scans/scan-1')).toHaveLength(1);
});

it('sends no request while signed out', async () => {
  const { store, requestSpy } = await launchTestApp({ userId: null });

  await store.dispatch(prefetchHome());

  expect(requestSpy).not.toHaveBeenCalled();
});

it('ends a session that the server refuses', async () => {
  const { store } = await launchTestApp({ handleRequest: () => ({ status: 401 }) });

  await store.dispatch(prefetchHome());

  expect(selectHasSessionExpired(store.getState())).toBe(true);
});

it("replaces a stored profile with a slow server's answer that precedes the first screen", async () => {
  const profile = { avoidIngredients: ['Retinoids'] };
  await memoryResponseStore.writeResponse(TEST_USER_ID, '/profile', '{"avoidIngredients":[]}');
  const { store, wrapper } = await launchTestApp({
    handleRequest: ({ url }) =>
      url === '/profile'
        ? new Promise((resolve) => setTimeout(() => resolve({ data: profile }), 1000))
        : 'unreachable',
  });
  await store.dispatch(prefetchHome());
  await advanceTime(2000);

  const { result } = renderHook(() => useGetProfileQuery().data, { wrapper });
  await advanceTime(2000);

  expect(result.current).toEqual(profile);
});
