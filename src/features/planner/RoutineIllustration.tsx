import { Circle, G, Path } from 'react-native-svg';

import { ContainerOutline } from '@/components/product/ContainerOutline';
import { RoundIllustration } from '@/components/ui';
import { useColors } from '@/state/theme';

const MOON_PATH = 'M98 29a8 8 0 1 0 8 11 7 7 0 0 1-8-11Z';

/** Two products between the sun and the moon. */
export function RoutineIllustration({ size }: { size: number }) {
  const colors = useColors();
  return (
    <RoundIllustration size={size}>
      <Circle cx={24} cy={38} r={5.5} fill={colors.breakouts} />
      <Circle
        cx={24}
        cy={38}
        r={9.5}
        fill="none"
        stroke={colors.breakouts}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeDasharray="0.1 5.87"
      />
      <Path d={MOON_PATH} fill={colors.poreSize} />
      <G transform="translate(0 13)">
        <ContainerOutline shape="dropper" offsetX={-6} />
        <ContainerOutline shape="pump" tint="oil" offsetX={28} />
      </G>
    </RoundIllustration>
  );
}
