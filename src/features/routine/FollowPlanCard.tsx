import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import type { Plan } from '@/api/generated/api';
import { Button, Card, IconTile, Text } from '@/components/ui';
import { formatIsoDate } from '@/features/shelf/expiry';
import { formatShortDate } from '@/i18n/format';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

import { copyPlan, routineActions, selectFollowedPlan, type FollowedPlan } from './routineSlice';

/** Shows nothing for an unsaved plan, which the server deletes, unless the user follows it. */
export function FollowPlanCard({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const followedPlan = useSelector(selectFollowedPlan);
  const isFollowed = followedPlan?.id === plan.id;
  if (!plan.isSaved && !isFollowed) return null;

  function changePlan(nextPlan: FollowedPlan | null, message: string) {
    dispatch(showToast({ message, undoAction: routineActions.followedPlanChanged(followedPlan) }));
    dispatch(routineActions.followedPlanChanged(nextPlan));
  }

  function followPlan() {
    changePlan(copyPlan(plan, formatIsoDate(new Date())), t('routine.follow.startedToast'));
    router.dismissTo('/routine');
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile
          icon={isFollowed ? 'checkmark' : 'calendar-outline'}
          color={isFollowed ? 'success' : 'primary'}
        />
        <Text variant="caption" color="textSecondary" className="flex-1">
          {isFollowed
            ? t('routine.follow.since', { date: formatShortDate(followedPlan.startedAt) })
            : t('routine.follow.message')}
        </Text>
      </View>
      {isFollowed ? (
        <Button
          isCompact
          variant="secondary"
          label={t('routine.follow.stop')}
          onPress={() => changePlan(null, t('routine.follow.stoppedToast'))}
        />
      ) : (
        <Button label={t('routine.follow.start')} onPress={followPlan} />
      )}
    </Card>
  );
}
