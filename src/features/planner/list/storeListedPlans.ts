import type { PlanSummary } from '@/api/generated/api';
import { storeResponses } from '@/state/storedResponses';
import type { AppThunk } from '@/state/thunks';

const getPlanUrl = ({ id }: PlanSummary) => `/plans/${id}`;

/** A plan changes when its job ends, and when any device chooses another suggestion. */
function describeRevision({ status, products }: PlanSummary): string {
  return JSON.stringify([status, ...products.map(({ name }) => name)]);
}

/** Stores each ready plan whose copy is missing or outdated, so that it opens offline. */
export function storeListedPlans(plans: readonly PlanSummary[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const cache = storage.user?.responses;
    const readyPlans = plans.filter(({ status }) => status === 'ready');
    const outdatedUrls: string[] = [];
    for (const plan of readyPlans) {
      const storedPlan = (await cache?.getResponse(getPlanUrl(plan))) as PlanSummary | undefined;
      const isCurrent = storedPlan && describeRevision(storedPlan) === describeRevision(plan);
      if (!isCurrent) outdatedUrls.push(getPlanUrl(plan));
    }
    if (storage.user?.responses === cache) await dispatch(storeResponses(outdatedUrls));
  };
}
