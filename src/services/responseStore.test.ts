import { deviceResponseStore as store } from './responseStore';

const URL = '/product-reports?search=Cr%C3%A8me_2+%2F..&offset=0';

afterEach(() => store.deleteUserResponses('first'));

test('a written response is read back', async () => {
  await store.writeResponse('first', URL, '["Crème"]');

  expect(await store.readResponse('first', URL)).toBe('["Crème"]');
});

test('a URL with reserved characters is listed unchanged', async () => {
  await store.writeResponse('first', URL, '[]');

  expect(await store.listUrls('first')).toEqual([URL]);
});

test('a deleted user has no responses', async () => {
  await store.writeResponse('first', URL, '[]');

  await store.deleteUserResponses('first');

  expect(await store.listUrls('first')).toEqual([]);
});
