import {
  formatShortDate,
  MAX_LIST_MEMBER_COUNT,
  type ListMember,
} from '@cartpenny/domain';
import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import InitialAvatar from '../../components/InitialAvatar';
import {layoutStyles} from '../../components/layoutStyles';
import MenuRow from '../../components/MenuRow';
import OfflineBanner from '../../components/OfflineBanner';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollContent from '../../components/ScrollContent';
import {useDialogs} from '../../context/DialogContext';
import {useAppStore} from '../../context/RuntimeContext';
import {useExclusiveAction} from '../../hooks/useAction';
import {useSignedInAction} from '../../hooks/useSignedInAction';
import type {StackScreenProps} from '../../navigation/types';
import MissingList, {useReturnToLists} from './MissingList';
import OpenInvites from './OpenInvites';
import {useCurrentUserId, useList} from './useList';
import {useListRemoval} from './useListRemoval';

export default function ListMembersScreen({
  navigation,
  route,
}: StackScreenProps<'ListMembers'>): ReactElement {
  const {listId} = route.params;
  const list = useList(listId);
  const isFocused = useIsFocused();
  const currentUserId = useCurrentUserId();
  const {requestConfirmation} = useDialogs();
  const removeMember = useAppStore('lists', state => state.removeMember);
  const getRemovalAction = useListRemoval(useReturnToLists());

  const handleInvite = useSignedInAction('share this list', () =>
    navigation.navigate('ListInvite', {listId}),
  );
  const [handleRemove] = useExclusiveAction(async (member: ListMember) => {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${member.displayName}?`,
      message:
        "They'll lose this list and need a new invite to come back. Their items stay.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeMember(listId, member.userId);
    }
  });

  if (!list) {
    return (
      <Screen>
        <MissingList listId={listId} />
      </Screen>
    );
  }
  const isOwner = list.ownerId === currentUserId;
  const removalAction = getRemovalAction(list);
  return (
    <Screen>
      <OfflineBanner message="Changing members needs a connection." />
      <ScrollContent>
        <RowGroup title={list.name}>
          {list.members.map(member => (
            <Row key={member.userId} gap={12} style={styles.member}>
              <InitialAvatar name={member.displayName} size={40} />
              <View style={layoutStyles.fill}>
                <AppText variant="large">
                  {member.displayName}
                  {member.userId === currentUserId && ' (you)'}
                </AppText>
                <AppText color="secondaryText">
                  {member.role === 'owner'
                    ? 'Owner'
                    : `Joined ${formatShortDate(member.joinedAt)}`}
                </AppText>
              </View>
              {isOwner && member.role !== 'owner' && (
                <IconButton
                  icon="person-remove"
                  label={`Remove ${member.displayName}`}
                  color="error"
                  onPress={() => handleRemove(member)}
                />
              )}
            </Row>
          ))}
        </RowGroup>
        {isFocused && <OpenInvites list={list} />}
        <AppText color="secondaryText" style={styles.note}>
          Up to {MAX_LIST_MEMBER_COUNT} members can edit a list and invite
          others. Only the owner can remove members or delete it.
        </AppText>
        {!isOwner && (
          <RowGroup>
            <MenuRow
              icon={removalAction.icon}
              title={removalAction.label}
              color="error"
              trailingElement={null}
              onPress={removalAction.onPress}
            />
          </RowGroup>
        )}
      </ScrollContent>
      <ScreenFooter>
        <AppButton
          icon="person-add"
          title="Invite someone"
          isDisabled={list.members.length >= MAX_LIST_MEMBER_COUNT}
          onPress={handleInvite}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  member: {paddingLeft: 15, paddingRight: 4, paddingVertical: 10},
  note: {paddingHorizontal: 5},
});
