import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import LoadState from '../../components/LoadState';
import SignInPrompt from '../../components/SignInPrompt';
import StateView from '../../components/StateView';
import {useAppStore} from '../../context/RuntimeContext';
import {useSyncTasks} from '../../hooks/useSyncTasks';
import {LIST_TASK_NAME} from '../../stores/listStore';

const TASK_NAMES = [LIST_TASK_NAME];

export function useReturnToLists(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Lists'}));
}

/** A link can name a list that needs a sign-in, or that the device has not downloaded yet. */
export default function MissingList({listId}: {listId: string}): ReactElement {
  const sync = useSyncTasks(TASK_NAMES);
  const hasRefreshed = useAppStore('lists', state => state.hasRefreshed);
  const sessionStatus = useAppStore('session', state => state.status);
  const notice = useAppStore('lists', state =>
    state.departureNotices.find(departure => departure.listId === listId),
  );
  const returnToLists = useReturnToLists();
  if (sessionStatus !== 'signed_in') {
    return <SignInPrompt subject="this list" />;
  }
  if (!hasRefreshed) {
    return (
      <LoadState
        subject="this list"
        errorCode={sync.errorCode}
        onRetry={sync.refresh}
      />
    );
  }
  return (
    <StateView
      icon="playlist-remove"
      title={notice?.title ?? "This list isn't available"}
      message={
        notice?.message ?? "It was deleted, or you're no longer a member."
      }
      action={{label: 'Go to your lists', onPress: returnToLists}}
    />
  );
}
