import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';

import type { Progress } from '@/api/generated/api';
import { ErrorState, OfflineBanner } from '@/components/connected';
import {
  Card,
  Disclaimer,
  EmptyState,
  FadeIn,
  IconButton,
  LoadingState,
  Screen,
  SCREEN_CONTENT_STYLE,
  TabHeader,
} from '@/components/ui';
import { METRICS, ZONES } from '@/constants/skin';
import { NoScansState } from '@/features/history/NoScansState';
import { RecentScans } from '@/features/history/RecentScans';

import { findChanges, type SeriesChange } from './changes';
import { TrendCard } from './chart/TrendCard';
import type { ProgressParams } from './navigation';
import { SinceYouStarted } from './products/SinceYouStarted';
import { ProfileCard } from './ProfileCard';
import { useRecentProgress } from './progressApi';
import type { SeriesKey } from './readings';
import { groupShifts } from './summary';
import { SummaryCard } from './SummaryCard';
import { TrendIllustration } from './TrendIllustration';

interface ContentProps {
  onChartLayout: (event: LayoutChangeEvent) => void;
}

/** What `params` leaves open follows the largest shift, or else is the nose's pores. */
function chooseSeries(params: ProgressParams, changes: readonly SeriesChange[]): SeriesKey {
  const zone = ZONES.find((candidate) => candidate === params.zone);
  const metric = METRICS.find((candidate) => candidate === params.metric);
  const [largestShift] = groupShifts(changes.filter((change) => !zone || change.zone === zone));
  return {
    zone: zone ?? largestShift?.zones[0] ?? 'nose',
    metric: metric ?? largestShift?.metric ?? 'poreSize',
  };
}

function Trends({ progress, onChartLayout }: ContentProps & { progress: Progress }) {
  const params = useLocalSearchParams<ProgressParams>();
  const changes = useMemo(() => findChanges(progress.scanDays), [progress.scanDays]);
  return (
    <>
      <SummaryCard
        progress={progress}
        changes={changes}
        onSelect={(series) => router.setParams({ ...series, section: 'chart' })}
      />
      <View testID="chart-section" onLayout={onChartLayout}>
        <TrendCard
          recentDays={progress.scanDays}
          series={chooseSeries(params, changes)}
          itemId={params.itemId}
          onSeriesChange={(series) => router.setParams({ ...series })}
        />
      </View>
    </>
  );
}

function ProgressContent({ onChartLayout }: ContentProps) {
  const { t } = useTranslation();
  const { data: progress, error, isFetching, refetch } = useRecentProgress();

  if (!progress && isFetching) return <LoadingState cardHeights={[150, 380]} />;
  if (!progress) return <ErrorState error={error} onRetry={refetch} />;
  if (progress.scanDays.length === 0) {
    return (
      <NoScansState
        illustration={<TrendIllustration size={168} />}
        message={t('progress.emptyMessage')}
      />
    );
  }
  return (
    <>
      {progress.scanDays.length > 1 ? (
        <Trends progress={progress} onChartLayout={onChartLayout} />
      ) : (
        <Card hasPadding={false} className="px-4">
          <EmptyState
            illustration={<TrendIllustration size={112} />}
            title={t('progress.needsSecondDay.title')}
            message={t('progress.needsSecondDay.message')}
          />
        </Card>
      )}
      <SinceYouStarted />
      <ProfileCard progress={progress} />
      <RecentScans />
      <Disclaimer />
    </>
  );
}

/** Scrolls to the chart when the `section` parameter asks for it and the chart is laid out. */
function useScrollToChart() {
  const { section } = useLocalSearchParams<ProgressParams>();
  const isFocused = useIsFocused();
  const scrollViewRef = useRef<ScrollView>(null);
  const [chartLayout, setChartLayout] = useState<LayoutRectangle>();

  useEffect(() => {
    // A hidden screen can report an empty layout.
    if (section !== 'chart' || !isFocused || !chartLayout?.height) return;
    scrollViewRef.current?.scrollTo({ y: chartLayout.y - SCREEN_CONTENT_STYLE.paddingTop });
    router.setParams({ section: undefined });
  }, [section, isFocused, chartLayout]);

  const onChartLayout = ({ nativeEvent }: LayoutChangeEvent) => setChartLayout(nativeEvent.layout);
  return { scrollViewRef, onChartLayout };
}

export function ProgressScreen() {
  const { t } = useTranslation();
  const { scrollViewRef, onChartLayout } = useScrollToChart();
  const historyButton = (
    <IconButton
      icon="time-outline"
      variant="surface"
      accessibilityLabel={t('progress.history.title')}
      onPress={() => router.navigate('/history')}
    />
  );
  return (
    <Screen
      isTab
      isScrollable={false}
      header={<TabHeader title={t('progress.title')} trailing={historyButton} />}
    >
      <ScrollView ref={scrollViewRef} contentContainerStyle={{ flexGrow: 1 }}>
        <FadeIn style={SCREEN_CONTENT_STYLE}>
          <OfflineBanner />
          <ProgressContent onChartLayout={onChartLayout} />
        </FadeIn>
      </ScrollView>
    </Screen>
  );
}
