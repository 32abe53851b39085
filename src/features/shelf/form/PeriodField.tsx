import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { Chip, ChipGroup, FieldGroup, Text, TextField } from '@/components/ui';
import { fontFamilies } from '@/constants/typography';
import { useColors } from '@/state/theme';

import type { DraftFieldProps } from './draft';

/** Values of `paoText`. The empty one is "Not sure". */
const PRESETS = ['3', '6', '9', '12', '18', '24', ''];

/** The open-jar symbol that labels print the period after opening in. */
function OpenJarSymbol() {
  const { t } = useTranslation();
  const { primary } = useColors();
  return (
    <Svg aria-hidden width={44} height={44} viewBox="0 0 44 44">
      <G fill="none" stroke={primary} strokeWidth={1.4} strokeLinejoin="round">
        <Rect x={5} y={10} width={35} height={6} rx={2} transform="rotate(-13 5 16)" />
        <Path d="M7 19h30v3h3v16a4 4 0 0 1-4 4H8a4 4 0 0 1-4-4V22h3Z" />
      </G>
      <SvgText
        x={22}
        y={36}
        textAnchor="middle"
        fill={primary}
        fontSize={12}
        fontFamily={fontFamilies.semibold}
      >
        {t('shelf.form.periodSymbol', { months: '12' })}
      </SvgText>
    </Svg>
  );
}

export function PeriodField({
  draft: { paoText },
  onChange,
  error,
}: DraftFieldProps & { error?: string }) {
  const { t } = useTranslation();
  const [isCustom, setIsCustom] = useState(!PRESETS.includes(paoText));

  function selectPreset(months: string) {
    setIsCustom(false);
    onChange({ paoText: months });
  }

  return (
    <FieldGroup label={t('shelf.form.period')}>
      <View className="flex-row items-center gap-3">
        <OpenJarSymbol />
        <Text variant="caption" color="textSecondary" className="flex-1">
          {t('shelf.form.periodHint')}
        </Text>
      </View>
      <ChipGroup>
        {PRESETS.map((months) => (
          <Chip
            key={months}
            label={
              months ? t('shelf.form.periodSymbol', { months }) : t('shelf.form.periodUnknown')
            }
            isSelected={!isCustom && months === paoText}
            onPress={() => selectPreset(months)}
          />
        ))}
        <Chip
          label={t('shelf.form.periodOther')}
          isSelected={isCustom}
          onPress={() => setIsCustom(true)}
        />
      </ChipGroup>
      {isCustom && (
        <TextField
          label={t('shelf.form.periodMonths')}
          inputMode="numeric"
          returnKeyType="done"
          value={paoText}
          error={error}
          onChangeText={(text) => onChange({ paoText: text })}
        />
      )}
    </FieldGroup>
  );
}
