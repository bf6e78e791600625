import {
  formatCount,
  formatDistance,
  formatStoreAddress,
  type Offer,
  type StoreLocation,
} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/BottomSheet';
import IconButton from '../../../components/IconButton';
import {layoutStyles} from '../../../components/layoutStyles';
import MenuRow from '../../../components/MenuRow';
import OfferCard from '../../../components/offers/OfferCard';
import RowGroup from '../../../components/RowGroup';
import {useAppStore, useDevice} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import type {ActivateOffers} from '../../../hooks/useOfferActivation';
import {describeCircular} from '../circulars/describeCircular';

interface StoreSheetProps {
  store: StoreLocation;
  offers: Offer[];
  onActivate: ActivateOffers;
  onClose(): void;
}

export default function StoreSheet({
  store,
  offers,
  onActivate,
  onClose,
}: StoreSheetProps): ReactElement {
  const navigation = useNavigation();
  const {share} = useDevice();
  const circular = useAppStore(
    'circulars',
    state => state.circularsByRetailerId[store.retailerId],
  );
  const address =
    formatStoreAddress(store) ||
    `${store.lat.toFixed(4)}, ${store.lng.toFixed(4)}`;
  const handleShare = useAction(() =>
    share.shareText(`${store.name}, ${address}`),
  );
  return (
    <BottomSheet title={store.name} onClose={onClose}>
      <FlatList
        data={offers}
        renderItem={({item}) => (
          <OfferCard offer={item} onActivate={onActivate} />
        )}
        windowSize={7}
        contentContainerStyle={layoutStyles.cardList}
        ListHeaderComponent={
          <>
            <RowGroup>
              <MenuRow
                icon="place"
                title={address}
                subtitle={`${formatDistance(store.distanceKm, store.region)} away`}
                trailingElement={
                  <IconButton
                    icon="share"
                    label="Share address"
                    style={styles.shareButton}
                    onPress={() => handleShare()}
                  />
                }
              />
              <MenuRow
                icon="newspaper"
                title={circular ? 'Weekly circular' : 'No circular this week'}
                subtitle={circular && describeCircular(circular)}
                onPress={
                  circular &&
                  (() =>
                    navigation.navigate('Circular', {
                      retailerId: store.retailerId,
                    }))
                }
              />
              <MenuRow
                icon="wallet"
                title="Checkout"
                subtitle="Your card and coupon codes"
                onPress={() =>
                  navigation.navigate('Checkout', {
                    retailerId: store.retailerId,
                  })
                }
              />
            </RowGroup>
            <AppText variant="title" role="heading" style={styles.offerHeading}>
              {offers.length > 0
                ? `${formatCount(offers.length, 'offer')} here`
                : 'No offers here right now'}
            </AppText>
          </>
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  shareButton: {marginRight: -12},
  offerHeading: {paddingTop: 15, paddingLeft: 4},
});
