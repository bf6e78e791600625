import type {Offer} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import ActionPill from '../../../components/ActionPill';
import AppText from '../../../components/AppText';
import {layoutStyles} from '../../../components/layoutStyles';
import RetailerLogo from '../../../components/retailers/RetailerLogo';
import Row from '../../../components/Row';
import {useAppStore} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';

export default function EligibleRetailers({
  offer,
}: {
  offer: Offer;
}): ReactElement | null {
  const navigation = useNavigation();
  const retailers = useAppStore('offers', state => state.retailers);
  const region = useAppStore('session', state => state.region);
  const selectOffer = useAction(
    useAppStore('storeLocator', state => state.selectOffer),
  );
  const isInRegion = offer.regions.includes(region);

  function handleOpenMap(): void {
    void selectOffer(offer);
    navigation.navigate(
      'Tabs',
      {screen: 'Offers', params: {section: 'stores'}},
      {pop: true},
    );
  }

  if (retailers.length === 0) {
    return null;
  }
  return (
    <Card>
      <Row style={styles.header}>
        <AppText variant="title" role="heading" style={layoutStyles.fill}>
          Eligible stores
        </AppText>
        {isInRegion && (
          <ActionPill
            title="Map"
            icon="place"
            label="Find stores on the map"
            onPress={handleOpenMap}
          />
        )}
      </Row>
      <Row isWrapping gap={12}>
        {retailers
          .filter(
            ({id, regions}) =>
              offer.retailerIds.includes(id) &&
              (!isInRegion || regions.includes(region)),
          )
          .map(retailer => (
            <Row key={retailer.id} style={styles.retailer}>
              <RetailerLogo retailer={retailer} />
              <AppText style={layoutStyles.shrink}>{retailer.name}</AppText>
            </Row>
          ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {marginVertical: -10},
  retailer: {minWidth: '45%', flexShrink: 1},
});
