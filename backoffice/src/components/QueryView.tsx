import {getErrorCode, isPermanentRefusal} from '@cartpenny/domain';
import {Alert, Button} from '@mui/material';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {describeError} from '../describeError';
import PageSpinner from './navigation/PageSpinner';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows a query's data, its failure with Retry, or a spinner. Data stays through an outage, but not after a refusal. */
export default function QueryView<Data>({
  query,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined && !isPermanentRefusal(query.error)) {
    return children(query.data);
  }
  return query.error ? (
    <Alert
      severity="error"
      action={
        getErrorCode(query.error) !== 'not_found' && (
          <Button color="inherit" onClick={() => query.refetch()}>
            Retry
          </Button>
        )
      }>
      {describeError(query.error)}
    </Alert>
  ) : (
    <PageSpinner />
  );
}
