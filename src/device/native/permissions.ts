import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../system';

const {ANDROID, IOS} = PERMISSIONS;

const SYSTEM_PERMISSIONS: Record<
  Exclude<PermissionName, 'notifications'>,
  Permission[]
> = Platform.OS === 'ios'
  ? {
      camera: [IOS.CAMERA],
      location: [IOS.LOCATION_WHEN_IN_USE],
      contacts: [IOS.CONTACTS],
      calendar: [IOS.CALENDARS],
    }
  : {
      camera: [ANDROID.CAMERA],
      location: [ANDROID.ACCESS_COARSE_LOCATION],
      // The system form writes the contact, and the patched library does not read it back.
      contacts: [],
      calendar: [ANDROID.READ_CALENDAR, ANDROID.WRITE_CALENDAR],
    };

// Android reports `blocked` only from a request, never from a check.
const blockedNames = new Set<PermissionName>();

function hasSystemPrompt(name: PermissionName): boolean {
  // The notification prompt exists from Android API 33.
  return !(
    name === 'notifications' &&
    Platform.OS === 'android' &&
    Platform.Version < 33
  );
}

function resolveStatus(
  name: PermissionName,
  statuses: SystemStatus[],
): PermissionStatus {
  if (statuses.includes('unavailable')) {
    return 'unavailable';
  }
  if (statuses.includes('blocked')) {
    blockedNames.add(name);
    return 'blocked';
  }
  if (statuses.includes('denied')) {
    const wasBlocked = Platform.OS === 'android' && blockedNames.has(name);
    return wasBlocked || !hasSystemPrompt(name) ? 'blocked' : 'requestable';
  }
  return 'granted';
}

export const permissions: PermissionService = {
  async checkPermission(name) {
    return resolveStatus(
      name,
      name === 'notifications'
        ? [(await checkNotifications()).status]
        : Object.values(await checkMultiple(SYSTEM_PERMISSIONS[name])),
    );
  },
  async requestPermission(name) {
    blockedNames.delete(name);
    return resolveStatus(
      name,
      name === 'notifications'
        ? [(await requestNotifications(['alert', 'sound'])).status]
        : Object.values(await requestMultiple(SYSTEM_PERMISSIONS[name])),
    );
  },
  openSettings: () => openSettings(),
};
