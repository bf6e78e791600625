import {getErrorCode} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import LoadState from './LoadState';

interface QueryLoadStateProps {
  subject: string;
  query: {error: Error | null; refetch(): unknown};
}

/** The `LoadState` of a query that has no data. */
export default function QueryLoadState({
  subject,
  query,
}: QueryLoadStateProps): ReactElement {
  return (
    <LoadState
      subject={subject}
      errorCode={query.error && getErrorCode(query.error)}
      onRetry={() => query.refetch()}
    />
  );
}
