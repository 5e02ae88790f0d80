import { AppState } from 'react-native';
import type { AppStateMonitor } from '../shared/services/deviceServices';

export const appStateMonitor: AppStateMonitor = {
  // iOS reports "inactive" under a system prompt or the control centre, with the app still visible.
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
