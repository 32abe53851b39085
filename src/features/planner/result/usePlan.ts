import { useEffect } from 'react';

import { api, useGetPlanQuery } from '@/api/generated/api';
import { getPollingOptions, isUnfinished } from '@/features/products/reportStatus';
import { useAppDispatch } from '@/state/thunks';

/** Loads a plan, and polls it while its job runs. */
export function usePlan(planId: string) {
  const dispatch = useAppDispatch();
  const { currentData: plan } = api.endpoints.getPlan.useQueryState({ planId });
  const query = useGetPlanQuery({ planId }, getPollingOptions(isUnfinished(plan)));
  const hasReleasedQuota = !isUnfinished(plan) && plan?.steps.length === 0;

  useEffect(() => {
    if (hasReleasedQuota) dispatch(api.util.invalidateTags(['entitlement']));
  }, [dispatch, hasReleasedQuota]);

  return { plan, error: query.isFetching ? undefined : query.error, refetch: query.refetch };
}
