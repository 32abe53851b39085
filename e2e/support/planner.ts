import type { Page } from '@playwright/test';

import type { Plan, PlanRequest } from '@/api/generated/api';

import { API_URL } from './addresses';
import type { TestAccount } from './sessions';

export const PLAN_PATH = /^\/plans\/.+/;

/** Queues a plan on the server, and returns its route in the app. */
export async function createPlan(
  page: Page,
  { headers }: TestAccount,
  fields: Partial<PlanRequest> = {},
) {
  const data: PlanRequest = { kind: 'full', slots: 'both', budget: 60, ...fields };
  const options = { data, headers, failOnStatusCode: true };
  const response = await page.request.post(`${API_URL}/plans`, options);
  return `/plan/${((await response.json()) as Plan).id}`;
}
