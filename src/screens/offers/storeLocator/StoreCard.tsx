import {
  formatCount,
  formatDistance,
  type StoreLocation,
} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import {layoutStyles} from '../../../components/layoutStyles';
import RetailerLogo from '../../../components/retailers/RetailerLogo';
import Row from '../../../components/Row';
import {useAppStore} from '../../../context/RuntimeContext';
import CardRow from '../CardRow';

interface StoreCardProps {
  store: StoreLocation;
  offerCount: number;
  onPress(): void;
}

export default function StoreCard({
  store,
  offerCount,
  onPress,
}: StoreCardProps): ReactElement {
  const dealCount = useAppStore(
    'circulars',
    state => state.circularsByRetailerId[store.retailerId]?.dealCount,
  );
  const retailer = useAppStore(
    'offers',
    state => state.retailersById[store.retailerId],
  );
  const address = [store.address, store.city].filter(Boolean).join(', ');
  const savingsText = [
    offerCount && formatCount(offerCount, 'offer'),
    dealCount && formatCount(dealCount, 'deal'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <CardRow onPress={onPress}>
      <RetailerLogo retailer={retailer ?? store} size={44} />
      <View style={layoutStyles.fill}>
        <Row isWrapping style={styles.titleRow}>
          <AppText variant="title" style={layoutStyles.shrink}>
            {store.name}
          </AppText>
          <AppText variant="label">
            {formatDistance(store.distanceKm, store.region)}
          </AppText>
        </Row>
        {address !== '' && <AppText color="secondaryText">{address}</AppText>}
        {savingsText !== '' && (
          <AppText variant="label" color="success">
            {savingsText}
          </AppText>
        )}
      </View>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  titleRow: {justifyContent: 'space-between', rowGap: 0},
});
