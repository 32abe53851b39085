import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Zone, ZoneResult } from '@/api/generated/api';
import { HighlightedFace } from '@/components/face/HighlightedFace';
import { Banner, Card, Section, Tag, Text } from '@/components/ui';
import { getPoreTypeColor } from '@/constants/skin';
import { describeAreas } from '@/i18n/areas';

export function Guidance({ result }: { result: ZoneResult }) {
  return (
    <>
      <Text color="textSecondary">{result.guidance}</Text>
      {result.productTypes.length > 0 && (
        <View className="my-1 flex-row flex-wrap gap-2">
          {result.productTypes.map((productType) => (
            <Tag key={productType} label={productType} />
          ))}
        </View>
      )}
      {result.caution !== null && <Banner tone="warning" message={result.caution} />}
    </>
  );
}

function GuidanceCard({ result, zones }: { result: ZoneResult; zones: Zone[] }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <HighlightedFace zones={zones} tint={getPoreTypeColor(result.poreType)} height={52} />
        <Text variant="bodyStrong" className="flex-1">
          {t('report.careFor', { areas: describeAreas(zones) })}
        </Text>
      </View>
      <Guidance result={result} />
    </Card>
  );
}

/** One card for each group of visible zones that have the same guidance. */
export function GuidanceSection({ zones }: { zones: readonly ZoneResult[] }) {
  const { t } = useTranslation();
  const findGroup = (result: ZoneResult) =>
    zones.filter(({ guidance }) => guidance === result.guidance);
  const firstOfEachGroup = zones.filter(
    (result) => !result.hiddenReason && findGroup(result)[0] === result,
  );
  return (
    <Section title={t('report.careTitle')}>
      {firstOfEachGroup.map((result) => (
        <GuidanceCard
          key={result.zone}
          result={result}
          zones={findGroup(result).map(({ zone }) => zone)}
        />
      ))}
    </Section>
  );
}
