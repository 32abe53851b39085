import { isNotFound } from '@/api/errors';
import { api, useGetPlanQuery } from '@/api/generated/api';
import { getPollingOptions, isUnfinished } from '@/api/jobs';
import { useAllowanceRefetch } from '@/features/billing/useAllowanceRefetch';

/** Loads a plan, and polls it while its job runs. */
export function usePlan(planId: string) {
  const { currentData, error } = api.endpoints.getPlan.useQueryState({ planId });
  // `currentData` outlives a 404, and a plan that was deleted while unfinished never ends.
  const plan = isUnfinished(currentData) && isNotFound(error) ? undefined : currentData;
  const query = useGetPlanQuery({ planId }, getPollingOptions(isUnfinished(plan)));
  useAllowanceRefetch(!isUnfinished(plan) && plan?.steps.length === 0);

  return { plan, error: query.isFetching ? undefined : error, refetch: query.refetch };
}
