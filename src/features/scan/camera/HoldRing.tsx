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

import type { CaptureStage } from './useGuidedCapture';
import { RING_LENGTH, RING_PROPS } from '../ovalGeometry';
import { HOLD_DURATION_MS } from '../positioning/stateMachine';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The fraction that the ring fills up to in each stage. It closes only when the photo exists. */
const FILL_TARGETS: Record<CaptureStage, { fraction: number; duration: number }> = {
  guiding: { fraction: 0.5, duration: HOLD_DURATION_MS },
  capturing: { fraction: 0.92, duration: 1500 },
  captured: { fraction: 1, duration: 80 },
};

function FillingRing({ stage }: { stage: CaptureStage }) {
  const { success } = useColors();
  const dashOffset = useSharedValue(RING_LENGTH);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  useEffect(() => {
    const { fraction, duration } = FILL_TARGETS[stage];
    // The ring is a countdown, so it also runs with reduced motion.
    const timing = { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    dashOffset.set(withTiming(RING_LENGTH * (1 - fraction), timing));
  }, [dashOffset, stage]);

  return (
    <AnimatedPath
      {...RING_PROPS}
      stroke={success}
      strokeDasharray={RING_LENGTH}
      animatedProps={animatedProps}
    />
  );
}

interface HoldRingProps {
  /** The ring restarts when this changes. */
  holdStartedAtMs: number | undefined;
  stage: CaptureStage;
}

export function HoldRing({ holdStartedAtMs, stage }: HoldRingProps) {
  if (stage === 'guiding' && holdStartedAtMs === undefined) return null;
  return <FillingRing key={holdStartedAtMs} stage={stage} />;
}
