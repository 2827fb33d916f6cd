import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether a camera may run: its screen is on top, and the app is not in the background. */
export function useCameraActive(): boolean {
  const isShown = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  return useIsFocused() && isShown;
}
