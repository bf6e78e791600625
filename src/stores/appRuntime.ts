import {getCalendarDate} from '@cartpenny/domain';
import type {QueryClient} from '@tanstack/react-query';
import {Mutex} from 'async-mutex';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {DeviceServices} from '../device';
import {isInForeground} from '../device/isInForeground';
import {guardSystemSheets} from '../device/systemSheets';
import {createAccountServices} from '../services/accountServices';
import {createAppServices, type AppServices} from '../services/appServices';
import {createQueryClient} from '../services/createQueryClient';
import {openDatabase} from '../services/database/openDatabase';
import {SessionRepository} from '../services/SessionRepository';
import {createAppStores, type AppStores} from './createAppStores';
import {hasPreferences} from './preferenceStore';
import {createSessionStore} from './sessionStore';
import {SessionSwitcher} from './sessionSwitcher';
import {loadSettingsStore} from './settingsStore';
import {countTicketDrafts} from './ticketStore';

export interface AccountScope {
  services: AppServices;
  stores: AppStores;
}

/** Holds the current account's services and stores. A change of account replaces them all, so none can leak state. */
export interface AppRuntime extends StoreApi<AccountScope> {
  queryClient: QueryClient;
  /** Resumes a session whose token could not be read, as on a locked phone, if the keychain now returns it. */
  recoverToken(): Promise<void>;
  stop(): void;
}

async function hasGuestData({
  services,
  stores,
}: AccountScope): Promise<boolean> {
  const ticketState = stores.tickets.getState();
  return (
    services.isGuest &&
    (stores.lists.getState().lists.length > 0 ||
      hasPreferences(stores.preferences.getState()) ||
      ticketState.tickets.length + countTicketDrafts(ticketState) > 0 ||
      (await services.scans.listScans({limit: 1})).length > 0)
  );
}

/** Resolves once local data is loaded, without waiting for the network. */
export async function startAppRuntime(
  deviceServices: DeviceServices,
): Promise<AppRuntime> {
  const device = guardSystemSheets(deviceServices);
  let isNewInstall = false;
  const [database, settings] = await Promise.all([
    openDatabase(device.sql, () => (isNewInstall = true)),
    loadSettingsStore(device.settingsStorage),
    // The first date format loads locale data, which would otherwise lengthen the task that creates the stores.
    getCalendarDate(device.clock.now(), device.locale.getTimeZone()),
  ]);
  if (isNewInstall && settings.getState().startScreen === null) {
    settings.getState().setStartScreen('Welcome');
  }
  const sessionRepository = new SessionRepository(device, database);
  const queryClient = createQueryClient(device);
  let scopeController = new AbortController();
  let isStopped = false;
  let isTokenMissing = false;
  const recoveryMutex = new Mutex();
  const scopeMutex = new Mutex();

  const switcher = new SessionSwitcher(sessionRepository, database, settings, {
    hasGuestData: (): Promise<boolean> => hasGuestData(scopeStore.getState()),
    replaceScope,
  });

  function replaceScope(changeStorage?: () => Promise<void>): Promise<void> {
    scopeController.abort();
    return scopeMutex.runExclusive(async () => {
      // A replacement that was ahead in the queue has started another scope.
      scopeController.abort();
      try {
        await changeStorage?.();
      } finally {
        if (!isStopped) {
          scopeStore.setState(await createScope());
        }
      }
    });
  }

  function recoverToken(): Promise<void> {
    return recoveryMutex.runExclusive(async () => {
      if (isTokenMissing && (await sessionRepository.loadSession())?.token) {
        await replaceScope();
      }
    });
  }

  async function createScope(): Promise<AccountScope> {
    scopeController = new AbortController();
    const session = await sessionRepository.loadSession();
    isTokenMissing = session?.token === null;
    const services = createAppServices(
      createAccountServices(device, database, session, scopeController.signal),
      {
        getLists: () => stores.lists.getState(),
        getOffers: () => stores.offers.getState(),
      },
    );
    const stores: AppStores = createAppStores({
      services,
      queryClient,
      settings,
      session: createSessionStore(services, settings, session, switcher),
    });
    await services.sync.start();
    // A background launch downloads nothing. The sync store runs the tasks on entering the foreground.
    if (isInForeground(device.lifecycle)) {
      void services.sync.runAllTasks();
    }
    return {services, stores};
  }

  const initialScope = await createScope();
  const scopeStore = createStore<AccountScope>(() => initialScope);
  // A mounted query keeps its first client, and screens stay mounted at sign-in, so the cache is cleared instead of replaced.
  scopeStore.subscribe(() => queryClient.clear());
  const unsubscribeLifecycle = device.lifecycle.subscribe(isForeground => {
    if (isForeground) {
      // After a failure the session shows as expired, and signing in restores it.
      recoverToken().catch(() => {});
    }
  });
  return {
    ...scopeStore,
    queryClient,
    recoverToken,
    stop() {
      unsubscribeLifecycle();
      isStopped = true;
      scopeController.abort();
      queryClient.clear();
    },
  };
}
