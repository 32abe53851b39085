import { Circle, G, Path, Rect } from 'react-native-svg';

import { RoundIllustration } from '@/components/ui';
import { useColors } from '@/state/theme';

const BOTTLE_PATH = 'M40 34h24q14 2 14 16v48a8 8 0 0 1-8 8H34a8 8 0 0 1-8-8V50q0-14 14-16Z';
const PRINT_PATH = 'M39 59h14M39 67h8m4 0h14M39 74h16m4 0h6M39 81h5m4 0h17M39 88h18';
const LENS_DOTS = [
  { cx: 80, cy: 68, r: 4, color: 'success' },
  { cx: 70, cy: 68, r: 2, color: 'accent' },
  { cx: 90, cy: 68, r: 2.4, color: 'accent' },
  { cx: 75, cy: 59, r: 2.6, color: 'success' },
  { cx: 85, cy: 59, r: 1.8, color: 'accent' },
  { cx: 75, cy: 77, r: 1.8, color: 'accent' },
  { cx: 85, cy: 77, r: 3, color: 'danger' },
] as const;

/** A bottle's label under a magnifying glass. */
export function LabelIllustration({ size }: { size: number }) {
  const colors = useColors();
  return (
    <RoundIllustration size={size}>
      <G stroke={colors.primary} strokeWidth={1.2} strokeLinecap="round" strokeLinejoin="round">
        <Path d={BOTTLE_PATH} fill={colors.accent} fillOpacity={0.35} />
        <Rect x={41} y={16} width={22} height={18} rx={3} fill={colors.surface} />
        <Rect x={33} y={51} width={38} height={45} rx={4} fill={colors.surface} stroke="none" />
        <Path d={PRINT_PATH} stroke={colors.accent} strokeWidth={2} />
        <Path d="M94 82l11 12" strokeWidth={5} />
        <Circle cx={80} cy={68} r={19} fill={colors.surface} strokeWidth={2.4} />
      </G>
      {LENS_DOTS.map(({ color, ...dot }, index) => (
        <Circle key={index} {...dot} fill={colors[color]} />
      ))}
    </RoundIllustration>
  );
}
