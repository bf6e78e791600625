import {sumBy} from 'es-toolkit/math/sumBy';
import {assignUnits, type CandidateLine} from '../receiptLines/assignUnits';
import type {ReceiptLine} from '../receipts';
import type {OfferApproval} from './decision';
import type {StaffReceipt} from './staffReceipt';

/** Returns the lines that an approval draws on: those linked to it, or else those that match its offer. */
export function listApprovalLineIndexes(
  {evidence}: StaffReceipt,
  lines: ReceiptLine[],
  {offerId, lineIndexes}: OfferApproval,
): number[] {
  const indexes =
    lineIndexes.length > 0
      ? lineIndexes
      : [...evidence.matches, ...evidence.outrankedMatches].find(
          match => match.offerId === offerId,
        )?.lineIndexes;
  return [...new Set(indexes)].filter(index => index < lines.length);
}

/**
 * One bought unit earns one offer. Returns the approvals whose units earlier ones have used.
 * An approval with no linked line adds the units that the reviewer counted beyond its matching
 * lines, and one that no line matches competes with none.
 */
export function listApprovalsWithoutUnits<Approval extends OfferApproval>(
  receipt: StaffReceipt,
  lines: ReceiptLine[],
  approvals: Approval[],
): Approval[] {
  const candidateLines = lines.map(({quantity}, lineIndex): CandidateLine => ({
    lineIndex,
    unitCount: quantity,
    sortKey: '',
    candidates: [],
  }));
  const competitors = approvals.flatMap((approval, index) => {
    const reviewOffer = receipt.offers.find(({id}) => id === approval.offerId);
    const offerLines = listApprovalLineIndexes(receipt, lines, approval).map(
      lineIndex => candidateLines[lineIndex]!,
    );
    if (!reviewOffer || !offerLines[0]) {
      return [];
    }
    if (approval.lineIndexes.length === 0) {
      offerLines[0].unitCount += Math.max(
        0,
        approval.countedQuantity - sumBy(offerLines, line => line.unitCount),
      );
    }
    const offer = {
      ...reviewOffer,
      productBarcodes: [],
      aliases: [],
      itemNumbers: [],
    };
    for (const {candidates} of offerLines) {
      candidates.push({offer, method: 'alias', score: -index, ambiguities: []});
    }
    return {approval, offer};
  });
  const assignmentsByOffer = assignUnits(candidateLines);
  return competitors
    .filter(
      ({offer}) =>
        sumBy(assignmentsByOffer.get(offer) ?? [], ({unitCount}) => unitCount) <
        offer.minQuantity,
    )
    .map(({approval}) => approval);
}

/** Returns true if `approval` has its units after `earlierApprovals` have taken theirs. */
export function hasUnusedUnits(
  receipt: StaffReceipt,
  lines: ReceiptLine[],
  earlierApprovals: OfferApproval[],
  approval: OfferApproval,
): boolean {
  return !listApprovalsWithoutUnits(receipt, lines, [
    ...earlierApprovals,
    approval,
  ]).includes(approval);
}
