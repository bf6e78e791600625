import {
  DEFAULT_REGION,
  getErrorCode,
  regionSchema,
  routeTable,
  type User,
} from '@cartpenny/domain';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {AccountServices} from '../services/accountServices';
import {BULK_REQUEST_TIMEOUT_MS} from '../services/createAppApi';
import type {Session} from '../services/SessionRepository';
import {createRead} from '../services/sync/ReadBatcher';
import type {CloseReason, SessionSwitcher} from './sessionSwitcher';
import type {SettingsStore} from './settingsStore';

const PROFILE_TASK_NAME = 'profile';

export interface SessionState {
  /** `expired` keeps the user's local data and queued changes until they sign in again. A revoked or deleted account becomes `guest`. */
  status: 'guest' | 'signed_in' | 'expired';
  user: User | null;
  region: string;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Erases the account from the device, with or without a connection. */
  signOut(): Promise<void>;
  signOutEverywhere(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Adds the guest's data that sign-in withheld to the account. */
  importGuestData(): Promise<void>;
  changeRegion(region: string): Promise<void>;
  changeDisplayName(displayName: string): Promise<void>;
}
export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(
  services: AccountServices,
  settings: SettingsStore,
  session: Session | null,
  switcher: SessionSwitcher,
): SessionStore {
  const {api, device, signal, sync} = services;
  let closure: Promise<void> | undefined;
  let requestedCloseReason: CloseReason | undefined;
  const getGuestRegion = (): string =>
    settings.getState().guestRegion ??
    regionSchema.safeParse(device.locale.getRegion()).data ??
    DEFAULT_REGION;

  async function closeAccount(reason: CloseReason): Promise<void> {
    if (session && !signal.aborted) {
      closure = switcher.closeAccount(session, reason);
    }
    await closure;
  }

  /** Closes the account after a request that ends all its sessions. If the response is lost, the profile task reveals the outcome. */
  async function closeAfterRequest(
    reason: CloseReason,
    sendRequest: () => Promise<unknown>,
  ): Promise<void> {
    requestedCloseReason = reason;
    try {
      await sendRequest();
    } catch (error) {
      await sync.runTask(PROFILE_TASK_NAME);
      if (!closure) {
        throw error;
      }
    } finally {
      requestedCloseReason = undefined;
    }
    await closeAccount(reason);
  }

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
        await switcher.openAccount(user, token);
      },

      signOut: () => closeAccount('signed_out'),

      signOutEverywhere: () =>
        closeAfterRequest('signed_out', () => api.auth.signOutEverywhere()),

      deleteAccount: () =>
        closeAfterRequest('deleted', () =>
          api.accounts.deleteAccount({timeoutMs: BULK_REQUEST_TIMEOUT_MS}),
        ),

      importGuestData: () => switcher.importWithheldData(),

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

  async function refreshProfile(): Promise<void> {
    const userAtRequest = store.getState().user;
    const user = session && (await api.auth.getCurrentUser());
    // An edit that finished meanwhile is newer than this response.
    if (store.getState().user === userAtRequest) {
      await applyUser(user);
    }
  }

  services.sessionEnds.subscribe(reason => {
    if (reason === 'expired') {
      store.setState({status: session ? 'expired' : 'guest'});
      return;
    }
    const isOwnRevocation =
      reason === 'revoked' && requestedCloseReason === 'signed_out';
    // The former-sessions task repeats a failed erasure of a deleted account.
    closeAccount(isOwnRevocation ? 'signed_out' : reason).catch(() => {});
  });
  sync.registerTask({
    name: PROFILE_TASK_NAME,
    notificationKinds: [],
    listReads: () =>
      session ? [createRead(routeTable.auth.getCurrentUser)] : [],
    // An expired session keeps asking, because its account can be revoked or deleted later.
    isPublic: true,
    run: () =>
      refreshProfile().catch((error: unknown) => {
        if (getErrorCode(error) !== 'unauthenticated') {
          throw error;
        }
      }),
  });
  sync.registerTask({
    name: 'former-sessions',
    isPublic: true,
    run: () => switcher.sessionRepository.syncFormerSessions(),
  });
  return store;
}
