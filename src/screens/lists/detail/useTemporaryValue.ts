import {useEffect, useState} from 'react';

/** A state that returns to null `durationMs` after it is set. */
export function useTemporaryValue<Value>(
  durationMs: number,
): [Value | null, (value: Value | null) => void] {
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => {
    const timer =
      value === null ? undefined : setTimeout(() => setValue(null), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, value]);
  return [value, setValue];
}
