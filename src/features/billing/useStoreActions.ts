import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';

import type { BillingOutcome, Offer } from '@/services/billing/types';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

import { useBilling } from './billingApi';
import { formatPurchaseConfirmation } from './planStatus';

type StoreAction = 'purchase' | 'restore' | 'manage';

export type StoreActions = ReturnType<typeof useStoreActions>;

/** Runs one store action at a time, and keeps the outcome of the last one. */
export function useStoreActions() {
  const dispatch = useAppDispatch();
  const billing = useBilling();
  const isRunningRef = useRef(false);
  const [runningAction, setRunningAction] = useState<StoreAction>();
  const [outcomes, setOutcomes] = useState<Partial<Record<StoreAction, BillingOutcome>>>({});

  async function runAction(action: StoreAction, run: () => Promise<BillingOutcome | undefined>) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningAction(action);
    setOutcomes({});
    const outcome = await run().catch((): BillingOutcome => ({
      status: 'failed',
      errorCode: 'store_unavailable',
    }));
    if (outcome && 'entitlement' in outcome) {
      void notificationAsync(NotificationFeedbackType.Success);
      dispatch(showToast({ message: formatPurchaseConfirmation(outcome.entitlement) }));
    }
    setOutcomes({ [action]: outcome });
    setRunningAction(undefined);
    isRunningRef.current = false;
  }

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
