import {useEffect, useId} from 'react';
import {createStore, useStore, type StoreApi} from 'zustand';

export type CameraBinding = StoreApi<{viewId: string | null}>;

export function createCameraBinding(): CameraBinding {
  return createStore<{viewId: string | null}>(() => ({viewId: null}));
}

/** As in CameraX, mounting or unmounting any camera view silently unbinds every other one for good. */
export function useCameraBinding(binding: CameraBinding): boolean {
  const viewId = useId();
  useEffect(() => {
    binding.setState({viewId});
    return () => binding.setState({viewId: null});
  }, [binding, viewId]);
  return useStore(binding, state => state.viewId === viewId);
}
