import { getPollingOptions, isUnfinished } from '@/api/jobs';

import { plannerApi } from './plannerApi';

/** Loads the saved plans, and polls them while one is unfinished. */
export function usePlanList() {
  const { data } = plannerApi.endpoints.listPlanPages.useInfiniteQueryState();
  const shouldPoll = data?.pages.some(({ items }) => items.some(isUnfinished)) ?? false;
  return plannerApi.useListPlanPagesInfiniteQuery(undefined, getPollingOptions(shouldPoll));
}
