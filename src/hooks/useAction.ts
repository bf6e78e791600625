import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {useDialogs} from '../context/DialogContext';
import {AccountClosedError} from '../services/database/Database';
import {describeError} from '../utils/errorMessages';

type Action<Arguments extends unknown[]> = (
  ...actionArguments: Arguments
) => unknown;

/** Returns a stable callback that runs the latest `action` and shows its failure in a toast. */
export function useAction<Arguments extends unknown[]>(
  action: Action<Arguments>,
): (...actionArguments: Arguments) => Promise<void> {
  const {showToast} = useDialogs();
  const actionRef = useRef(action);
  useLayoutEffect(() => {
    actionRef.current = action;
  });
  return useCallback(
    async (...actionArguments) => {
      try {
        await actionRef.current(...actionArguments);
      } catch (error) {
        if (!(error instanceof AccountClosedError)) {
          showToast(describeError(error));
        }
      }
    },
    [showToast],
  );
}

/** As `useAction`, but also reports whether the action is running, and ignores calls meanwhile. */
export function useExclusiveAction<Arguments extends unknown[]>(
  action: Action<Arguments>,
): [
  runAction: (...actionArguments: Arguments) => Promise<void>,
  isRunning: boolean,
] {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);
  const runAction = useAction(async (...actionArguments: Arguments) => {
    if (isRunningRef.current) {
      return;
    }
    setIsRunning((isRunningRef.current = true));
    try {
      await action(...actionArguments);
    } finally {
      setIsRunning((isRunningRef.current = false));
    }
  });
  return [runAction, isRunning];
}
