/** Draws what spoiled a photo, in face coordinates, for use inside `OvalFrame`. */
import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { FaceLines } from '@/components/face/FaceLines';
import { palettes } from '@/constants/colors';
import { useColors } from '@/state/theme';

import { OVAL_BOUNDS } from '../ovalGeometry';

const SHADOW_OPACITY = 0.55;
const GRAIN_COUNT = 520;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Zero-length strokes on a jittered sunflower spiral, which round caps draw as dots. */
const GRAIN_PATH = Array.from({ length: GRAIN_COUNT }, (_, index) => {
  const radius = 5.6 * Math.sqrt(index) + 3 * Math.sin(index ** 2);
  const angle = index * GOLDEN_ANGLE;
  return `M${(radius * Math.cos(angle)).toFixed(1)},${(radius * Math.sin(angle)).toFixed(1)}h0.1`;
}).join('');

const RAY_ANGLES = [-112, -84, -56, -28, 0, 28, 56, 84, 112];
const MASK_PATH =
  'M-62,8 C-36,4 -16,-10 0,-10 C16,-10 36,4 62,8 C64,40 54,66 36,82 C24,93 12,98 0,98 C-12,98 -24,93 -36,82 C-54,66 -64,40 -62,8 Z';
const MASK_DETAILS_PATH =
  'M-62,8 L-74,-22 M62,8 L74,-22 M-40,28 Q0,38 40,28 M-36,46 Q0,57 36,46 M-26,65 Q0,74 26,65';

interface TintProps {
  color: string;
  leftOpacity: number;
  rightOpacity: number;
}

function Tint({ color, leftOpacity, rightOpacity }: TintProps) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0.35} stopColor={color} stopOpacity={leftOpacity} />
          <Stop offset={0.9} stopColor={color} stopOpacity={rightOpacity} />
        </LinearGradient>
      </Defs>
      <Rect {...OVAL_BOUNDS} fill={`url(#${gradientId})`} />
    </>
  );
}

export function FullShadow() {
  const { scrim } = useColors();
  return <Tint color={scrim} leftOpacity={SHADOW_OPACITY} rightOpacity={SHADOW_OPACITY} />;
}

export function HalfShadow() {
  return <Tint color={useColors().scrim} leftOpacity={0} rightOpacity={SHADOW_OPACITY} />;
}

export function ColorCast() {
  const { redness, poreSize } = useColors();
  return (
    <>
      <Tint color={poreSize} leftOpacity={0.45} rightOpacity={0} />
      <Tint color={redness} leftOpacity={0.1} rightOpacity={0.7} />
    </>
  );
}

/** A silhouette, which is dark on light in both color schemes. */
export function Backlight() {
  const { background, accent, gradientEnd } = palettes.light;
  return (
    <>
      <Rect {...OVAL_BOUNDS} fill={background} />
      <Circle r={78} fill={accent} opacity={0.25} />
      <G stroke={accent} strokeWidth={4} strokeLinecap="round">
        {RAY_ANGLES.map((angle) => (
          <Path key={angle} d="M0,-86 v-26" transform={`rotate(${angle})`} />
        ))}
      </G>
      <G transform="translate(0 22) scale(0.74)">
        <FaceLines stroke={accent} fill={gradientEnd} strokeWidth={1.4} />
      </G>
    </>
  );
}

export function Haze() {
  const { surface, accent } = useColors();
  return (
    <>
      <Tint color={surface} leftOpacity={0.45} rightOpacity={0.9} />
      <G fill={accent} fillOpacity={0.2}>
        <Circle cx={52} cy={-72} r={66} />
        <Circle cx={52} cy={-72} r={38} />
        <Circle cx={-8} cy={6} r={24} />
        <Circle cx={-42} cy={52} r={13} />
      </G>
    </>
  );
}

export function Grain() {
  const { primary } = useColors();
  return (
    <Path d={GRAIN_PATH} stroke={primary} strokeWidth={2.4} strokeLinecap="round" opacity={0.5} />
  );
}

export function FaceMask() {
  const { primary, surfaceMuted } = useColors();
  return (
    <G stroke={primary} strokeWidth={1.4} strokeLinecap="round" strokeLinejoin="round">
      <Path d={MASK_PATH} fill={surfaceMuted} />
      <Path d={MASK_DETAILS_PATH} fill="none" />
    </G>
  );
}
