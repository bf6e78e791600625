import {sum} from 'es-toolkit/math/sum';
import {formatCents} from '../common';
import {getPaidCents, type ReceiptLine} from '../receipts';
import type {ReviewDecision} from './decision';
import type {ReviewFlag} from './flagKinds';
import {sumApprovedCents, type StaffReceipt} from './staffReceipt';
import {listApprovalLineIndexes} from './unitRule';

/** Returns the price paid for the `unitCount` most expensive units of `lines`. */
function sumUnitPrices(lines: ReceiptLine[], unitCount: number): number {
  const unitPrices = lines.flatMap(line =>
    Array<number>(Math.min(line.quantity, unitCount)).fill(
      getPaidCents(line) / line.quantity,
    ),
  );
  return Math.round(
    sum(unitPrices.sort((left, right) => right - left).slice(0, unitCount)),
  );
}

/** Flags each offer that pays more than its units cost, or else a sum above the receipt's total. */
export function listPriceFlags(
  receipt: StaffReceipt,
  decision: Pick<ReviewDecision, 'approvedOffers' | 'lines' | 'totalCents'>,
): ReviewFlag[] {
  const {approvedOffers, lines, totalCents} = decision;
  const flags = approvedOffers.flatMap((approval): ReviewFlag[] => {
    const offer = receipt.offers.find(({id}) => id === approval.offerId);
    const offerLines = listApprovalLineIndexes(receipt, lines, approval).map(
      index => lines[index]!,
    );
    if (!offer?.activation || offerLines.length === 0) {
      return [];
    }
    const {amountCents} = offer.activation;
    const paidCents = sumUnitPrices(offerLines, offer.minQuantity);
    const message = `${offer.title} pays ${formatCents(amountCents)}, but the shopper paid ${formatCents(paidCents)} for it.`;
    return amountCents > paidCents
      ? [{id: `above_price:${offer.id}`, isSerious: true, message}]
      : [];
  });
  const approvedCents = sumApprovedCents(receipt, decision);
  if (flags.length > 0 || totalCents === null || approvedCents <= totalCents) {
    return flags;
  }
  const message = `The cash back of ${formatCents(approvedCents)} is more than the total of ${formatCents(totalCents)}.`;
  return [{id: 'above_price', isSerious: true, message}];
}
