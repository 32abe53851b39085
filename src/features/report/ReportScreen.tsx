import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Scan, Zone } from '@/api/generated/api';
import {
  Banner,
  Button,
  Disclaimer,
  navigateBack,
  OfflineBanner,
  Screen,
  StackHeader,
  Text,
} from '@/components/ui';
import { AiGuidanceCard } from '@/features/aiGuidance/AiGuidanceCard';
import { DeleteScanSheet } from '@/features/history/DeleteScanSheet';
import { formatDateTime, formatScore } from '@/i18n/format';

import { AboutScoresButton } from './AboutScoresButton';
import { describeFinding } from './finding';
import { GuidanceSection } from './Guidance';
import { MapCard } from './MapCard';
import { ReadyScan } from './ReadyScan';
import { ZoneCard } from './ZoneCard';

function Report({ scan }: { scan: Scan }) {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);
  const openZone = (zone: Zone) => router.navigate(`/report/${scan.id}/${zone}`);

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
          {describeFinding(scan.zones)}
        </Text>
      </View>
      <MapCard zones={scan.zones} onZonePress={openZone} />
      {scan.hasLimitedDetail && (
        <Banner
          icon="search-outline"
          title={t('report.limitedDetail.title')}
          message={t('report.limitedDetail.message')}
        />
      )}
      {scan.zones.map((result) => (
        <ZoneCard key={result.zone} result={result} onPress={() => openZone(result.zone)} />
      ))}
      <GuidanceSection zones={scan.zones} />
      <AiGuidanceCard scanId={scan.id} />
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

export function ReportScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen
      header={<StackHeader title={t('report.title')} trailing={<AboutScoresButton />} />}
      footer={<Disclaimer />}
    >
      <ReadyScan scanId={id} skeletonHeights={[400, 170, 170]}>
        {(scan) => <Report scan={scan} />}
      </ReadyScan>
    </Screen>
  );
}
