import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanSummary } from '@/api/generated/api';
import { OfflineBanner, PagedList } from '@/components/connected';
import { Screen, StackHeader } from '@/components/ui';

import { DeleteScanSheet } from './DeleteScanSheet';
import { useListScanPagesInfiniteQuery } from './historyApi';
import { NoScansState } from './NoScansState';
import { ScanRow } from './ScanRow';

export function HistoryScreen() {
  const { t } = useTranslation();
  const query = useListScanPagesInfiniteQuery();
  const [scanToDelete, setScanToDelete] = useState<ScanSummary | null>(null);
  return (
    <Screen isScrollable={false} header={<StackHeader title={t('progress.history.title')} />}>
      <PagedList
        query={query}
        header={<OfflineBanner />}
        emptyState={<NoScansState message={t('progress.history.emptyMessage')} />}
        renderItem={(scan) => <ScanRow scan={scan} onDelete={() => setScanToDelete(scan)} />}
      />
      {scanToDelete && (
        <DeleteScanSheet scan={scanToDelete} onClose={() => setScanToDelete(null)} />
      )}
    </Screen>
  );
}
