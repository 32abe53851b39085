import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { GridCell, PoreShape, Zone, ZoneSummary } from '@/api/generated/api';
import { FadeIn } from '@/components/ui';
import { getPoreTypeColor, MAX_SCORE, type Metric } from '@/constants/skin';
import { useColors } from '@/state/theme';

import { FaceLines } from './FaceLines';
import { FACE_BOUNDS, formatViewBox, ZONE_PATHS, type Bounds } from './paths';
import { buildDotsPath, type Dot } from './stipple';

const MIN_DOT_RADIUS = 0.25;
const MAX_DOT_RADIUS = 2.4;
/** Lightens a zone's shade under dots. */
const DOTTED_SHADE_FACTOR = 0.26;
const ZONE_DELAY_MS = 120;
const UNFOCUSED_OPACITY = 0.25;

interface MappedZone
  extends Pick<ZoneSummary, 'zone' | 'poreType'>, Partial<Record<Metric, number | null>> {
  poreShape?: PoreShape | null;
  grid?: GridCell[];
}

interface ZoneMapProps {
  zones: readonly MappedZone[];
  /** Drawn as a dot for each grid cell. A zone whose grid lacks it is shaded instead. */
  metric?: Metric;
  bounds?: Bounds;
  /** Fades the other zones. */
  focusedZone?: Zone;
  strokeWidth?: number;
}

export function computeDotRadius(score: number): number {
  return MIN_DOT_RADIUS + ((MAX_DOT_RADIUS - MIN_DOT_RADIUS) * score) / MAX_SCORE;
}

function listDots(grid: readonly GridCell[], metric: Metric): Dot[] {
  return grid.flatMap(({ x, y, [metric]: score }) =>
    score === null ? [] : { x, y, radius: computeDotRadius(score) },
  );
}

export function computeShadeOpacity(score: number): number {
  return 0.08 + (0.82 * score) / MAX_SCORE;
}

/** Fills its parent. Screen readers skip it, so the values must also stand beside it as text. */
export function ZoneMap({
  zones,
  metric = 'poreSize',
  bounds = FACE_BOUNDS,
  focusedZone,
  strokeWidth,
}: ZoneMapProps) {
  const colors = useColors();
  const svgProps = { width: '100%', height: '100%', viewBox: formatViewBox(bounds) };
  const layers = zones.map((result) => ({
    ...result,
    score: result[metric] ?? null,
    color: colors[metric === 'poreSize' ? getPoreTypeColor(result.poreType) : metric],
    opacity: focusedZone && focusedZone !== result.zone ? UNFOCUSED_OPACITY : 1,
    dots: listDots(result.grid ?? [], metric),
    dotShape: (metric === 'poreSize' && result.poreShape) || 'round',
  }));

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg {...svgProps}>
        <FaceLines stroke={colors.primary} fill={colors.background} strokeWidth={strokeWidth} />
        {layers.map(({ zone, score, color, opacity, dots }) => (
          <Path
            key={zone}
            d={ZONE_PATHS[zone]}
            opacity={opacity}
            fill={score === null ? 'none' : color}
            fillOpacity={
              computeShadeOpacity(score ?? 0) * (dots.length > 0 ? DOTTED_SHADE_FACTOR : 1)
            }
            stroke={color}
            strokeOpacity={0.6}
            strokeWidth={0.6}
            strokeDasharray={score === null ? '2 2' : undefined}
          />
        ))}
      </Svg>
      {layers.map(
        ({ zone, dotShape, color, opacity, dots }, index) =>
          dots.length > 0 && (
            <FadeIn
              key={zone}
              offset={0}
              delayMs={index * ZONE_DELAY_MS}
              style={StyleSheet.absoluteFill}
            >
              <Svg {...svgProps}>
                <Path d={buildDotsPath(dots, dotShape)} opacity={opacity} fill={color} />
              </Svg>
            </FadeIn>
          ),
      )}
    </View>
  );
}
