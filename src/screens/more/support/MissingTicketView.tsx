import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useId, type ReactElement} from 'react';
import LoadState from '../../../components/LoadState';
import SignInPrompt from '../../../components/SignInPrompt';
import StateView from '../../../components/StateView';
import {useAppStore, useServices} from '../../../context/RuntimeContext';
import type {SyncControl} from '../../../hooks/useSyncTasks';
import {TICKET_TASK_NAME} from '../../../stores/ticketStore';

/** A notification can name a ticket that the device has not downloaded, so a refresh precedes "not found". */
export default function MissingTicketView({
  sync,
}: {
  sync: SyncControl;
}): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const {data: hasRefreshed} = useQuery({
    queryKey: ['ticket-refresh', useId()],
    queryFn: () => services.sync.runTask(TICKET_TASK_NAME).then(() => true),
  });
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
