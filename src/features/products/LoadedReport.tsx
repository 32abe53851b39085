import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useGetProductReportQuery, type ProductReport } from '@/api/generated/api';
import { getPollingOptions, isUnfinished } from '@/api/jobs';
import { ErrorState } from '@/components/connected';
import { LoadingState, Screen, StackHeader } from '@/components/ui';
import { useAllowanceRefetch } from '@/features/billing/useAllowanceRefetch';

/** Loads the report of the current route, and polls it while its job runs. */
function useProductReport() {
  const { id: reportId } = useLocalSearchParams<{ id: string }>();
  const { currentData: report } = api.endpoints.getProductReport.useQueryState({ reportId });
  const { error, isFetching, refetch } = useGetProductReportQuery(
    { reportId },
    getPollingOptions(isUnfinished(report)),
  );
  useAllowanceRefetch(Boolean(report?.errorCode));
  return { report, error: isFetching ? undefined : error, refetch };
}

/** Renders `children` with the current route's report, or a loading or error screen. */
export function LoadedReport({ children }: { children: (report: ProductReport) => ReactElement }) {
  const { t } = useTranslation();
  const { report, error, refetch } = useProductReport();
  if (report) return children(report);
  return (
    <Screen header={<StackHeader title={t('products.report.title')} />}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <LoadingState cardHeights={[240, 140, 220]} />
      )}
    </Screen>
  );
}
