import {
  formatCents,
  MIN_PAYOUT_CENTS,
  RECEIPT_WINDOW_DAYS,
} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppButton from '../../components/AppButton';
import MenuRow from '../../components/MenuRow';
import RowGroup from '../../components/RowGroup';

export default function CashBackGuide({
  onSignIn,
}: {
  onSignIn?(): void;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <RowGroup title="Get cash back on groceries">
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
      {onSignIn && (
        <AppButton
          title="Sign in to start earning"
          style={styles.button}
          onPress={onSignIn}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({button: {margin: 15}});
