import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import type { Plan } from '@/api/generated/api';
import { SaveButton } from '@/components/connected';
import { Disclaimer } from '@/components/ui';
import { selectFollowedPlan } from '@/features/routine/routineSlice';

import { RemainingCost } from '../RemainingCost';

export function PlanFooter({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  // The server deletes an unsaved plan, which would end the routine without notice.
  const isFollowed = useSelector(selectFollowedPlan)?.id === plan.id;
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <RemainingCost plan={plan} />
        <SaveButton
          isCompact
          variant={plan.isSaved ? 'secondary' : 'primary'}
          label={t(`planner.plan.${plan.isSaved ? 'saved' : 'save'}`)}
          resource={{ type: 'plan', id: plan.id }}
          isSaved={plan.isSaved}
          isDisabled={isFollowed && plan.isSaved}
          unsavedMessage={t('planner.plan.unsavedToast')}
        />
      </View>
      <Disclaimer />
    </>
  );
}
