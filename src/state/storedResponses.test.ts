import { launchTestApp, TEST_USER_ID } from '@test-support/app';
import { memoryResponseStore } from '@test-support/responseStore';
import type { RequestHandler } from '@test-support/server';

import { storeMissingResponses } from './storedResponses';

async function storeTwoScans(handleRequest: RequestHandler) {
  const { store, requestSpy } = await launchTestApp({ handleRequest });
  await store.dispatch(storeMissingResponses(['/scans/1', '/scans/2']));
  return requestSpy.mock.calls.map(([{ url }]) => url);
}

test('a stored response is not requested again', async () => {
  await memoryResponseStore.writeResponse(TEST_USER_ID, '/scans/1', '{}');

  expect(await storeTwoScans(() => ({ data: {} }))).toEqual(['/scans/2']);
});

test('an unreachable server gets one request', async () => {
  expect(await storeTwoScans(() => 'unreachable')).toEqual(['/scans/1']);
});

test('a deleted resource is skipped', async () => {
  await storeTwoScans(({ url }) => (url === '/scans/1' ? { status: 404 } : { data: {} }));

  expect(await memoryResponseStore.listUrls(TEST_USER_ID)).toEqual(['/scans/2']);
});

test('a response that was deleted in this launch is requested again', async () => {
  const { store, requestSpy } = await launchTestApp({ handleRequest: () => ({ data: {} }) });
  await store.dispatch(storeMissingResponses(['/scans/1']));
  await store.dispatch((_dispatch, _getState, { storage }) =>
    storage.user?.responses.deleteResponses('/'),
  );

  await store.dispatch(storeMissingResponses(['/scans/1']));

  expect(requestSpy).toHaveBeenCalledTimes(2);
});
