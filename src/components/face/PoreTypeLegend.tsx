import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ZoneSummary } from '@/api/generated/api';
import { Text } from '@/components/ui';
import { getPoreTypeColor, PORE_TYPES } from '@/constants/skin';
import { MAX_DRAWING_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/state/theme';

/** Names the colors that `zones` use. */
export function PoreTypeLegend({ zones }: { zones: readonly Pick<ZoneSummary, 'poreType'>[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const usedTypes = [...PORE_TYPES, null].filter((poreType) =>
    zones.some((zone) => zone.poreType === poreType),
  );
  return (
    <View className="-mx-2 flex-row flex-wrap justify-center gap-x-3 gap-y-1">
      {usedTypes.map((poreType) => (
        <View key={poreType} className="flex-row items-center gap-1">
          <View
            className="h-2.5 w-2.5 rounded-[3px]"
            style={{ backgroundColor: colors[getPoreTypeColor(poreType)] }}
          />
          <Text
            variant="footnote"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_DRAWING_FONT_SCALE}
          >
            {t(`skin.poreTypes.${poreType ?? 'none'}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
