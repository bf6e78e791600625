import {createStore, type StoreApi} from 'zustand/vanilla';
import type {StoreDependencies} from './storeDependencies';

export interface TicketState {}
export type TicketStore = StoreApi<TicketState>;

export function createTicketStore(
  _dependencies: StoreDependencies,
): TicketStore {
  return createStore<TicketState>(() => ({}));
}
