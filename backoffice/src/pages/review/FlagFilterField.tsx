import {FLAG_KIND_LABELS, type FlagFilter} from '@cartpenny/domain';
import {MenuItem, TextField} from '@mui/material';
import type {ReactElement} from 'react';
import {filterQueue, type QueueState} from './useReviewQueue';

const LABEL_BY_FILTER: Record<FlagFilter, string> = {
  none: 'No flags',
  ...FLAG_KIND_LABELS,
};

/** Offers the flags that waiting receipts have, each with its count. */
export default function FlagFilterField({
  queue: {flagFilter, flagCounts},
}: {
  queue: QueueState;
}): ReactElement {
  const options = Object.entries(LABEL_BY_FILTER).flatMap(([value, label]) => {
    const count = flagCounts.find(row => row.flagFilter === value)?.count ?? 0;
    return count > 0 || value === flagFilter
      ? {value, label: `${label} (${count.toLocaleString()})`}
      : [];
  });
  return (
    <TextField
      select
      label="Show"
      value={flagFilter ?? 'all'}
      sx={{width: 230}}
      onChange={({target: {value}}) =>
        filterQueue(value === 'all' ? undefined : (value as FlagFilter))
      }>
      <MenuItem value="all">All receipts</MenuItem>
      {options.map(({value, label}) => (
        <MenuItem key={value} value={value}>
          {label}
        </MenuItem>
      ))}
    </TextField>
  );
}
