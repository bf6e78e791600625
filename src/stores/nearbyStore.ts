import {createStore, type StoreApi} from 'zustand/vanilla';
import type {StoreDependencies} from './storeDependencies';

export interface NearbyState {}
export type NearbyStore = StoreApi<NearbyState>;

export function createNearbyStore(
  _dependencies: StoreDependencies,
): NearbyStore {
  return createStore<NearbyState>(() => ({}));
}
