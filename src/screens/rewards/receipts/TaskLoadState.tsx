import type {ReactElement} from 'react';
import LoadState from '../../../components/LoadState';
import {useAppStore, useServices} from '../../../context/RuntimeContext';

/** The placeholder for data that a sync task has not downloaded yet. */
export default function TaskLoadState({
  subject,
  taskName,
}: {
  subject: string;
  taskName: string;
}): ReactElement {
  const {sync} = useServices();
  const errorCode = useAppStore(
    'sync',
    state => state.statusByTask[taskName]?.errorCode ?? null,
  );
  const isSignedIn = useAppStore(
    'session',
    state => state.status === 'signed_in',
  );
  return (
    <LoadState
      subject={subject}
      errorCode={isSignedIn ? errorCode : 'unauthenticated'}
      onRetry={() => sync.runTask(taskName)}
    />
  );
}
