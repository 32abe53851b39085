import type { Page } from '@playwright/test';

import type { ShelfRootState } from '@/features/shelf/shelfSlice';
import type { ShelfItem } from '@/features/shelf/types';

import { createAccount, openApp, type TestAccount } from './sessions';
import {
  NOTIFICATION_PERMISSION_KEY,
  NOTIFICATIONS_KEY,
} from '../../dev/shelf/browserNotifications';

async function setInitialStorageItem(page: Page, key: string, value: string) {
  await page.addInitScript(
    (entry) => localStorage.getItem(entry.key) ?? localStorage.setItem(entry.key, entry.value),
    { key, value },
  );
}

/** Call it before the app opens. */
export function denyNotifications(page: Page) {
  return setInitialStorageItem(page, NOTIFICATION_PERMISSION_KEY, 'denied');
}

export function readNotifications(page: Page) {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? '[]'), NOTIFICATIONS_KEY);
}

/** Collects the method of each later request, and its URL and headers as text. */
export function recordRequests(page: Page) {
  const requests = { texts: [] as string[], methods: new Set<string>() };
  page.on('request', (request) => {
    if (!request.url().startsWith('http')) return;
    requests.methods.add(request.method());
    requests.texts.push(JSON.stringify([request.url(), request.headers()]));
  });
  return requests;
}

/** Stores `items` in Evening. Call it before the app opens. */
export async function seedShelf(page: Page, account: TestAccount, items: ShelfItem[]) {
  const shelf: ShelfRootState['shelf'] = {
    items,
    order: { am: [], pm: items.map(({ id }) => id), unsorted: [] },
    selectedSlot: 'pm',
    defaultLeadDays: 14,
    storedPhotoPaths: [],
    reminderStatus: 'synced',
    reminderRecords: {},
  };
  const record = JSON.stringify({ version: 1, value: shelf });
  await setInitialStorageItem(page, `stipple/users/${account.userId}/slices/shelf`, record);
}

/** Opens the Shelf tab of a new account that has `items` in Evening. */
export async function openShelf(page: Page, items: ShelfItem[], tier: 'free' | 'pro' = 'pro') {
  const account = await createAccount(page, { tier });
  await seedShelf(page, account, items);
  await openApp(page, account, '/shelf');
  await page.getByRole('heading', { name: 'My Shelf' }).waitFor();
}
