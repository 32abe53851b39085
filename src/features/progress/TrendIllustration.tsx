import { Circle, G, Path, Polyline, Rect } from 'react-native-svg';

import { RoundIllustration } from '@/components/ui';
import { useColors } from '@/state/theme';

const RULES_PATH = 'M27 46h66M27 61h66M27 76h66';
const POINTS = [
  { cx: 31, cy: 44 },
  { cx: 46, cy: 58 },
  { cx: 60, cy: 53 },
  { cx: 74, cy: 68 },
  { cx: 89, cy: 74 },
];

/** A line chart on a card. It shows no measurement. */
export function TrendIllustration({ size }: { size: number }) {
  const colors = useColors();
  return (
    <RoundIllustration size={size}>
      <G strokeLinecap="round" strokeLinejoin="round" fill={colors.surface}>
        <Rect x={19} y={31} width={82} height={58} rx={8} stroke={colors.primary} />
        <Path d={RULES_PATH} stroke={colors.accent} strokeWidth={1.2} strokeDasharray="0.1 4" />
        <G stroke={colors.poreSize} strokeWidth={2}>
          <Polyline points={POINTS.map(({ cx, cy }) => `${cx},${cy}`).join(' ')} fill="none" />
          {POINTS.map((point) => (
            <Circle key={point.cx} {...point} r={3} />
          ))}
        </G>
      </G>
    </RoundIllustration>
  );
}
