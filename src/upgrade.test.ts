import AsyncStorage from '@react-native-async-storage/async-storage';
import { getMockContext, renderRouter, screen } from 'expo-router/testing-library';

import { createBillingServices } from '@/services/billing';
import { launchTestApp } from '@test-support/app';
import { createMockStoreModule } from '@test-support/billingStore';
import { flushUpdates } from '@test-support/interactions';
import { MemoryNotifications } from '@test-support/shelfApp';
// Every AsyncStorage record that the 1.1.0 app wrote for a sample account. Never edit it.
import RECORDS from '@test-support/storage-1.1.0.json';

const RECORDED_AT = new Date('2027-01-09T21:05:00Z');
const USER_ID = '02839227-13ad-47a7-844d-a72e51ce0098';
const SCAN_ID = '18ef294b-c67d-4938-a255-32704c914d84';
const PRODUCT_REPORT_ID = '43e2e0fc-6ec4-42e2-a992-8bdde668cdf9';
const PLAN_ID = 'a1be4f86-25bf-440e-8c37-9a52f1cff9d8';

const STORED_SLICES = Object.entries(RECORDS)
  .filter(([key]) => !key.includes('/responses/'))
  .map(([key, record]) => [key.split('/').at(-1)!, JSON.parse(record).value]);

// Transforming every route can outlast a test's timeout, which does not apply at module scope.
const routeContext = getMockContext('./app');
routeContext.keys().forEach((routePath) => routeContext(routePath));

beforeEach(() => jest.useFakeTimers({ now: RECORDED_AT }));

async function launchOffline() {
  await AsyncStorage.multiSet(Object.entries(RECORDS));
  return launchTestApp({
    userId: USER_ID,
    services: {
      ...createBillingServices(createMockStoreModule()),
      fileSharer: { shareJson: jest.fn(), deleteSharedFiles: jest.fn() },
      notifications: new MemoryNotifications(),
    },
  });
}

describe("with a phone's storage written by 1.1.0", () => {
  test.each(STORED_SLICES)('the %s slice keeps every value', async (name, storedState) => {
    const { store } = await launchOffline();

    expect(store.getState()).toMatchObject({ [name]: storedState });
  });

  test.each([
    ['/', /Latest report/],
    ['/progress', /Last 2 scan days/],
    ['/history', /8 Jan|Yesterday/],
    [`/report/${SCAN_ID}`, /Forehead/],
    [`/report/${SCAN_ID}/nose`, /Blackheads/],
    ['/products', /Clear Pore Serum/],
    [`/product/${PRODUCT_REPORT_ID}`, /Niacinamide/],
    ['/routine', /Full routine/],
    [`/plan/${PLAN_ID}`, /gel cleanser/i],
    ['/shelf', /Gentle cleanser/],
    ['/shelf-item/item-1', /Night retinol/],
    ['/settings', /Fragrance/],
    ['/billing', /Stipple Max/],
  ])('%s shows %s offline', async (initialUrl, expectedText) => {
    const { wrapper } = await launchOffline();

    renderRouter('./app', { initialUrl, wrapper });
    await flushUpdates();

    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  });
});
