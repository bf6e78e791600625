import type {Coordinates} from '@cartpenny/domain';
import type {AxiosAdapter} from 'axios';

export type Unsubscribe = () => void;

export interface AppInfo {
  version: string;
  buildNumber: string;
  /** Operating system and version, such as "Android 15". */
  systemDescription: string;
}

export interface HttpTransport {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  adapter: AxiosAdapter;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface LifecycleMonitor {
  /** Calls `listener` with the current state and then on each change. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface LocaleProvider {
  /** Returns an ISO 3166-1 alpha-2 code. */
  getRegion(): string;
  /** Returns an IANA time zone name. */
  getTimeZone(): string;
}

export type PermissionName =
  'camera' | 'location' | 'contacts' | 'calendar' | 'notifications';

/** `requestable` can still show the system prompt; `blocked` changes only in system settings. */
export type PermissionStatus =
  'granted' | 'requestable' | 'blocked' | 'unavailable';

export interface PermissionService {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface LocationProvider {
  /** Rejects if no position is available. The caller must already hold the location permission. */
  getCurrentPosition(): Promise<Coordinates>;
}

export interface HapticService {
  triggerFeedback(type: 'selection' | 'success' | 'warning'): void;
}

export interface BrightnessService {
  /** Holds the screen at full brightness until every caller has called its returned function. */
  maximizeBrightness(): Unsubscribe;
}

export interface BackgroundFetchService {
  /**
   * Call once, when the bundle loads. The system runs `handleFetch` at most every 15 minutes, starts
   * the process for it if necessary, and can suspend the process when it settles or after about 30 seconds.
   */
  registerHandler(handleFetch: () => Promise<void>): void;
}
