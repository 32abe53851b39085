import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { GradientFill } from '@/components/ui';
import { useColors } from '@/state/theme';

import { BRAND_MARK_PATH, BRAND_MARK_VIEW_BOX } from './brandMarkPath';

export function BrandMark({ size }: { size: number }) {
  return (
    <View aria-hidden className="overflow-hidden" style={{ width: size, borderRadius: size * 0.3 }}>
      <GradientFill />
      <View>
        <Svg width={size} height={size} viewBox={BRAND_MARK_VIEW_BOX}>
          <Path d={BRAND_MARK_PATH} fill={useColors().onPrimary} />
        </Svg>
      </View>
    </View>
  );
}
