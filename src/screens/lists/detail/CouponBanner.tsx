import {formatCents, formatCount, type ShoppingList} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import {useMatchingDeals} from '../../../components/offers/useMatchingDeals';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Touchable from '../../../components/Touchable';
import type {ListOffers} from '../useListOffers';

const TITLE = 'Coupons for this list';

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
  const countText = countTexts.join(' · ');
  const amountText = totalCents > 0 ? formatCents(totalCents) : '';
  return (
    <RowGroup>
      <Touchable
        aria-label={`${TITLE} ${countText} ${amountText}`}
        style={styles.banner}
        onPress={() => navigation.navigate('ListCoupons', {listId: list.id})}>
        <AppIcon name="local-offer" size={20} color="link" />
        <Row isWrapping style={styles.texts}>
          <AppText>{TITLE}</AppText>
          <AppText variant="label" color="success">
            {amountText || countText}
          </AppText>
        </Row>
        <AppIcon name="chevron-right" />
      </Touchable>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 8,
    paddingLeft: 15,
  },
  texts: {flex: 1, justifyContent: 'space-between', rowGap: 0},
});
