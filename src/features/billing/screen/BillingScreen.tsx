import { useTranslation } from 'react-i18next';

import type { EntitlementDetails } from '@/api/generated/api';
import { ErrorState, OfflineBanner } from '@/components/connected';
import { LoadingState, Screen, StackHeader } from '@/components/ui';

import { ComparisonTable } from './ComparisonTable';
import { CurrentPlanCard } from './CurrentPlanCard';
import { ManagementSection } from './ManagementSection';
import { PlanNotice } from './PlanNotice';
import { PlansSection } from './PlansSection';
import { UsageSection } from './UsageSection';
import { DeepResearchCard } from '../upgrade/DeepResearchCard';
import { useEntitlement } from '../useEntitlement';
import { useStoreActions } from '../useStoreActions';

function BillingDetails({ entitlement }: { entitlement: EntitlementDetails }) {
  const actions = useStoreActions(entitlement);
  const canManage = entitlement.store === actions.store;
  const managementSection = <ManagementSection actions={actions} canManage={canManage} />;
  return (
    <>
      <OfflineBanner />
      <CurrentPlanCard entitlement={entitlement} />
      <PlanNotice entitlement={entitlement} actions={canManage ? actions : undefined} />
      <UsageSection allowances={entitlement.allowances} />
      {canManage && managementSection}
      <PlansSection entitlement={entitlement} actions={actions} />
      <ComparisonTable entitlement={entitlement} />
      <DeepResearchCard />
      {!canManage && managementSection}
    </>
  );
}

export function BillingScreen() {
  const { t } = useTranslation();
  const { entitlement, error, refetch } = useEntitlement({ refetchesOnMount: true });
  return (
    <Screen header={<StackHeader title={t('billing.title')} />}>
      {entitlement && <BillingDetails entitlement={entitlement} />}
      {!entitlement && error && <ErrorState error={error} onRetry={refetch} />}
      {!entitlement && !error && <LoadingState cardHeights={[140, 240, 150]} />}
    </Screen>
  );
}
