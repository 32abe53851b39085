import AsyncStorage from '@react-native-async-storage/async-storage';

import { api } from '@/api/generated/api';
import { launchTestApp, TEST_USER_ID } from '@test-support/app';
import { memoryResponseStore as store, storeVersion1Response } from '@test-support/responseStore';

import { moveResponsesToFiles } from './responseMigration';

test('a response stored by 1.1.0 is served offline after the upgrade', async () => {
  await storeVersion1Response('/profile', { goals: ['pores'] });

  const app = await launchTestApp();

  const { data } = await app.store.dispatch(api.endpoints.getProfile.initiate());
  expect(data).toMatchObject({ goals: ['pores'] });
});

test("every user's responses leave AsyncStorage, and the slices stay", async () => {
  await storeVersion1Response('/notes', [], 'first');
  await storeVersion1Response('/notes', [], 'second');
  await AsyncStorage.setItem('stipple/users/first/slices/shelf', '{}');

  await moveResponsesToFiles(store, []);

  expect(await AsyncStorage.getAllKeys()).toEqual(['stipple/users/first/slices/shelf']);
});

test('a migration converts only the responses that it matches', async () => {
  await storeVersion1Response('/notes/1', 1);
  await storeVersion1Response('/other', 1);

  await moveResponsesToFiles(store, [
    { urlPattern: /^\/notes\//, migrateResponse: (count: number) => count + 1 },
  ]);

  expect(await store.readResponse(TEST_USER_ID, '/notes/1')).toBe('2');
  expect(await store.readResponse(TEST_USER_ID, '/other')).toBe('1');
});

test('a move that fails is completed by the next launch', async () => {
  await storeVersion1Response('/notes', []);
  jest.spyOn(store, 'writeResponse').mockRejectedValueOnce(new Error('Disk full'));
  await moveResponsesToFiles(store, []);

  await moveResponsesToFiles(store, []);

  expect(await store.readResponse(TEST_USER_ID, '/notes')).toBe('[]');
});

test('a newer file is not overwritten', async () => {
  await storeVersion1Response('/notes', 'old');
  await store.writeResponse(TEST_USER_ID, '/notes', '"new"');

  await moveResponsesToFiles(store, []);

  expect(await store.readResponse(TEST_USER_ID, '/notes')).toBe('"new"');
});

test("one user's unreadable record does not block another user", async () => {
  await AsyncStorage.setItem('stipple/users/first/responses/notes', '{');
  await storeVersion1Response('/notes', [], 'second');

  await moveResponsesToFiles(store, []);

  expect(await store.listUrls('second')).toEqual(['/notes']);
});
