import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ZoneResult } from '@/api/generated/api';
import { PoreGlyph } from '@/components/face/PoreGlyph';
import { Badge, Banner, Card, Icon, Text } from '@/components/ui';
import { METRICS } from '@/constants/skin';
import { useFontScale } from '@/hooks/useFontScale';

import { describePoreShape, describePoreType, getBadgeColor } from '../zoneLabels';
import { CompactScoreBar } from './ScoreBar';

/** Fits the longest metric name and its score at a font scale of 1. */
const MIN_SCORE_WIDTH = 88;

export function ProductTypeList({ result }: { result: ZoneResult }) {
  if (result.productTypes.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {result.productTypes.map((productType) => (
        <Badge key={productType} label={productType} />
      ))}
    </View>
  );
}

interface ZoneCardProps {
  result: ZoneResult;
  showsCaution: boolean;
  onPress: () => void;
}

export function ZoneCard({ result, showsCaution, onPress }: ZoneCardProps) {
  const { t } = useTranslation();
  const minWidth = MIN_SCORE_WIDTH * useFontScale();
  return (
    <Card onPress={onPress} className="gap-3" testID="zone-card">
      <View className="gap-1">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="bodyStrong">{t(`skin.zones.${result.zone}`)}</Text>
            <Badge label={describePoreType(result)} color={getBadgeColor(result)} />
          </View>
          <Icon name="chevron-forward" size={16} color="textMuted" />
        </View>
        <View className="flex-row items-center gap-1.5">
          {result.hiddenReason ? (
            <Icon name="eye-off-outline" size={14} color="textSecondary" />
          ) : (
            <PoreGlyph poreShape={result.poreShape} poreType={result.poreType} />
          )}
          <Text variant="caption" color="textSecondary" className="flex-1">
            {describePoreShape(result)}
          </Text>
        </View>
      </View>
      {!result.hiddenReason && (
        <View className="flex-row flex-wrap gap-x-4 gap-y-2.5 border-b border-textPrimary/8 pb-3">
          {METRICS.map((metric) => (
            <View key={metric} className="grow basis-1/4" style={{ minWidth }}>
              <CompactScoreBar metric={metric} score={result[metric]} />
            </View>
          ))}
        </View>
      )}
      <Text variant="caption" color="textSecondary">
        {result.guidance}
      </Text>
      <ProductTypeList result={result} />
      {showsCaution && result.caution !== null && (
        <Banner tone="warning" message={result.caution} />
      )}
    </Card>
  );
}
