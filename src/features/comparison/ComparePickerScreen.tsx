import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProductReportSummary } from '@/api/generated/api';
import { OfflineBanner, PagedList } from '@/components/connected';
import { Button, Card, EmptyState, Icon, Screen, StackHeader, Text } from '@/components/ui';
import { ReportBadges } from '@/features/products/history/ReportBadges';
import { SearchField } from '@/features/products/history/SearchField';
import { useProductHistory } from '@/features/products/history/useProductHistory';
import { ProductDrawing } from '@/features/products/ProductDrawing';
import { getDisplayName } from '@/features/products/productNames';

function CandidateRow({ report, onPress }: { report: ProductReportSummary; onPress: () => void }) {
  const name = getDisplayName(report);
  return (
    <Card hasPadding={false} onPress={onPress} className="flex-row items-center gap-3 p-3">
      <ProductDrawing name={name} height={64} />
      <View className="flex-1">
        {report.brand !== null && (
          <Text variant="overline" color="textMuted" numberOfLines={1}>
            {report.brand}
          </Text>
        )}
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          <ReportBadges report={report} />
        </View>
      </View>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Card>
  );
}

function NoCandidates({ isFiltered }: { isFiltered: boolean }) {
  const { t } = useTranslation();
  const state = isFiltered ? 'noResults' : 'empty';
  return (
    <EmptyState
      icon={isFiltered ? 'search-outline' : 'swap-horizontal'}
      title={t(`comparison.picker.${state}Title`)}
      message={t(`comparison.picker.${state}Message`)}
    >
      <Button
        label={t('comparison.picker.emptyAction')}
        variant="secondary"
        onPress={() => router.dismissTo('/products')}
      />
    </EmptyState>
  );
}

/** Lists the saved reports that the report of the current route can be compared with. */
export function ComparePickerScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Null until the user types. From then on the field stays, even while no report is listed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const { query, isFiltered } = useProductHistory(searchText ?? '');
  const items = query.data?.pages
    .flatMap((page) => page.items)
    .filter((report) => report.id !== id && report.checkedAt !== null);

  const header = (
    <View className="gap-3">
      <OfflineBanner />
      {(searchText !== null || Boolean(items?.length)) && (
        <SearchField value={searchText ?? ''} onChange={setSearchText} />
      )}
    </View>
  );
  return (
    <Screen isScrollable={false} header={<StackHeader title={t('comparison.picker.title')} />}>
      <PagedList
        query={{ ...query, data: items && { pages: [{ items }] } }}
        header={header}
        emptyState={<NoCandidates isFiltered={isFiltered} />}
        renderItem={(report) => (
          <CandidateRow
            report={report}
            onPress={() => router.navigate(`/compare/${id}/${report.id}`)}
          />
        )}
      />
    </Screen>
  );
}
