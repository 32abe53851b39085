import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Scan, ZoneResult } from '@/api/generated/api';
import { ZoneMap } from '@/components/face/ZoneMap';
import { Badge, Card, Icon, Text } from '@/components/ui';
import { getPoreTypeColor } from '@/constants/skin';

import { ZONE_LAYOUTS } from './mapLayout';
import { locatePores } from './poreLocation';
import { describePoreShape, describePoreType } from './zoneLabels';

const MIN_CLEAR_CONFIDENCE = 0.8;

function ShapeConfidence({ confidence }: { confidence: number }) {
  const { t } = useTranslation();
  const isClear = confidence >= MIN_CLEAR_CONFIDENCE;
  const color = isClear ? 'success' : 'textSecondary';
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={isClear ? 'checkmark-circle' : 'contrast-outline'} size={15} color={color} />
      <Text variant="caption" color={color} className="shrink">
        {t(isClear ? 'report.zone.clearReading' : 'report.zone.likelyReading')}
      </Text>
    </View>
  );
}

export function ZoneSummaryCard({ scan, result }: { scan: Scan; result: ZoneResult }) {
  const { t } = useTranslation();
  const { zone, poreType, poresPerCm2, noShapeReason, shapeConfidence } = result;
  return (
    <Card hasPadding={false} className="min-h-44 flex-row">
      <View className="w-[42%] overflow-hidden rounded-l-card bg-surfaceSheet">
        <ZoneMap zones={scan.zones} focusedZone={zone} bounds={ZONE_LAYOUTS[zone].closeUpBounds} />
      </View>
      <View className="flex-1 items-start justify-center gap-1.5 py-4 pl-4 pr-3">
        <Badge label={describePoreType(result)} color={getPoreTypeColor(poreType)} />
        <Text role="heading" variant="heading">
          {noShapeReason ? t('report.noShape') : describePoreShape(result)}
        </Text>
        {noShapeReason && (
          <Text variant="caption" color="textSecondary">
            {describePoreShape(result)}.
          </Text>
        )}
        {poresPerCm2 !== null && !scan.hasLimitedDetail && (
          <Text variant="caption" color="textSecondary">
            {t('report.zone.density', {
              density: Math.round(poresPerCm2),
              location: t(`report.zone.locations.${locatePores(result)}`),
            })}
          </Text>
        )}
        {shapeConfidence !== null && <ShapeConfidence confidence={shapeConfidence} />}
      </View>
    </Card>
  );
}
