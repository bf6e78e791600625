import type {Coordinates} from '@cartpenny/domain';
import type {
  BrightnessService,
  HapticService,
  LifecycleMonitor,
  LocaleProvider,
  LocationProvider,
  NetworkMonitor,
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../../../src/device';
import {createSharedLock} from '../../../src/device/sharedLock';
import {
  createFakeBackgroundFetchService,
  type FakeBackgroundFetchService,
} from './backgroundFetch';
import {
  assertPermission,
  getEvents,
  observeState,
  recordEvent,
  type DeviceStore,
} from './deviceState';

export interface FakeSystemServices {
  network: NetworkMonitor & {setConnected(isConnected: boolean): void};
  lifecycle: LifecycleMonitor & {setForeground(isForeground: boolean): void};
  locale: LocaleProvider & {
    setRegion(region: string): void;
    setTimeZone(timeZone: string): void;
  };
  permissions: PermissionService & {
    setStatus(name: PermissionName, status: PermissionStatus): void;
    /** Sets the user's answer to the system prompt. */
    setPromptResult(name: PermissionName, status: PermissionStatus): void;
    /** One entry per system prompt shown. */
    readonly requestedNames: PermissionName[];
  };
  location: LocationProvider & {
    setPosition(position: Coordinates | null): void;
  };
  haptics: HapticService;
  backgroundFetch: FakeBackgroundFetchService;
  brightness: BrightnessService & {readonly isMaximized: boolean};
}

function createFakePermissions(
  store: DeviceStore,
): FakeSystemServices['permissions'] {
  function setStatus(name: PermissionName, status: PermissionStatus): void {
    store.setState(({permissions}) => ({
      permissions: {...permissions, [name]: status},
    }));
  }

  return {
    setStatus,
    setPromptResult(name, status) {
      store.setState(({promptResults}) => ({
        promptResults: {...promptResults, [name]: status},
      }));
    },
    checkPermission: async name => store.getState().permissions[name],
    async requestPermission(name) {
      const {permissions, promptResults} = store.getState();
      if (permissions[name] === 'requestable') {
        recordEvent(store, {type: 'permissionRequested', name});
        setStatus(name, promptResults[name] ?? 'granted');
      }
      return store.getState().permissions[name];
    },
    openSettings: async () => recordEvent(store, {type: 'settingsOpened'}),
    get requestedNames() {
      return getEvents(store, 'permissionRequested').map(({name}) => name);
    },
  };
}

export function createFakeSystemServices(
  store: DeviceStore,
): FakeSystemServices {
  return {
    network: {
      subscribe: listener => observeState(store, 'isConnected', listener),
      setConnected: isConnected => store.setState({isConnected}),
    },
    lifecycle: {
      subscribe: listener => observeState(store, 'isForeground', listener),
      setForeground: isForeground => store.setState({isForeground}),
    },
    locale: {
      getRegion: () => store.getState().region,
      getTimeZone: () => store.getState().timeZone,
      setRegion: region => store.setState({region}),
      setTimeZone: timeZone => store.setState({timeZone}),
    },
    permissions: createFakePermissions(store),
    location: {
      async getCurrentPosition() {
        assertPermission(store, 'location');
        const {location} = store.getState();
        if (!location) {
          throw new Error('No position is available');
        }
        return location;
      },
      setPosition: location => store.setState({location}),
    },
    haptics: {triggerFeedback() {}},
    backgroundFetch: createFakeBackgroundFetchService(),
    brightness: {
      maximizeBrightness: createSharedLock(isBrightnessMaximized =>
        store.setState({isBrightnessMaximized}),
      ),
      get isMaximized() {
        return store.getState().isBrightnessMaximized;
      },
    },
  };
}
