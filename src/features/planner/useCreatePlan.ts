import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useCreatePlanMutation, type PlanRequest } from '@/api/generated/api';
import { useQuotaGate } from '@/features/billing/useQuotaGate';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';

/** Creates a plan, and replaces the current screen with it. */
export function useCreatePlan() {
  const isFocused = useIsFocused();
  const runWithQuota = useQuotaGate('plan');
  const getIdempotencyKey = useIdempotencyKey();
  const [postPlan, { data: createdPlan }] = useCreatePlanMutation();

  // An effect, so that a form's discard guard is off before the navigation.
  useEffect(() => {
    if (createdPlan && isFocused) router.replace(`/plan/${createdPlan.id}`);
  }, [createdPlan, isFocused]);

  /** Resolves to undefined if the user has no plan left and declines to upgrade. */
  function createPlan(planRequest: PlanRequest) {
    const request = { planRequest, 'Idempotency-Key': getIdempotencyKey(planRequest) };
    return runWithQuota(() => postPlan(request).unwrap());
  }

  return { createPlan, isCreated: createdPlan !== undefined };
}
