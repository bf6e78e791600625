import {createStore, type StoreApi} from 'zustand/vanilla';
import type {StoreDependencies} from './storeDependencies';

export interface TripState {}
export type TripStore = StoreApi<TripState>;

export function createTripStore(_dependencies: StoreDependencies): TripStore {
  return createStore<TripState>(() => ({}));
}
