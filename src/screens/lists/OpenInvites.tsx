import {formatDateTime, type ShoppingList} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import IconButton from '../../components/IconButton';
import MenuRow from '../../components/MenuRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import {useDialogs} from '../../context/DialogContext';
import {useAppStore} from '../../context/RuntimeContext';
import {useExclusiveAction} from '../../hooks/useAction';
import {useOpenInvitesQuery} from '../../queries/invites';
import {useCurrentUserId} from './useList';

export default function OpenInvites({
  list: {id: listId, ownerId, members},
}: {
  list: ShoppingList;
}): ReactElement | null {
  const currentUserId = useCurrentUserId();
  const {requestConfirmation} = useDialogs();
  const revokeInvite = useAppStore('lists', state => state.revokeInvite);
  const {
    data: invites = [],
    isError,
    refetch,
  } = useOpenInvitesQuery(listId, members.length);

  const [handleRevoke] = useExclusiveAction(async (inviteId: string) => {
    const isConfirmed = await requestConfirmation({
      title: 'Revoke this invite?',
      message: 'Its link will stop working.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeInvite(listId, inviteId).finally(refetch);
    }
  });
  const getInviterName = (inviterId: string): string | undefined =>
    inviterId === currentUserId
      ? 'you'
      : members.find(({userId}) => userId === inviterId)?.displayName;

  if (isError) {
    return (
      <Notice
        tone="warning"
        message="Couldn't load open invites."
        action={{label: 'Retry', onPress: () => refetch()}}
      />
    );
  }
  return invites.length === 0 ? null : (
    <RowGroup title="Open invites">
      {invites.map(({id, createdBy, expiresAt}) => (
        <MenuRow
          key={id}
          icon="link"
          title={`Link from ${getInviterName(createdBy) ?? 'a member'}`}
          subtitle={`Works until ${formatDateTime(expiresAt)}`}
          trailingElement={
            [ownerId, createdBy].includes(currentUserId) && (
              <IconButton
                icon="link-off"
                label="Revoke invite"
                color="error"
                onPress={() => handleRevoke(id)}
              />
            )
          }
        />
      ))}
    </RowGroup>
  );
}
