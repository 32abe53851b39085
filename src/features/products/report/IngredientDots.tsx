import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProductReport } from '@/api/generated/api';
import { Text } from '@/components/ui';

import { flagIngredients, type IngredientFlag } from './findings';

const MAX_DOT_COUNT = 120;

const DOT_CLASS_NAMES = {
  conflict: 'h-3.5 w-3.5 rounded-full border-[3px] border-danger',
  match: 'h-3.5 w-3.5 rounded-full bg-success',
  other: 'h-2 w-2 rounded-full bg-accent/60',
};

function Dot({ flag }: { flag?: IngredientFlag }) {
  return (
    <View className="h-3.5 w-3.5 items-center justify-center">
      <View className={DOT_CLASS_NAMES[flag ?? 'other']} />
    </View>
  );
}

function LegendItem({ flag, label }: { flag?: IngredientFlag; label: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Dot flag={flag} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

/** One dot for each ingredient, in label order. */
export function IngredientDots({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  const { ingredients, conflictCount, matchCount } = report;
  const flags = flagIngredients(report);
  const otherCount = ingredients.length - flags.size;
  return (
    <View className="gap-2.5">
      <Text variant="overline" color="textMuted">
        {t('products.report.ingredientCount', { count: ingredients.length })}
      </Text>
      <View aria-hidden className="flex-row flex-wrap gap-1.5">
        {ingredients.slice(0, MAX_DOT_COUNT).map((name) => (
          <Dot key={name} flag={flags.get(name)} />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1 border-t border-textPrimary/8 pt-2.5">
        {conflictCount > 0 && (
          <LegendItem
            flag="conflict"
            label={t('products.conflictCount', { count: conflictCount })}
          />
        )}
        {matchCount > 0 && (
          <LegendItem flag="match" label={t('products.matchCount', { count: matchCount })} />
        )}
        {otherCount > 0 && (
          <LegendItem label={t('products.report.otherCount', { count: otherCount })} />
        )}
      </View>
    </View>
  );
}
