import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Card } from '@/components/ui';
import { AvoidInput } from '@/features/profile/AvoidInput';
import { BudgetInput } from '@/features/profile/BudgetInput';
import { GoalPicker } from '@/features/profile/GoalPicker';
import { useAvoidInput } from '@/features/profile/useAvoidInput';
import { useBudgetInput } from '@/features/profile/useBudgetInput';

import { ProfileEditor, ProfileLoader, type ProfileFormProps } from './ProfileEditor';

function GoalsForm({ profile }: ProfileFormProps) {
  const [goals, setGoals] = useState(profile.goals);
  return (
    <ProfileEditor
      topic="goals"
      hasChanges={!shallowEqual(goals, profile.goals)}
      baseLists={{ goals: profile.goals }}
      commitChanges={() => ({ goals })}
    >
      <GoalPicker goals={goals} onChange={setGoals} />
    </ProfileEditor>
  );
}

function BudgetForm({ profile }: ProfileFormProps) {
  const input = useBudgetInput(profile);
  const hasChanges = input.amount !== profile.budgetMonthly || input.currency !== profile.currency;
  return (
    <ProfileEditor topic="budget" hasChanges={hasChanges} commitChanges={input.commitBudget}>
      <BudgetInput input={input} />
    </ProfileEditor>
  );
}

function AvoidListForm({ profile }: ProfileFormProps) {
  const { t } = useTranslation();
  const input = useAvoidInput(profile.avoidIngredients);
  const hasChanges =
    input.text.trim() !== '' || !shallowEqual(input.terms, profile.avoidIngredients);

  function commitChanges() {
    const avoidIngredients = input.commitText();
    return avoidIngredients && { avoidIngredients };
  }

  return (
    <ProfileEditor
      topic="avoid"
      hasChanges={hasChanges}
      baseLists={{ avoidIngredients: profile.avoidIngredients }}
      commitChanges={commitChanges}
    >
      <Card>
        <AvoidInput label={t('account.profile.avoid.label')} input={input} />
      </Card>
    </ProfileEditor>
  );
}

export const GoalsScreen = () => <ProfileLoader form={GoalsForm} />;
export const BudgetScreen = () => <ProfileLoader form={BudgetForm} />;
export const AvoidListScreen = () => <ProfileLoader form={AvoidListForm} />;
