import { useEffect } from 'react';

import { api, type PageScanSummary, type ScanSummary } from '@/api/generated/api';
import { OFFSET_PAGINATION } from '@/api/pagination';
import { useIsOnline } from '@/state/device';
import { storeMissingResponses } from '@/state/storedResponses';
import { useAppDispatch } from '@/state/thunks';

export const { useListScanPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listScanPages: build.infiniteQuery<PageScanSummary, void, number>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      query: ({ pageParam }) => ({ url: '/scans', params: { offset: pageParam } }),
      providesTags: ['scans'],
    }),
  }),
});

/** Stores the report of each of `scans` in the background, so that every listed one opens offline. */
export function useOfflineReports(scans: readonly ScanSummary[] | undefined): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!scans || !isOnline) return;
    void dispatch(storeMissingResponses(scans.map(({ id }) => `/scans/${id}`)));
  }, [dispatch, scans, isOnline]);
}
