/** As `Promise.all`, but rejects only once every step has finished, so that none outlives its task's run. */
export async function waitForAllSteps(
  steps: Promise<unknown>[],
): Promise<void> {
  await Promise.allSettled(steps);
  await Promise.all(steps);
}
