import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlanSummary } from '@/api/generated/api';
import { Footnote, ProgressBar } from '@/components/ui';

/** Renders nothing until research has started. */
export function ResearchProgress({ plan }: { plan: PlanSummary }) {
  const { t } = useTranslation();
  const { completedSearchCount: completedCount, totalSearchCount: totalCount } = plan;
  if (totalCount === 0) return null;
  return (
    <View className="gap-2 self-stretch">
      <ProgressBar fraction={completedCount / totalCount} />
      <Footnote text={t('planner.progress.searchCount', { completedCount, totalCount })} />
    </View>
  );
}
