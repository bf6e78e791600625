import {createStore, type StoreApi} from 'zustand/vanilla';
import type {StoreDependencies} from './storeDependencies';

export interface ProductState {}
export type ProductStore = StoreApi<ProductState>;

export function createProductStore(
  _dependencies: StoreDependencies,
): ProductStore {
  return createStore<ProductState>(() => ({}));
}
