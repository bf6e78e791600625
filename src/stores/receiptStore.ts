import {createStore, type StoreApi} from 'zustand/vanilla';
import type {OfferStore} from './offerStore';
import type {StoreDependencies} from './storeDependencies';

export interface ReceiptState {}
export type ReceiptStore = StoreApi<ReceiptState>;

export function createReceiptStore(
  _dependencies: StoreDependencies & {offers: OfferStore},
): ReceiptStore {
  return createStore<ReceiptState>(() => ({}));
}
