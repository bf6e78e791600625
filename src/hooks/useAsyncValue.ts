import {getErrorCode} from '@cartpenny/domain';
import {useCallback, useEffect, useState} from 'react';

export interface AsyncValue<Value> {
  /** Undefined until `loadValue` first resolves. A reload keeps the previous value. */
  value: Value | undefined;
  errorCode: string | null;
  reload(): void;
}

interface LoadResult<Value> {
  loadValue: () => Promise<Value>;
  value?: Value;
  errorCode?: string;
}

/** Calls `loadValue`, which must be memoized, whenever it changes, and ignores superseded results. */
export function useAsyncValue<Value>(
  loadValue: () => Promise<Value>,
): AsyncValue<Value> {
  const [result, setResult] = useState<LoadResult<Value>>({loadValue});
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      value => isCurrent && setResult({loadValue, value}),
      (error: unknown) =>
        isCurrent &&
        setResult(previous => ({
          ...(previous.loadValue === loadValue && previous),
          loadValue,
          errorCode: getErrorCode(error),
        })),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, reloadCount]);

  const reload = useCallback(() => {
    setResult(previous => ({...previous, errorCode: undefined}));
    setReloadCount(count => count + 1);
  }, []);
  const currentResult = result.loadValue === loadValue ? result : undefined;
  return {
    value: currentResult?.value,
    errorCode: currentResult?.errorCode ?? null,
    reload,
  };
}
