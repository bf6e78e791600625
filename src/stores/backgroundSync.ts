import {SECOND_MS} from '@cartpenny/domain';
import type {DeviceServices} from '../device';
import {isInForeground} from '../device/isInForeground';
import {getAppRuntime} from './appRuntimeRegistry';
import {showUnreadNotifications} from './notifications';

/** Both systems allow about 30 seconds, including the start of the process. */
const FETCH_TIMEOUT_MS = 25 * SECOND_MS;

async function syncInBackground(device: DeviceServices): Promise<void> {
  if (isInForeground(device.lifecycle)) {
    return;
  }
  const runtime = await getAppRuntime(device);
  await runtime.recoverToken();
  const {services, stores} = runtime.getState();
  if (stores.session.getState().status === 'signed_in') {
    await Promise.allSettled([
      showUnreadNotifications({services, settings: stores.settings}),
      services.sync.runUploadTasks(),
    ]);
  }
}

/**
 * Shows new notifications and sends queued edits and receipts while the app is not in front.
 * A failed or suspended run loses nothing: the queues are durable, and the server applies a repeat once.
 */
export function registerBackgroundSync(
  device: DeviceServices,
  timeoutMs: number = FETCH_TIMEOUT_MS,
): void {
  device.backgroundFetch.registerHandler(
    () =>
      new Promise(resolve => {
        const timer = setTimeout(resolve, timeoutMs);
        const finishFetch = (): void => {
          clearTimeout(timer);
          resolve();
        };
        syncInBackground(device).then(finishFetch, finishFetch);
      }),
  );
}
