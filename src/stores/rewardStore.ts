import {createStore, type StoreApi} from 'zustand/vanilla';
import type {StoreDependencies} from './storeDependencies';

export interface RewardState {}
export type RewardStore = StoreApi<RewardState>;

export function createRewardStore(
  _dependencies: StoreDependencies,
): RewardStore {
  return createStore<RewardState>(() => ({}));
}
