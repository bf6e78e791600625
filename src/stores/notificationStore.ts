import {createStore, type StoreApi} from 'zustand/vanilla';
import type {OfferStore} from './offerStore';
import type {StoreDependencies} from './storeDependencies';

export interface NotificationState {}
export type NotificationStore = StoreApi<NotificationState>;

export function createNotificationStore(
  _dependencies: StoreDependencies & {offers: OfferStore},
): NotificationStore {
  return createStore<NotificationState>(() => ({}));
}
