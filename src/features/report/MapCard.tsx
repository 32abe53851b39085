import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Zone, ZoneResult } from '@/api/generated/api';
import { PoreTypeLegend } from '@/components/face/PoreTypeLegend';
import { computeShadeOpacity } from '@/components/face/ZoneMap';
import { Card, Footnote, Text } from '@/components/ui';
import { applyOpacity } from '@/constants/colors';
import { MAX_SCORE, type Metric } from '@/constants/skin';
import { MetricChips } from '@/features/progress/MetricChips';
import { useColors } from '@/state/theme';

import { AnnotatedZoneMap } from './AnnotatedZoneMap';

function ShadeLegend({ metric }: { metric: Metric }) {
  const { t } = useTranslation();
  const color = useColors()[metric];
  const getShade = (score: number) => applyOpacity(color, computeShadeOpacity(score));
  return (
    <View className="flex-row items-center justify-center gap-2">
      <Text variant="footnote" color="textSecondary">
        {t('report.map.less')}
      </Text>
      <LinearGradient
        colors={[getShade(0), getShade(MAX_SCORE)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={{ width: 120, height: 8, borderRadius: 4 }}
      />
      <Text variant="footnote" color="textSecondary">
        {t('report.map.more')}
      </Text>
    </View>
  );
}

interface MapCardProps {
  zones: readonly ZoneResult[];
  onZonePress: (zone: Zone) => void;
}

/** The zone map, and the chips that choose its metric. */
export function MapCard({ zones, onZonePress }: MapCardProps) {
  const { t } = useTranslation();
  const [metric, setMetric] = useState<Metric>('poreSize');
  return (
    <View className="gap-2">
      <Card className="gap-2">
        <AnnotatedZoneMap zones={zones} metric={metric} onZonePress={onZonePress} />
        {metric === 'poreSize' ? <PoreTypeLegend zones={zones} /> : <ShadeLegend metric={metric} />}
        <Footnote text={t('report.map.hint')} />
      </Card>
      <MetricChips value={metric} onChange={setMetric} />
    </View>
  );
}
