/** A computation that yields after each short step, so that its caller can pause it. */
export type Steps<Result> = Generator<void, Result, void>;

/** Values per step. Each is expected to take microseconds, even without a JIT. */
const STEP_SIZE = 32;

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

export function* forEachInSteps<Value>(
  values: Iterable<Value>,
  processValue: (value: Value) => unknown,
): Steps<void> {
  let valueCount = 0;
  for (const value of values) {
    processValue(value);
    if (++valueCount % STEP_SIZE === 0) {
      yield;
    }
  }
}

export function* mapInSteps<Value, Result>(
  values: Iterable<Value>,
  convertValue: (value: Value) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  yield* forEachInSteps(values, value => results.push(convertValue(value)));
  return results;
}

export function* filterInSteps<Value>(
  values: Iterable<Value>,
  isIncluded: (value: Value) => boolean,
): Steps<Value[]> {
  const results: Value[] = [];
  yield* forEachInSteps(
    values,
    value => isIncluded(value) && results.push(value),
  );
  return results;
}

/** Returns a sorted copy. The sort is stable. */
export function* sortInSteps<Value>(
  values: readonly Value[],
  compareValues: (left: Value, right: Value) => number,
): Steps<Value[]> {
  if (values.length <= STEP_SIZE) {
    return values.slice().sort(compareValues);
  }
  const middleIndex = Math.floor(values.length / 2);
  const left = yield* sortInSteps(values.slice(0, middleIndex), compareValues);
  const right = yield* sortInSteps(values.slice(middleIndex), compareValues);
  let leftIndex = 0;
  let rightIndex = 0;
  return yield* mapInSteps(values, () =>
    rightIndex === right.length ||
    (leftIndex < left.length &&
      compareValues(left[leftIndex]!, right[rightIndex]!) <= 0)
      ? left[leftIndex++]!
      : right[rightIndex++]!,
  );
}

interface SteppedGetter<Value> {
  /** Runs the remaining steps at once. */
  (): Value;
  /** Builds the value ahead of its first use. */
  prepare(): Steps<Value>;
}

/** Returns a getter of a value that is built once. All callers share the progress of `createSteps`. */
export function createSteppedGetter<Value>(
  createSteps: () => Steps<Value>,
): SteppedGetter<Value> {
  let steps = createSteps();
  let step: IteratorResult<void, Value> | undefined;

  function* prepare(): Steps<Value> {
    while (!step?.done) {
      try {
        step = steps.next();
      } catch (error) {
        // A generator that has thrown would report completion without a value.
        steps = createSteps();
        throw error;
      }
      yield;
    }
    return step.value;
  }

  return Object.assign(() => (step?.done ? step.value : runSteps(prepare())), {
    prepare,
  });
}
