import { useEffect } from 'react';

import { subscribeToForeground } from '@/services/appState';
import { useIsOnline } from '@/state/device';

import { useBilling } from './billingApi';

/** Sends the store's transactions at start, on reconnection, on foreground and on a store event. */
export function useTransactionSync(): void {
  const billing = useBilling();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    const syncTransactions = () => void billing.syncTransactions();
    const unsubscribeFromStore = billing.subscribeToTransactions(syncTransactions);
    const unsubscribeFromForeground = subscribeToForeground(syncTransactions);
    syncTransactions();
    return () => {
      unsubscribeFromStore();
      unsubscribeFromForeground();
    };
  }, [billing, isOnline]);
}
