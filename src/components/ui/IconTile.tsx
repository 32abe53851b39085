import { View } from 'react-native';

import { applyOpacity, TINT_OPACITY, type ColorToken } from '@/constants/colors';
import { useColors } from '@/state/theme';

import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
  color?: ColorToken;
  hasGradient?: boolean;
}

export function IconTile({ icon, size = 40, color = 'primary', hasGradient }: IconTileProps) {
  const colors = useColors();
  const backgroundColor =
    color === 'primary' ? colors.surfaceMuted : applyOpacity(colors[color], TINT_OPACITY);
  return (
    <View
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      {hasGradient && <GradientFill />}
      <Icon name={icon} size={size * 0.48} color={hasGradient ? 'onPrimary' : color} />
    </View>
  );
}
