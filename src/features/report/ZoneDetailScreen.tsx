import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Scan, ZoneResult } from '@/api/generated/api';
import { OfflineBanner } from '@/components/connected';
import { HighlightedFace } from '@/components/face/HighlightedFace';
import { ZoneMap } from '@/components/face/ZoneMap';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import {
  Banner,
  Button,
  Card,
  Disclaimer,
  Screen,
  SectionTitle,
  StackHeader,
  Text,
} from '@/components/ui';
import { METRICS, ZONES } from '@/constants/skin';
import { openZoneTrend } from '@/features/progress/navigation';

import { TreatmentDetails } from './care/TreatmentDetails';
import { FaceCard } from './FaceCard';
import { MetricPicker, type FaceView } from './FaceControls';
import { ZONE_LAYOUTS } from './map/mapLayout';
import { ReadyScan } from './ReadyScan';
import { PoreSummary } from './zone/PoreSummary';
import { ProductTypeList } from './zone/ZoneCard';
import { ZoneScoresCard } from './zone/ZoneScoresCard';
import { describeBand } from './zoneLabels';

const HIDDEN_FACE_HEIGHT = 140;

interface ZoneProps {
  scan: Scan;
  result: ZoneResult;
}

function CareCard({ scan, result }: ZoneProps) {
  const { t } = useTranslation();
  const zoneSteps = scan.carePlan.steps.filter(({ zones }) => zones.includes(result.zone));
  const uniqueSteps = [...new Map(zoneSteps.map((step) => [step.productType, step])).values()];
  return (
    <Card className="gap-3">
      <SectionTitle
        title={t(result.hiddenReason ? 'report.zone.nextScanTitle' : 'report.zone.careTitle')}
      />
      <Text color="textSecondary">{result.guidance}</Text>
      {uniqueSteps.map((step) => (
        <View key={step.productType} className="border-t border-textPrimary/8 pt-3">
          <TreatmentDetails step={step} />
        </View>
      ))}
      {uniqueSteps.length === 0 && (
        <>
          <ProductTypeList result={result} />
          {result.caution !== null && <Banner tone="warning" message={result.caution} />}
        </>
      )}
    </Card>
  );
}

/** Opens on the metric and the view that the report showed. */
function ZoneDetail({ scan, result }: ZoneProps) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ metric?: string; view?: string }>();
  const [metric, setMetric] = useState(
    METRICS.find((item) => item === params.metric) ?? 'poreSize',
  );
  const [view, setView] = useState<FaceView | undefined>(params.view === 'map' ? 'map' : undefined);
  const { zone } = result;

  return (
    <>
      <OfflineBanner />
      <PoreSummary scan={scan} result={result} />
      {result.hiddenReason ? (
        <Card className="items-center">
          <HighlightedFace zones={[zone]} tint="accent" height={HIDDEN_FACE_HEIGHT} />
        </Card>
      ) : (
        <>
          <FaceCard
            scanId={scan.id}
            metric={metric}
            focusedZone={zone}
            view={view}
            onViewChange={setView}
            mapCaption={describeBand(result[metric])}
          >
            <View className="flex-1 overflow-hidden border-t border-textPrimary/8 bg-surfaceSheet">
              <ZoneMap
                zones={scan.zones}
                metric={metric}
                focusedZone={zone}
                bounds={ZONE_LAYOUTS[zone].closeUpBounds}
                strokeWidth={0.6}
              />
            </View>
          </FaceCard>
          <MetricPicker value={metric} onChange={setMetric} />
          <ZoneScoresCard scan={scan} result={result} />
        </>
      )}
      <CareCard scan={scan} result={result} />
      <Button
        label={t('report.zone.seeTrend')}
        icon="trending-up"
        variant="secondary"
        onPress={() => openZoneTrend(zone, metric)}
      />
    </>
  );
}

export function ZoneDetailScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; zone: string }>();
  const zone = ZONES.find((candidate) => candidate === params.zone);
  if (!zone) return <NotFoundScreen />;

  function renderZone(scan: Scan) {
    const result = scan.zones.find((candidate) => candidate.zone === zone);
    return result && <ZoneDetail scan={scan} result={result} />;
  }

  return (
    <Screen header={<StackHeader title={t(`skin.zones.${zone}`)} />} footer={<Disclaimer />}>
      <ReadyScan scanId={params.id} skeletonHeights={[400, 310, 170]}>
        {renderZone}
      </ReadyScan>
    </Screen>
  );
}
