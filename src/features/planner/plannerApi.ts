import { api, type PagePlanSummary } from '@/api/generated/api';
import { OFFSET_PAGINATION } from '@/api/pagination';

export const plannerApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPlanPages: build.infiniteQuery<PagePlanSummary, void, number>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      query: ({ pageParam: offset }) => ({ url: '/plans', params: { offset } }),
      providesTags: ['plans'],
    }),
  }),
});
