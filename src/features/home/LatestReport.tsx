import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  useGetScanQuery,
  useListScansQuery,
  type Scan,
  type ZoneResult,
} from '@/api/generated/api';
import { ErrorState } from '@/components/connected';
import { PoreGlyph } from '@/components/face/PoreGlyph';
import { ZoneMap } from '@/components/face/ZoneMap';
import {
  Card,
  Decoration,
  Footnote,
  Icon,
  LoadingState,
  SectionTitle,
  Text,
} from '@/components/ui';
import { getPoreTypeColor } from '@/constants/skin';
import { useOfflineReports } from '@/features/history/historyApi';
import { NoScansState } from '@/features/history/NoScansState';
import { useIsScoringUpdated } from '@/features/progress/useIsScoringUpdated';
import { describeFinding } from '@/features/report/finding';
import { summarizePores } from '@/features/report/zoneLabels';
import { useToday } from '@/hooks/clock';
import { formatRelativeDate } from '@/i18n/format';

function ZoneLine({ result }: { result: ZoneResult }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <PoreGlyph poreShape={result.poreShape} poreType={result.poreType} />
      <View className="flex-1">
        <Text variant="captionStrong">{t(`skin.zones.${result.zone}`)}</Text>
        <Text variant="caption" color={getPoreTypeColor(result.poreType)}>
          {summarizePores(result)}
        </Text>
      </View>
    </View>
  );
}

function ReportCard({ scan }: { scan: Scan }) {
  const { t } = useTranslation();
  const today = useToday();
  const isScoringUpdated = useIsScoringUpdated(scan);
  return (
    <Card onPress={() => router.navigate(`/report/${scan.id}`)} className="gap-3">
      <SectionTitle
        title={t('home.latestReport')}
        trailing={
          <View className="flex-row items-center gap-1">
            <Text variant="caption" color="textMuted">
              {formatRelativeDate(scan.capturedAt, today)}
            </Text>
            <Icon name="chevron-forward" size={14} color="textMuted" />
          </View>
        }
      />
      <Text color="textSecondary" className="-mt-2">
        {describeFinding(scan.zones)}
      </Text>
      <View className="flex-row gap-2">
        <Decoration>
          <View className="flex-1">
            <ZoneMap zones={scan.zones} />
          </View>
        </Decoration>
        <View className="min-w-[132px] flex-1 gap-1">
          {scan.zones.map((result) => (
            <ZoneLine key={result.zone} result={result} />
          ))}
        </View>
      </View>
      {isScoringUpdated && <Footnote text={t('home.scoringUpdate')} />}
    </Card>
  );
}

function FirstScanCard() {
  const { t } = useTranslation();
  return (
    <Card hasPadding={false} className="px-4">
      <NoScansState message={t('home.empty.message')} buttonVariant="secondary" />
    </Card>
  );
}

export function LatestReport() {
  const list = useListScansQuery({ offset: 0 });
  const scanId = list.data?.items[0]?.id;
  const latest = useGetScanQuery(scanId ? { scanId } : skipToken);
  // The older reports wait, so that they do not delay the one on screen.
  useOfflineReports(latest.currentData && list.data?.items);

  if (list.data && !scanId) return <FirstScanCard />;
  if (latest.currentData?.status === 'ready') return <ReportCard scan={latest.currentData} />;

  const failedQuery = [list, latest].find(({ isError }) => isError);
  if (!failedQuery) return <LoadingState cardHeights={[266]} />;
  return (
    <Card hasPadding={false} className="px-4">
      <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />
    </Card>
  );
}
