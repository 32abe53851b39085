import { View } from 'react-native';
import { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

import { FaceLines } from '@/components/face/FaceLines';
import { IconTile, type IconName } from '@/components/ui';
import { useColors } from '@/state/theme';

import { OvalFrame } from '../OvalFrame';
import { OVAL_BOUNDS } from '../ovalGeometry';

export interface Illustration {
  icon: IconName;
  /** One SVG transform for each face that is drawn. */
  faceTransforms?: readonly string[];
  faceOpacity?: number;
  shadow?: 'full' | 'half';
}

const SHADOW_OPACITY = 0.55;

function Shadow({ extent }: { extent: Illustration['shadow'] }) {
  const { scrim } = useColors();
  return (
    <>
      <Defs>
        <LinearGradient id="shadow">
          <Stop
            offset={0.35}
            stopColor={scrim}
            stopOpacity={extent === 'full' ? SHADOW_OPACITY : 0}
          />
          <Stop offset={0.9} stopColor={scrim} stopOpacity={SHADOW_OPACITY} />
        </LinearGradient>
      </Defs>
      <Rect {...OVAL_BOUNDS} fill="url(#shadow)" />
    </>
  );
}

/** Draws the line face as it appeared in the photo, with an icon on the ring. */
export function FaceIllustration({
  height,
  icon,
  faceTransforms = ['scale(1)'],
  faceOpacity = 1,
  shadow,
}: Illustration & { height: number }) {
  const { primary } = useColors();
  const drawing = (
    <>
      {faceTransforms.map((transform) => (
        <G key={transform} transform={transform} opacity={faceOpacity}>
          <FaceLines stroke={primary} strokeWidth={1.4} />
        </G>
      ))}
      {shadow && <Shadow extent={shadow} />}
    </>
  );
  return (
    <View className="self-center">
      <OvalFrame height={height} drawing={drawing} />
      <View className="absolute -right-2 bottom-0 rounded-card bg-background p-1">
        <IconTile icon={icon} size={24 + height * 0.1} hasGradient />
      </View>
    </View>
  );
}
