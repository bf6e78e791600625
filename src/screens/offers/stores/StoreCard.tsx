import {
  formatCount,
  formatDistance,
  type StoreLocation,
} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppText from '../../../components/AppText';
import InitialAvatar from '../../../components/InitialAvatar';
import {layoutStyles} from '../../../components/layoutStyles';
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
    state => state.dealsByRetailerId[store.retailerId]?.length,
  );
  const savingsText = [
    offerCount && formatCount(offerCount, 'offer'),
    dealCount && formatCount(dealCount, 'deal'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <CardRow onPress={onPress}>
      <InitialAvatar name={store.name} size={40} />
      <View style={layoutStyles.fill}>
        <AppText variant="title">{store.name}</AppText>
        <AppText color="secondaryText" numberOfLines={2}>
          {[store.address, store.city].filter(Boolean).join(', ')}
        </AppText>
        {savingsText !== '' && (
          <AppText variant="label" color="success">
            {savingsText}
          </AppText>
        )}
      </View>
      <AppText variant="label">
        {formatDistance(store.distanceKm, store.region)}
      </AppText>
    </CardRow>
  );
}
