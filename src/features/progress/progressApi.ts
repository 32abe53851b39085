import { skipToken } from '@reduxjs/toolkit/query';

import { api, useGetProgressQuery, type Progress } from '@/api/generated/api';
import type { ResponseMigration } from '@/state/storage/responseMigration';

import type { Range } from './ranges';

/** Loads the server's default range, on which the summary and the latest report rest. */
export function useRecentProgress() {
  return useGetProgressQuery({});
}

/** Keeps the default range loaded, without rendering the caller when it changes. */
export function useProgressSubscription(): void {
  api.endpoints.getProgress.useQuerySubscription({});
}

/** Returns scan days that cover `range`. While `isPartial`, only the recent ones have loaded. */
export function useScanDays(range: Range) {
  const recent = useRecentProgress();
  const needsEarlierDays = recent.data?.hasEarlierDays && (range === 'year' || range === 'all');
  const longer = useGetProgressQuery(needsEarlierDays ? { range } : skipToken);
  const query = needsEarlierDays ? longer : recent;
  return {
    scanDays: (query.currentData ?? recent.data)?.scanDays,
    isPartial: query.currentData === undefined,
    isFetching: query.isFetching,
    refetch: query.refetch,
  };
}

export const progressMigration: ResponseMigration = {
  urlPattern: /^\/progress$/,
  migrateResponse: (stored: Progress & { rollingWindowDays: number }): Progress => ({
    scanDays: stored.scanDays.map((day) => ({
      ...day,
      isFlashUsed: false,
      zones: day.zones.map((zone) => ({ ...zone, uncertainty: null })),
    })),
    hasEarlierDays: false,
    rollingProfile: stored.rollingProfile,
    profileDayCount: Math.min(stored.scanDays.length, stored.rollingWindowDays),
  }),
};
