import { useTranslation } from 'react-i18next';

import type { PlanSlots, ProductType } from '@/api/generated/api';
import { PRODUCT_TYPES } from '@/components/product/productTypes';
import { Card, Chip, ChipGroup, FieldGroup, Text } from '@/components/ui';
import { SLOT_ICONS } from '@/constants/slotIcons';

import type { PlanFormState } from './usePlanForm';

const SLOT_CHOICES: readonly PlanSlots[] = ['am', 'pm', 'both'];

export function ChoicesCard({ form: { choices, updateChoices } }: { form: PlanFormState }) {
  const { t } = useTranslation();
  const { productTypes } = choices;

  function toggleProductType(productType: ProductType) {
    updateChoices({
      productTypes: productTypes.includes(productType)
        ? productTypes.filter((other) => other !== productType)
        : [...productTypes, productType],
    });
  }

  return (
    <Card className="gap-4">
      <FieldGroup label={t('planner.form.slots')}>
        <ChipGroup>
          {SLOT_CHOICES.map((slots) => (
            <Chip
              key={slots}
              icon={SLOT_ICONS[slots]}
              label={slots === 'both' ? t('planner.form.bothSlots') : t(`planner.slots.${slots}`)}
              isSelected={slots === choices.slots}
              onPress={() => updateChoices({ slots })}
            />
          ))}
        </ChipGroup>
      </FieldGroup>
      <FieldGroup label={t('planner.form.productTypes')}>
        <ChipGroup>
          <Chip
            role="checkbox"
            icon="sparkles-outline"
            label={t('planner.form.chooseForMe')}
            isSelected={productTypes.length === 0}
            onPress={() => updateChoices({ productTypes: [] })}
          />
          {PRODUCT_TYPES.map((productType) => (
            <Chip
              key={productType}
              role="checkbox"
              label={t(`planner.productTypes.${productType}`)}
              isSelected={productTypes.includes(productType)}
              onPress={() => toggleProductType(productType)}
            />
          ))}
        </ChipGroup>
        <Text variant="caption" color="textMuted">
          {t(`planner.form.${productTypes.length === 0 ? 'automaticNote' : 'chosenNote'}`)}
        </Text>
      </FieldGroup>
    </Card>
  );
}
