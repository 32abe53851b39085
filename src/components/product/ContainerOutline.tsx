import { Circle, G, Path, Rect } from 'react-native-svg';

import type { ColorToken } from '@/constants/colors';
import { useColors } from '@/state/theme';

import { CONTAINER_SHAPES, type ContainerShape } from './containerShapes';

const LABEL_DOTS = [
  { offset: -5, radius: 1.1 },
  { offset: 0, radius: 1.9 },
  { offset: 5, radius: 1.1 },
];

interface ContainerOutlineProps {
  shape: ContainerShape;
  tint?: ColorToken;
  offsetX?: number;
}

/** A line drawing of a product, for use inside an `Svg`. */
export function ContainerOutline({ shape, tint = 'accent', offsetX = 0 }: ContainerOutlineProps) {
  const colors = useColors();
  const { cap, body, label } = CONTAINER_SHAPES[shape];
  return (
    <G transform={`translate(${offsetX} 0)`}>
      <G stroke={colors.primary} strokeWidth={1} strokeLinejoin="round">
        <Path d={body} fill={colors[tint]} fillOpacity={0.25} />
        <Path d={cap} fill={colors.surface} />
      </G>
      <Rect {...label} rx={3} fill={colors.surface} />
      {LABEL_DOTS.map(({ offset, radius }) => (
        <Circle
          key={offset}
          cx={label.x + label.width / 2 + offset}
          cy={label.y + label.height / 2}
          r={radius}
          fill={colors[tint]}
        />
      ))}
    </G>
  );
}
