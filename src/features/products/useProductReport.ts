import { useLocalSearchParams } from 'expo-router';

import { api, useGetProductReportQuery } from '@/api/generated/api';
import { getPollingOptions, isUnfinished } from '@/api/jobs';
import { useAllowanceRefetch } from '@/features/billing/useAllowanceRefetch';

/** Loads the report of the current route, and polls it while its job runs. */
export function useProductReport() {
  const { id: reportId } = useLocalSearchParams<{ id: string }>();
  const { currentData: report } = api.endpoints.getProductReport.useQueryState({ reportId });
  const { error, isFetching, refetch } = useGetProductReportQuery(
    { reportId },
    getPollingOptions(isUnfinished(report)),
  );
  useAllowanceRefetch(Boolean(report?.errorCode));
  return { report, error: isFetching ? undefined : error, refetch };
}
