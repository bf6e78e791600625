import {persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';
import {
  DEFAULT_DEVICE_STATE,
  type DeviceState,
} from '../fakes/device/deviceState';

const query = new URLSearchParams(location.search);

export const storageNamespace = `cartpenny:${query.get('device') ?? 'default'}`;
export const initialUrl = query.get('link');

export const deviceStore = createStore<DeviceState>()(
  persist(
    () => ({
      ...DEFAULT_DEVICE_STATE,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
    {
      name: `${storageNamespace}:system`,
      partialize: state => ({
        isConnected: state.isConnected,
        region: state.region,
        location: state.location,
        permissions: state.permissions,
        promptResults: state.promptResults,
        displayedNotifications: state.displayedNotifications,
        scheduledNotifications: state.scheduledNotifications,
      }),
    },
  ),
);

export const clockStore = createStore(
  persist(() => ({offsetMs: 0, serverOffsetMs: 0}), {
    name: `${storageNamespace}:clock`,
  }),
);
