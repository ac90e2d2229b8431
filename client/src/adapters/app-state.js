import { AppState } from 'react-native';

/** Reports whether the app is in the foreground; in a browser, whether its tab is visible. */
export function createAppState() {
  return {
    isActive: () => AppState.currentState === 'active',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => subscription.remove();
    },
  };
}
