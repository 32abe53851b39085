import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import type { Scan, Zone } from '@/api/generated/api';
import { OfflineBanner } from '@/components/connected';
import { ZoneMap } from '@/components/face/ZoneMap';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import {
  Banner,
  Button,
  Card,
  Disclaimer,
  Footnote,
  RowGroup,
  Screen,
  StackHeader,
  Text,
} from '@/components/ui';
import { ZONES, type Metric } from '@/constants/skin';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { formatDateTime, formatScore } from '@/i18n/format';

import { MetricPicker, ViewSwitch, type FaceView } from './FaceControls';
import { PhotoViewer } from './photos/PhotoViewer';
import { selectScanPhotos } from './photos/scanPhotosSlice';
import { useScanPhoto } from './photos/useScanPhoto';
import { ReadyScan } from './ReadyScan';
import { describeBand } from './zoneLabels';

const SKELETON_HEIGHTS = [280, 320];

/** The earlier scan, then the later one. */
type ScanPair = readonly [Scan, Scan];

/** Returns what makes the scans' scores for `metric` differ for a reason other than the skin. */
function findConfounder([earlier, later]: ScanPair, metric: Metric) {
  if (earlier.analyzerVersion !== later.analyzerVersion) return 'analyzer';
  if (metric === 'oil' && earlier.isFlashUsed !== later.isFlashUsed) return 'flash';
  const needsDetail = metric === 'poreSize' || metric === 'blackheads';
  return needsDetail && (earlier.hasLimitedDetail || later.hasLimitedDetail) ? 'detail' : null;
}

function FaceColumn({ scan, metric, view }: { scan: Scan; metric: Metric; view: FaceView }) {
  const { t } = useTranslation();
  const photo = useScanPhoto(scan.id);
  return (
    <View className="flex-1 gap-1.5">
      <Text variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit className="text-center">
        {formatDateTime(scan.capturedAt)}
      </Text>
      <Card hasPadding={false}>
        <View className="aspect-[3/4] overflow-hidden rounded-[17px]">
          {view === 'photo' && photo.status === 'ready' ? (
            <PhotoViewer {...photo} metric={metric} />
          ) : (
            <View className="m-2 flex-1">
              <ZoneMap zones={scan.zones} metric={metric} />
            </View>
          )}
        </View>
      </Card>
      {view === 'photo' && photo.status === 'absent' && (
        <Footnote text={t('report.photo.notKept')} />
      )}
    </View>
  );
}

function ScoreCell({ score }: { score: number | null }) {
  return (
    <View className="flex-1 items-center">
      <Text variant="subheading">{formatScore(score)}</Text>
      <Text
        variant="footnote"
        color="textMuted"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className="text-center"
      >
        {describeBand(score)}
      </Text>
    </View>
  );
}

function ZoneRow({ scans, zone, metric }: { scans: ScanPair; zone: Zone; metric: Metric }) {
  const { t } = useTranslation();
  const [earlier = null, later = null] = scans.map(
    ({ zones }) => zones.find((result) => result.zone === zone)?.[metric],
  );
  const label = t('report.comparison.zoneScores', {
    zone: t(`skin.zones.${zone}`),
    earlier: earlier ?? t('report.notMeasured'),
    later: later ?? t('report.notMeasured'),
  });
  return (
    <View accessible role="group" aria-label={label} className="flex-row items-center gap-2 py-2">
      <ScoreCell score={earlier} />
      <Text variant="captionStrong" color="textSecondary" className="flex-1 text-center">
        {t(`skin.zones.${zone}`)}
      </Text>
      <ScoreCell score={later} />
    </View>
  );
}

/** Shows both scores and no verdict, because two photos cannot tell change from noise. */
function Comparison({ first, second }: { first: Scan; second: Scan }) {
  const { t } = useTranslation();
  const isInOrder = Date.parse(first.capturedAt) <= Date.parse(second.capturedAt);
  const scans: ScanPair = isInOrder ? [first, second] : [second, first];
  const photos = useSelector(selectScanPhotos);
  const hasPhoto = photos.some(({ scanId }) => scanId === first.id || scanId === second.id);
  const [view, setView] = useState<FaceView>(hasPhoto ? 'photo' : 'map');
  const [metric, setMetric] = useState<Metric>('poreSize');
  const confounder = findConfounder(scans, metric);

  return (
    <>
      <OfflineBanner />
      {hasPhoto && <ViewSwitch value={view} onChange={setView} />}
      <View className="flex-row gap-2">
        {scans.map((scan, index) => (
          <FaceColumn key={index} scan={scan} metric={metric} view={view} />
        ))}
      </View>
      <MetricPicker value={metric} onChange={setMetric} />
      {confounder && (
        <Banner
          tone="warning"
          title={t('report.comparison.notComparable')}
          message={t(`report.comparison.confounders.${confounder}`)}
        />
      )}
      <RowGroup>
        {ZONES.map((zone) => (
          <ZoneRow key={zone} scans={scans} zone={zone} metric={metric} />
        ))}
      </RowGroup>
      <Footnote text={t('report.comparison.caveat')} />
      <Button
        label={t('report.comparison.openProgress')}
        icon="trending-up"
        variant="secondary"
        onPress={() => router.dismissTo('/progress')}
      />
    </>
  );
}

export function ScanComparisonScreen() {
  const { t } = useTranslation();
  const { first: firstId, second: secondId } = useLocalSearchParams<{
    first?: string;
    second?: string;
  }>();
  if (!firstId || !secondId) return <NotFoundScreen />;
  return (
    <Screen header={<StackHeader title={t('report.comparison.title')} />} footer={<Disclaimer />}>
      <ReadyScan scanId={firstId} skeletonHeights={SKELETON_HEIGHTS}>
        {(first) => (
          <ReadyScan scanId={secondId} skeletonHeights={SKELETON_HEIGHTS}>
            {(second) => <Comparison first={first} second={second} />}
          </ReadyScan>
        )}
      </ReadyScan>
    </Screen>
  );
}
