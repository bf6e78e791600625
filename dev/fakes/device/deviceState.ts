import type {Coordinates} from '@cartpenny/domain';
import type {StoreApi} from 'zustand/vanilla';
import type {
  CalendarEventInput,
  ContactInput,
  NotificationMessage,
  PermissionName,
  PermissionStatus,
  SharedFile,
  Unsubscribe,
} from '../../../src/device';

export type DeviceEvent =
  | {type: 'urlOpened'; url: string}
  | {type: 'textShared'; text: string}
  | {type: 'fileShared'; file: SharedFile}
  | {type: 'textCopied'; text: string}
  | {type: 'contactAdded'; contact: ContactInput}
  | {type: 'calendarEventAdded'; event: CalendarEventInput}
  | {type: 'notificationShown'; message: NotificationMessage}
  | {type: 'permissionRequested'; name: PermissionName}
  | {type: 'settingsOpened'};

export interface ScheduledNotification extends NotificationMessage {
  /** ISO 8601 instant. */
  showAt: string;
}

/** The operating system's state. It is JSON-serializable and outlives the app's process. */
export interface DeviceState {
  isConnected: boolean;
  isForeground: boolean;
  isBrightnessMaximized: boolean;
  region: string;
  timeZone: string;
  location: Coordinates | null;
  permissions: Record<PermissionName, PermissionStatus>;
  /** The user's answer to each system prompt. The default is `granted`. */
  promptResults: Partial<Record<PermissionName, PermissionStatus>>;
  displayedNotifications: NotificationMessage[];
  scheduledNotifications: ScheduledNotification[];
  events: DeviceEvent[];
}

export type DeviceStore = StoreApi<DeviceState>;

export const DEFAULT_DEVICE_STATE: DeviceState = {
  isConnected: true,
  isForeground: true,
  isBrightnessMaximized: false,
  region: 'US',
  timeZone: 'America/Chicago',
  location: {lat: 41.8781, lng: -87.6298},
  permissions: {
    camera: 'requestable',
    location: 'requestable',
    contacts: 'requestable',
    calendar: 'requestable',
    notifications: 'requestable',
  },
  promptResults: {},
  displayedNotifications: [],
  scheduledNotifications: [],
  events: [],
};

export function recordEvent(store: DeviceStore, event: DeviceEvent): void {
  store.setState(({events}) => ({events: [...events, event]}));
}

export function getEvents<Type extends DeviceEvent['type']>(
  store: DeviceStore,
  type: Type,
): Extract<DeviceEvent, {type: Type}>[] {
  return store
    .getState()
    .events.filter(
      (event): event is Extract<DeviceEvent, {type: Type}> =>
        event.type === type,
    );
}

/** Calls `listener` with the current value of `key` and then on each change. */
export function observeState<Key extends keyof DeviceState>(
  store: DeviceStore,
  key: Key,
  listener: (value: DeviceState[Key]) => void,
): Unsubscribe {
  listener(store.getState()[key]);
  return store.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) {
      listener(state[key]);
    }
  });
}

export function assertPermission(
  store: DeviceStore,
  name: PermissionName,
): void {
  const status = store.getState().permissions[name];
  if (status !== 'granted') {
    throw new Error(`Permission "${name}" must be granted, but is ${status}`);
  }
}
