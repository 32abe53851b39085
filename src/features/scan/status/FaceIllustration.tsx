import type { ComponentType } from 'react';
import { View } from 'react-native';
import { G } from 'react-native-svg';

import { FaceLines } from '@/components/face/FaceLines';
import { IconTile, type IconName } from '@/components/ui';
import { useColors } from '@/state/theme';

import { OvalFrame } from '../OvalFrame';

export interface Illustration {
  icon: IconName;
  /** One SVG transform for each face that is drawn. */
  faceTransforms?: readonly string[];
  faceOpacity?: number;
  /** SVG elements that are drawn above the faces. */
  Fault?: ComponentType;
}

/** Draws the line face as it appeared in the photo, with an icon on the ring. */
export function FaceIllustration({
  height,
  icon,
  faceTransforms = ['scale(1)'],
  faceOpacity = 1,
  Fault,
}: Illustration & { height: number }) {
  const { primary } = useColors();
  const drawing = (
    <>
      {faceTransforms.map((transform) => (
        <G key={transform} transform={transform} opacity={faceOpacity}>
          <FaceLines stroke={primary} strokeWidth={1.4} />
        </G>
      ))}
      {Fault && <Fault />}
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
