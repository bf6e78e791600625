import {systemClock, type Clock} from '@cartpenny/domain';
import {getAdapter, type AxiosAdapter} from 'axios';
import initSqlJs from 'sql.js';
import {createStore} from 'zustand/vanilla';
import type {DeviceServices, FileStorage} from '../../../src/device';
import {createFakeActionServices, type FakeActionServices} from './actions';
import {createFakeCameraServices, type FakeCameraServices} from './camera';
import {DEFAULT_DEVICE_STATE, type DeviceState} from './deviceState';
import {
  createFakeDocumentServices,
  type FakeDocumentServices,
} from './documents';
import {FakePushService} from './FakePushService';
import {
  createFakeHttpTransport,
  createNetworkError,
  type FakeHttpTransport,
} from './httpTransport';
import {
  createFakeNotificationService,
  type FakeNotificationService,
} from './notifications';
import {createFakeScreenService, type FakeScreenService} from './screen';
import {createSqlJsDriver} from './sqlJsDriver';
import {
  createBlobFileStorage,
  createMemoryKeyValueStorage,
  type MemoryKeyValueStorage,
} from './storage';
import {createFakeSystemServices, type FakeSystemServices} from './system';

export {createTemporaryDocument} from './documents';
export {createTemporaryImage} from './storage';
export {createNetworkError};

interface FakeDeviceOptions {
  /** Without it, each request that `http.interceptor` does not answer fails with a network error. */
  apiUrl?: string;
  clock?: Clock;
  region?: string;
  timeZone?: string;
}

export type FakeDevice = DeviceServices &
  FakeSystemServices &
  FakeActionServices &
  FakeDocumentServices &
  FakeCameraServices & {
    http: FakeHttpTransport;
    keychain: MemoryKeyValueStorage;
    settingsStorage: MemoryKeyValueStorage;
    files: FileStorage & {blobsByPath: Map<string, Blob>};
    notifications: FakeNotificationService;
    push: FakePushService;
    screen: FakeScreenService;
    /** Kills the app's process: its requests are aborted, and its HTTP and SQL calls never settle. */
    terminate(): void;
    /** Terminates the process and returns the services of a new one on the committed storage. */
    restart(): FakeDevice;
  };

interface DeviceSnapshot {
  state: DeviceState;
  database?: Promise<Uint8Array>;
  keychain?: Map<string, string>;
  settings?: Map<string, string>;
  blobsByPath?: Map<string, Blob>;
}

const unreachableAdapter: AxiosAdapter = config =>
  Promise.reject(createNetworkError(config));

function launchProcess(
  options: FakeDeviceOptions,
  snapshot: DeviceSnapshot,
): FakeDevice {
  const {apiUrl, clock = systemClock} = options;
  const store = createStore<DeviceState>(() => snapshot.state);
  const system = createFakeSystemServices(store);
  let isTerminated = false;

  async function runInProcess<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const haltIfTerminated = (): Promise<never> | undefined =>
      isTerminated ? new Promise(() => {}) : undefined;
    return haltIfTerminated() ?? operation().finally(haltIfTerminated);
  }

  const http = createFakeHttpTransport(
    apiUrl ?? 'http://api.invalid',
    system.network,
    apiUrl ? getAdapter('fetch') : unreachableAdapter,
  );
  const {adapter} = http;
  http.adapter = config => runInProcess(() => adapter(config));

  const driver = createSqlJsDriver(async () => {
    const {Database} = await initSqlJs();
    return new Database(await snapshot.database);
  });
  const keychain = createMemoryKeyValueStorage(snapshot.keychain);
  const settingsStorage = createMemoryKeyValueStorage(snapshot.settings);
  const blobsByPath = new Map(snapshot.blobsByPath);

  function terminate(): void {
    isTerminated = true;
    http.dropConnections();
  }

  return {
    ...system,
    ...createFakeActionServices(store),
    ...createFakeDocumentServices(),
    ...createFakeCameraServices(),
    appInfo: {version: '1.0.0', buildNumber: '1', systemDescription: 'Test 1'},
    clock,
    http,
    sql: {
      executeStatement: (sql, parameters) =>
        runInProcess(() => driver.executeStatement(sql, parameters)),
    },
    keychain,
    settingsStorage,
    files: {...createBlobFileStorage(blobsByPath, http.adapter), blobsByPath},
    MapView: null,
    notifications: createFakeNotificationService(store, clock),
    push: new FakePushService(),
    screen: createFakeScreenService(),
    terminate,
    restart() {
      terminate();
      return launchProcess(options, {
        state: {...store.getState(), isForeground: true},
        database: driver.exportDatabase(),
        keychain: keychain.entries,
        settings: settingsStorage.entries,
        blobsByPath,
      });
    },
  };
}

/** Creates a fresh install: online, in the foreground, with every permission granted on request. */
export function createFakeDevice(options: FakeDeviceOptions = {}): FakeDevice {
  return launchProcess(options, {
    state: {
      ...DEFAULT_DEVICE_STATE,
      region: options.region ?? DEFAULT_DEVICE_STATE.region,
      timeZone: options.timeZone ?? DEFAULT_DEVICE_STATE.timeZone,
    },
  });
}
