import {
  formatCount,
  OFFER_SORT_LABELS,
  type OfferSort,
} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import {useRetailerScope} from '../../../components/retailers/useRetailers';
import Row from '../../../components/Row';
import {useAppStore} from '../../../context/RuntimeContext';
import {useOffersByRetailer} from '../useOffersByRetailer';
import OptionPill from './OptionPill';

const SORT_OPTIONS = Object.entries(OFFER_SORT_LABELS).map(
  ([value, title]) => ({value: value as OfferSort, title}),
);

interface FeedHeaderProps {
  offerCount: number;
  retailerId: string | null;
  sort: OfferSort;
  onRetailerChange(retailerId: string | null): void;
  onSortChange(sort: OfferSort): void;
}

export default function FeedHeader({
  offerCount,
  retailerId,
  sort,
  onRetailerChange,
  onSortChange,
}: FeedHeaderProps): ReactElement {
  const retailers = useAppStore('offers', state => state.retailers);
  const offersByRetailerId = useOffersByRetailer();
  const scope = useRetailerScope();
  const retailerOptions = retailers.flatMap(({id, name}) => {
    const offers = offersByRetailerId[id] ?? [];
    return id === retailerId || (offers.length > 0 && (!scope || scope.has(id)))
      ? {value: id, title: name, subtitle: formatCount(offers.length, 'offer')}
      : [];
  });
  return (
    <Row isWrapping gap={0} style={styles.header}>
      <AppText variant="heading" aria-live="polite" style={styles.count}>
        {formatCount(offerCount, 'offer')}
      </AppText>
      <Row isWrapping gap={6} style={styles.pills}>
        <OptionPill
          label="Store"
          icon="storefront"
          options={[
            {value: null, title: scope ? 'All my stores' : 'All stores'},
            ...retailerOptions,
          ]}
          selectedValue={retailerId}
          onSelect={onRetailerChange}
        />
        <OptionPill
          label="Sort by"
          icon="swap-vert"
          options={SORT_OPTIONS}
          selectedValue={sort}
          onSelect={onSortChange}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {marginVertical: -8},
  count: {flexGrow: 1, padding: 4},
  pills: {flexShrink: 1, rowGap: 0},
});
