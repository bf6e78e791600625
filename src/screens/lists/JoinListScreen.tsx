import {INVITE_REFUSAL_TEXTS} from '@cartpenny/domain';
import {useCallback, useState, type ReactElement} from 'react';
import AppButton from '../../components/AppButton';
import LoadState from '../../components/LoadState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollContent from '../../components/ScrollContent';
import StateView from '../../components/StateView';
import {useAppStore} from '../../context/RuntimeContext';
import {useExclusiveAction} from '../../hooks/useAction';
import {useAsyncValue} from '../../hooks/useAsyncValue';
import {useSignedInAction} from '../../hooks/useSignedInAction';
import type {StackScreenProps} from '../../navigation/types';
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
  const previewInvite = useAppStore('lists', state => state.previewInvite);
  const joinList = useAppStore('lists', state => state.joinList);
  const returnToLists = useReturnToLists();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const {
    value: preview,
    errorCode,
    reload,
  } = useAsyncValue(
    useCallback(() => previewInvite(token), [previewInvite, token]),
  );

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
      return (
        <LoadState
          subject="this invite"
          errorCode={errorCode}
          onRetry={reload}
        />
      );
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
