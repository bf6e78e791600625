import {getErrorCode} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import OfferSales from '../../components/prices/OfferSales';
import QueryLoadState from '../../components/QueryLoadState';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import StateView from '../../components/StateView';
import {useAppStore} from '../../context/RuntimeContext';
import {useOfferActivation} from '../../hooks/useOfferActivation';
import type {StackScreenProps} from '../../navigation/types';
import {useOfferQuery} from '../../queries/offers';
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
  const savedOffer = useAppStore('offers', state => state.offersById[offerId]);
  useOfferSync();
  const handleActivate = useOfferActivation();
  const query = useOfferQuery(offerId, {enabled: !savedOffer});
  const offer = savedOffer ?? query.data;

  if (!offer) {
    return (
      <Screen>
        {MISSING_OFFER_CODES.includes(getErrorCode(query.error)) ? (
          <StateView
            icon="search-off"
            title="This offer is no longer available"
            action={{
              label: 'Browse offers',
              onPress: () => navigation.popTo('Tabs', {screen: 'Offers'}),
            }}
          />
        ) : (
          <QueryLoadState subject="this offer" query={query} />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <ScrollContent>
        <OfferSummary offer={offer} />
        <OfferSales offer={offer} />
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
