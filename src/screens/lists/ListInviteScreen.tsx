import {formatShortDate, type ShoppingList} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import CodeImage from '../../components/codes/CodeImage';
import IconButton from '../../components/IconButton';
import {layoutStyles} from '../../components/layoutStyles';
import Notice from '../../components/Notice';
import QueryLoadState from '../../components/QueryLoadState';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollContent from '../../components/ScrollContent';
import {useDialogs} from '../../context/DialogContext';
import {useDevice} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';
import type {StackScreenProps} from '../../navigation/types';
import {useNewInviteQuery} from '../../queries/invites';
import MissingList from './MissingList';
import {useList} from './useList';

interface InviteViewProps {
  list: ShoppingList;
  /** The member who joined last while the screen was open. */
  joinedName: string | undefined;
  onRenew(): void;
}

/** Creates one invite when it mounts. */
function InviteView({
  list,
  joinedName,
  onRenew,
}: InviteViewProps): ReactElement {
  const {clipboard, share} = useDevice();
  const {showToast} = useDialogs();
  const query = useNewInviteQuery(list.id);
  const invite = query.data;

  const handleShare = useAction((url: string) =>
    share.shareText(`Join my list “${list.name}” on Cartpenny: ${url}`),
  );
  const handleCopy = useAction(async (url: string) => {
    await clipboard.copyText(url);
    showToast('Link copied');
  });

  if (!invite) {
    return <QueryLoadState subject="the invite link" query={query} />;
  }
  return (
    <>
      <ScrollContent>
        {joinedName !== undefined && (
          <Notice
            tone="success"
            message={`${joinedName} joined. Here's a new invite for the next person.`}
          />
        )}
        <Card>
          <AppText variant="heading" role="heading" isCentered>
            Invite someone to {list.name}
          </AppText>
          <CodeImage value={invite.url} format="qr" />
          <AppText color="secondaryText" isCentered>
            Have them scan this code, or send the link. It works for one person,
            until {formatShortDate(invite.expiresAt)}.
          </AppText>
          <Row gap={0}>
            <AppText selectable numberOfLines={1} style={layoutStyles.fill}>
              {invite.url}
            </AppText>
            <IconButton
              icon="content-copy"
              label="Copy link"
              color="link"
              onPress={() => handleCopy(invite.url)}
            />
          </Row>
        </Card>
        <AppButton
          type="clear"
          icon="refresh"
          title="New link for someone else"
          onPress={onRenew}
        />
      </ScrollContent>
      <ScreenFooter>
        <AppButton
          icon="share"
          title="Send link"
          onPress={() => handleShare(invite.url)}
        />
      </ScreenFooter>
    </>
  );
}

export default function ListInviteScreen({
  route,
}: StackScreenProps<'ListInvite'>): ReactElement {
  const list = useList(route.params.listId);
  const [initialMembers] = useState(list?.members);
  const [renewalCount, setRenewalCount] = useState(0);
  const newMember = list?.members
    .filter(
      ({userId, role}) =>
        role === 'editor' &&
        !initialMembers?.some(member => member.userId === userId),
    )
    .pop();
  return (
    <Screen>
      {list ? (
        <InviteView
          key={`${renewalCount} ${newMember?.userId}`}
          list={list}
          joinedName={newMember?.displayName}
          onRenew={() => setRenewalCount(renewalCount + 1)}
        />
      ) : (
        <MissingList listId={route.params.listId} />
      )}
    </Screen>
  );
}
