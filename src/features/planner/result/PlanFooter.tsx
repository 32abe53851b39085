import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import type { Plan } from '@/api/generated/api';
import { SaveButton } from '@/components/connected';
import { Disclaimer, Text } from '@/components/ui';
import { selectFollowedPlan } from '@/features/routine/routineSlice';
import { formatMoney } from '@/i18n/format';

import { useOwnedProducts } from '../useOwnedProducts';

function RemainingCost({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const { remainingCost } = useOwnedProducts(plan);
  return (
    <View accessible aria-live="polite" testID="remaining-cost">
      <Text variant="footnote" color="textMuted">
        {t('planner.budget.remaining')}
      </Text>
      <Text variant="subheading">{formatMoney(remainingCost, plan.currency)}</Text>
    </View>
  );
}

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
