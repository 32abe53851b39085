import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan, PlanStep, Suggestion } from '@/api/generated/api';
import { Icon, Text, Touchable } from '@/components/ui';
import { openShelfItem } from '@/features/shelf/navigation';

import { useOwnedProducts } from '../useOwnedProducts';
import { OwnershipCheckbox } from './OwnershipCheckbox';
import { useAddSuggestionToShelf } from './useAddSuggestionToShelf';

const ACTION_CLASS_NAME = 'min-h-11 flex-row items-center gap-1.5';

interface StepActionsProps {
  plan: Plan;
  step: PlanStep;
  suggestion: Suggestion;
}

export function StepActions({ plan, step, suggestion }: StepActionsProps) {
  const { t } = useTranslation();
  const addToShelf = useAddSuggestionToShelf(plan, step);
  const shelfItem = useOwnedProducts(plan).coveringItems.get(step.productId);
  const { name } = suggestion;

  if (shelfItem) {
    return (
      <View className="border-t border-textPrimary/8 py-1">
        <Touchable onPress={() => openShelfItem(shelfItem.id)} className={ACTION_CLASS_NAME}>
          <Icon name="checkmark-circle" color="success" />
          <Text variant="captionStrong" color="success" className="flex-1">
            {t('planner.step.onShelf', { name: shelfItem.name })}
          </Text>
          <Icon name="chevron-forward" size={16} color="textMuted" />
        </Touchable>
      </View>
    );
  }

  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 border-t border-textPrimary/8 py-1">
      <OwnershipCheckbox
        plan={plan}
        productId={step.productId}
        accessibilityLabel={t('planner.step.ownedLabel', { name })}
        className={ACTION_CLASS_NAME}
      >
        <Text variant="captionStrong" color="primary" className="shrink">
          {t('planner.step.owned')}
        </Text>
      </OwnershipCheckbox>
      <Touchable
        aria-label={t('planner.step.addToShelfLabel', { name })}
        onPress={() => addToShelf(suggestion)}
        className={ACTION_CLASS_NAME}
      >
        <Icon name="add" size={18} />
        <Text variant="captionStrong" color="primary" className="shrink">
          {t('planner.step.addToShelf')}
        </Text>
      </Touchable>
    </View>
  );
}
