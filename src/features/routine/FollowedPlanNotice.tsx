import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { formatSchedule } from '@/features/shelf/schedule/scheduleDisplay';
import type { ShelfItem } from '@/features/shelf/types';

import { useRoutine } from './useRoutine';

/** A followed plan overrides the slots and days of `item`, so the item's screen says how. */
export function FollowedPlanNotice({ item }: { item: ShelfItem }) {
  const { t } = useTranslation();
  const { followedPlan, steps, currentTime } = useRoutine();
  if (!followedPlan || item.pausedAt !== null) return null;

  const step = [...steps.am, ...steps.pm].find((candidate) => candidate.item?.id === item.id);
  if (!step) {
    return (
      <Banner
        title={t('routine.itemOutsidePlan.title')}
        message={t('routine.itemOutsidePlan.message')}
      />
    );
  }
  const days = formatSchedule(step.schedule, currentTime.date);
  return (
    <Banner
      icon="calendar-outline"
      title={t('routine.itemInPlan.title')}
      message={t('routine.itemInPlan.message', { days })}
    />
  );
}
