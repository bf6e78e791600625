import type {Steps} from '@cartpenny/domain';
import {waitForMacrotask} from './waitForMacrotask';

/** React Native has this global, and its types omit it. */
declare const performance: {now(): number};

/** Leaves most of a 16 ms frame for a slice's last step and for rendering. */
const DEFAULT_SLICE_MS = 4;

/**
 * Runs `steps` for `sliceMs` at a time: the first slice synchronously, and each other in
 * a macrotask of its own. Resolves to undefined if `signal` aborts before the last slice.
 */
export async function runInSlices<Result>(
  steps: Steps<Result>,
  {
    sliceMs = DEFAULT_SLICE_MS,
    signal,
  }: {sliceMs?: number; signal?: AbortSignal} = {},
): Promise<Result | undefined> {
  while (!signal?.aborted) {
    const endTimeMs = performance.now() + sliceMs;
    do {
      const step = steps.next();
      if (step.done) {
        return step.value;
      }
    } while (performance.now() < endTimeMs);
    await waitForMacrotask();
  }
  return undefined;
}
