import {DEFAULT_REGION, regionSchema, type User} from '@cartpenny/domain';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {AccountServices} from '../services/accountServices';
import {BULK_REQUEST_TIMEOUT_MS, createAppApi} from '../services/createAppApi';
import type {Session, SessionRepository} from '../services/SessionRepository';
import type {SettingsStore} from './settingsStore';

export interface SessionState {
  /** `expired` keeps the user's local data and queued changes until they sign in again. */
  status: 'guest' | 'signed_in' | 'expired';
  user: User | null;
  region: string;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Erases the account from the device, with or without a connection. */
  signOut(): Promise<void>;
  signOutEverywhere(): Promise<void>;
  deleteAccount(): Promise<void>;
  changeRegion(region: string): Promise<void>;
  changeDisplayName(displayName: string): Promise<void>;
}
export type SessionStore = StoreApi<SessionState>;

export interface AccountSwitcher {
  sessionRepository: SessionRepository;
  openAccount(session: Session): Promise<void>;
  eraseAccount(userId: string): Promise<void>;
}

export function createSessionStore(
  services: AccountServices,
  settings: SettingsStore,
  session: Session | null,
  switcher: AccountSwitcher,
): SessionStore {
  const {api, device, sync} = services;
  const getGuestRegion = (): string =>
    settings.getState().guestRegion ??
    regionSchema.safeParse(device.locale.getRegion()).data ??
    DEFAULT_REGION;

  /** Allergens are a device setting, but the next user must not see them. */
  const clearAllergens = (): Promise<void> =>
    settings.getState().updateSettings({allergenIds: []});

  async function applyUser(user: User | null): Promise<void> {
    const previousRegion = store.getState().region;
    store.setState({user, region: user?.region ?? getGuestRegion()});
    if (user) {
      await switcher.sessionRepository.updateUser(user);
    }
    if (store.getState().region !== previousRegion) {
      await sync.reloadRegionalTasks();
    }
  }

  const store: SessionStore = createStore<SessionState>(
    (_setState, getState) => ({
      status: session ? (session.token ? 'signed_in' : 'expired') : 'guest',
      user: session?.user ?? null,
      region: session?.user.region ?? getGuestRegion(),

      async requestCode(email) {
        await api.auth.requestCode({body: {email}});
      },

      async signIn(email, code) {
        const {user, token} = await api.auth.verifyCode({
          body: {email, code, region: getState().region},
        });
        if (session && session.user.email !== user.email) {
          await clearAllergens();
        }
        await switcher.sessionRepository.saveSession(user, token);
        await switcher.openAccount({user, token});
      },

      async signOut() {
        // A separate client outlives this account's services. If the request fails, the unused session expires.
        createAppApi(device.http, {token: session?.token})
          .auth.signOut()
          .catch(() => {});
        await clearAllergens();
        await switcher.eraseAccount(services.userId);
      },

      async signOutEverywhere() {
        await api.auth.signOutEverywhere();
        await getState().signOut();
      },

      async deleteAccount() {
        await api.accounts.deleteAccount({timeoutMs: BULK_REQUEST_TIMEOUT_MS});
        await getState().signOut();
      },

      async changeRegion(region) {
        if (session) {
          await applyUser(await api.auth.updateCurrentUser({body: {region}}));
        } else {
          await settings.getState().updateSettings({guestRegion: region});
          await applyUser(null);
        }
      },

      changeDisplayName: async displayName =>
        applyUser(await api.auth.updateCurrentUser({body: {displayName}})),
    }),
  );

  services.sessionExpiry.subscribe(() =>
    store.setState({status: session ? 'expired' : 'guest'}),
  );
  sync.registerTask({
    name: 'profile',
    isPublic: services.isGuest,
    async run() {
      const userAtRequest = store.getState().user;
      const user = session && (await api.auth.getCurrentUser());
      // An edit that finished meanwhile is newer than this response.
      if (store.getState().user === userAtRequest) {
        await applyUser(user);
      }
    },
  });
  return store;
}
