import { View } from 'react-native';

import { applyOpacity, TINT_OPACITY, type ColorToken } from '@/constants/colors';
import { useColors } from '@/state/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color?: ColorToken;
  icon?: IconName;
}

export function Badge({ label, color = 'textSecondary', icon }: BadgeProps) {
  return (
    <View
      className="shrink flex-row items-center gap-1 rounded-card px-2.5 py-1"
      style={{ backgroundColor: applyOpacity(useColors()[color], TINT_OPACITY) }}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="footnoteStrong" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
