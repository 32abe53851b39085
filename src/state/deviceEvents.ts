import { setupListeners } from '@reduxjs/toolkit/query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { subscribeToForeground } from '@/services/appState';

import { connectivityChanged } from './device';
import type { AppDispatch } from './thunks';

/** Reports network and foreground changes to the store. Returns a function that unsubscribes. */
export function subscribeToDeviceEvents(dispatch: AppDispatch): () => void {
  return setupListeners(dispatch, (_, { onFocus, onOnline, onOffline }) => {
    function handleNetworkState({ isConnected = true }: NetworkState) {
      dispatch(connectivityChanged(isConnected));
      dispatch(isConnected ? onOnline() : onOffline());
    }

    const networkSubscription = addNetworkStateListener(handleNetworkState);
    const unsubscribeFromForeground = subscribeToForeground(() => {
      dispatch(onFocus());
      // The last event received in the background can be stale.
      void getNetworkStateAsync().then(handleNetworkState);
    });
    void getNetworkStateAsync().then(handleNetworkState);

    return () => {
      networkSubscription.remove();
      unsubscribeFromForeground();
    };
  });
}
