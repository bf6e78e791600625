import {TextField} from '@mui/material';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';

const SEARCH_DELAY_MS = 250;

/** Reports its text after a pause in typing. */
export default function SearchBox({
  label = 'Search',
  onSearch,
}: {
  label?: string;
  onSearch(search: string): void;
}): ReactElement {
  const [text, setText] = useState<string>();
  const handleSearch = useEffectEvent(onSearch);
  useEffect(() => {
    const timeoutId = setTimeout(
      () => text !== undefined && handleSearch(text),
      SEARCH_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [text]);
  return (
    <TextField
      type="search"
      label={label}
      slotProps={{htmlInput: {maxLength: 100}}}
      onChange={event => setText(event.target.value)}
    />
  );
}
