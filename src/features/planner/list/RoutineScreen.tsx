import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineBanner, PagedList } from '@/components/connected';
import { ListRow, RowGroup, Screen, Section, TabHeader, TipsCard } from '@/components/ui';
import { AllowanceBadge } from '@/features/billing/AllowanceBadge';
import { TodaySection } from '@/features/routine/TodaySection';
import { useRoutine } from '@/features/routine/useRoutine';
import { useIsOnline } from '@/state/device';
import { useAppDispatch } from '@/state/thunks';

import { usePlanList } from '../usePlanList';
import { PlanCard } from './PlanCard';
import { CreatePlanButton, PlannerCard } from './PlannerCard';
import { storeListedPlans } from './storeListedPlans';

/** Today's routine leads the tab. Until there is one, the planner does. */
function ListHeader() {
  const { t } = useTranslation();
  const routine = useRoutine();
  const offlineBanner = <OfflineBanner message={t('planner.list.offline')} />;

  if (routine.isEmpty) {
    return (
      <View className="gap-3">
        {offlineBanner}
        <PlannerCard />
        <RowGroup>
          <ListRow
            icon="albums-outline"
            label={t('routine.empty.label')}
            description={t('routine.empty.description')}
            onPress={() => router.navigate('/shelf')}
          />
        </RowGroup>
        <Section title={t('planner.list.savedTitle')} />
      </View>
    );
  }

  return (
    <View className="gap-3">
      <TodaySection routine={routine} />
      <Section title={t('planner.list.savedTitle')} trailing={<AllowanceBadge resource="plan" />}>
        {offlineBanner}
        <CreatePlanButton variant="secondary" />
      </Section>
    </View>
  );
}

export function RoutineScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const query = usePlanList();
  const pages = query.data?.pages;

  useEffect(() => {
    if (pages && isOnline) void dispatch(storeListedPlans(pages.flatMap(({ items }) => items)));
  }, [dispatch, pages, isOnline]);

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
        header={<ListHeader />}
        emptyState={emptyState}
        renderItem={(plan) => <PlanCard plan={plan} />}
      />
    </Screen>
  );
}
