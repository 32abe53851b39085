import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, RowGroup, Section, Sheet, Text } from '@/components/ui';
import { BANDS, getBandRange } from '@/constants/bands';
import { getPoreTypeColor, PORE_TYPES, type Metric } from '@/constants/skin';

import { BandExample } from './BandExample';
import { MetricPicker } from './FaceControls';

function BandGuide() {
  const { t } = useTranslation();
  const [metric, setMetric] = useState<Metric>('poreSize');
  return (
    <>
      <Card className="gap-3">
        <View className="flex-row gap-2">
          {BANDS.map((band) => (
            <View key={band} accessible className="flex-1 items-center">
              <BandExample metric={metric} band={band} />
              <Text
                variant="footnote"
                color="textMuted"
                maxFontSizeMultiplier={1.2}
                className="mt-1.5"
              >
                {t('report.explanations.range', getBandRange(band))}
              </Text>
              <Text
                variant="footnoteStrong"
                maxFontSizeMultiplier={1.1}
                className="-mx-1 text-center"
              >
                {t(`skin.band.${band}`)}
              </Text>
            </View>
          ))}
        </View>
        <Text variant="caption" color="textSecondary" className="min-h-9">
          {t(`report.explanations.metrics.${metric}`)}
        </Text>
      </Card>
      <MetricPicker value={metric} onChange={setMetric} />
    </>
  );
}

export function AboutScoresButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="help-circle-outline"
        accessibilityLabel={t('report.about')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('report.about')}>
        <Text color="textSecondary">{t('report.explanations.scores')}</Text>
        <BandGuide />
        <Text variant="caption" color="textSecondary">
          {t('report.explanations.map')}
        </Text>
        <Section title={t('report.explanations.poreTypesTitle')}>
          <RowGroup>
            {PORE_TYPES.map((poreType) => (
              <View key={poreType} className="py-3">
                <Text variant="bodyStrong" color={getPoreTypeColor(poreType)}>
                  {t(`skin.poreTypes.${poreType}`)}
                </Text>
                <Text variant="caption" color="textSecondary">
                  {t(`report.explanations.${poreType}`)}
                </Text>
              </View>
            ))}
          </RowGroup>
        </Section>
      </Sheet>
    </>
  );
}
