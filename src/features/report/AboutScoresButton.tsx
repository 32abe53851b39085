import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, RowGroup, Sheet, Text } from '@/components/ui';
import { getPoreTypeColor, PORE_TYPES } from '@/constants/skin';

export function AboutScoresButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="help-circle-outline"
        accessibilityLabel={t('report.about')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('report.about')}>
        <Text color="textSecondary">{t('report.explanations.scores')}</Text>
        <RowGroup>
          {PORE_TYPES.map((poreType) => (
            <View key={poreType} className="py-3">
              <Text variant="bodyStrong" color={getPoreTypeColor(poreType)}>
                {t(`skin.poreTypes.${poreType}`)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {t(`report.explanations.${poreType}`)}
              </Text>
            </View>
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
