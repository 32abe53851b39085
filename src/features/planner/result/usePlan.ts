import { api, useGetPlanQuery } from '@/api/generated/api';
import { getPollingOptions, isUnfinished } from '@/api/jobs';
import { useAllowanceRefetch } from '@/features/billing/useAllowanceRefetch';

/** Loads a plan, and polls it while its job runs. */
export function usePlan(planId: string) {
  const { currentData: plan } = api.endpoints.getPlan.useQueryState({ planId });
  const query = useGetPlanQuery({ planId }, getPollingOptions(isUnfinished(plan)));
  useAllowanceRefetch(!isUnfinished(plan) && plan?.steps.length === 0);

  return { plan, error: query.isFetching ? undefined : query.error, refetch: query.refetch };
}
