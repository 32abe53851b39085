import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { api } from '@/api/generated/api';
import { launchTestApp, TEST_USER_ID } from '@test-support/app';
import { memoryResponseStore } from '@test-support/responseStore';
import type { MockResponse } from '@test-support/server';

import {
  endRefusedSession,
  endSession,
  eraseDeviceData,
  selectUserId,
  startSession,
} from './session';

test('a restart restores the session', async () => {
  const { services } = await launchTestApp();

  const { store } = await launchTestApp({ services, userId: null });

  expect(selectUserId(store.getState())).toBe(TEST_USER_ID);
});

test('a restart after sign-out stays signed out', async () => {
  const first = await launchTestApp();
  await first.store.dispatch(endSession());

  const { store } = await launchTestApp({ services: first.services, userId: null });

  expect(selectUserId(store.getState())).toBeUndefined();
});

test('a 401 ends the session as expired', async () => {
  const { store } = await launchTestApp({ handleRequest: () => ({ status: 401 }) });

  await store.dispatch(api.endpoints.getProfile.initiate());

  expect(store.getState().session).toEqual({ credentials: null, hasExpired: true });
});

test("an account's late response is not shown to the next account", async () => {
  let sendResponse: (response: MockResponse) => void = jest.fn();
  const response = new Promise<MockResponse>((resolve) => (sendResponse = resolve));
  const { store, requestSpy } = await launchTestApp();
  requestSpy.mockReturnValueOnce(response);
  const firstRequest = store.dispatch(api.endpoints.getProfile.initiate());
  await waitFor(() => expect(requestSpy).toHaveBeenCalled());
  await store.dispatch(endSession());
  await store.dispatch(startSession({ token: 'token-2', userId: 'user-2' }));

  sendResponse({ data: { id: TEST_USER_ID } });
  await firstRequest;

  expect((await store.dispatch(api.endpoints.getProfile.initiate())).data).toBeUndefined();
});

test('an interrupted erasure is finished after the next launch', async () => {
  const { store, services } = await launchTestApp();
  const path = await services.fileStore.storeFile('shelf', TEST_USER_ID, 'file:///photo.jpg');
  jest.spyOn(services.fileStore, 'deleteUserFiles').mockRejectedValueOnce(new Error('Killed'));
  await expect(store.dispatch(eraseDeviceData(TEST_USER_ID))).rejects.toThrow('Killed');

  const second = await launchTestApp({
    services,
    userId: null,
    handleRequest: () => ({ status: 401, data: { code: 'account_deleted' } }),
  });
  await second.store.dispatch(api.endpoints.getProfile.initiate());

  await waitFor(async () => expect(await services.fileStore.getFileUri('shelf', path)).toBeNull());
});

test('erasing device data leaves no record of the user', async () => {
  const { store } = await launchTestApp({ handleRequest: () => ({ data: {} }) });
  await store.dispatch(api.endpoints.getProfile.initiate());
  await AsyncStorage.setItem(`stipple/users/${TEST_USER_ID}/slices/shelf`, '{}');
  expect(await memoryResponseStore.listUrls(TEST_USER_ID)).toEqual(['/profile']);

  await store.dispatch(eraseDeviceData(TEST_USER_ID));

  expect(await memoryResponseStore.listUrls(TEST_USER_ID)).toEqual([]);
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(TEST_USER_ID);
});

test.each([
  ['account_deleted', null],
  ['unauthorized', 'file:///photo.jpg'],
])('after a 401 with code %s, a stored photo resolves to %s', async (code, expectedUri) => {
  const { store, services } = await launchTestApp();
  const path = await services.fileStore.storeFile('shelf', TEST_USER_ID, 'file:///photo.jpg');

  await store.dispatch(endRefusedSession({ status: 401, code }));

  expect(await services.fileStore.getFileUri('shelf', path)).toBe(expectedUri);
});
