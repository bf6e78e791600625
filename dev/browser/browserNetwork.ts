import {createStore} from 'zustand/vanilla';
import type {NetworkMonitor} from '../../src/device';
import {deviceStore} from './browserState';

/** Reports a connection only if both the device's switch and the browser are online. */
export function createBrowserNetworkMonitor(): NetworkMonitor {
  const isConnected = (): boolean =>
    deviceStore.getState().isConnected && navigator.onLine;
  const connectionStore = createStore(isConnected);
  const updateConnection = (): void => connectionStore.setState(isConnected());

  deviceStore.subscribe(updateConnection);
  window.addEventListener('online', updateConnection);
  window.addEventListener('offline', updateConnection);

  return {
    subscribe(listener) {
      listener(connectionStore.getState());
      return connectionStore.subscribe(state => listener(state));
    },
  };
}
