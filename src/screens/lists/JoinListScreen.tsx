import {INVITE_REFUSAL_TEXTS} from '@cartpenny/domain';
import {useState, type ReactElement} from 'react';
import AppButton from '../../components/AppButton';
import Notice from '../../components/Notice';
import QueryLoadState from '../../components/QueryLoadState';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollContent from '../../components/ScrollContent';
import StateView from '../../components/StateView';
import {useAppStore} from '../../context/RuntimeContext';
import {useExclusiveAction} from '../../hooks/useAction';
import {useSignedInAction} from '../../hooks/useSignedInAction';
import type {StackScreenProps} from '../../navigation/types';
import {useInvitePreviewQuery} from '../../queries/invites';
import {describeError} from '../../utils/errorMessages';
import {useReturnToLists} from './MissingList';

export default function JoinListScreen({
  navigation,
  route,
}: StackScreenProps<'JoinList'>): ReactElement {
  const {token} = route.params;
  const isSignedIn = useAppStore(
    'session',
    state => state.status === 'signed_in',
  );
  const joinList = useAppStore('lists', state => state.joinList);
  const returnToLists = useReturnToLists();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const query = useInvitePreviewQuery(token);
  const preview = query.data;

  const openList = (listId: string): void =>
    navigation.replace('ListDetail', {listId});
  const [acceptInvite, isJoining] = useExclusiveAction(async () => {
    setErrorMessage(null);
    try {
      openList(await joinList(token));
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  });
  const handleJoin = useSignedInAction('join this list', acceptInvite);

  function renderPreview(): ReactElement {
    if (!preview) {
      return <QueryLoadState subject="this invite" query={query} />;
    }
    switch (preview.status) {
      case 'valid':
        return (
          <StateView
            icon="group-add"
            iconColor="link"
            title={preview.listName}
            message={`${preview.inviterName} invited you to share this list. Its members will see your name and your changes.`}
          />
        );
      case 'member':
        return (
          <StateView
            icon="check-circle"
            iconColor="success"
            title="You're already on this list"
            action={{
              label: 'Open list',
              onPress: () => openList(preview.listId),
            }}
          />
        );
      default:
        return (
          <StateView
            icon="link-off"
            {...INVITE_REFUSAL_TEXTS[preview.status]}
            action={{label: 'Go to your lists', onPress: returnToLists}}
          />
        );
    }
  }

  return (
    <Screen>
      <ScrollContent>{renderPreview()}</ScrollContent>
      {preview?.status === 'valid' && (
        <ScreenFooter>
          {errorMessage !== null && (
            <Notice tone="error" message={errorMessage} />
          )}
          <AppButton
            title={isSignedIn ? 'Join list' : 'Sign in to join'}
            isLoading={isJoining}
            onPress={handleJoin}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
