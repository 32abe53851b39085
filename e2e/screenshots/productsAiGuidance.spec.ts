import { expect, test, type Page } from '@playwright/test';

import type { AiGuidance, Capabilities } from '@/api/generated/api';

import { API_URL } from '../support/addresses';
import { editApiResponse, matchApiPath } from '../support/network';
import { listReadyScans } from '../support/scans';
import { captureScreen } from '../support/screenshots';
import { createAccount, openApp } from '../support/sessions';

function mockGuidance(page: Page, fields: Partial<AiGuidance>) {
  const json = { tips: [], caution: null, errorCode: null, ...fields };
  return page.route(matchApiPath(/ai-guidance$/), (route) => route.fulfill({ json }));
}

async function captureCard(page: Page, text: string, state: string) {
  await expect(page.getByText(text)).toBeVisible();
  await page.getByText(text).scrollIntoViewIfNeeded();
  await captureScreen(page, `ai-guidance-${state}`);
}

test('AI guidance', async ({ page }) => {
  const account = await createAccount(page, { hasHistory: true });
  const [scan] = await listReadyScans(account.token);
  await page.request.patch(`${API_URL}/profile`, {
    headers: account.headers,
    data: { consentAiGuidance: true },
  });
  await openApp(page, account, `/report/${scan?.id}`);
  await captureCard(page, "AI guidance isn't available", 'unavailable');

  await editApiResponse<Capabilities>(page, '/capabilities', (capabilities) => ({
    ...capabilities,
    aiGuidance: true,
  }));
  await mockGuidance(page, { status: 'analysing' });
  await page.reload();
  await captureCard(page, 'Writing tips', 'loading');

  await mockGuidance(page, { status: 'failed', errorCode: 'research_busy' });
  await captureCard(page, 'Stipple is busy', 'error');

  await mockGuidance(page, {
    status: 'ready',
    tips: [
      { zone: 'nose', text: 'Blot at midday, and use a clay mask once a week to soften shine.' },
      { zone: 'left_cheek', text: 'Daily sunscreen and a peptide cream help skin look firmer.' },
    ],
  });
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureCard(page, 'AI can be wrong', 'ready');
});
