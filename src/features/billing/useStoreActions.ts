import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import type { BillingPeriod, EntitlementDetails, Tier } from '@/api/generated/api';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { isUnrecorded } from '@/services/billing/StoreBilling';
import type { BillingOutcome, Offer } from '@/services/billing/types';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

import { useBilling } from './billingApi';
import { formatPurchaseConfirmation } from './planStatus';
import { selectFailedSyncCount, syncFinished } from './transactionSyncSlice';

type StoreAction = 'purchase' | 'keep' | 'restore' | 'manage';
type StoreCall = () => Promise<StoreActionOutcome | undefined>;

export type StoreActionOutcome = BillingOutcome | { status: 'already_active'; tier: Tier };
export type StoreActions = ReturnType<typeof useStoreActions>;

function needsRetry(outcome: StoreActionOutcome | undefined): boolean {
  return outcome?.status === 'failed' && isUnrecorded(outcome);
}

/** Runs one store action at a time, and keeps the outcome of the last one. */
export function useStoreActions(entitlement: EntitlementDetails) {
  const dispatch = useAppDispatch();
  const billing = useBilling();
  const isRetrying = useSelector(selectFailedSyncCount) > 0;
  const [runningAction, setRunningAction] = useState<StoreAction>();
  const [outcomes, setOutcomes] = useState<Partial<Record<StoreAction, StoreActionOutcome>>>({});

  const { runAction } = useAsyncAction(async (action: StoreAction, callStore: StoreCall) => {
    setRunningAction(action);
    setOutcomes({});
    const outcome = await callStore().catch((): BillingOutcome => ({
      status: 'failed',
      errorCode: 'store_unavailable',
    }));
    if (outcome?.status === 'success' || outcome?.status === 'cancelled_active') {
      void notificationAsync(NotificationFeedbackType.Success);
      dispatch(showToast({ message: formatPurchaseConfirmation(outcome.entitlement) }));
    }
    if (needsRetry(outcome)) dispatch(syncFinished({ isComplete: false }));
    setOutcomes({ [action]: outcome });
    setRunningAction(undefined);
  });

  async function restorePurchases(): Promise<StoreActionOutcome> {
    const outcome = await billing.restore();
    const isUnchanged = 'entitlement' in outcome && outcome.entitlement.tier === entitlement.tier;
    return isUnchanged ? { status: 'already_active', tier: entitlement.tier } : outcome;
  }

  const isOutdated = !isRetrying && Object.values(outcomes).some(needsRetry);
  return {
    store: billing.store,
    runningAction,
    outcomes: isOutdated ? {} : outcomes,
    purchaseOffer: ({ tier, period }: Offer) =>
      runAction('purchase', () => billing.purchase(tier, period)),
    keepPlan: (tier: Tier, period: BillingPeriod) =>
      runAction('keep', () => billing.purchase(tier, period)),
    restorePurchases: () => runAction('restore', restorePurchases),
    manageSubscription: () =>
      runAction('manage', () => billing.openSubscriptionSettings().then(() => undefined)),
  };
}
