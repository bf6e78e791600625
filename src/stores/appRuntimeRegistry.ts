import type {DeviceServices, Unsubscribe} from '../device';
import {startAppRuntime, type AppRuntime} from './appRuntime';

const runtimesByDevice = new WeakMap<DeviceServices, Promise<AppRuntime>>();
const referenceCountsByDevice = new WeakMap<DeviceServices, number>();

/** Returns the runtime that the screens and the background fetch share. Two would interleave transactions on one connection. */
export function getAppRuntime(device: DeviceServices): Promise<AppRuntime> {
  const runtime =
    runtimesByDevice.get(device) ??
    startAppRuntime(device).catch((error: unknown) => {
      runtimesByDevice.delete(device);
      throw error;
    });
  runtimesByDevice.set(device, runtime);
  return runtime;
}

/** Stops the runtime when every caller has called its returned function. Android can mount a new root before it unmounts the old one. */
export function retainAppRuntime(device: DeviceServices): Unsubscribe {
  function addReferences(count: number): number {
    const referenceCount = (referenceCountsByDevice.get(device) ?? 0) + count;
    referenceCountsByDevice.set(device, referenceCount);
    return referenceCount;
  }

  addReferences(1);
  return async () => {
    const runtime = await runtimesByDevice.get(device)?.catch(() => undefined);
    if (addReferences(-1) === 0) {
      runtimesByDevice.delete(device);
      runtime?.stop();
    }
  };
}
