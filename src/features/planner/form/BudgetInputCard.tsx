import { useTranslation } from 'react-i18next';

import type { Currency } from '@/api/generated/api';
import { Card, Text } from '@/components/ui';
import { BudgetField } from '@/features/profile/BudgetField';

import type { PlanFormState } from './usePlanForm';

export function BudgetInputCard({ form, currency }: { form: PlanFormState; currency: Currency }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-2">
      <BudgetField
        label={t('planner.form.budget')}
        currency={currency}
        text={form.budgetText}
        error={form.budgetError}
        onChangeText={form.setBudgetText}
      />
      <Text variant="caption" color="textMuted">
        {t('planner.form.budgetNote')}
      </Text>
    </Card>
  );
}
