import {createStore, type StoreApi} from 'zustand/vanilla';
import type {StoreDependencies} from './storeDependencies';

export interface CircularState {}
export type CircularStore = StoreApi<CircularState>;

export function createCircularStore(
  _dependencies: StoreDependencies,
): CircularStore {
  return createStore<CircularState>(() => ({}));
}
