import AsyncStorage from '@react-native-async-storage/async-storage';

import { MAX_CACHE_LENGTH, ResponseCache } from './ResponseCache';

const FIRST_USER_KEY = 'stipple/users/first/responses/plans';
const SECOND_USER_KEY = 'stipple/users/second/responses/plans';

/** Writes a version 1 record that fills `cacheFraction` of the cache. */
async function storeResponse(key: string, cacheFraction: number, savedAt = 0) {
  const data = 'x'.repeat(MAX_CACHE_LENGTH * cacheFraction);
  const value = { data, jsonLength: JSON.stringify(data).length, savedAt };
  await AsyncStorage.setItem(key, JSON.stringify({ version: 1, value }));
}

test('the oldest response is evicted when the cache is full', async () => {
  const cache = await ResponseCache.open('first');
  const urls = ['/1', '/2', '/3'];
  const nowSpy = jest.spyOn(Date, 'now');

  urls.forEach((url, index) => {
    nowSpy.mockReturnValueOnce(index);
    cache.saveResponse(url, 'x'.repeat(MAX_CACHE_LENGTH * 0.4));
  });

  const reopenedCache = await ResponseCache.open('first');
  expect(urls.filter((url) => reopenedCache.getResponse(url))).toEqual(['/2', '/3']);
});

test('a closed cache stores nothing', async () => {
  const cache = await ResponseCache.open('first');

  cache.close();
  cache.saveResponse('/profile', {});

  expect((await ResponseCache.open('first')).getResponse('/profile')).toBeUndefined();
});

describe("another user's response", () => {
  test('is not served', async () => {
    await storeResponse(FIRST_USER_KEY, 0.1);

    expect((await ResponseCache.open('second')).getResponse('/plans')).toBeUndefined();
  });

  test('is kept while there is room', async () => {
    await storeResponse(FIRST_USER_KEY, 0.6);

    (await ResponseCache.open('second')).saveResponse('/plans', []);

    expect(await AsyncStorage.getAllKeys()).toEqual([FIRST_USER_KEY, SECOND_USER_KEY]);
  });

  test('is evicted when both users together fill the cache', async () => {
    await storeResponse(FIRST_USER_KEY, 0.7);

    (await ResponseCache.open('second')).saveResponse('/plans', 'x'.repeat(MAX_CACHE_LENGTH * 0.4));

    expect(await AsyncStorage.getAllKeys()).toEqual([SECOND_USER_KEY]);
  });

  test('is evicted on opening if the stored responses exceed the limit', async () => {
    await storeResponse(FIRST_USER_KEY, 0.9, 1);
    await storeResponse(SECOND_USER_KEY, 0.9, 2);

    await ResponseCache.open('second');

    expect(await AsyncStorage.getAllKeys()).toEqual([SECOND_USER_KEY]);
  });

  test("is evicted before the open user's older one", async () => {
    await storeResponse(FIRST_USER_KEY, 0.9, 2);
    await storeResponse(SECOND_USER_KEY, 0.9, 1);

    await ResponseCache.open('second');

    expect(await AsyncStorage.getAllKeys()).toEqual([SECOND_USER_KEY]);
  });

  test('does not prevent opening if it is unreadable', async () => {
    await AsyncStorage.setItem(FIRST_USER_KEY, '{');
    await storeResponse(SECOND_USER_KEY, 0.1);

    expect((await ResponseCache.open('second')).getResponse('/plans')).toBeDefined();
  });
});
