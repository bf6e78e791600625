import type {Steps} from '@cartpenny/domain';
import {useEffect, useState} from 'react';
import {runInSlices} from '../utils/runInSlices';

/**
 * Runs `createSteps` in slices after the render, and again when its identity changes.
 * Returns undefined until the first result, and the previous result during a later run.
 */
export function useSlicedResult<Result>(
  createSteps: () => Steps<Result>,
): Result | undefined {
  const [result, setResult] = useState<Result>();
  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    const timer = setTimeout(() =>
      runInSlices(createSteps(), {signal}).then(
        value => signal.aborted || setResult(value),
        // An updater's error reaches the error boundary.
        (error: unknown) =>
          setResult(() => {
            throw error;
          }),
      ),
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [createSteps]);
  return result;
}
