import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductReport } from '@/api/generated/api';
import { ErrorState } from '@/components/connected';
import { LoadingState, Screen, StackHeader } from '@/components/ui';

import { useProductReport } from './useProductReport';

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
