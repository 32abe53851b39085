import { clsx } from 'clsx';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { PlanSummary } from '@/api/generated/api';
import { PRODUCT_STYLES } from '@/components/product/productTypes';
import { Badge } from '@/components/ui';
import { motion } from '@/constants/layout';
import { formatMoney } from '@/i18n/format';
import { useColors } from '@/state/theme';

import { useOwnedProducts } from './useOwnedProducts';

/** Judges what is left to buy, which is the total while the user owns nothing. */
export function BudgetBadge({ plan }: { plan: PlanSummary }) {
  const { t } = useTranslation();
  const { remainingOverBudget } = useOwnedProducts(plan);
  if (remainingOverBudget === 0) {
    return <Badge color="success" icon="checkmark" label={t('planner.budget.within')} />;
  }
  const amount = formatMoney(remainingOverBudget, plan.currency);
  return (
    <Badge color="warning" icon="warning-outline" label={t('planner.budget.over', { amount })} />
  );
}

/** Has one segment for each product. A line marks the budget if the total exceeds it. */
export function BudgetBar({ plan, height }: { plan: PlanSummary; height: number }) {
  const colors = useColors();
  const { isOwned, skipReasons } = useOwnedProducts(plan);
  const maxAmount = Math.max(plan.budget, plan.totalCost);
  const filledPercent = (100 * plan.totalCost) / maxAmount;
  const animatedPercent = useSharedValue(0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  useEffect(() => {
    animatedPercent.set(withTiming(filledPercent, { duration: motion.fillDurationMs }));
  }, [animatedPercent, filledPercent]);

  return (
    <View aria-hidden className="py-1">
      <View className="overflow-hidden rounded-full bg-accent/20">
        <Animated.View style={[{ height, flexDirection: 'row', gap: 2 }, widthStyle]}>
          {plan.products.map(({ id, productType, estPrice }) => (
            <View
              key={id}
              className={clsx((isOwned(id) || skipReasons.has(id)) && 'opacity-25')}
              style={{ flex: estPrice, backgroundColor: colors[PRODUCT_STYLES[productType].tint] }}
            />
          ))}
        </Animated.View>
      </View>
      {plan.overBudgetAmount > 0 && (
        <View
          className="absolute bottom-0 top-0 w-0.5 rounded-full bg-textPrimary"
          style={{ left: `${(100 * plan.budget) / maxAmount}%` }}
        />
      )}
    </View>
  );
}
