import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { API_URL } from './addresses';
import { CREDENTIALS_KEY } from '../../dev/browser/tokenStore';

interface AccountOptions {
  email?: string;
  tier?: 'free' | 'pro' | 'max';
  avoidIngredients?: string[];
  hasHistory?: boolean;
}

export interface TestAccount {
  email: string;
  token: string;
  userId: string;
  /** Authenticates a direct API request. */
  headers: Record<string, string>;
}

/** Creates an onboarded account on the server. */
export async function createAccount(page: Page, options: AccountOptions = {}) {
  const data = { email: `${randomUUID().slice(0, 8)}@example.com`, ...options };
  const response = await page.request.post(`${API_URL}/dev/sessions`, {
    data,
    failOnStatusCode: true,
  });
  const { token, userId } = (await response.json()) as { token: string; userId: string };
  return { email: data.email, token, userId, headers: { Authorization: `Bearer ${token}` } };
}

/** Launches the app at `path`, signed in to `account`. */
export async function openApp(page: Page, { token, userId }: TestAccount, path = '/') {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html' }), {
    times: 1,
  });
  await page.goto('/blank');
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: CREDENTIALS_KEY,
    value: JSON.stringify({ token, userId }),
  });
  await page.goto(path);
}

export async function signIn(page: Page, options: AccountOptions = {}, path = '/') {
  const account = await createAccount(page, options);
  await openApp(page, account, path);
  return account;
}
