import {
  formatCents,
  formatCount,
  isCashBackRegion,
  isPaidItem,
  isTripItem,
  type Checkout,
  type ShoppingList,
  type Steps,
} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {Card, Divider} from '@rneui/themed';
import {partition} from 'es-toolkit/array/partition';
import {Fragment, useCallback, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import StatusLabel from '../../../components/StatusLabel';
import SummaryFigures from '../../../components/SummaryFigures';
import {
  useOfferActivation,
  type ActivateOffers,
} from '../../../hooks/useOfferActivation';
import {useSignedInAction} from '../../../hooks/useSignedInAction';
import {useSlicedResult} from '../../../hooks/useSlicedResult';
import CheckoutButton from '../../checkout/CheckoutButton';
import type {OfferMatch} from '../listMatches';
import ActionLine from './ActionLine';
import RetailerPicker from './RetailerPicker';
import {useCheckoutActions} from './useCheckoutActions';
import {useCheckoutSteps} from './useCheckoutSteps';
import {useTripContext} from './useTripContext';

const ACTION_PAGE_SIZE = 4;

function CheckoutSummary({
  list,
  checkout,
  onActivate,
}: {
  list: ShoppingList;
  checkout: Checkout;
  onActivate: ActivateOffers;
}): ReactElement {
  const {lines, readyCents, remainingCents} = checkout;
  const actions = useCheckoutActions(list.id, checkout, onActivate);
  const [visibleCount, setVisibleCount] = useState(ACTION_PAGE_SIZE);
  if (lines.length === 0) {
    return (
      <AppText color="secondaryText">
        No offers for these items at this store.
      </AppText>
    );
  }
  return (
    <>
      <SummaryFigures
        figures={[
          {
            label: 'Ready',
            value: formatCents(readyCents),
            color: readyCents > 0 ? 'success' : 'text',
          },
          {
            label: 'Still to get',
            value: formatCents(remainingCents),
          },
          {
            label: 'Items left',
            value: String(list.items.filter(item => !item.checked).length),
          },
        ]}
      />
      {actions.slice(0, visibleCount).map(({id, ...lineProps}) => (
        <Fragment key={id}>
          <Divider />
          <ActionLine {...lineProps} />
        </Fragment>
      ))}
      {actions.length > visibleCount && (
        <AppButton
          type="clear"
          title={`Show more (${actions.length - visibleCount})`}
          onPress={() => setVisibleCount(visibleCount + ACTION_PAGE_SIZE)}
        />
      )}
    </>
  );
}

interface CheckoutCardProps {
  list: ShoppingList;
  /** Undefined until the list is matched. */
  matches: OfferMatch[] | undefined;
}

export default function CheckoutCard({
  list,
  matches,
}: CheckoutCardProps): ReactElement | null {
  const navigation = useNavigation();
  const context = useTripContext(list.id);
  const {retailerId, region} = context;
  // Signing in unmounts CheckoutSummary, which therefore cannot resume a guest's activation.
  const activateOffers = useOfferActivation();
  const handleCapture = useSignedInAction('add a receipt', () =>
    navigation.navigate('ReceiptCapture', {
      retailerId: retailerId ?? undefined,
    }),
  );

  const summarizeRetailer = useCheckoutSteps(list, matches);
  const checkout = useSlicedResult(
    useCallback(
      function* () {
        return matches && retailerId
          ? yield* summarizeRetailer(retailerId)
          : null;
      },
      [matches, retailerId, summarizeRetailer],
    ),
  );
  const describeRetailer = useCallback(
    function* (id: string): Steps<string> {
      const {lines, maxCents} = yield* summarizeRetailer(id);
      if (lines.length === 0) {
        return 'No offers for this list';
      }
      const countText = formatCount(lines.length, 'offer');
      return maxCents > 0
        ? `${countText} · up to ${formatCents(maxCents)}`
        : countText;
    },
    [summarizeRetailer],
  );

  const [paidItems, unpaidItems] = partition(list.items, item =>
    isPaidItem(item, context),
  );
  const hasTripReceipt = paidItems.some(item => isTripItem(item, context.now));
  const canAddReceipt =
    isCashBackRegion(region) && unpaidItems.some(item => item.checked);
  if (!matches?.length && !canAddReceipt && !hasTripReceipt) {
    return null;
  }
  return (
    <Card containerStyle={styles.card}>
      <Row isWrapping style={styles.header}>
        <AppText variant="title" role="heading" style={styles.title}>
          Before checkout
        </AppText>
        <RetailerPicker
          listId={list.id}
          retailerId={retailerId}
          describeRetailer={matches && describeRetailer}
        />
      </Row>
      {hasTripReceipt && (
        <StatusLabel
          tone="success"
          icon="receipt-long"
          title="You added a receipt for this trip"
        />
      )}
      {retailerId === null ? (
        <AppText color="secondaryText">
          Choose your store to see what this trip earns.
        </AppText>
      ) : (
        checkout &&
        unpaidItems.length > 0 && (
          <CheckoutSummary
            list={list}
            checkout={checkout}
            onActivate={activateOffers}
          />
        )
      )}
      {retailerId !== null && <CheckoutButton retailerId={retailerId} />}
      {canAddReceipt && (
        <AppButton
          type={list.items.every(item => item.checked) ? 'solid' : 'outline'}
          icon="photo-camera"
          title="Paid? Add your receipt"
          onPress={handleCapture}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: 10, paddingTop: 4},
  title: {paddingVertical: 6},
  header: {justifyContent: 'space-between', rowGap: 0, marginBottom: -6},
});
