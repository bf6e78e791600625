import {
  calculateItemPrice,
  formatCents,
  type CircularDeal,
} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import AddToListSheet from './AddToListSheet';

/** Adds a deal with its store and price. A price such as "2 for $5" or "$1.99/lb" also becomes the note. */
export default function AddDealSheet({
  deal: {title, retailerId, priceText},
  onClose,
}: {
  deal: CircularDeal;
  onClose(): void;
}): ReactElement {
  const priceCents = calculateItemPrice(priceText);
  const isPlainPrice =
    priceCents !== null && priceText === formatCents(priceCents);
  return (
    <AddToListSheet
      text={title}
      retailerId={retailerId}
      priceCents={priceCents}
      note={isPlainPrice ? null : priceText}
      onClose={onClose}
    />
  );
}
