import { useCallback, useEffect } from 'react';
import { useSelector } from 'react-redux';

import { subscribeToForeground } from '@/services/appState';
import { computeBackoffMs } from '@/services/backoff';
import { useIsOnline } from '@/state/device';
import { useAppDispatch } from '@/state/thunks';

import { useBilling } from './billingApi';
import { selectFailedSyncCount, syncFinished } from './transactionSyncSlice';

/**
 * Sends the store's transactions at start, on reconnection, on foreground and on a store event,
 * and again with exponential backoff while one of them is not recorded.
 */
export function useTransactionSync(): void {
  const dispatch = useAppDispatch();
  const billing = useBilling();
  const isOnline = useIsOnline();
  const failedSyncCount = useSelector(selectFailedSyncCount);

  const syncTransactions = useCallback(() => {
    void billing.syncTransactions().then((isComplete) => dispatch(syncFinished({ isComplete })));
  }, [billing, dispatch]);

  useEffect(() => {
    if (!isOnline) return;
    const unsubscribeFromStore = billing.subscribeToTransactions(syncTransactions);
    const unsubscribeFromForeground = subscribeToForeground(syncTransactions);
    syncTransactions();
    return () => {
      unsubscribeFromStore();
      unsubscribeFromForeground();
    };
  }, [billing, isOnline, syncTransactions]);

  useEffect(() => {
    if (!isOnline || failedSyncCount === 0) return;
    const timeout = setTimeout(syncTransactions, computeBackoffMs(failedSyncCount));
    return () => clearTimeout(timeout);
  }, [failedSyncCount, isOnline, syncTransactions]);
}
