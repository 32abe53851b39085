import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { Band } from '@/api/generated/api';
import { BANDS } from '@/constants/bands';
import type { Metric } from '@/constants/skin';

const SKIN_COLOR = '#D2A583';
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

interface Drawing {
  color: string;
  /** At the center of a dot. It fades to 0 at the edge. */
  opacity: number;
  /** How far from the center the dots reach. The patch is 64 units wide. */
  spread: number;
  /** For each band. */
  dotCounts: number[];
  radii: number[];
}

const DRAWINGS: Record<Metric, Drawing> = {
  poreSize: {
    color: '#7C4F33',
    opacity: 0.75,
    spread: 30,
    dotCounts: [50, 70, 80, 84],
    radii: [0.6, 1, 1.5, 2.1],
  },
  oil: {
    color: '#FFFFFF',
    opacity: 0.4,
    spread: 17,
    dotCounts: [1, 4, 10, 24],
    radii: [8, 13, 14, 14],
  },
  redness: {
    color: '#C8443F',
    opacity: 0.24,
    spread: 16,
    dotCounts: [1, 4, 9, 20],
    radii: [13, 16, 17, 17],
  },
  darkSpots: {
    color: '#66401F',
    opacity: 0.85,
    spread: 27,
    dotCounts: [1, 4, 9, 17],
    radii: [2, 3, 4, 4.8],
  },
  breakouts: {
    color: '#C03530',
    opacity: 0.95,
    spread: 25,
    dotCounts: [1, 2, 5, 10],
    radii: [1.5, 4, 5, 6],
  },
  blackheads: {
    color: '#1F150F',
    opacity: 1,
    spread: 28,
    dotCounts: [1, 7, 18, 38],
    radii: [0.9, 1.2, 1.4, 1.6],
  },
};

/** Spreads the dots on a sunflower spiral, in three sizes, so that they look scattered. */
function listDots({ spread, dotCounts, radii }: Drawing, band: Band) {
  const count = dotCounts[BANDS.indexOf(band)] ?? 0;
  const radius = radii[BANDS.indexOf(band)] ?? 0;
  return Array.from({ length: count }, (_, index) => {
    const distance = spread * Math.sqrt((index + 0.5) / (count + 1));
    return {
      x: distance * Math.cos(index * GOLDEN_ANGLE),
      y: distance * Math.sin(index * GOLDEN_ANGLE),
      radius: radius * (1 - 0.16 * (index % 3)),
    };
  });
}

/** A drawn patch of skin on which `metric` is in `band`. */
export function BandExample({ metric, band }: { metric: Metric; band: Band }) {
  const drawing = DRAWINGS[metric];
  const gradientId = `example-${metric}-${band}`;
  return (
    <View aria-hidden className="aspect-square w-full">
      <Svg width="100%" height="100%" viewBox="-32 -32 64 64">
        <Rect x={-32} y={-32} width={64} height={64} rx={14} fill={SKIN_COLOR} />
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.15} stopColor={drawing.color} stopOpacity={drawing.opacity} />
            <Stop offset={1} stopColor={drawing.color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {listDots(drawing, band).map(({ x, y, radius }, index) => (
          <Circle key={index} cx={x} cy={y} r={radius} fill={`url(#${gradientId})`} />
        ))}
      </Svg>
    </View>
  );
}
