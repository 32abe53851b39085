import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/state/theme';

const DOT_COUNT = 40;
const ROTATION_TIMING = { duration: 2400, easing: Easing.linear };

const RING_DOTS = Array.from({ length: DOT_COUNT }, (_, index) => {
  const fraction = index / DOT_COUNT;
  const angle = 2 * Math.PI * fraction;
  return { cx: 47 * Math.sin(angle), cy: -47 * Math.cos(angle), r: 0.4 + 1.8 * fraction ** 2 };
});

/** A ring of dots that rotates around `children`, unless reduced motion is on. */
export function StippledSpinner({ children }: PropsWithChildren) {
  const { accent } = useColors();
  const degrees = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));

  useEffect(() => degrees.set(withRepeat(withTiming(360, ROTATION_TIMING), -1)), [degrees]);

  return (
    <View aria-hidden className="p-5">
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
          {RING_DOTS.map((dot, index) => (
            <Circle key={index} {...dot} fill={accent} />
          ))}
        </Svg>
      </Animated.View>
      {children}
    </View>
  );
}
