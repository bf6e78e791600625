import {findOfferDeals, formatShortDate, type Offer} from '@cartpenny/domain';
import {useCallback, type ReactElement} from 'react';
import {useAppStore} from '../../context/RuntimeContext';
import {useSlicedResult} from '../../hooks/useSlicedResult';
import AppText from '../AppText';
import PagedRowGroup from '../offers/PagedRowGroup';
import RetailerLogo from '../retailers/RetailerLogo';
import StatusLabel from '../StatusLabel';
import PriceRow from './PriceRow';
import {describeNetPrice} from './priceTexts';
import {usePriceSources} from './usePriceSources';

/** A card of this week's sales that earn an offer, with their net prices; nothing if there are none. */
export default function OfferSales({offer}: {offer: Offer}): ReactElement {
  const region = useAppStore('session', state => state.region);
  const retailersById = useAppStore('offers', state => state.retailersById);
  const sources = usePriceSources();
  const results = useSlicedResult(
    useCallback(() => findOfferDeals(offer, sources), [sources, offer]),
  );
  return (
    <PagedRowGroup
      title="Also on sale this week"
      items={results?.filter(({deal}) => retailersById[deal.retailerId]) ?? []}
      pageSize={3}
      renderItem={result => {
        const {id, retailerId, title, priceText, weekEnd} = result.deal;
        const retailer = retailersById[retailerId]!;
        return (
          <PriceRow
            key={id}
            picture={<RetailerLogo retailer={retailer} />}
            title={retailer.name}
            priceText={priceText}>
            <AppText variant="caption" color="secondaryText">
              {title} · Ends {formatShortDate(weekEnd)}
            </AppText>
            <StatusLabel
              tone="success"
              icon="local-offer"
              title={describeNetPrice(result, region)}
            />
          </PriceRow>
        );
      }}
    />
  );
}
