import {createStore, type StoreApi} from 'zustand/vanilla';
import type {StoreDependencies} from './storeDependencies';

export interface ListState {}
export type ListStore = StoreApi<ListState>;

export function createListStore(_dependencies: StoreDependencies): ListStore {
  return createStore<ListState>(() => ({}));
}
