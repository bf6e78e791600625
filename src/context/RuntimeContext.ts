import {createContext, useContext} from 'react';
import {useStore, type ExtractState, type StoreApi} from 'zustand';
import type {DeviceServices} from '../device';
import type {AppServices} from '../services/appServices';
import type {AccountScope, AppRuntime} from '../stores/appRuntime';
import type {AppStores} from '../stores/createAppStores';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useAccountScope(): AccountScope {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useAccountScope requires a RuntimeContext provider');
  }
  return useStore(runtime);
}

export function useServices(): AppServices {
  return useAccountScope().services;
}

export function useDevice(): DeviceServices {
  return useServices().device;
}

type AppStates = {[Name in keyof AppStores]: ExtractState<AppStores[Name]>};

/** Subscribes to one of the current account's stores. `selectValue` must return a stable value. */
export function useAppStore<Name extends keyof AppStates, Value>(
  name: Name,
  selectValue: (state: AppStates[Name]) => Value,
): Value {
  const stores: {[Key in keyof AppStates]: StoreApi<AppStates[Key]>} =
    useAccountScope().stores;
  return useStore<StoreApi<AppStates[Name]>, Value>(stores[name], selectValue);
}
