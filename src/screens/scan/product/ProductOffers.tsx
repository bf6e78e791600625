import {useMemo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import OfferCard from '../../../components/offers/OfferCard';
import {useAppStore} from '../../../context/RuntimeContext';
import {useOfferActivation} from '../../../hooks/useOfferActivation';
import {useOfferMatcher} from '../../../hooks/useOfferMatcher';

const MAX_SIMILAR_OFFER_COUNT = 3;

interface ProductOffersProps {
  gtin: string;
  productName: string;
}

/** Only a barcode proves that a product qualifies, so offers matched by name are set apart. */
export default function ProductOffers({
  gtin,
  productName,
}: ProductOffersProps): ReactElement[] {
  const matcher = useOfferMatcher();
  const offersById = useAppStore('offers', state => state.offersById);
  const activateOffers = useOfferActivation();
  const offers = useMemo(
    () =>
      matcher
        .findOfferIds(productName, gtin)
        .flatMap(id => offersById[id] ?? []),
    [gtin, matcher, offersById, productName],
  );
  const offersByTitle = {
    'Offers for this product': offers.filter(({productBarcodes}) =>
      productBarcodes.includes(gtin),
    ),
    'Offers on similar products': offers
      .filter(({productBarcodes}) => !productBarcodes.includes(gtin))
      .slice(0, MAX_SIMILAR_OFFER_COUNT),
  };
  return Object.entries(offersByTitle)
    .filter(([, groupOffers]) => groupOffers.length > 0)
    .flatMap(([title, groupOffers]) => [
      <AppText key={title} variant="title" role="heading" style={styles.title}>
        {title}
      </AppText>,
      ...groupOffers.map(offer => (
        <OfferCard key={offer.id} offer={offer} onActivate={activateOffers} />
      )),
    ]);
}

const styles = StyleSheet.create({
  title: {paddingHorizontal: 5, paddingTop: 4},
});
