import type { Ref } from 'react';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { CONTAINER_SHAPES } from '@/components/product/containerShapes';

import type { SampleProduct } from './sampleProducts';

export const PICTURE_SIZE = { width: 480, height: 600 };

export function SamplePicture({ product, ref }: { product: SampleProduct; ref: Ref<Svg> }) {
  const { colors, shape } = product;
  const { cap, body, label } = CONTAINER_SHAPES[shape];
  const labelCenterY = label.y + label.height / 2;

  return (
    <Svg ref={ref} {...PICTURE_SIZE} viewBox="8 -2 84 105">
      <Defs>
        <LinearGradient id="shading" x1={0} y1={0} x2={1} y2={0}>
          <Stop offset={0} stopColor="#000" stopOpacity={0.1} />
          <Stop offset={0.2} stopColor="#FFF" stopOpacity={0.4} />
          <Stop offset={0.45} stopColor="#FFF" stopOpacity={0} />
          <Stop offset={0.5} stopColor="#000" stopOpacity={0} />
          <Stop offset={1} stopColor="#000" stopOpacity={0.25} />
        </LinearGradient>
      </Defs>
      <Rect y={-2} width={100} height={105} fill={colors.backdrop} />
      <Circle cx={44} cy={44} r={31} fill="#FFF" opacity={0.35} />
      <Rect y={78} width={100} height={25} fill="#FFF" opacity={0.45} />
      <Ellipse cx={55} cy={87.5} rx={label.width - 1} ry={2.6} fill="#3C2D19" opacity={0.14} />
      <Path d={body} fill={colors.body} />
      <Path d={cap} fill={colors.cap} />
      <Rect {...label} rx={1.5} fill="#FBF8F2" />
      <G fill={colors.body}>
        <Circle cx={50} cy={labelCenterY - 3.5} r={2.4} />
        <Rect x={43.5} y={labelCenterY + 1.5} width={13} height={1.1} rx={0.5} />
        <Rect x={46} y={labelCenterY + 4.2} width={8} height={0.8} rx={0.4} opacity={0.6} />
      </G>
      <Path d={body} fill="url(#shading)" />
      <Path d={cap} fill="url(#shading)" />
    </Svg>
  );
}
