import {findBestDealOffer, type CircularDeal} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useAppStore} from '../../context/RuntimeContext';
import {useSlicedResult} from '../../hooks/useSlicedResult';
import AppIcon from '../AppIcon';
import StatusLabel from '../StatusLabel';
import Touchable from '../Touchable';
import {describeNetPrice} from './priceTexts';
import {usePriceSources} from './usePriceSources';

/** The net price of a deal whose product also earns an offer, as a link to that offer; otherwise nothing. */
export default function DealNetPrice({
  deal,
}: {
  deal: CircularDeal;
}): ReactElement | null {
  const navigation = useNavigation();
  const region = useAppStore('session', state => state.region);
  const sources = usePriceSources();
  const result = useSlicedResult(
    useCallback(() => findBestDealOffer(deal, sources), [deal, sources]),
  );
  return result ? (
    <Touchable
      style={styles.link}
      onPress={() =>
        navigation.navigate('OfferDetail', {offerId: result.offer.id})
      }>
      <StatusLabel
        tone="success"
        icon="local-offer"
        title={describeNetPrice(result, region)}
      />
      <AppIcon name="chevron-right" size={20} />
    </Touchable>
  ) : null;
}

const styles = StyleSheet.create({
  link: {flexDirection: 'row', alignItems: 'center'},
});
