import {
  formatCents,
  formatCount,
  RECEIPT_WINDOW_DAYS,
  type Offer,
} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import MenuRow from '../../../components/MenuRow';
import {useOfferStatus} from '../../../components/offers/useOfferStatus';
import RowGroup from '../../../components/RowGroup';

export default function RedemptionSteps({offer}: {offer: Offer}): ReactElement {
  const {activation} = useOfferStatus(offer);
  const amount = formatCents((activation ?? offer).amountCents);
  const reviewText =
    offer.reviewMode === 'automatic'
      ? 'A person checks your first receipt. After that, most are approved automatically.'
      : 'A person checks each receipt.';
  return (
    <RowGroup title="How it works">
      <MenuRow icon="touch-app" title="1. Activate before you shop" />
      <MenuRow
        icon="shopping-cart"
        title={`2. Buy ${formatCount(offer.minQuantity, 'qualifying product')}`}
      />
      {offer.cashBack ? (
        <MenuRow
          icon="receipt-long"
          title="3. Add your receipt"
          subtitle={`Send it within ${RECEIPT_WINDOW_DAYS} days to get ${amount}. ${reviewText}`}
        />
      ) : (
        <MenuRow
          icon="point-of-sale"
          title="3. Show the code"
          subtitle={`The cashier takes ${amount} from your total.`}
        />
      )}
    </RowGroup>
  );
}
