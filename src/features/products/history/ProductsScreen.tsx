import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProductReportSummary } from '@/api/generated/api';
import { OfflineBanner, PagedList } from '@/components/connected';
import { EmptyState, Screen, Section, TabHeader, TipsCard } from '@/components/ui';

import { DeleteReportSheet } from '../DeleteReportSheet';
import { ProductScanCard } from './ProductScanCard';
import { ReportRow } from './ReportRow';
import { SearchField } from './SearchField';
import { useProductHistory } from './useProductHistory';

function EmptyHistory({ isFiltered }: { isFiltered: boolean }) {
  const { t } = useTranslation();
  if (isFiltered) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('products.history.noResults.title')}
        message={t('products.history.noResults.message')}
      />
    );
  }
  return (
    <TipsCard
      title={t('products.history.empty.title')}
      tips={[
        { icon: 'hand-left-outline', text: t('products.history.empty.conflicts') },
        { icon: 'sparkles-outline', text: t('products.history.empty.matches') },
        { icon: 'bookmark-outline', text: t('products.history.empty.saved') },
      ]}
    />
  );
}

export function ProductsScreen() {
  const { t } = useTranslation();
  // Null until the user types. From then on the field stays, even while no report is listed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [reportToDelete, setReportToDelete] = useState<ProductReportSummary | null>(null);
  const { query, isFiltered } = useProductHistory(searchText ?? '');
  const isSearchable = searchText !== null || Boolean(query.data?.pages[0]?.items.length);

  const header = (
    <View className="gap-3">
      <OfflineBanner message={t('products.history.offline')} />
      {!searchText && <ProductScanCard />}
      <Section title={t('products.history.savedTitle')}>
        {isSearchable && <SearchField value={searchText ?? ''} onChange={setSearchText} />}
      </Section>
    </View>
  );

  return (
    <Screen isTab isScrollable={false} header={<TabHeader title={t('products.history.title')} />}>
      <PagedList
        query={query}
        header={header}
        emptyState={<EmptyHistory isFiltered={isFiltered} />}
        renderItem={(report) => (
          <ReportRow report={report} onDelete={() => setReportToDelete(report)} />
        )}
      />
      {reportToDelete && (
        <DeleteReportSheet report={reportToDelete} onClose={() => setReportToDelete(null)} />
      )}
    </Screen>
  );
}
