import { launchTestApp } from '@test-support/app';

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
