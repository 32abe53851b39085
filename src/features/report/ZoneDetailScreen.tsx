import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Scan, Zone } from '@/api/generated/api';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import {
  Button,
  Card,
  Disclaimer,
  OfflineBanner,
  Screen,
  SectionTitle,
  StackHeader,
} from '@/components/ui';
import { ZONES } from '@/constants/skin';

import { Guidance } from './Guidance';
import { ReadyScan } from './ReadyScan';
import { ZoneScoresCard } from './ZoneScoresCard';
import { ZoneSummaryCard } from './ZoneSummaryCard';

function ZoneDetail({ scan, zone }: { scan: Scan; zone: Zone }) {
  const { t } = useTranslation();
  const result = scan.zones.find((candidate) => candidate.zone === zone);
  if (!result) return null;
  const isHidden = result.hiddenReason !== null;

  return (
    <>
      <OfflineBanner />
      <ZoneSummaryCard scan={scan} result={result} />
      {!isHidden && <ZoneScoresCard scan={scan} result={result} />}
      <Card className="gap-2">
        <SectionTitle title={t(isHidden ? 'report.zone.nextScanTitle' : 'report.zone.careTitle')} />
        <Guidance result={result} />
      </Card>
      <Button
        label={t('report.zone.seeTrend')}
        icon="trending-up"
        variant="secondary"
        onPress={() => router.dismissTo({ pathname: '/progress', params: { zone } })}
      />
    </>
  );
}

export function ZoneDetailScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; zone: string }>();
  const zone = ZONES.find((candidate) => candidate === params.zone);
  if (!zone) return <NotFoundScreen />;

  return (
    <Screen header={<StackHeader title={t(`skin.zones.${zone}`)} />} footer={<Disclaimer />}>
      <ReadyScan scanId={params.id} skeletonHeights={[176, 310, 170]}>
        {(scan) => <ZoneDetail scan={scan} zone={zone} />}
      </ReadyScan>
    </Screen>
  );
}
