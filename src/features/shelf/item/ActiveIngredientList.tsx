import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldGroup, Tag, Text } from '@/components/ui';
import { findActiveFamilies } from '@/features/ingredients/activeIngredients';

export function ActiveIngredientList({ actives }: { actives: readonly string[] }) {
  const { t } = useTranslation();
  if (actives.length === 0) return null;

  const families = actives.flatMap((active) => findActiveFamilies(active));
  const cautions = new Set(families.flatMap(({ caution }) => caution ?? []));
  return (
    <FieldGroup label={t('shelf.form.actives')}>
      <View className="flex-row flex-wrap gap-2">
        {actives.map((active) => (
          <Tag key={active} label={active} />
        ))}
      </View>
      {[...cautions].map((caution) => (
        <Text key={caution} variant="caption" color="textSecondary">
          {caution}
        </Text>
      ))}
    </FieldGroup>
  );
}
