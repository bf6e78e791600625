import {setMaxListeners} from 'node:events';
import type {AccountScope, AppRuntime} from '../../src/stores/appRuntime';
import {getAppRuntime} from '../../src/stores/appRuntimeRegistry';
import {registerBackgroundSync} from '../../src/stores/backgroundSync';
import {createFakeDevice} from '../fakes/device';
import type {DevServer} from '../server/startDevServer';

// Every store and request listens to the account's AbortSignal, and Node warns above 10 listeners.
setMaxListeners(100);

type FakeDevice = ReturnType<typeof createFakeDevice>;

/** The app without its screens. `services` and `stores` are those of the current account. */
export interface TestApp extends AccountScope {
  device: FakeDevice;
  signIn(email: string): Promise<void>;
  /** Kills the app and launches it again on the same storage. */
  restart(): Promise<void>;
  stop(): void;
}

function launchRuntime(device: FakeDevice): Promise<AppRuntime> {
  registerBackgroundSync(device);
  return getAppRuntime(device);
}

/** Launches the real stores and services on a fake device, connected to `server`. */
export async function startTestApp(
  server: Pick<DevServer, 'url' | 'clock' | 'mailbox'>,
  {
    email,
    ...deviceOptions
  }: Parameters<typeof createFakeDevice>[0] & {email?: string} = {},
): Promise<TestApp> {
  const device = createFakeDevice({
    apiUrl: server.url,
    clock: server.clock,
    ...deviceOptions,
  });
  let runtime = await launchRuntime(device);
  const app: TestApp = {
    device,
    get services() {
      return runtime.getState().services;
    },
    get stores() {
      return runtime.getState().stores;
    },
    async signIn(address) {
      const session = app.stores.session.getState();
      await session.requestCode(address);
      await session.signIn(address, server.mailbox.getLatestCode(address));
    },
    async restart() {
      app.device = app.device.restart();
      runtime.stop();
      runtime = await launchRuntime(app.device);
    },
    stop() {
      runtime.stop();
      app.device.terminate();
    },
  };
  if (email) {
    await app.signIn(email);
  }
  return app;
}
