import {formatTicketReference} from '@cartpenny/domain';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useLayoutEffect, useRef, type ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {layoutStyles} from '../../../components/layoutStyles';
import OfflineBanner from '../../../components/OfflineBanner';
import Screen from '../../../components/Screen';
import {useAppStore} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import type {StackScreenProps} from '../../../navigation/types';
import MessageBubble from './MessageBubble';
import MessageComposer from './MessageComposer';
import MissingTicketView from './MissingTicketView';
import TicketScreenshot from './TicketScreenshot';
import TicketStatusCard from './TicketStatusCard';
import {TICKET_POLL_INTERVAL_MS, useTicketSync} from './useTicketSync';

export default function TicketDetailScreen({
  navigation,
  route: {
    params: {ticketId},
  },
}: StackScreenProps<'TicketDetail'>): ReactElement {
  const ticket = useAppStore('tickets', state =>
    state.tickets.find(({id}) => id === ticketId),
  );
  const markReplyRead = useAction(
    useAppStore('tickets', state => state.markReplyRead),
  );
  const sync = useTicketSync(TICKET_POLL_INTERVAL_MS);
  const scrollViewRef = useRef<ScrollView>(null);
  const visibleUnreadReplyId = useIsFocused() && ticket?.unreadReplyId;

  useLayoutEffect(
    () =>
      navigation.setOptions({
        title: `Ticket ${formatTicketReference(ticketId)}`,
      }),
    [navigation, ticketId],
  );
  useEffect(() => {
    if (visibleUnreadReplyId) {
      void markReplyRead(ticketId, visibleUnreadReplyId);
    }
  }, [markReplyRead, ticketId, visibleUnreadReplyId]);

  const scrollToLatestMessage = (): void =>
    scrollViewRef.current?.scrollToEnd({animated: false});

  if (!ticket) {
    return <MissingTicketView sync={sync} />;
  }
  return (
    <Screen>
      <OfflineBanner
        message="New replies will show when you reconnect."
        errorCode={sync.errorCode}
      />
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        contentContainerStyle={layoutStyles.cardList}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={scrollToLatestMessage}
        onLayout={scrollToLatestMessage}>
        <TicketStatusCard ticket={ticket} />
        {ticket.messages.map((message, index) => (
          <MessageBubble key={message.id} message={message}>
            {index === 0 && <TicketScreenshot ticket={ticket} />}
          </MessageBubble>
        ))}
      </ScrollView>
      <MessageComposer ticket={ticket} />
    </Screen>
  );
}
