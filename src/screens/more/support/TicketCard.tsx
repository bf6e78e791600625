import {formatShortDate, formatTicketReference} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import StatusLabel from '../../../components/StatusLabel';
import Touchable from '../../../components/Touchable';
import type {LocalTicket} from '../../../services/tickets/TicketRepository';
import {TICKET_STATUS_APPEARANCES} from './ticketStatus';

interface TicketCardProps {
  ticket: LocalTicket;
  onPress(): void;
}

export default function TicketCard({
  ticket,
  onPress,
}: TicketCardProps): ReactElement {
  const [firstMessage, ...laterMessages] = ticket.messages;
  const latestMessage = laterMessages.at(-1);
  return (
    <Touchable onPress={() => onPress()}>
      <Card wrapperStyle={styles.content}>
        <Row isWrapping style={styles.header}>
          {ticket.unreadReplyId ? (
            <StatusLabel
              title="New reply"
              tone="success"
              icon="mark-chat-unread"
            />
          ) : (
            <StatusLabel {...TICKET_STATUS_APPEARANCES[ticket.status]} />
          )}
          <AppText variant="caption" color="secondaryText">
            {formatTicketReference(ticket.id)} ·{' '}
            {formatShortDate(ticket.updatedAt)}
          </AppText>
        </Row>
        <AppText
          variant={ticket.unreadReplyId ? 'title' : 'large'}
          numberOfLines={2}>
          {firstMessage?.text.replace(/\s+/g, ' ')}
        </AppText>
        {latestMessage && (
          <AppText color="secondaryText" numberOfLines={1}>
            {latestMessage.author === 'support' ? 'Support' : 'You'}:{' '}
            {latestMessage.text.replace(/\s+/g, ' ')}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {gap: 6},
  header: {justifyContent: 'space-between'},
});
