import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/state/theme';

/** A tinted disc behind `children`, which are SVG elements in a 120 by 120 view box. */
export function RoundIllustration({ size, children }: PropsWithChildren<{ size: number }>) {
  const { accent } = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Circle cx={60} cy={60} r={58} fill={accent} fillOpacity={0.14} />
        {children}
      </Svg>
    </View>
  );
}
