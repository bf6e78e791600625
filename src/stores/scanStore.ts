import type {LinkVerdict} from '@cartpenny/domain';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {DecodedCode} from '../device';
import {
  ScanRepository,
  type Scan,
  type ScanCounts,
  type ScanQuery,
} from '../services/scans/ScanRepository';
import {ScanService} from '../services/scans/ScanService';
import {ScanSync} from '../services/scans/ScanSync';
import type {StoreDependencies} from './storeDependencies';

export {SCAN_TASK_NAME} from '../services/scans/ScanSync';
export type {Scan};

/** The history stays in SQLite and is read a page at a time, so its size affects neither launch nor memory. */
export interface ScanState {
  /** Increases whenever a scan changes, here or on another device. */
  changeCount: number;
  /** False for a guest, and until the account's first download completes. */
  hasDownloadedHistory: boolean;
  findScan(scanId: string): Promise<Scan | null>;
  listScans(query: ScanQuery): Promise<Scan[]>;
  countScans(): Promise<ScanCounts>;
  recordScan(code: DecodedCode): Promise<Scan>;
  setFavorite(scan: Scan, isFavorite: boolean): Promise<void>;
  deleteScan(scan: Scan): Promise<void>;
  restoreScan(scan: Scan): Promise<void>;
  clearScans(): Promise<void>;
  checkLink(scanId: string, url: string): Promise<LinkVerdict>;
}
export type ScanStore = StoreApi<ScanState>;

export function createScanStore({services}: StoreDependencies): ScanStore {
  const {database, userId} = services;
  const repository = new ScanRepository(userId);
  const sync = new ScanSync(services, repository);
  const scanService = new ScanService(services, repository, sync);
  const store = createStore<ScanState>(() => ({
    changeCount: 0,
    hasDownloadedHistory: false,
    findScan: scanId => repository.findScan(database, scanId),
    listScans: query => repository.listScans(database, query),
    countScans: () => repository.countScans(database),
    recordScan: code => scanService.recordScan(code),
    setFavorite: (scan, isFavorite) =>
      scanService.setFavorite(scan, isFavorite),
    deleteScan: scan => scanService.deleteScan(scan),
    restoreScan: scan => scanService.restoreScan(scan),
    clearScans: () => scanService.clearScans(),
    checkLink: (scanId, url) => scanService.checkLink(scanId, url),
  }));
  sync.changes.subscribe(() =>
    store.setState(({changeCount}) => ({
      changeCount: changeCount + 1,
      hasDownloadedHistory: sync.hasDownloadedHistory,
    })),
  );
  return store;
}
