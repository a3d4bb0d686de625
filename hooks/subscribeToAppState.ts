import { AppState, type AppStateStatus } from 'react-native';

/** Calls `listener` each time the app enters `targetState`. Returns the unsubscribe function. */
export function subscribeToAppState(targetState: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === targetState) listener();
  });
  return () => subscription.remove();
}
