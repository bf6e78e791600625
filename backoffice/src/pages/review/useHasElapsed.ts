import {useEffect, useState} from 'react';

/** Longer than a double press, and shorter than a look at a receipt. */
export const MIN_VIEW_DURATION_MS = 500;

/** Returns true from `durationMs` after the caller mounts. */
export function useHasElapsed(durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);
  return hasElapsed;
}
