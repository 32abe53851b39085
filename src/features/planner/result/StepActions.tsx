import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import type { Plan, Suggestion } from '@/api/generated/api';
import { Icon, Text, Touchable } from '@/components/ui';
import { openShelfItem } from '@/features/shelf/navigation';
import { selectShelfItems } from '@/features/shelf/shelfSlice';
import { useAddToShelf } from '@/features/shelf/useAddToShelf';

import { OwnershipCheckbox } from './OwnershipCheckbox';

const ACTION_CLASS_NAME = 'min-h-11 flex-row items-center gap-1.5';

interface StepActionsProps {
  plan: Plan;
  productId: string;
  suggestion: Suggestion;
}

export function StepActions({ plan, productId, suggestion }: StepActionsProps) {
  const { t } = useTranslation();
  const addToShelf = useAddToShelf();
  const { name, ingredients } = suggestion;
  const slots = plan.products.find(({ id }) => id === productId)?.slots;
  const shelfItem = useSelector(selectShelfItems).find((item) => item.name === name);
  const shelfAction = shelfItem ? 'onShelf' : 'addToShelf';

  function handleShelfPress() {
    if (shelfItem) openShelfItem(shelfItem.id);
    else addToShelf({ name, slots, ingredientNames: ingredients });
  }

  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 border-t border-textPrimary/8 py-1">
      <OwnershipCheckbox
        plan={plan}
        productId={productId}
        accessibilityLabel={t('planner.step.ownedLabel', { name })}
        className={ACTION_CLASS_NAME}
      >
        <Text variant="captionStrong" color="primary" className="shrink">
          {t('planner.step.owned')}
        </Text>
      </OwnershipCheckbox>
      <Touchable
        aria-label={t(`planner.step.${shelfAction}Label`, { name })}
        onPress={handleShelfPress}
        className={ACTION_CLASS_NAME}
      >
        <Icon name={shelfItem ? 'albums-outline' : 'add'} size={18} />
        <Text variant="captionStrong" color="primary" className="shrink">
          {t(`planner.step.${shelfAction}`)}
        </Text>
      </Touchable>
    </View>
  );
}
