import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { formatViewBox } from '@/components/face/paths';
import { useColors } from '@/state/theme';

import { OVAL_ASPECT_RATIO, OVAL_BOUNDS, RING_PROPS, SURROUND_PATH } from './ovalGeometry';

interface OvalFrameProps extends PropsWithChildren {
  height: number;
  /** SVG elements in face coordinates, drawn above `children` and clipped to the oval. */
  drawing?: ReactNode;
  /** SVG elements drawn above the ring. */
  ringOverlay?: ReactNode;
}

/** Shows centered `children` through an oval with a ring around it. */
export function OvalFrame({ height, drawing, ringOverlay, children }: OvalFrameProps) {
  const colors = useColors();
  const size = { width: height * OVAL_ASPECT_RATIO, height };
  return (
    <View aria-hidden className="self-center" style={size}>
      <View className="absolute inset-0.5 items-center justify-center overflow-hidden bg-surface">
        {children}
      </View>
      <Svg {...size} viewBox={formatViewBox(OVAL_BOUNDS)} style={StyleSheet.absoluteFill}>
        {drawing}
        {/* A drawn mask, because Android does not clip a camera surface to rounded corners. */}
        <Path d={SURROUND_PATH} fill={colors.background} fillRule="evenodd" />
        <Path {...RING_PROPS} stroke={colors.textPrimary} strokeOpacity={0.13} />
        {ringOverlay}
      </Svg>
    </View>
  );
}
