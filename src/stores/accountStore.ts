import {
  getCalendarDate,
  MINUTE_MS,
  type DeletionPreview,
} from '@cartpenny/domain';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {StoreDependencies} from './storeDependencies';

const BULK_REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

export interface AccountState {
  fetchServerVersion(): Promise<string>;
  fetchDeletionPreview(): Promise<DeletionPreview>;
  /** Opens the share sheet with the account's data as a JSON file. */
  shareExport(): Promise<void>;
  signOutEverywhere(): Promise<void>;
  deleteAccount(): Promise<void>;
}
export type AccountStore = StoreApi<AccountState>;

export function createAccountStore({
  services: {api, device, sync},
  session,
}: StoreDependencies): AccountStore {
  return createStore<AccountState>(() => ({
    fetchServerVersion: async () =>
      (await api.accounts.getServerVersion()).version,
    fetchDeletionPreview: () => api.accounts.previewDeletion(),

    async shareExport() {
      // Queued changes are sent first, so that the export includes them.
      if ((await sync.countUnsentChanges()) > 0) {
        await sync.runAllTasks();
      }
      const accountExport = await api.accounts.exportAccount({
        timeoutMs: BULK_REQUEST_TIMEOUT_MS,
      });
      const exportDate = getCalendarDate(
        accountExport.exportedAt,
        device.locale.getTimeZone(),
      );
      await device.share.shareFile({
        fileName: `cartpenny-data-${exportDate}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(accountExport, null, 2),
        encoding: 'utf8',
      });
    },

    async signOutEverywhere() {
      await api.auth.signOutEverywhere();
      await session.getState().signOut();
    },

    async deleteAccount() {
      await api.accounts.deleteAccount({timeoutMs: BULK_REQUEST_TIMEOUT_MS});
      await session.getState().signOut();
    },
  }));
}
