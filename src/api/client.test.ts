import { mockServer, type MockResponse } from '@test-support/server';

import { createApiClient } from './client';

function createClient(...responses: MockResponse[]) {
  const requestSpy = mockServer(() => responses.shift() ?? 'unreachable');
  const options = {
    apiUrl: 'http://api.test',
    getToken: jest.fn(() => 'token'),
    onResponse: jest.fn(),
    onUnauthorized: jest.fn(),
    onQuotaExceeded: jest.fn(),
  };
  const client = createApiClient(options);
  return {
    ...options,
    client,
    requestSpy,
    sendRequest: () => client.sendRequest({ url: '/profile' }),
  };
}

test('a request carries the bearer token', async () => {
  const { sendRequest, requestSpy } = createClient({});

  await sendRequest();

  expect(requestSpy.mock.calls[0]?.[0].headers.Authorization).toBe('Bearer token');
});

test("a request's timeout overrides the default", async () => {
  const { client, requestSpy } = createClient({});

  await client.sendRequest({ url: '/account/export', timeout: 50_000 });

  expect(requestSpy.mock.calls[0]?.[0].timeout).toBe(50_000);
});

test('a request that timed out is retried', async () => {
  const { sendRequest } = createClient('timeout', { data: 'profile' });

  expect(await sendRequest()).toEqual({ data: 'profile' });
});

test('a second timeout is reported', async () => {
  const { sendRequest } = createClient('timeout', 'timeout', { data: 'profile' });

  expect(await sendRequest()).toEqual({ error: { status: null, code: 'timeout' } });
});

test('a 401 calls onUnauthorized', async () => {
  const { sendRequest, onUnauthorized } = createClient({ status: 401 });

  await sendRequest();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test("a 401 for an earlier session's token is ignored", async () => {
  const { sendRequest, getToken, onUnauthorized } = createClient({ status: 401 });
  getToken.mockReturnValueOnce('earlier token');

  await sendRequest();

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a 402 passes its body to onQuotaExceeded', async () => {
  const body = { code: 'quota_exceeded', limit: 60 };
  const { sendRequest, onQuotaExceeded } = createClient({ status: 402, data: body });

  await sendRequest();

  expect(onQuotaExceeded).toHaveBeenCalledWith(expect.objectContaining({ body }));
});
