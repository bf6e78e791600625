import {useNavigation} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import LoadState from '../../../components/LoadState';
import SignInPrompt from '../../../components/SignInPrompt';
import StateView from '../../../components/StateView';
import {useAppStore} from '../../../context/RuntimeContext';
import {useAsyncValue} from '../../../hooks/useAsyncValue';
import type {SyncControl} from '../../../hooks/useSyncTasks';
import {TICKET_TASK_NAME} from '../../../stores/ticketStore';

/** A notification can name a ticket that the device has not downloaded, so a refresh precedes "not found". */
export default function MissingTicketView({
  sync,
}: {
  sync: SyncControl;
}): ReactElement {
  const navigation = useNavigation();
  const runTask = useAppStore('sync', state => state.runTask);
  const {value: hasRefreshed} = useAsyncValue(
    useCallback(() => runTask(TICKET_TASK_NAME).then(() => true), [runTask]),
  );
  const sessionStatus = useAppStore('session', state => state.status);
  if (sessionStatus !== 'signed_in') {
    return <SignInPrompt subject="this ticket" />;
  }
  return hasRefreshed && sync.errorCode === null ? (
    <StateView
      icon="search-off"
      title="Ticket not found"
      message="It belongs to another account or phone."
      action={{
        label: 'See your tickets',
        onPress: () => navigation.navigate('TicketList'),
      }}
    />
  ) : (
    <LoadState
      subject="this ticket"
      errorCode={sync.errorCode}
      onRetry={sync.refresh}
    />
  );
}
