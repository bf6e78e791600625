import {createStore, type StoreApi} from 'zustand/vanilla';
import type {StoreDependencies} from './storeDependencies';

export interface ScanState {}
export type ScanStore = StoreApi<ScanState>;

export function createScanStore(_dependencies: StoreDependencies): ScanStore {
  return createStore<ScanState>(() => ({}));
}
