import {createStore, type StoreApi} from 'zustand/vanilla';
import type {StoreDependencies} from './storeDependencies';

export interface AccountState {}
export type AccountStore = StoreApi<AccountState>;

export function createAccountStore(
  _dependencies: StoreDependencies,
): AccountStore {
  return createStore<AccountState>(() => ({}));
}
