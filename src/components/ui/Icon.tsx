import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorToken } from '@/constants/colors';
import { useColors } from '@/state/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Hidden from screen readers: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
