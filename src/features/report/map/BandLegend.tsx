import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ZoneResult } from '@/api/generated/api';
import { computeDotRadius, computeShadeOpacity } from '@/components/face/ZoneMap';
import { Text } from '@/components/ui';
import { BANDS, getBandRange } from '@/constants/bands';
import type { Metric } from '@/constants/skin';
import { MAX_DRAWING_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/state/theme';

const SWATCH_SIZE = 10;
const DOT_SIZE_PER_RADIUS = 5;

function getSwatchStyle(score: number, isDot: boolean) {
  const size = isDot ? DOT_SIZE_PER_RADIUS * computeDotRadius(score) : SWATCH_SIZE;
  const opacity = isDot ? 1 : computeShadeOpacity(score);
  return { width: size, height: size, borderRadius: size / 2, opacity };
}

/** Names the dot sizes of `metric`, or its shades if the grids of `zones` lack it. */
export function BandLegend({ zones, metric }: { zones: readonly ZoneResult[]; metric: Metric }) {
  const { t } = useTranslation();
  const backgroundColor = useColors()[metric];
  const hasDots = zones.some(({ grid }) => grid.some((cell) => cell[metric] !== null));
  return (
    <View className="-mx-4 flex-row flex-wrap justify-center gap-x-2 gap-y-1">
      {BANDS.map((band) => {
        const { min, max } = getBandRange(band);
        return (
          <View key={band} className="flex-row items-center gap-1">
            <View style={{ backgroundColor, ...getSwatchStyle((min + max) / 2, hasDots) }} />
            <Text
              variant="footnote"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_DRAWING_FONT_SCALE}
            >
              {t(`skin.band.${band}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
