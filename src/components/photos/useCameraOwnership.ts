import {useId, useLayoutEffect} from 'react';
import {createStore, useStore} from 'zustand';

interface CameraClaim {
  id: string;
  isActive: boolean;
}

/** The most recently changed claim is first. */
const claimStore = createStore<{claims: CameraClaim[]}>(() => ({claims: []}));

/**
 * Returns whether the caller may mount its camera view. Android binds one view at a time and never
 * binds an earlier one again, so an inactive view stays mounted only until another one needs the camera.
 */
export function useCameraOwnership(isActive: boolean): boolean {
  const id = useId();
  useLayoutEffect(() => {
    claimStore.setState(({claims}) => ({claims: [{id, isActive}, ...claims]}));
    return () =>
      claimStore.setState(({claims}) => ({
        claims: claims.filter(claim => claim.id !== id),
      }));
  }, [id, isActive]);
  return useStore(
    claimStore,
    ({claims}) =>
      (claims.find(claim => claim.isActive) ?? claims[0])?.id === id,
  );
}
