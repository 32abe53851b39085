import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Scan, ZoneResult } from '@/api/generated/api';
import { Badge, Text } from '@/components/ui';

import { describePoreShape, describePoreType, getBadgeColor } from '../zoneLabels';
import { locatePores } from './poreLocation';

const UNCOUNTABLE_REASONS: ZoneResult['noShapeReason'][] = ['too_few_pores', 'motion_blur'];

function ReadingBadge({ isClear }: { isClear: boolean }) {
  const { t } = useTranslation();
  return isClear ? (
    <Badge label={t('report.zone.clearReading')} icon="checkmark-circle" color="success" />
  ) : (
    <Badge label={t('report.zone.likelyReading')} icon="contrast-outline" />
  );
}

export function PoreSummary({ scan, result }: { scan: Scan; result: ZoneResult }) {
  const { t } = useTranslation();
  const { poreShape, poresPerCm2, noShapeReason, isShapeClear } = result;
  // The score also measures pores that are too soft to count, so a count of 0 would contradict it.
  const density = Math.round(poresPerCm2 ?? 0);
  const isCountReliable =
    density > 0 && !scan.hasLimitedDetail && !UNCOUNTABLE_REASONS.includes(noShapeReason);
  const noShapeTitle = t(
    noShapeReason === 'fine_pores' ? 'report.finePoresTitle' : 'report.noShape',
  );
  return (
    <View className="gap-1">
      <View className="mb-1 flex-row flex-wrap gap-1.5">
        <Badge label={describePoreType(result)} color={getBadgeColor(result)} />
        {poreShape && <ReadingBadge isClear={isShapeClear} />}
      </View>
      <Text role="heading" variant="heading">
        {noShapeReason ? noShapeTitle : describePoreShape(result)}
      </Text>
      {noShapeReason && (
        <Text variant="caption" color="textSecondary">
          {describePoreShape(result)}.
        </Text>
      )}
      {isCountReliable && (
        <Text variant="caption" color="textSecondary">
          {t('report.zone.density', {
            density,
            location: t(`report.zone.locations.${locatePores(result)}`),
          })}
        </Text>
      )}
    </View>
  );
}
