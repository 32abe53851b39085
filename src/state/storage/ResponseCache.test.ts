import AsyncStorage from '@react-native-async-storage/async-storage';

import { memoryResponseStore } from '@test-support/responseStore';

import { ResponseCache } from './ResponseCache';

const openCache = (userId = 'first') => new ResponseCache(memoryResponseStore, userId);

test("responses beyond Android's 6 MB are kept, and none in AsyncStorage", async () => {
  const data = 'x'.repeat(7_000_000);

  await openCache().saveResponse('/plans', data);

  expect(await openCache().getResponse('/plans')).toHaveLength(data.length);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('the oldest responses are evicted when the cache is full', async () => {
  const cache = new ResponseCache(memoryResponseStore, 'first', 250);

  for (let index = 1; index <= 100; index++) await cache.saveResponse(`/${index}`, 'x'.repeat(100));

  expect(await cache.listUrls()).toEqual(['/99', '/100']);
});

test('a read returns a response whose write is still pending', async () => {
  const cache = openCache();

  void cache.saveResponse('/plans', ['new']);

  expect(await cache.getResponse('/plans')).toEqual(['new']);
});

test('a closed cache stores nothing', async () => {
  const cache = openCache();

  await cache.close();
  await cache.saveResponse('/profile', {});

  expect(await openCache().getResponse('/profile')).toBeUndefined();
});

test("another user's response is not served", async () => {
  await openCache('first').saveResponse('/plans', []);

  expect(await openCache('second').getResponse('/plans')).toBeUndefined();
});

test('a truncated file counts as no response', async () => {
  await memoryResponseStore.writeResponse('first', '/plans', '{"items":');

  expect(await openCache().getResponse('/plans')).toBeUndefined();
});

test('a failed write does not block the next one', async () => {
  const cache = openCache();
  jest.spyOn(memoryResponseStore, 'writeResponse').mockRejectedValueOnce(new Error('Disk full'));

  await cache.saveResponse('/plans', []);
  await cache.saveResponse('/profile', {});

  expect(await cache.listUrls()).toEqual(['/profile']);
});
