import {Alert, Button, CircularProgress} from '@mui/material';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {describeError} from '../describeError';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows a query's data, its failure with Retry, or a spinner. */
export default function QueryView<Data>({
  query,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <Alert
      severity="error"
      action={
        <Button color="inherit" onClick={() => query.refetch()}>
          Retry
        </Button>
      }>
      {describeError(query.error)}
    </Alert>
  ) : (
    <CircularProgress
      aria-label="Loading"
      sx={{display: 'block', mx: 'auto', my: 8}}
    />
  );
}
