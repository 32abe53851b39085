import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ZoneResult } from '@/api/generated/api';
import { Banner, Card, Section, Tag, Text } from '@/components/ui';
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
        <Card key={result.zone} className="gap-2">
          <Text variant="overline" color="textMuted">
            {t('report.careFor', {
              areas: describeAreas(findGroup(result).map(({ zone }) => zone)),
            })}
          </Text>
          <Guidance result={result} />
        </Card>
      ))}
    </Section>
  );
}
