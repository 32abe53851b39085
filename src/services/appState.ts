import { AppState, type AppStateStatus } from 'react-native';

/** Returns a function that unsubscribes. */
export function subscribeToAppState(onChange: (appState: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns a function that unsubscribes. */
export function subscribeToForeground(onForeground: () => void): () => void {
  return subscribeToAppState((appState) => {
    if (appState === 'active') onForeground();
  });
}
