import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetProgressQuery, type Progress } from '@/api/generated/api';
import { ErrorState, OfflineBanner } from '@/components/connected';
import {
  Card,
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  LoadingState,
  Screen,
  TabHeader,
} from '@/components/ui';
import { ZONES, type Metric } from '@/constants/skin';
import { NoScansState } from '@/features/history/NoScansState';
import { RecentScans } from '@/features/history/RecentScans';

import { MetricChips } from './MetricChips';
import { ProfileCard } from './ProfileCard';
import { TrendCard } from './TrendCard';
import { TrendIllustration } from './TrendIllustration';

function Trends({ progress }: { progress: Progress }) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ zone?: string }>();
  const selectedZone = ZONES.find((zone) => zone === params.zone) ?? 'nose';
  const [metric, setMetric] = useState<Metric>('poreSize');
  return (
    <View className="gap-2">
      <View>
        <ChipRow label={t('progress.zoneChoice')}>
          {ZONES.map((zone) => (
            <Chip
              key={zone}
              label={t(`skin.zones.${zone}`)}
              isSelected={zone === selectedZone}
              onPress={() => router.setParams({ zone })}
            />
          ))}
        </ChipRow>
        <MetricChips value={metric} onChange={setMetric} />
      </View>
      <TrendCard progress={progress} zone={selectedZone} metric={metric} />
    </View>
  );
}

function ProgressContent() {
  const { t } = useTranslation();
  const { data: progress, error, isFetching, refetch } = useGetProgressQuery();

  if (!progress && isFetching) return <LoadingState cardHeights={[340, 300]} />;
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
        <Trends progress={progress} />
      ) : (
        <Card hasPadding={false} className="px-4">
          <EmptyState
            illustration={<TrendIllustration size={112} />}
            title={t('progress.needsSecondDay.title')}
            message={t('progress.needsSecondDay.message')}
          />
        </Card>
      )}
      <ProfileCard progress={progress} />
      <RecentScans />
    </>
  );
}

export function ProgressScreen() {
  const { t } = useTranslation();
  const historyButton = (
    <IconButton
      icon="time-outline"
      variant="surface"
      accessibilityLabel={t('progress.history.title')}
      onPress={() => router.navigate('/history')}
    />
  );
  return (
    <Screen isTab header={<TabHeader title={t('progress.title')} trailing={historyButton} />}>
      <OfflineBanner />
      <ProgressContent />
    </Screen>
  );
}
