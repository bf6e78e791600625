import {waitForMacrotask} from './waitForMacrotask';

/** Passes `values` to `processSlice` in order: the first slice synchronously, and each other in a macrotask of its own. */
export async function forEachSlice<Value>(
  values: readonly Value[],
  sliceSize: number,
  processSlice: (slice: Value[], startIndex: number) => void,
): Promise<void> {
  for (
    let startIndex = 0;
    startIndex < values.length;
    startIndex += sliceSize
  ) {
    if (startIndex > 0) {
      await waitForMacrotask();
    }
    processSlice(values.slice(startIndex, startIndex + sliceSize), startIndex);
  }
}
