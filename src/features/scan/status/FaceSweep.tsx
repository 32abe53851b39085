import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { FACE_BOUNDS } from '@/components/face/paths';
import { StippledFace } from '@/components/face/StippledFace';
import { applyOpacity } from '@/constants/colors';
import { useColors } from '@/state/theme';

import { OvalFrame } from '../OvalFrame';
import { OVAL_BOUNDS } from '../ovalGeometry';

const BAND_HEIGHT = 72;
const SWEEP_TIMING = { duration: 3200, easing: Easing.linear };

/** The line face under a moving band, which rests in the middle if reduced motion is on. */
export function FaceSweep({ height }: { height: number }) {
  const { accent } = useColors();
  const angle = useSharedValue(0);
  const bandStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.sin(angle.get()) * height * 0.4 }],
  }));
  const transparent = applyOpacity(accent, 0);

  useEffect(() => angle.set(withRepeat(withTiming(2 * Math.PI, SWEEP_TIMING), -1)), [angle]);

  return (
    <OvalFrame height={height}>
      <StippledFace height={(height * FACE_BOUNDS.height) / OVAL_BOUNDS.height} />
      <Animated.View style={[{ position: 'absolute', width: '100%' }, bandStyle]}>
        <LinearGradient
          colors={[transparent, applyOpacity(accent, 0.3), transparent]}
          style={{ height: BAND_HEIGHT, justifyContent: 'center' }}
        >
          <View className="h-0.5 bg-accent" />
        </LinearGradient>
      </Animated.View>
    </OvalFrame>
  );
}
