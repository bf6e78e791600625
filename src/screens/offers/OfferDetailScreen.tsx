import {Card} from '@rneui/themed';
import {useCallback, type ReactElement} from 'react';
import AppText from '../../components/AppText';
import LoadState from '../../components/LoadState';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import StateView from '../../components/StateView';
import {useAppStore} from '../../context/RuntimeContext';
import {useAsyncValue} from '../../hooks/useAsyncValue';
import {useOfferActivation} from '../../hooks/useOfferActivation';
import type {StackScreenProps} from '../../navigation/types';
import EligibleRetailers from './detail/EligibleRetailers';
import OfferFooter from './detail/OfferFooter';
import OfferSummary from './detail/OfferSummary';
import QualifyingProducts from './detail/QualifyingProducts';
import RedemptionSteps from './detail/RedemptionSteps';
import {useOfferSync} from './useOfferSync';

/** `invalid_request` is the answer to a link with a malformed id. */
const MISSING_OFFER_CODES = ['not_found', 'invalid_request'];

export default function OfferDetailScreen({
  navigation,
  route,
}: StackScreenProps<'OfferDetail'>): ReactElement {
  const {offerId} = route.params;
  const storedOffer = useAppStore('offers', state => state.offersById[offerId]);
  const fetchOffer = useAppStore('offers', state => state.fetchOffer);
  useOfferSync();
  const handleActivate = useOfferActivation();
  const {
    value: fetchedOffer,
    errorCode,
    reload,
  } = useAsyncValue(
    useCallback(
      async () => storedOffer ?? fetchOffer(offerId),
      [fetchOffer, offerId, storedOffer],
    ),
  );
  const offer = storedOffer ?? fetchedOffer;

  if (!offer) {
    return (
      <Screen>
        {errorCode !== null && MISSING_OFFER_CODES.includes(errorCode) ? (
          <StateView
            icon="search-off"
            title="This offer is no longer available"
            action={{
              label: 'Browse offers',
              onPress: () => navigation.popTo('Tabs', {screen: 'Offers'}),
            }}
          />
        ) : (
          <LoadState
            subject="this offer"
            errorCode={errorCode}
            onRetry={reload}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <ScrollContent>
        <OfferSummary offer={offer} />
        <QualifyingProducts offer={offer} />
        <EligibleRetailers offer={offer} />
        {offer.terms !== '' && (
          <Card>
            <AppText variant="title" role="heading">
              Terms
            </AppText>
            <AppText selectable>{offer.terms}</AppText>
          </Card>
        )}
        <RedemptionSteps offer={offer} />
      </ScrollContent>
      <OfferFooter offer={offer} onActivate={handleActivate} />
    </Screen>
  );
}
