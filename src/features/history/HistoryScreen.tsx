import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanSummary } from '@/api/generated/api';
import { OfflineBanner, PagedList } from '@/components/connected';
import { Button, navigateBack, Screen, StackHeader } from '@/components/ui';
import { openScanComparison } from '@/features/report/navigation';

import { DeleteScanSheet } from './DeleteScanSheet';
import { useListScanPagesInfiniteQuery, useOfflineReports } from './historyApi';
import { NoScansState } from './NoScansState';
import { ScanRow, SelectableScanRow } from './ScanRow';

/** Keeps at most two ids: a third replaces the second. */
function toggleId(selectedIds: readonly string[], id: string): string[] {
  return selectedIds.includes(id)
    ? selectedIds.filter((selectedId) => selectedId !== id)
    : [...selectedIds.slice(0, 1), id];
}

function CompareButton({ newestFirst }: { newestFirst: readonly ScanSummary[] }) {
  const { t } = useTranslation();
  const [later, earlier] = newestFirst;
  const prompt = t('progress.history.chooseMore', { count: 2 - newestFirst.length });
  return (
    <Button
      label={earlier ? t('progress.history.compareSelected') : prompt}
      isDisabled={!earlier}
      onPress={() => earlier && later && openScanComparison(earlier.id, later.id)}
    />
  );
}

export function HistoryScreen() {
  const { t } = useTranslation();
  const isOpenedToCompare = useLocalSearchParams<{ mode?: string }>().mode === 'compare';
  const query = useListScanPagesInfiniteQuery();
  const scans = useMemo(() => query.data?.pages.flatMap(({ items }) => items) ?? [], [query.data]);
  const [scanToDelete, setScanToDelete] = useState<ScanSummary | null>(null);
  /** Null unless scans are being selected for a comparison. */
  const [selectedIds, setSelectedIds] = useState<string[] | null>(isOpenedToCompare ? [] : null);
  useOfflineReports(scans);

  function renderHeader() {
    if (!selectedIds) return <StackHeader title={t('progress.history.title')} />;
    return (
      <StackHeader
        title={t('progress.history.compare')}
        leading="close"
        onLeadingPress={isOpenedToCompare ? navigateBack : () => setSelectedIds(null)}
      />
    );
  }

  function renderFooter() {
    if (scans.length < 2) return null;
    if (selectedIds) {
      return <CompareButton newestFirst={scans.filter(({ id }) => selectedIds.includes(id))} />;
    }
    return (
      <Button
        label={t('progress.history.compare')}
        icon="swap-horizontal"
        variant="secondary"
        onPress={() => setSelectedIds([])}
      />
    );
  }

  function renderScan(scan: ScanSummary) {
    if (!selectedIds) return <ScanRow scan={scan} onDelete={() => setScanToDelete(scan)} />;
    return (
      <SelectableScanRow
        scan={scan}
        isSelected={selectedIds.includes(scan.id)}
        onToggle={() => setSelectedIds(toggleId(selectedIds, scan.id))}
      />
    );
  }

  return (
    <Screen isScrollable={false} header={renderHeader()} footer={renderFooter()}>
      <PagedList
        query={query}
        header={<OfflineBanner />}
        emptyState={<NoScansState message={t('progress.history.emptyMessage')} />}
        renderItem={renderScan}
      />
      {scanToDelete && (
        <DeleteScanSheet scan={scanToDelete} onClose={() => setScanToDelete(null)} />
      )}
    </Screen>
  );
}
