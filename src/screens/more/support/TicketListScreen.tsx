import type {ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import FloatingButton, {
  FLOATING_BUTTON_CLEARANCE,
} from '../../../components/FloatingButton';
import {layoutStyles} from '../../../components/layoutStyles';
import LoadState from '../../../components/LoadState';
import OfflineBanner from '../../../components/OfflineBanner';
import Screen from '../../../components/Screen';
import StateView from '../../../components/StateView';
import {useAppStore} from '../../../context/RuntimeContext';
import type {StackScreenProps} from '../../../navigation/types';
import TicketCard from './TicketCard';
import {TICKET_POLL_INTERVAL_MS, useTicketSync} from './useTicketSync';

export default function TicketListScreen({
  navigation,
}: StackScreenProps<'TicketList'>): ReactElement {
  const tickets = useAppStore('tickets', state => state.tickets);
  const hasRefreshed = useAppStore('tickets', state => state.hasRefreshed);
  const sync = useTicketSync(TICKET_POLL_INTERVAL_MS);

  return (
    <Screen>
      {tickets.length > 0 && (
        <OfflineBanner
          message="New replies will show when you reconnect."
          errorCode={sync.errorCode}
        />
      )}
      <FlatList
        data={tickets}
        keyExtractor={({id}) => id}
        contentContainerStyle={[layoutStyles.cardList, styles.list]}
        refreshing={sync.isRefreshing}
        onRefresh={sync.refresh}
        renderItem={({item: ticket}) => (
          <TicketCard
            ticket={ticket}
            onPress={() =>
              navigation.navigate('TicketDetail', {ticketId: ticket.id})
            }
          />
        )}
        ListEmptyComponent={
          hasRefreshed ? (
            <StateView
              icon="support-agent"
              iconColor="link"
              title="How can we help?"
              message="Send us a ticket, and we'll answer here and by e-mail."
            />
          ) : (
            <LoadState
              subject="your tickets"
              errorCode={sync.errorCode}
              onRetry={sync.refresh}
            />
          )
        }
      />
      <FloatingButton
        label="New ticket"
        isExtended
        onPress={() => navigation.navigate('TicketForm')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
});
