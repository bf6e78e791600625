import type {Coordinates} from '@cartpenny/domain';
import type {
  PermissionName,
  PermissionStatus,
  Unsubscribe,
} from '../../src/device';
import type {DeviceEvent, DeviceState} from '../fakes/device/deviceState';

/** Operates the simulated phone. The dev console and the end-to-end tests both use it. */
export interface DeviceControls {
  /** What the app has asked of the system since the page loaded, oldest first. */
  readonly events: DeviceEvent[];
  getState(): DeviceState;
  getPresentedImageUrl(): string | null;
  subscribe(listener: () => void): Unsubscribe;

  setConnected(isConnected: boolean): void;
  setForeground(isForeground: boolean): void;
  /** Runs the app's background fetch, which does nothing in the foreground. */
  runBackgroundFetch(): Promise<void>;
  setPermission(name: PermissionName, status: PermissionStatus): void;
  /** Sets the user's answer to the system prompt. The default is `granted`. */
  setPromptResult(name: PermissionName, status: PermissionStatus): void;
  setRegion(region: string): void;
  setLocation(position: Coordinates | null): void;
  /** Shows an image to the camera in place of the webcam. */
  presentImage(url: string | null): void;
  openLink(url: string): void;
  /** Shares files to the app, as another app would. */
  shareFiles(files: File[]): void;
  pressNotification(id: string): void;
  /** Moves this device's clock alone, until the server's offset next changes. */
  setClockOffset(offsetMs: number): void;
  /** Adopts the control server's clock offset if it has changed. Never rejects. */
  syncClock(): Promise<void>;
  restartApp(): void;
  /** Erases this device's storage and reloads, as a reinstall does. */
  resetDevice(): Promise<void>;
}

declare global {
  interface Window {
    cartpennyDevice: DeviceControls;
  }
}
