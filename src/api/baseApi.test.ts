import { waitFor } from '@testing-library/react-native';

import { launchTestApp, TEST_USER_ID } from '@test-support/app';
import { memoryResponseStore } from '@test-support/responseStore';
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

test('a response is served before it is stored', async () => {
  const scan = { ...SCAN, qualityScore: 50 };
  jest
    .spyOn(memoryResponseStore, 'writeResponse')
    .mockReturnValueOnce(new Promise(() => undefined));

  expect((await launchAndGetScan({ data: scan })).data).toEqual(scan);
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

describe('a scan that another device deleted', () => {
  async function listScansAndGetStoredUrls(page: object, offset = 0) {
    await memoryResponseStore.writeResponse(TEST_USER_ID, '/scans?offset=40', '{}');
    await memoryResponseStore.writeResponse(TEST_USER_ID, '/progress?range=all', '{}');
    const { store } = await launchTestApp({ handleRequest: () => ({ data: page }) });
    await store.dispatch(api.endpoints.listScans.initiate({ offset }));
    return memoryResponseStore.listUrls(TEST_USER_ID);
  }

  test('leaves no response after a complete list omits it', async () => {
    const urls = await listScansAndGetStoredUrls({ items: [], nextOffset: null });

    expect(urls).toEqual(['/scans?offset=0']);
  });

  test.each([
    ['lists it', { items: [SCAN], nextOffset: null }, 0],
    ['has a next page', { items: [], nextOffset: 20 }, 0],
    ['is a later page', { items: [], nextOffset: null }, 20],
  ])('is not inferred from a list that %s', async (_, page, offset) => {
    const urls = await listScansAndGetStoredUrls(page, offset);

    expect(urls).toEqual(expect.arrayContaining(['/scans/scan-1', '/progress?range=all']));
  });
});

test('a search without results deletes no stored report', async () => {
  await memoryResponseStore.writeResponse(TEST_USER_ID, '/product-reports/1', '{}');
  const emptyPage = { items: [], nextOffset: null };
  const { store } = await launchTestApp({ handleRequest: () => ({ data: emptyPage }) });

  await store.dispatch(api.endpoints.listProductReports.initiate({ search: 'cream' }));

  expect(await memoryResponseStore.listUrls(TEST_USER_ID)).toContain('/product-reports/1');
});
