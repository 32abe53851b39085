import { clsx } from 'clsx';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Zone, ZoneResult } from '@/api/generated/api';
import { formatViewBox, type Bounds } from '@/components/face/paths';
import { ZoneMap } from '@/components/face/ZoneMap';
import { Text, Touchable } from '@/components/ui';
import { getPoreTypeColor, type Metric } from '@/constants/skin';
import { MAX_DRAWING_FONT_SCALE } from '@/constants/typography';
import { formatScore } from '@/i18n/format';
import { useColors } from '@/state/theme';

import { ANNOTATED_BOUNDS, ZONE_LAYOUTS } from './mapLayout';

/** From the top of a callout to the center of its score. */
const CALLOUT_SCORE_OFFSET = 32;

const LEADERS_PATH = Object.values(ZONE_LAYOUTS)
  .map(({ leaderPath }) => leaderPath)
  .join(' ');

function toPercentages({ x, y, width, height }: Bounds) {
  return {
    left: `${((x - ANNOTATED_BOUNDS.x) / ANNOTATED_BOUNDS.width) * 100}%`,
    top: `${((y - ANNOTATED_BOUNDS.y) / ANNOTATED_BOUNDS.height) * 100}%`,
    width: `${(width / ANNOTATED_BOUNDS.width) * 100}%`,
    height: `${(height / ANNOTATED_BOUNDS.height) * 100}%`,
  } as const;
}

interface CalloutProps {
  result: ZoneResult;
  metric: Metric;
  onPress: () => void;
}

function Callout({ result, metric, onPress }: CalloutProps) {
  const { t } = useTranslation();
  const { calloutSide, calloutY } = ZONE_LAYOUTS[result.zone];
  const { top } = toPercentages({ ...ANNOTATED_BOUNDS, y: calloutY });
  return (
    <Touchable
      aria-label={t('report.map.zoneScore', {
        zone: t(`skin.zones.${result.zone}`),
        metric: t(`skin.metrics.${metric}`),
        score: result[metric] ?? t('report.hidden'),
      })}
      onPress={onPress}
      className={clsx('absolute min-w-11', calloutSide === 'left' ? 'left-0' : 'right-0 items-end')}
      style={{ top, marginTop: -CALLOUT_SCORE_OFFSET }}
    >
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_DRAWING_FONT_SCALE}>
        {t(`report.map.labels.${result.zone}`)}
      </Text>
      <Text
        variant="heading"
        color={metric === 'poreSize' ? getPoreTypeColor(result.poreType) : 'textPrimary'}
        maxFontSizeMultiplier={MAX_DRAWING_FONT_SCALE}
      >
        {formatScore(result[metric])}
      </Text>
    </Touchable>
  );
}

interface AnnotatedZoneMapProps {
  zones: readonly ZoneResult[];
  metric: Metric;
  onZonePress: (zone: Zone) => void;
}

export function AnnotatedZoneMap({ zones, metric, onZonePress }: AnnotatedZoneMapProps) {
  const { textMuted } = useColors();
  return (
    <View
      className="max-w-full flex-1 self-center"
      style={{ aspectRatio: ANNOTATED_BOUNDS.width / ANNOTATED_BOUNDS.height }}
    >
      <ZoneMap zones={zones} metric={metric} bounds={ANNOTATED_BOUNDS} />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={formatViewBox(ANNOTATED_BOUNDS)}>
          <Path d={LEADERS_PATH} fill="none" stroke={textMuted} strokeWidth={0.45} />
        </Svg>
      </View>
      {zones.map((result) => (
        <Fragment key={result.zone}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => onZonePress(result.zone)}
            className="absolute"
            style={toPercentages(ZONE_LAYOUTS[result.zone].touchBounds)}
          />
          <Callout result={result} metric={metric} onPress={() => onZonePress(result.zone)} />
        </Fragment>
      ))}
    </View>
  );
}
