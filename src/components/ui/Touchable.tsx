import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { motion } from '@/constants/layout';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

const PRESSED_STYLE: ViewStyle = { opacity: 0.85, transform: [{ scale: motion.pressedScale }] };

/** The base of every control: a button that shows that it is pressed. */
export function Touchable({ style, ...props }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Pressable
      role="button"
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && PRESSED_STYLE]}
      {...props}
    />
  );
}
