import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUpdatePlanMutation, type Plan } from '@/api/generated/api';
import { Disclaimer, SaveButton } from '@/components/ui';

import { RemainingCost } from '../RemainingCost';

export function PlanFooter({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const [updatePlan] = useUpdatePlanMutation();
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <RemainingCost plan={plan} />
        <SaveButton
          isCompact
          variant={plan.isSaved ? 'secondary' : 'primary'}

          label={t(`planner.plan.${plan.isSaved ? 'saved' : 'save'}`)}
          isSaved={plan.isSaved}
          unsavedMessage={t('planner.plan.unsavedToast')}
          requestUpdate={(planUpdate) => updatePlan({ planId: plan.id, planUpdate })}
        />
      </View>
      <Disclaimer />
    </>
  );
}
