import { MAX_CACHE_LENGTH, ResponseCache } from './ResponseCache';

test('the oldest response is evicted when the cache is full', async () => {
  const cache = await ResponseCache.open('responses');
  const urls = ['/1', '/2', '/3'];
  const nowSpy = jest.spyOn(Date, 'now');

  urls.forEach((url, index) => {
    nowSpy.mockReturnValueOnce(index);
    cache.saveResponse(url, 'x'.repeat(MAX_CACHE_LENGTH * 0.4));
  });

  const reopenedCache = await ResponseCache.open('responses');
  expect(urls.filter((url) => reopenedCache.getResponse(url))).toEqual(['/2', '/3']);
});

test('a closed cache stores nothing', async () => {
  const cache = await ResponseCache.open('responses');

  cache.close();
  cache.saveResponse('/profile', {});

  expect((await ResponseCache.open('responses')).getResponse('/profile')).toBeUndefined();
});
