import { startOfMinute } from 'date-fns/startOfMinute';
import { startOfToday } from 'date-fns/startOfToday';
import { useMemo, useSyncExternalStore } from 'react';

import { subscribeToAppState } from '@/services/appState';

const MINUTE_MS = 60_000;

/** Calls `onChange` as each minute starts, and on an app state change, which can suspend timers. */
function subscribeToClock(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick() {
    clearTimeout(timer);
    timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  function handleTick() {
    scheduleTick();
    onChange();
  }

  scheduleTick();
  const unsubscribeFromAppState = subscribeToAppState(handleTick);
  return () => {
    clearTimeout(timer);
    unsubscribeFromAppState();
  };
}

/** Returns the start of the current minute in milliseconds, and renders again when it changes. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, () => startOfMinute(Date.now()).getTime());
}

/** Returns the start of the current local day, and renders again when it changes. */
export function useToday(): Date {
  const timestamp = useSyncExternalStore(subscribeToClock, () => startOfToday().getTime());
  return useMemo(() => new Date(timestamp), [timestamp]);
}
