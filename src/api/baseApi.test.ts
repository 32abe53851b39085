import { waitFor } from '@testing-library/react-native';

import { launchTestApp } from '@test-support/app';
import type { MockResponse } from '@test-support/server';

import { api } from './generated/api';

const SCAN = { id: 'scan-1', qualityScore: 90 };
const ARGUMENTS = { scanId: SCAN.id };

async function launchAndGetScan(response: MockResponse | Promise<MockResponse>, userId?: string) {
  const { store } = await launchTestApp({ userId, handleRequest: () => response });
  const { data } = await store.dispatch(api.endpoints.getScan.initiate(ARGUMENTS));
  return { store, data };
}

beforeEach(() => launchAndGetScan({ data: SCAN }));

test.each<MockResponse>(['unreachable', { status: 503 }])(
  'a stored response is served after a restart if the server gives %j',
  async (response) => {
    expect((await launchAndGetScan(response)).data).toEqual(SCAN);
  },
);

test("another account is not served the first account's response", async () => {
  expect((await launchAndGetScan('unreachable', 'user-2')).data).toBeUndefined();
});

test('a 404 removes the stored response', async () => {
  await launchAndGetScan({ status: 404 });

  expect((await launchAndGetScan('unreachable')).data).toBeUndefined();
});

test('updating a resource replaces its stored response', async () => {
  const profile = { consentAiGuidance: true };
  const { store, requestSpy } = await launchTestApp();
  requestSpy.mockReturnValueOnce({ data: { consentAiGuidance: false } });
  await store.dispatch(api.endpoints.getProfile.initiate());
  requestSpy.mockReturnValueOnce({ data: profile });
  await store.dispatch(api.endpoints.updateProfile.initiate({ profileUpdate: profile }));

  const second = await launchTestApp();

  expect((await second.store.dispatch(api.endpoints.getProfile.initiate())).data).toEqual(profile);
});

test.each([204, 404])('a deletion that answers %d removes the stored response', async (status) => {
  const { store } = await launchTestApp({ handleRequest: () => ({ status }) });
  await store.dispatch(api.endpoints.deleteScan.initiate(ARGUMENTS));

  expect((await launchAndGetScan('unreachable')).data).toBeUndefined();
});

test('a stored response is served while the server is slow', async () => {
  expect((await launchAndGetScan(new Promise(() => undefined))).data).toEqual(SCAN);
});

test("the slow server's answer then replaces the stored response", async () => {
  const freshScan = { ...SCAN, qualityScore: 95 };
  let respond: (response: MockResponse) => void = jest.fn();
  const { store } = await launchAndGetScan(new Promise((resolve) => (respond = resolve)));

  respond({ data: freshScan });

  const selectScan = api.endpoints.getScan.select(ARGUMENTS);
  await waitFor(() => expect(selectScan(store.getState() as never).data).toEqual(freshScan));
});
