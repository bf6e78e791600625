import type {QueryClient} from '@tanstack/react-query';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {DeviceServices} from '../device';
import {createAccountServices} from '../services/accountServices';
import {createAppServices, type AppServices} from '../services/appServices';
import {createQueryClient} from '../services/createQueryClient';
import {openDatabase} from '../services/database/openDatabase';
import {SessionRepository, type Session} from '../services/SessionRepository';
import {createAppStores, type AppStores} from './createAppStores';
import {createSessionStore, type AccountSwitcher} from './sessionStore';
import {loadSettingsStore} from './settingsStore';

export interface AccountScope {
  services: AppServices;
  stores: AppStores;
}

/** Holds the current account's services and stores. A change of account replaces them all, so none can leak state. */
export interface AppRuntime extends StoreApi<AccountScope> {
  queryClient: QueryClient;
  stop(): void;
}

/** Resolves once local data is loaded, without waiting for the network. */
export async function startAppRuntime(
  device: DeviceServices,
): Promise<AppRuntime> {
  const [database, settings] = await Promise.all([
    openDatabase(device.sql),
    loadSettingsStore(device.settingsStorage),
  ]);
  const sessionRepository = new SessionRepository(device, database);
  const queryClient = createQueryClient(device);
  let scopeController = new AbortController();

  const switcher: AccountSwitcher = {
    sessionRepository,
    openAccount: async session =>
      scopeStore.setState(await createScope(session)),
    async eraseAccount(userId) {
      scopeController.abort();
      try {
        await sessionRepository.eraseAccount(userId);
      } finally {
        scopeStore.setState(
          await createScope(await sessionRepository.loadSession()),
        );
      }
    },
  };

  async function createScope(session: Session | null): Promise<AccountScope> {
    scopeController.abort();
    scopeController = new AbortController();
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
    return {services, stores};
  }

  const initialScope = await createScope(await sessionRepository.loadSession());
  const scopeStore = createStore<AccountScope>(() => initialScope);
  // A mounted query keeps its first client, and screens stay mounted at sign-in, so the cache is cleared instead of replaced.
  scopeStore.subscribe(() => queryClient.clear());
  return {
    ...scopeStore,
    queryClient,
    stop() {
      scopeController.abort();
      queryClient.clear();
    },
  };
}
