import {
  formatCents,
  formatCount,
  type RetailerComparison,
  type ShoppingList,
} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import RowGroup from '../../../components/RowGroup';
import {useAppStore} from '../../../context/RuntimeContext';
import {getLeadCents} from '../planning/comparisonTexts';
import {useListDeals} from '../useListDeals';
import type {ListOffers} from '../listMatches';
import BannerRow from './BannerRow';

const COUPON_TITLE = 'Coupons for this list';

interface SavingsBannerProps {
  list: ShoppingList;
  offers: ListOffers | undefined;
  comparison: RetailerComparison | undefined;
}

/** Links to the store comparison and to the list's coupons, with what each saves. Both rows always show, so that no result moves the items under a finger. */
export default function SavingsBanner({
  list,
  offers,
  comparison,
}: SavingsBannerProps): ReactElement {
  const navigation = useNavigation();
  const deals = useListDeals(list);
  const hasFeed = useAppStore('offers', state => state.hasFeed);
  const cheapestName = useAppStore(
    'offers',
    state => state.retailersById[comparison?.totals[0]?.retailerId ?? '']?.name,
  );
  const leadCents = comparison && getLeadCents(comparison);
  const countText = [
    offers?.matches.length && formatCount(offers.matches.length, 'coupon'),
    deals?.length && formatCount(deals.length, 'sale'),
  ]
    .filter(Boolean)
    .join(' · ');
  const amountText = offers?.totalCents ? formatCents(offers.totalCents) : '';
  const isMatched = offers !== undefined && deals !== undefined;
  const emptyText = isMatched && hasFeed ? 'None' : '';
  return (
    <RowGroup>
      <BannerRow
        icon="storefront"
        title="Where to shop"
        savingText={
          leadCents && cheapestName
            ? `${formatCents(leadCents)} less at ${cheapestName}`
            : ''
        }
        onPress={() => navigation.navigate('ListPrices', {listId: list.id})}
      />
      <BannerRow
        icon="local-offer"
        title={COUPON_TITLE}
        savingText={amountText || (isMatched ? countText : '')}
        emptyText={emptyText}
        label={`${COUPON_TITLE} ${countText || emptyText} ${amountText}`}
        onPress={() => navigation.navigate('ListCoupons', {listId: list.id})}
      />
    </RowGroup>
  );
}
