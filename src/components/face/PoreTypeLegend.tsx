import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { getPoreTypeColor, PORE_TYPES } from '@/constants/skin';
import { useColors } from '@/state/theme';

export function PoreTypeLegend() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
      {PORE_TYPES.map((poreType) => (
        <View key={poreType} className="flex-row items-center gap-1">
          <View
            className="h-2.5 w-2.5 rounded-[3px]"
            style={{ backgroundColor: colors[getPoreTypeColor(poreType)] }}
          />
          <Text variant="footnote" color="textSecondary">
            {t(`skin.poreTypes.${poreType}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
