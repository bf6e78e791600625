import {
  formatCents,
  formatCount,
  isCashBackRegion,
  isPaidItem,
  sumLineCents,
  summarizeCheckout,
  type Checkout,
  type ShoppingList,
} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {Card, Divider} from '@rneui/themed';
import {Fragment, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import StatusLabel from '../../../components/StatusLabel';
import SummaryFigures from '../../../components/SummaryFigures';
import {useAppStore, useServices} from '../../../context/RuntimeContext';
import {
  useOfferActivation,
  type ActivateOffers,
} from '../../../hooks/useOfferActivation';
import {useSignedInAction} from '../../../hooks/useSignedInAction';
import CheckoutButton from '../../checkout/CheckoutButton';
import type {OfferMatch} from '../listMatches';
import ActionLine from './ActionLine';
import RetailerPicker from './RetailerPicker';
import {useCheckoutActions} from './useCheckoutActions';
import {useTripContext} from './useTripContext';

const ACTION_PAGE_SIZE = 4;

function CheckoutSummary({
  list,
  checkout: {lines, readyCents},
  onActivate,
}: {
  list: ShoppingList;
  checkout: Checkout;
  onActivate: ActivateOffers;
}): ReactElement {
  const actions = useCheckoutActions(list.id, lines, onActivate);
  const [visibleCount, setVisibleCount] = useState(ACTION_PAGE_SIZE);
  if (lines.length === 0) {
    return (
      <AppText color="secondaryText">
        No offers for these items at this store.
      </AppText>
    );
  }
  const possibleCents = sumLineCents(lines.filter(({offer}) => offer.cashBack));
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
            value: formatCents(possibleCents - readyCents),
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
  matches: OfferMatch[];
}

export default function CheckoutCard({
  list,
  matches,
}: CheckoutCardProps): ReactElement | null {
  const navigation = useNavigation();
  const context = useTripContext(list.id);
  const confirmationKeys = useAppStore('trip', state => state.confirmationKeys);
  const {userId} = useServices();
  const {retailerId, region} = context;
  // Signing in unmounts CheckoutSummary, which therefore cannot resume a guest's activation.
  const activateOffers = useOfferActivation();
  const handleCapture = useSignedInAction('add a receipt', () =>
    navigation.navigate('ReceiptCapture', {
      retailerId: retailerId ?? undefined,
    }),
  );

  const summarizeRetailer = (id: string): Checkout =>
    summarizeCheckout(matches, confirmationKeys, {
      ...context,
      retailerId: id,
      userId,
    });
  function describeRetailer(id: string): string {
    const {lines} = summarizeRetailer(id);
    return lines.length === 0
      ? 'No offers for this list'
      : `${formatCount(lines.length, 'offer')} · up to ${formatCents(sumLineCents(lines))}`;
  }

  const unpaidItems = list.items.filter(item => !isPaidItem(item, context));
  const canAddReceipt =
    isCashBackRegion(region) && unpaidItems.some(item => item.checked);
  if (matches.length === 0 && !canAddReceipt) {
    return null;
  }
  return (
    <Card containerStyle={styles.card}>
      <Row isWrapping style={styles.header}>
        <AppText variant="title" role="heading">
          Before checkout
        </AppText>
        <RetailerPicker
          listId={list.id}
          retailerId={retailerId}
          describeRetailer={describeRetailer}
        />
      </Row>
      {unpaidItems.length < list.items.length && (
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
        unpaidItems.length > 0 && (
          <CheckoutSummary
            list={list}
            checkout={summarizeRetailer(retailerId)}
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
  header: {justifyContent: 'space-between', rowGap: 0, marginBottom: -6},
});
