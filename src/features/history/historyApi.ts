import { api, type PageScanSummary } from '@/api/generated/api';
import { OFFSET_PAGINATION } from '@/api/pagination';

export const { useListScanPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listScanPages: build.infiniteQuery<PageScanSummary, void, number>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      query: ({ pageParam }) => ({ url: '/scans', params: { offset: pageParam } }),
      providesTags: ['scans'],
    }),
  }),
});
