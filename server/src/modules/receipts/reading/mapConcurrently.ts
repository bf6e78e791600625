/**
 * Yields the results of `transform` in input order, with at most `concurrency`
 * calls pending. No call starts after the consumer has stopped iterating.
 */
export async function* mapConcurrently<Input, Output>(
  inputs: readonly Input[],
  concurrency: number,
  transform: (input: Input) => Promise<Output>,
): AsyncGenerator<Output> {
  const results: Promise<Output>[] = [];
  let isStopped = false;
  function startNextCall(): void {
    if (!isStopped && results.length < inputs.length) {
      const result = transform(inputs[results.length]!);
      results.push(result);
      result.then(startNextCall, () => (isStopped = true));
    }
  }
  try {
    for (let index = 0; index < concurrency; index++) {
      startNextCall();
    }
    for (const result of results) {
      yield await result;
    }
  } finally {
    isStopped = true;
  }
}
