import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUpdatePlanMutation, type Plan } from '@/api/generated/api';
import { Button, Disclaimer } from '@/components/ui';
import { getErrorMessage } from '@/i18n/errorMessage';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

import { RemainingCost } from '../RemainingCost';

export function PlanFooter({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [updatePlan, { isLoading }] = useUpdatePlanMutation();

  async function toggleSaved() {
    const { error } = await updatePlan({ planId: plan.id, planUpdate: { isSaved: !plan.isSaved } });
    if (error) dispatch(showToast({ message: getErrorMessage(error) }));
    else if (plan.isSaved) dispatch(showToast({ message: t('planner.plan.unsavedToast') }));
  }

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <RemainingCost plan={plan} />
        <Button
          isCompact
          variant={plan.isSaved ? 'secondary' : 'primary'}
          icon={plan.isSaved ? 'bookmark' : 'bookmark-outline'}
          label={t(`planner.plan.${plan.isSaved ? 'saved' : 'save'}`)}
          isLoading={isLoading}
          onPress={toggleSaved}
        />
      </View>
      <Disclaimer />
    </>
  );
}
