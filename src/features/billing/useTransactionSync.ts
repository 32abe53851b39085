import { useEffect } from 'react';
import { AppState } from 'react-native';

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
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') syncTransactions();
    });
    syncTransactions();
    return () => {
      unsubscribeFromStore();
      appStateSubscription.remove();
    };
  }, [billing, isOnline]);
}
