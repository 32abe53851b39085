import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ZoneResult } from '@/api/generated/api';
import { PoreGlyph } from '@/components/face/PoreGlyph';
import { Badge, Card, Icon, Text } from '@/components/ui';
import { getPoreTypeColor, METRICS } from '@/constants/skin';
import { useFontScale } from '@/hooks/useFontScale';

import { ScoreBar } from './ScoreBar';
import { describePoreShape, describePoreType } from './zoneLabels';

/** Fits the longest metric name and its score at a font scale of 1. */
const MIN_SCORE_WIDTH = 104;

export function ZoneCard({ result, onPress }: { result: ZoneResult; onPress: () => void }) {
  const { t } = useTranslation();
  const minWidth = MIN_SCORE_WIDTH * useFontScale();
  return (
    <Card onPress={onPress} className="gap-1" testID="zone-card">
      <View className="flex-row items-center gap-2">
        <Text variant="bodyStrong" className="grow">
          {t(`skin.zones.${result.zone}`)}
        </Text>
        <Badge label={describePoreType(result)} color={getPoreTypeColor(result.poreType)} />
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
      {!result.hiddenReason && (
        <View className="mt-2 flex-row flex-wrap gap-x-5 gap-y-3">
          {METRICS.map((metric) => (
            <View key={metric} className="grow basis-2/5" style={{ minWidth }}>
              <ScoreBar metric={metric} score={result[metric]} isCompact />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
