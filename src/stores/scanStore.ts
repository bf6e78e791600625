import {createStore, type StoreApi} from 'zustand/vanilla';
import type {StoreDependencies} from './storeDependencies';

export type {Scan} from '../services/scans/ScanRepository';
export {SCAN_PRODUCTS_TASK_NAME} from '../services/scans/ScanService';
export {SCAN_TASK_NAME} from '../services/scans/ScanSync';
export const SCAN_QUERY_ROOT = 'scans';

/** The history stays in SQLite and is read a page at a time, so its size affects neither launch nor memory. */
export interface ScanState {
  /** False for a guest, and until the account's first download completes. */
  hasDownloadedHistory: boolean;
}
export type ScanStore = StoreApi<ScanState>;

export function createScanStore({
  services: {products, scans},
  queryClient,
}: StoreDependencies): ScanStore {
  const store = createStore<ScanState>(() => ({hasDownloadedHistory: false}));

  async function invalidateScans(): Promise<void> {
    // Invalidation alone does not restart a first read, which can predate the change.
    await queryClient.cancelQueries({queryKey: [SCAN_QUERY_ROOT]});
    await queryClient.invalidateQueries({queryKey: [SCAN_QUERY_ROOT]});
  }
  products.lookups.subscribe(invalidateScans);
  scans.sync.changes.subscribe(() => {
    store.setState({hasDownloadedHistory: scans.sync.hasDownloadedHistory});
    void invalidateScans();
  });
  return store;
}
