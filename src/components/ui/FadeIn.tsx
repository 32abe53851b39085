import { useEffect, type PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/constants/layout';

interface FadeInProps extends PropsWithChildren {
  delayMs?: number;
  /** The distance from which the content rises. */
  offset?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades content in once. Reanimated skips the animation if reduced motion is on. */
export function FadeIn({ delayMs = 0, offset = motion.enterOffset, style, children }: FadeInProps) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offset }],
  }));

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: motion.enterDurationMs })));
  }, [delayMs, progress]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
