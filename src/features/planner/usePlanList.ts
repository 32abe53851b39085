import { api, type PagePlanSummary } from '@/api/generated/api';
import { getPollingOptions, isUnfinished } from '@/api/jobs';
import { OFFSET_PAGINATION } from '@/api/pagination';

const plannerApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPlanPages: build.infiniteQuery<PagePlanSummary, void, number>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      query: ({ pageParam: offset }) => ({ url: '/plans', params: { offset } }),
      providesTags: ['plans'],
    }),
  }),
});

/** Loads the saved plans, and polls them while one is unfinished. */
export function usePlanList() {
  const { data } = plannerApi.endpoints.listPlanPages.useInfiniteQueryState();
  const shouldPoll = data?.pages.some(({ items }) => items.some(isUnfinished)) ?? false;
  return plannerApi.useListPlanPagesInfiniteQuery(undefined, getPollingOptions(shouldPoll));
}
