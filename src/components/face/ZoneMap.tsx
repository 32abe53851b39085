import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { GridCell, PoreShape, Zone, ZoneSummary } from '@/api/generated/api';
import { FadeIn } from '@/components/ui';
import { getPoreTypeColor, MAX_SCORE, type Metric } from '@/constants/skin';
import { useColors } from '@/state/theme';

import { FaceLines } from './FaceLines';
import { FACE_BOUNDS, formatViewBox, ZONE_PATHS, type Bounds } from './paths';
import { buildDotsPath, type Dot } from './stipple';

const MIN_DOT_RADIUS = 0.4;
const MAX_DOT_RADIUS = 2.2;
const ZONE_DELAY_MS = 120;
const UNFOCUSED_OPACITY = 0.25;

interface MappedZone
  extends Pick<ZoneSummary, 'zone' | 'poreType'>, Partial<Record<Metric, number | null>> {
  poreShape?: PoreShape | null;
  grid?: GridCell[];
}

interface ZoneMapProps {
  zones: readonly MappedZone[];
  /** Pores are drawn as dots in the pore type's color. Any other metric shades the zones. */
  metric?: Metric;
  bounds?: Bounds;
  /** Fades the other zones. */
  focusedZone?: Zone;
  strokeWidth?: number;
}

function toDot({ x, y, poreSize }: GridCell): Dot {
  const radius =
    MIN_DOT_RADIUS + (MAX_DOT_RADIUS - MIN_DOT_RADIUS) * ((poreSize ?? 0) / MAX_SCORE) ** 1.5;
  return { x, y, radius };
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
    dots: metric === 'poreSize' ? result.grid?.map(toDot) : undefined,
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
            fillOpacity={dots ? 0.13 : computeShadeOpacity(score ?? 0)}
            stroke={color}
            strokeOpacity={0.6}
            strokeWidth={0.6}
            strokeDasharray={score === null ? '2 2' : undefined}
          />
        ))}
      </Svg>
      {layers.map(
        ({ zone, poreShape, color, opacity, dots }, index) =>
          dots && (
            <FadeIn
              key={zone}
              offset={0}
              delayMs={index * ZONE_DELAY_MS}
              style={StyleSheet.absoluteFill}
            >
              <Svg {...svgProps}>
                <Path
                  d={buildDotsPath(dots, poreShape ?? 'round')}
                  opacity={opacity}
                  fill={color}
                />
              </Svg>
            </FadeIn>
          ),
      )}
    </View>
  );
}
