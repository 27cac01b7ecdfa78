import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns false while the app is in the background or behind a system prompt. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => !['background', 'inactive'].includes(AppState.currentState));
}
