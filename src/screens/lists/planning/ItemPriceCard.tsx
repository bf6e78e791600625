import {
  formatAmount,
  formatCents,
  type ComparableItem,
  type RetailerTotal,
} from '@cartpenny/domain';
import {minBy} from 'es-toolkit/array/minBy';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppText from '../../../components/AppText';
import {formatItemTitle} from '../../../components/lists/listTexts';
import FoodPicture from '../../../components/pictures/FoodPicture';
import PriceRow from '../../../components/prices/PriceRow';
import {
  describeDiscount,
  describeQuotePart,
} from '../../../components/prices/priceTexts';
import RowGroup from '../../../components/RowGroup';
import StatusLabel from '../../../components/StatusLabel';
import {useAppStore} from '../../../context/RuntimeContext';
import type {RetailerGetter} from './comparisonTexts';

interface ItemPriceCardProps {
  comparableItem: ComparableItem;
  /** The retailer whose price is shown. */
  total: RetailerTotal;
  totals: RetailerTotal[];
  getRetailer: RetailerGetter;
}

/** Says how the item's price compares with the other retailers', or why it does not count in the ranking. */
function describeComparison(
  {comparableItem, total, totals, getRetailer}: ItemPriceCardProps,
  region: string,
): string {
  const {item, comparedAmount, quotesByRetailerId} = comparableItem;
  const rankedTotals = totals.filter(
    ({comparedCents}) => comparedCents !== null,
  );
  const purchases = rankedTotals.flatMap(
    ({comparedPurchases}) =>
      comparedPurchases.find(({itemId}) => itemId === item.id) ?? [],
  );
  const purchase = purchases.find(
    ({quote}) => quote.retailerId === total.retailerId,
  );
  if (!purchase) {
    const unpricedTotal = rankedTotals.find(
      ({retailerId}) => !quotesByRetailerId.has(retailerId),
    );
    return `Not compared: ${unpricedTotal ? `no price at ${getRetailer(unpricedTotal.retailerId).name}` : "the sizes don't match up"}`;
  }
  const cheapest = minBy(purchases, ({netCents}) => netCents)!;
  const differenceCents = purchase.netCents - cheapest.netCents;
  return [
    comparedAmount &&
      `${formatCents(purchase.netCents)} per ${formatAmount(comparedAmount, region)}`,
    differenceCents > 0
      ? `${formatCents(differenceCents)} less at ${getRetailer(cheapest.quote.retailerId).name}`
      : 'Lowest price',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** An item's net price at one retailer, and where it came from. */
export default function ItemPriceCard(
  cardProps: ItemPriceCardProps,
): ReactElement {
  const {comparableItem, total} = cardProps;
  const {item, unusedDealsByRetailerId} = comparableItem;
  const region = useAppStore('session', state => state.region);
  const purchase = total.purchases.find(({itemId}) => itemId === item.id);
  const unusedDeal = unusedDealsByRetailerId.get(total.retailerId);
  const sourceTexts = [
    ...(purchase?.quote.parts.map(part => describeQuotePart(part, region)) ?? [
      'No price here yet',
    ]),
    ...(unusedDeal
      ? [`The sale “${unusedDeal.priceText}” gives no price for this amount`]
      : []),
  ];
  return (
    <RowGroup>
      <View accessible testID="item-price">
        <PriceRow
          picture={<FoodPicture text={item.text} />}
          title={formatItemTitle(item)}
          priceText={purchase && formatCents(purchase.netCents)}>
          {sourceTexts.map(text => (
            <AppText key={text} variant="caption" color="secondaryText">
              {text}
            </AppText>
          ))}
          {purchase?.discounts.map(({offer, cents}) => (
            <StatusLabel
              key={offer.id}
              tone="success"
              icon="local-offer"
              title={`After ${describeDiscount(offer, cents)}`}
            />
          ))}
          {purchase && total.comparedCents !== null && (
            <AppText variant="caption">
              {describeComparison(cardProps, region)}
            </AppText>
          )}
        </PriceRow>
      </View>
    </RowGroup>
  );
}
