import {useEffect, useState} from 'react';

const DEBOUNCE_DELAY_MS = 200;

/** Returns the trimmed `query` once typing pauses, so that no search runs between fast keystrokes. */
export function useDebouncedQuery(query: string): string {
  const [debouncedQuery, setDebouncedQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(
      () => setDebouncedQuery(query.trim()),
      query === '' ? 0 : DEBOUNCE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [query]);
  return debouncedQuery;
}
