import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { BillingOutcome, Offer } from '@/services/billing/types';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

import { useBilling } from './billingApi';
import { formatPurchaseConfirmation } from './planStatus';

type StoreAction = 'purchase' | 'restore' | 'manage';
type StoreCall = () => Promise<BillingOutcome | undefined>;

export type StoreActions = ReturnType<typeof useStoreActions>;

/** Runs one store action at a time, and keeps the outcome of the last one. */
export function useStoreActions() {
  const dispatch = useAppDispatch();
  const billing = useBilling();
  const [runningAction, setRunningAction] = useState<StoreAction>();
  const [outcomes, setOutcomes] = useState<Partial<Record<StoreAction, BillingOutcome>>>({});

  const { runAction } = useAsyncAction(async (action: StoreAction, callStore: StoreCall) => {
    setRunningAction(action);
    setOutcomes({});
    const outcome = await callStore().catch((): BillingOutcome => ({
      status: 'failed',
      errorCode: 'store_unavailable',
    }));
    if (outcome && 'entitlement' in outcome) {
      void notificationAsync(NotificationFeedbackType.Success);
      dispatch(showToast({ message: formatPurchaseConfirmation(outcome.entitlement) }));
    }
    setOutcomes({ [action]: outcome });
    setRunningAction(undefined);
  });

  return {
    store: billing.store,
    runningAction,
    outcomes,
    purchaseOffer: ({ tier, period }: Offer) =>
      runAction('purchase', () => billing.purchase(tier, period)),
    restorePurchases: () => runAction('restore', () => billing.restore()),
    manageSubscription: () =>
      runAction('manage', () => billing.openSubscriptionSettings().then(() => undefined)),
  };
}
