import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';

export const createEmail = () => `sam+${randomUUID().slice(0, 4)}@example.com`;

export const getHeading = (page: Page, name: string) => page.getByRole('heading', { name });

export const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

export const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name }).fill(text);

export async function submitBirthYear(page: Page, birthYear = 1990) {
  await fillField(page, 'Birth year', String(birthYear));
  await pressButton(page, 'Continue');
}

/** Returns the link and the code that the mail stand-in received. */
export async function readSignInEmail(page: Page, email: string) {
  const response = await page.request.get(`${API_URL}/dev/inbox`);
  const messages = (await response.json()) as { recipient: string; link: string; code: string }[];
  return messages.find(({ recipient }) => recipient === email)!;
}

export async function requestSignInEmail(page: Page, email: string) {
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Send sign-in link');
  await expect(getHeading(page, 'Check your inbox')).toBeVisible();
  return readSignInEmail(page, email);
}

/** Leads from Welcome to the first signed-in screen. */
export async function signInByEmail(page: Page, email: string) {
  await submitBirthYear(page);
  const { code } = await requestSignInEmail(page, email);
  await fillField(page, 'Six-digit code', code);
}
