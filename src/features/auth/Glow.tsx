import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useColors } from '@/state/theme';

/** A soft accent-colored light, centered behind the content of its parent. */
export function Glow({ size }: { size: number }) {
  const { accent } = useColors();
  return (
    <View
      aria-hidden
      className="pointer-events-none items-center justify-center"
      style={StyleSheet.absoluteFill}
    >
      <View>
        <Svg width={size} height={size} viewBox="-1 -1 2 2">
          <Defs>
            <RadialGradient id="glow">
              <Stop offset={0} stopColor={accent} stopOpacity={0.24} />
              <Stop offset={0.55} stopColor={accent} stopOpacity={0.08} />
              <Stop offset={1} stopColor={accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle r={1} fill="url(#glow)" />
        </Svg>
      </View>
    </View>
  );
}
