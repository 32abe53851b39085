import { startOfMinute } from 'date-fns/startOfMinute';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 15_000;

function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(interval);
    appStateSubscription.remove();
  };
}

/** Returns the start of the current minute in milliseconds, and renders again when it changes. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, () => startOfMinute(Date.now()).getTime());
}
