import {
  formatCents,
  formatDate,
  getComparableCents,
  getLineCategory,
  identifyProduct,
  type PricePoint,
} from '@cartpenny/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import {sortBy} from 'es-toolkit/array/sortBy';
import {uniqBy} from 'es-toolkit/array/uniqBy';
import {useState, type ReactElement} from 'react';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/BottomSheet';
import LoadState from '../../../components/LoadState';
import MenuRow from '../../../components/MenuRow';
import OfflineBanner from '../../../components/OfflineBanner';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import StateView from '../../../components/StateView';
import SummaryFigures from '../../../components/SummaryFigures';
import {useAppStore} from '../../../context/RuntimeContext';
import type {StackScreenProps} from '../../../navigation/types';
import {usePriceHistory} from '../../../queries/spending';
import CategoryOptions from './CategoryOptions';
import {formatLineTitle, OTHER_RETAILER_NAME} from './labels';
import PriceChart from './PriceChart';

const COLLAPSED_PURCHASE_COUNT = 10;

function isWeighed({weightPounds}: PricePoint): boolean {
  return weightPounds !== null;
}

function describePurchase(purchase: PricePoint): string {
  const {weightPounds, paidCents} = purchase;
  const weight =
    weightPounds === null
      ? ''
      : `, ${weightPounds.toFixed(2)} lb for ${formatCents(paidCents)}`;
  return `${formatDate(purchase.purchaseDate)} · ${formatLineTitle(purchase)}${weight}`;
}

function PriceRow({
  purchase,
  subtitle,
}: {
  purchase: PricePoint;
  subtitle: string;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <MenuRow
      title={purchase.retailerName ?? OTHER_RETAILER_NAME}
      subtitle={subtitle}
      amountText={`${formatCents(getComparableCents(purchase))}${isWeighed(purchase) ? '/lb' : ''}`}
      onPress={() =>
        navigation.dispatch(
          StackActions.push('ReceiptStatus', {receiptId: purchase.receiptId}),
        )
      }
    />
  );
}

function PriceDetails({purchases}: {purchases: PricePoint[]}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [latest] = purchases;
  if (!latest) {
    return (
      <StateView
        icon="sell"
        title="No prices yet"
        message="Prices appear here after you add a receipt on which you paid for this item."
      />
    );
  }
  // A price per pound and a price per unit cannot be compared.
  const comparablePurchases = purchases.filter(
    purchase => isWeighed(purchase) === isWeighed(latest),
  );
  const prices = comparablePurchases.map(getComparableCents);
  const retailerPurchases = sortBy(
    uniqBy(comparablePurchases, ({retailerId}) => retailerId),
    [getComparableCents],
  );
  const visiblePurchases = isExpanded
    ? purchases
    : purchases.slice(0, COLLAPSED_PURCHASE_COUNT);
  return (
    <>
      <Card>
        <AppText variant="title" role="heading">
          What you paid {isWeighed(latest) ? 'per pound' : 'for one'}
        </AppText>
        <SummaryFigures
          figures={[
            {label: 'Latest', value: formatCents(getComparableCents(latest))},
            {
              label: 'Lowest',
              value: formatCents(Math.min(...prices)),
              color: 'success',
            },
            {label: 'Highest', value: formatCents(Math.max(...prices))},
          ]}
        />
        {comparablePurchases.some(
          ({purchaseDate}) => purchaseDate < latest.purchaseDate,
        ) && <PriceChart purchases={comparablePurchases} />}
      </Card>
      {retailerPurchases.length > 1 && (
        <RowGroup title="Last price at each store">
          {retailerPurchases.map(purchase => (
            <PriceRow
              key={purchase.receiptId}
              purchase={purchase}
              subtitle={formatDate(purchase.purchaseDate)}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup title="Purchases">
        {visiblePurchases.map((purchase, index) => (
          <PriceRow
            key={index}
            purchase={purchase}
            subtitle={describePurchase(purchase)}
          />
        ))}
        {visiblePurchases.length < purchases.length && (
          <AppButton
            type="clear"
            title={`Show all ${purchases.length}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}

export default function PriceHistoryScreen({
  route,
}: StackScreenProps<'PriceHistory'>): ReactElement {
  const {description, itemCode} = route.params;
  const {data, sync} = usePriceHistory({
    description,
    itemCode: itemCode ?? undefined,
  });
  const productCategories = useAppStore(
    'preferences',
    state => state.productCategories,
  );
  const [isMoving, setIsMoving] = useState(false);
  const line = {description, ...identifyProduct(description)};
  return (
    <Screen>
      {data && (
        <OfflineBanner
          message="These prices may be out of date."
          errorCode={sync.errorCode}
        />
      )}
      <ScrollContent sync={sync}>
        <RowGroup title={formatLineTitle({description, quantity: 1})}>
          <MenuRow
            title={getLineCategory(line, productCategories).label}
            subtitle="Change category"
            onPress={() => setIsMoving(true)}
          />
        </RowGroup>
        {data ? (
          <PriceDetails purchases={data.purchases} />
        ) : (
          <LoadState
            subject="these prices"
            errorCode={sync.errorCode}
            onRetry={sync.refresh}
          />
        )}
      </ScrollContent>
      {isMoving && (
        <BottomSheet title="Category" onClose={() => setIsMoving(false)}>
          <CategoryOptions line={line} onMoved={() => setIsMoving(false)} />
        </BottomSheet>
      )}
    </Screen>
  );
}
