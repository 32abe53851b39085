import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Currency, PlanStep, Suggestion } from '@/api/generated/api';
import { Banner, Button, Sheet } from '@/components/ui';

import { SuggestionCard } from './SuggestionCard';

interface ComparisonButtonProps {
  step: PlanStep;
  selectedSuggestion: Suggestion;
  currency: Currency;
}

/** Opens the ingredients, sources and alternatives of a researched product. */
export function ComparisonButton({ step, ...cardProps }: ComparisonButtonProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = step.suggestions.length;
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={count > 1 ? 'git-compare-outline' : 'document-text-outline'}
        label={count > 1 ? t('planner.step.compare', { count }) : t('planner.step.details')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t(`planner.productTypes.${step.productType}`)}
        onClose={() => setIsSheetOpen(false)}
      >
        {step.caution !== null && <Banner tone="warning" message={step.caution} />}
        {step.suggestions.map((suggestion) => (
          <SuggestionCard key={suggestion.name} suggestion={suggestion} {...cardProps} />
        ))}
      </Sheet>
    </>
  );
}
