import {AppState} from 'react-native';
import type {LifecycleMonitor} from '../system';
import {skipRepeatedValues} from './skipRepeatedValues';

export const lifecycle: LifecycleMonitor = {
  subscribe(listener) {
    const notifyListener = skipRepeatedValues(listener);
    // iOS reports `inactive` under a system prompt, while the app is still visible.
    const handleState = (state: string): void =>
      notifyListener(state !== 'background');
    const subscription = AppState.addEventListener('change', handleState);
    handleState(AppState.currentState);
    return () => subscription.remove();
  },
};
