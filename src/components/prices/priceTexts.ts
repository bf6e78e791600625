import {
  formatAmount,
  formatCents,
  formatShortDate,
  getPoundCents,
  type DealWithOffer,
  type ItemEstimate,
  type Offer,
  type PurchasedLine,
  type QuotePart,
} from '@cartpenny/domain';

function formatLinePrice(line: PurchasedLine): string {
  const poundCents = getPoundCents(line);
  return poundCents === null
    ? formatCents(line.unitCents)
    : `${formatCents(poundCents)}/lb`;
}

function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

export function describeDiscount({cashBack}: Offer, cents: number): string {
  return `${formatCents(cents)} ${cashBack ? 'cash back' : 'coupon'}`;
}

/** Says where a price came from, and how much of the product it was counted for. */
export function describeQuotePart(
  {source, unitCount, amount, weightBasis}: QuotePart,
  region: string,
): string {
  const sourceText =
    source.kind === 'deal'
      ? `On sale, ${source.deal.priceText}: ${source.deal.title}`
      : `You paid ${formatLinePrice(source.line)} on ${formatShortDate(source.line.purchaseDate)}: ${source.line.description}`;
  if (weightBasis && amount) {
    return `${sourceText}, counted as ${preventLineBreaks(formatAmount(amount, region))}`;
  }
  return unitCount > 1 ? `${sourceText} ×${unitCount}` : sourceText;
}

/** Says which weight an estimate counts, unless the item states it. */
function describeWeight(part: QuotePart | undefined, region: string): string {
  if (part?.weightBasis === 'nominal') {
    return ` · ${preventLineBreaks('needs a weight')}`;
  }
  return part?.weightBasis === 'last_bought' && part.amount
    ? ` · ${preventLineBreaks(`about ${formatAmount(part.amount, region)}`)}`
    : '';
}

/** Returns the caption of a list row: the sale that its estimate uses, or else its last price. */
export function describeItemPrice(
  estimate: ItemEstimate | undefined,
  region: string,
): string | undefined {
  const part = estimate?.quote?.parts[0];
  const weightText = describeWeight(part, region);
  const source = part?.source;
  if (source?.kind === 'deal') {
    return `On sale, ${source.deal.priceText}${weightText}`;
  }
  const line = source?.line ?? estimate?.lastPurchase;
  return (
    line &&
    `Last ${formatLinePrice(line)}${line.retailerName ? ` at ${line.retailerName}` : ''}${weightText}`
  );
}

/** Returns "$2.49 after $1.50 cash back", or "2 for $3.50 after $1.50 coupon". */
export function describeNetPrice(
  {offer, amountCents, purchase}: DealWithOffer,
  region: string,
): string {
  const discountText = describeDiscount(offer, amountCents);
  if (!purchase) {
    return `Plus ${discountText}${offer.minQuantity > 1 ? ` on ${offer.minQuantity}` : ''}`;
  }
  const {unitCount, weight, netCents} = purchase;
  const amountText = weight
    ? formatAmount(weight, region)
    : unitCount > 1 && String(unitCount);
  return `${amountText ? `${amountText} for ` : ''}${formatCents(netCents)} after ${discountText}`;
}
