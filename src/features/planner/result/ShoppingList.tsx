import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan, PlanProduct } from '@/api/generated/api';
import { PRODUCT_STYLES } from '@/components/product/productTypes';
import { Footnote, ListRow, RowGroup, Section, Text } from '@/components/ui';
import { useColors } from '@/state/theme';

import { formatPrice } from '../prices';
import { useOwnedProducts } from '../useOwnedProducts';
import { OwnershipCheckbox } from './OwnershipCheckbox';

/** The timeline shows one slot at a time, so its caution can be out of view. */
function ProductCaution({ plan, productId }: { plan: Plan; productId: string }) {
  const caution = plan.steps.find((step) => step.productId === productId)?.caution;
  if (!caution) return null;
  return (
    <Text variant="footnote" color="warning">
      {caution}
    </Text>
  );
}

export function ShoppingList({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { coveringItems, skipReasons } = useOwnedProducts(plan);
  const neededProducts = plan.products.filter(({ id }) => !skipReasons.has(id));
  const skippedProducts = plan.products.filter(({ id }) => skipReasons.has(id));

  function describeProduct(product: PlanProduct): string {
    const shelfItem = coveringItems.get(product.id);
    if (shelfItem) return t('planner.step.onShelf', { name: shelfItem.name });
    return `${formatPrice(product, plan.currency)} · ${t(`planner.slots.${product.slots}`)}`;
  }

  return (
    <Section
      title={t('planner.plan.shoppingList')}
      trailing={<Footnote text={t('planner.plan.shoppingHint')} />}
    >
      <RowGroup>
        {neededProducts.map((product) => (
          <OwnershipCheckbox
            key={product.id}
            plan={plan}
            productId={product.id}
            className="flex-row items-center gap-3 py-3"
          >
            <View className="flex-1">
              <Text>{product.name}</Text>
              <Text variant="caption" color="textMuted">
                {describeProduct(product)}
              </Text>
              <ProductCaution plan={plan} productId={product.id} />
            </View>
            <View
              className="h-2.5 w-2.5 rounded-full"
              style={{ backgroundColor: colors[PRODUCT_STYLES[product.productType].tint] }}
            />
          </OwnershipCheckbox>
        ))}
        {skippedProducts.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="ban-outline"
            label={name}
            description={t('planner.exclusions.product', { reason: skipReasons.get(id)! })}
          />
        ))}
      </RowGroup>
      {plan.products.some(({ isEstimate }) => isEstimate) && (
        <Footnote text={t('planner.plan.estimateNote')} />
      )}
    </Section>
  );
}
