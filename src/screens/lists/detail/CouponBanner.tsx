import {formatCents, formatCount, type ShoppingList} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import MenuRow from '../../../components/MenuRow';
import {useMatchingDeals} from '../../../components/offers/useMatchingDeals';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import type {ListOffers} from '../useListOffers';

interface CouponBannerProps {
  list: ShoppingList;
  offers: ListOffers;
}

export default function CouponBanner({
  list,
  offers: {matches, totalCents},
}: CouponBannerProps): ReactElement | null {
  const navigation = useNavigation();
  const deals = useMatchingDeals(
    useMemo(() => list.items.map(({text}) => text), [list.items]),
  );
  const countTexts = [
    matches.length > 0 && formatCount(matches.length, 'coupon'),
    deals.length > 0 && formatCount(deals.length, 'sale'),
  ].filter(Boolean);
  if (countTexts.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      <MenuRow
        icon="local-offer"
        title="Coupons for this list"
        subtitle={countTexts.join(' · ')}
        trailingElement={
          <Row gap={0}>
            {totalCents > 0 && (
              <AppText variant="heading" color="success">
                {formatCents(totalCents)}
              </AppText>
            )}
            <AppIcon name="chevron-right" />
          </Row>
        }
        onPress={() => navigation.navigate('ListCoupons', {listId: list.id})}
      />
    </RowGroup>
  );
}
