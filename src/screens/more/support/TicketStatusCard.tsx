import type {Ticket} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import MenuRow from '../../../components/MenuRow';
import RowGroup from '../../../components/RowGroup';
import {TONES} from '../../../components/tones';
import {TICKET_STATUS_APPEARANCES} from './ticketStatus';

export default function TicketStatusCard({
  ticket: {status, contactEmail, receiptId, payoutId},
}: {
  ticket: Ticket;
}): ReactElement {
  const navigation = useNavigation();
  const {tone, ...appearance} = TICKET_STATUS_APPEARANCES[status];
  const descriptions = {
    open: `We have your message. We'll answer here and at ${contactEmail}.`,
    answered: 'Reply below if you need more help.',
    closed: 'A reply reopens this ticket.',
  };
  return (
    <RowGroup>
      <MenuRow
        {...TONES[tone]}
        {...appearance}
        subtitle={descriptions[status]}
      />
      {receiptId !== null && (
        <MenuRow
          icon="receipt-long"
          title="View receipt"
          onPress={() => navigation.navigate('ReceiptStatus', {receiptId})}
        />
      )}
      {payoutId !== null && (
        <MenuRow
          icon="account-balance-wallet"
          title="View cash out"
          onPress={() => navigation.navigate('PayoutDetail', {payoutId})}
        />
      )}
    </RowGroup>
  );
}
