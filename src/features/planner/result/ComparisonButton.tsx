import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  api,
  useUpdatePlanMutation,
  type Plan,
  type PlanStep,
  type Suggestion,
} from '@/api/generated/api';
import { Banner, Button, ErrorBanner, Sheet } from '@/components/ui';
import { formatMoney } from '@/i18n/format';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

import { SuggestionCard } from './SuggestionCard';
import { useAddSuggestionToShelf } from './useAddSuggestionToShelf';

interface ComparisonProps {
  plan: Plan;
  step: PlanStep;
  selectedSuggestion: Suggestion;
}

function ComparisonSheet({
  plan,
  step,
  selectedSuggestion,
  onClose,
}: ComparisonProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const addToShelf = useAddSuggestionToShelf(plan, step);
  const [updatePlan, { error, isLoading, originalArgs }] = useUpdatePlanMutation();
  const pendingId = isLoading ? originalArgs?.planUpdate.choice?.suggestionId : undefined;

  async function chooseSuggestion({ id: suggestionId }: Suggestion) {
    const choice = { productId: step.productId, suggestionId };
    const { data: updatedPlan } = await updatePlan({ planId: plan.id, planUpdate: { choice } });
    if (!updatedPlan) return;
    dispatch(api.util.updateQueryData('getPlan', { planId: plan.id }, () => updatedPlan));
    const total = formatMoney(updatedPlan.totalCost, plan.currency);
    dispatch(showToast({ message: t('planner.suggestion.chosen', { total }) }));
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={t(`planner.productTypes.${step.productType}`)}
      footer={error && <ErrorBanner error={error} />}
      onClose={onClose}
    >
      {step.caution !== null && <Banner tone="warning" message={step.caution} />}
      {step.suggestions.map((suggestion) => (
        <SuggestionCard
          key={suggestion.id}
          suggestion={suggestion}
          selectedSuggestion={selectedSuggestion}
          currency={plan.currency}
        >
          <View className="mt-1 flex-row flex-wrap gap-2">
            {suggestion !== selectedSuggestion && (
              <Button
                isCompact
                className="grow"
                label={t('planner.suggestion.choose')}
                accessibilityLabel={t('planner.suggestion.chooseLabel', { name: suggestion.name })}
                isDisabled={isLoading && pendingId !== suggestion.id}
                isLoading={pendingId === suggestion.id}
                onPress={() => chooseSuggestion(suggestion)}
              />
            )}
            <Button
              isCompact
              className="grow"
              variant="secondary"
              icon="add"
              label={t('planner.step.addToShelf')}
              accessibilityLabel={t('planner.step.addToShelfLabel', { name: suggestion.name })}
              onPress={() => {
                onClose();
                addToShelf(suggestion);
              }}
            />
          </View>
        </SuggestionCard>
      ))}
    </Sheet>
  );
}

/** Opens the ingredients, sources and alternatives of a researched product. */
export function ComparisonButton(props: ComparisonProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = props.step.suggestions.length;
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={count > 1 ? 'git-compare-outline' : 'document-text-outline'}
        label={count > 1 ? t('planner.step.compare', { count }) : t('planner.step.details')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ComparisonSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
