import {
  formatCents,
  MIN_PAYOUT_CENTS,
  RECEIPT_WINDOW_DAYS,
} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import MenuRow from '../../components/MenuRow';
import RowGroup from '../../components/RowGroup';

export default function CashBackGuide(): ReactElement {
  const navigation = useNavigation();
  return (
    <RowGroup title="How it works">
      <MenuRow
        icon="local-offer"
        title="1. Pick your offers"
        subtitle="Activate them before you shop."
        onPress={() =>
          navigation.navigate('Tabs', {
            screen: 'Offers',
            params: {section: 'offers'},
          })
        }
      />
      <MenuRow
        icon="receipt-long"
        title="2. Photograph your receipt"
        subtitle={`Add it within ${RECEIPT_WINDOW_DAYS} days of your trip.`}
      />
      <MenuRow
        icon="savings"
        title="3. Get paid"
        subtitle={`Send ${formatCents(MIN_PAYOUT_CENTS)} or more to PayPal or Venmo, with no fee.`}
      />
    </RowGroup>
  );
}
