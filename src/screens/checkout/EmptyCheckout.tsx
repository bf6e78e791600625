import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import MenuRow from '../../components/MenuRow';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/ScrollContent';
import StateView from '../../components/StateView';

export default function EmptyCheckout({
  onAddCard,
  children,
}: PropsWithChildren<{onAddCard(): void}>): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollContent>
      {children}
      <StateView
        icon="wallet"
        title="Nothing to show yet"
        message="Your loyalty card and the codes of coupons you activate appear here, even with no signal."
      />
      <RowGroup>
        <MenuRow icon="keyboard" title="Type in a card" onPress={onAddCard} />
        <MenuRow
          icon="qr-code-scanner"
          title="Scan a card"
          onPress={() =>
            navigation.navigate('Tabs', {screen: 'Scan'}, {pop: true})
          }
        />
        <MenuRow
          icon="local-offer"
          title="Find coupons"
          onPress={() =>
            navigation.navigate(
              'Tabs',
              {screen: 'Offers', params: {section: 'offers'}},
              {pop: true},
            )
          }
        />
      </RowGroup>
    </ScrollContent>
  );
}
