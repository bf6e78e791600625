import {
  formatCents,
  parseDealPrice,
  type CircularDeal,
} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import AddToListSheet from './AddToListSheet';

/** Adds a deal with its store, its price and the quantity that gets it. A price such as "2 for $5" or "$1.99/lb" also becomes the note. */
export default function AddDealSheet({
  deal: {title, retailerId, priceText},
  onClose,
}: {
  deal: CircularDeal;
  onClose(): void;
}): ReactElement {
  const price = parseDealPrice(priceText);
  const packagePrice = price?.unitWeight ? null : price;
  const priceCents =
    packagePrice && Math.ceil(packagePrice.cents / packagePrice.unitCount);
  const isPlainPrice =
    priceCents !== null && priceText === formatCents(priceCents);
  return (
    <AddToListSheet
      text={title}
      quantity={packagePrice?.minCount}
      retailerId={retailerId}
      priceCents={priceCents}
      note={isPlainPrice ? null : priceText}
      onClose={onClose}
    />
  );
}
