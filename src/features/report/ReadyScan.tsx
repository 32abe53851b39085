import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetScanQuery, type Scan } from '@/api/generated/api';
import { ErrorState } from '@/components/connected';
import { Button, EmptyState, LoadingState, navigateBack } from '@/components/ui';
import { getErrorMessage } from '@/i18n/errorMessage';

interface ReadyScanProps {
  scanId: string;
  skeletonHeights: readonly number[];
  children: (scan: Scan) => ReactNode;
}

/** Renders `children` with the scan, or the state that explains why it has no report. */
export function ReadyScan({ scanId, skeletonHeights, children }: ReadyScanProps) {
  const { t } = useTranslation();
  const { currentData: scan, error, isFetching, refetch } = useGetScanQuery({ scanId });

  if (scan?.status === 'ready') return children(scan);
  if (isFetching) return <LoadingState cardHeights={skeletonHeights} />;
  if (!scan) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <EmptyState
      icon="hourglass-outline"
      title={t('report.unfinished.title')}
      message={scan.errorCode ? getErrorMessage(scan.errorCode) : t('report.unfinished.message')}
    >
      <Button label={t('common.back')} variant="secondary" onPress={navigateBack} />
    </EmptyState>
  );
}
