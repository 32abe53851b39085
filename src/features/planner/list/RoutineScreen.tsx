import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineBanner, PagedList, Screen, Section, TabHeader, TipsCard } from '@/components/ui';

import { usePlanList } from '../usePlanList';
import { PlanCard } from './PlanCard';
import { PlannerCard } from './PlannerCard';

export function RoutineScreen() {
  const { t } = useTranslation();
  const query = usePlanList();

  const header = (
    <View className="gap-3">
      <OfflineBanner message={t('planner.list.offline')} />
      <PlannerCard />
      <Section title={t('planner.list.savedTitle')} />
    </View>
  );
  const emptyState = (
    <TipsCard
      title={t('planner.list.empty.title')}
      tips={[
        { icon: 'locate-outline', text: t('planner.list.empty.zones') },
        { icon: 'wallet-outline', text: t('planner.list.empty.budget') },
        { icon: 'shield-checkmark-outline', text: t('planner.list.empty.clashes') },
      ]}
    />
  );

  return (
    <Screen isTab isScrollable={false} header={<TabHeader title={t('planner.list.title')} />}>
      <PagedList
        query={query}
        header={header}
        emptyState={emptyState}
        renderItem={(plan) => <PlanCard plan={plan} />}
      />
    </Screen>
  );
}
