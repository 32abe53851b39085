import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { ColorToken } from '@/constants/colors';
import { motion } from '@/constants/layout';
import { useColors } from '@/state/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Omit it if text beside the bar gives the same value; screen readers then skip the bar. */
  accessibilityLabel?: string;
  color?: ColorToken;
  height?: number;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  color = 'primary',
  height = 6,
}: ProgressBarProps) {
  const backgroundColor = useColors()[color];
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  const animatedPercent = useSharedValue(0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  useEffect(() => {
    animatedPercent.set(withTiming(percent, { duration: motion.fillDurationMs }));
  }, [animatedPercent, percent]);

  return (
    <View
      role="progressbar"
      aria-hidden={accessibilityLabel === undefined}
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="overflow-hidden rounded-full bg-accent/20"
    >
      <Animated.View style={[{ height, borderRadius: height / 2, backgroundColor }, widthStyle]} />
    </View>
  );
}
