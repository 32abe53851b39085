import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useColors } from '@/state/theme';

/** Fills its parent with the primary gradient. The parent clips it with `overflow-hidden`. */
export function GradientFill() {
  const { gradientStart, gradientEnd } = useColors();
  return (
    <LinearGradient
      colors={[gradientStart, gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
