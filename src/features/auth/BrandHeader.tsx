import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Svg, { Path } from 'react-native-svg';

import { BrandMark } from '@/components/face/BrandMark';
import { buildDotsPath, createHexGrid } from '@/components/face/stipple';
import { Text } from '@/components/ui';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useColors } from '@/state/theme';

const HALO_SIZE = 150;

const HALO_PATH = buildDotsPath(
  createHexGrid(6, 50)
    .map((point) => ({ ...point, radius: 3 * (1 - Math.hypot(point.x, point.y) / 53) }))
    .filter(({ radius }) => radius > 0.25),
);

export function BrandHeader() {
  const { t } = useTranslation();
  const { accent } = useColors();
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

  if (isKeyboardVisible || isShortWindow) {
    return (
      <View className="flex-row items-center justify-center gap-3">
        <BrandMark size={40} />
        <Text variant="title">{t('common.appName')}</Text>
      </View>
    );
  }
  return (
    <View className="items-center pb-2">
      <View aria-hidden className="items-center justify-center">
        <Svg width={HALO_SIZE} height={HALO_SIZE} viewBox="-50 -50 100 100">
          <Path d={HALO_PATH} fill={accent} />
        </Svg>
        <View className="absolute rounded-[26px] bg-background p-1">
          <BrandMark size={72} />
        </View>
      </View>
      <Text variant="title">{t('common.appName')}</Text>
      <Text color="textMuted">{t('account.signIn.tagline')}</Text>
    </View>
  );
}
