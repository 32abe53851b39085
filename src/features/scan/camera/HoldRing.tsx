import { useEffect } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { useColors } from '@/state/theme';

import { RING_LENGTH, RING_PROPS } from '../ovalGeometry';
import { HOLD_DURATION_MS } from '../positioning/stateMachine';

const AnimatedPath = Animated.createAnimatedComponent(Path);

// The ring is a countdown, so it also runs with reduced motion.
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

function FillingRing({ color }: { color: string }) {
  const dashOffset = useSharedValue(RING_LENGTH);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  useEffect(() => dashOffset.set(withTiming(0, FILL_TIMING)), [dashOffset]);

  return (
    <AnimatedPath
      {...RING_PROPS}
      stroke={color}
      strokeDasharray={RING_LENGTH}
      animatedProps={animatedProps}
    />
  );
}

interface HoldRingProps {
  /** The ring restarts when this changes, and is empty while it is undefined. */
  holdStartedAtMs: number | undefined;
  isComplete: boolean;
}

export function HoldRing({ holdStartedAtMs, isComplete }: HoldRingProps) {
  const { success } = useColors();
  return (
    <>
      {holdStartedAtMs !== undefined && <FillingRing key={holdStartedAtMs} color={success} />}
      {isComplete && <Path {...RING_PROPS} stroke={success} />}
    </>
  );
}
