import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Scan, Zone } from '@/api/generated/api';
import { OfflineBanner } from '@/components/connected';
import { PoreTypeLegend } from '@/components/face/PoreTypeLegend';
import {
  Banner,
  Button,
  Disclaimer,
  navigateBack,
  Screen,
  Section,
  StackHeader,
  Text,
} from '@/components/ui';
import type { Metric } from '@/constants/skin';
import { AiGuidanceCard } from '@/features/aiGuidance/AiGuidanceCard';
import { DeleteScanSheet } from '@/features/history/DeleteScanSheet';
import { useIsScoringUpdated } from '@/features/progress/useIsScoringUpdated';
import { formatDateTime, formatScore } from '@/i18n/format';
import { useAppDispatch } from '@/state/thunks';

import { AboutScoresButton } from './AboutScoresButton';
import { describeBasics, describeExclusions } from './care/careLabels';
import { findPriorityCaution, PrioritiesCard } from './care/PrioritiesCard';
import { FaceCard } from './FaceCard';
import { MetricPicker, type FaceView } from './FaceControls';
import { describeFinding } from './finding';
import { AnnotatedZoneMap } from './map/AnnotatedZoneMap';
import { BandLegend } from './map/BandLegend';
import { KeepPhotosOffer } from './photos/KeepPhotosOffer';
import { reportClosed } from './photos/scanPhotosSlice';
import { ReadyScan } from './ReadyScan';
import { ZoneCard } from './zone/ZoneCard';

function DeleteReportButton({ scan }: { scan: Scan }) {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <>
      <Button
        label={t('report.deleteReport')}
        icon="trash-outline"
        variant="dangerText"
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <DeleteScanSheet
          scan={scan}
          onClose={() => setIsDeleting(false)}
          onDeleted={navigateBack}
        />
      )}
    </>
  );
}

function ZoneSection({ scan, onZonePress }: { scan: Scan; onZonePress: (zone: Zone) => void }) {
  const { t } = useTranslation();
  const { zones, carePlan } = scan;
  // The caution stands once, where its treatment is first suggested.
  const cautionedResult = !findPriorityCaution(carePlan) && zones.find(({ caution }) => caution);
  return (
    <Section title={t('report.zonesTitle')}>
      {carePlan.steps.length > 0 && (
        <Text variant="caption" color="textSecondary" className="-mt-2">
          {describeBasics(carePlan)}
        </Text>
      )}
      {zones.map((result) => (
        <ZoneCard
          key={result.zone}
          result={result}
          showsCaution={result === cautionedResult}
          onPress={() => onZonePress(result.zone)}
        />
      ))}
    </Section>
  );
}

function Report({ scan }: { scan: Scan }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [metric, setMetric] = useState<Metric>('poreSize');
  const [view, setView] = useState<FaceView>();
  const isScoringUpdated = useIsScoringUpdated(scan);
  const { id, zones, carePlan } = scan;

  useEffect(() => () => void dispatch(reportClosed(id)), [dispatch, id]);

  function openZone(zone: Zone) {
    router.navigate({ pathname: '/report/[id]/[zone]', params: { id, zone, metric, view } });
  }

  return (
    <>
      <OfflineBanner />
      <View className="gap-1">
        <Text variant="overline" color="textMuted">
          {t('report.overline', {
            time: formatDateTime(scan.capturedAt),
            quality: formatScore(scan.qualityScore),
          })}
        </Text>
        <Text role="heading" variant="heading">
          {describeFinding(zones)}
        </Text>
      </View>
      <FaceCard
        scanId={id}
        metric={metric}
        view={view}
        onViewChange={setView}
        mapCaption={t('report.map.hint')}
      >
        <View className="flex-1 gap-2 px-4 pb-3 pt-1.5">
          <AnnotatedZoneMap zones={zones} metric={metric} onZonePress={openZone} />
          {metric === 'poreSize' ? (
            <PoreTypeLegend zones={zones} />
          ) : (
            <BandLegend zones={zones} metric={metric} />
          )}
        </View>
      </FaceCard>
      <MetricPicker value={metric} onChange={setMetric} />
      {isScoringUpdated && (
        <Banner
          title={t('report.scoringUpdate.title')}
          message={t('report.scoringUpdate.message')}
        />
      )}
      {scan.hasLimitedDetail && (
        <Banner
          icon="search-outline"
          title={t('report.limitedDetail.title')}
          message={t('report.limitedDetail.message')}
        />
      )}
      <PrioritiesCard plan={carePlan} />
      {carePlan.exclusions.length > 0 && (
        <Banner
          icon="shield-checkmark-outline"
          title={t('report.care.exclusionsTitle')}
          message={describeExclusions(carePlan)}
        />
      )}
      <KeepPhotosOffer scanId={id} />
      <ZoneSection scan={scan} onZonePress={openZone} />
      <AiGuidanceCard scanId={id} />
      <DeleteReportButton scan={scan} />
    </>
  );
}

export function ReportScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen
      header={<StackHeader title={t('report.title')} trailing={<AboutScoresButton />} />}
      footer={<Disclaimer />}
    >
      <ReadyScan scanId={id} skeletonHeights={[400, 260, 170]}>
        {(scan) => <Report scan={scan} />}
      </ReadyScan>
    </Screen>
  );
}
