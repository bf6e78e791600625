import {runSteps, type Steps} from '../common/steps';
import {
  assignUnits,
  compareEvidence,
  getMinQuantity,
  type Assignment,
  type CandidateLine,
} from './assignUnits';
import {buildCandidateFinder} from './findCandidates';
import {
  MATCH_AMBIGUITIES,
  type ClaimableLine,
  type ClaimableOffer,
  type OfferMatch,
} from './offerMatch';

function countUnits(assignments: readonly Assignment[]): number {
  return assignments.reduce((sum, {unitCount}) => sum + unitCount, 0);
}

/** Offers that share a code or an alias need no choice once each has its own units. */
function findTiedOfferIds(
  assignment: Assignment,
  isEarned: (offer: ClaimableOffer) => boolean,
): string[] {
  return assignment.line.candidates
    .filter(
      other =>
        other.offer !== assignment.offer &&
        compareEvidence(other, assignment) === 0 &&
        (other.method === 'description' || !isEarned(other.offer)),
    )
    .map(({offer}) => offer.id);
}

function createMatch(
  offer: ClaimableOffer,
  assignments: Assignment[],
  isEarned: (offer: ClaimableOffer) => boolean,
): OfferMatch {
  const unambiguousAssignments = assignments.filter(
    assignment =>
      assignment.ambiguities.length === 0 &&
      findTiedOfferIds(assignment, isEarned).length === 0,
  );
  // An ambiguous surplus line does not affect an offer that other lines earn.
  const requiredAssignments =
    countUnits(unambiguousAssignments) >= getMinQuantity(offer)
      ? unambiguousAssignments
      : assignments;
  const tiedOfferIds = new Set(
    requiredAssignments.flatMap(assignment =>
      findTiedOfferIds(assignment, isEarned),
    ),
  );
  return {
    offerId: offer.id,
    method: assignments[0]!.method,
    lineIndexes: assignments
      .map(({line}) => line.lineIndex)
      .sort((left, right) => left - right),
    quantity: countUnits(assignments),
    ambiguities: MATCH_AMBIGUITIES.filter(ambiguity =>
      ambiguity === 'tied_offers'
        ? tiedOfferIds.size > 0
        : requiredAssignments.some(({ambiguities}) =>
            ambiguities.includes(ambiguity),
          ),
    ),
    tiedOfferIds: [...tiedOfferIds].sort(),
  };
}

/** As `matchReceiptLines`, in steps between which a server can answer other requests. */
export function* matchReceiptLinesInSteps(
  lines: readonly ClaimableLine[],
  offers: readonly ClaimableOffer[],
): Steps<OfferMatch[]> {
  const findCandidates = yield* buildCandidateFinder(offers);
  const candidateLines: CandidateLine[] = [];
  for (const [lineIndex, line] of lines.entries()) {
    candidateLines.push({
      lineIndex,
      // A weighed item is one unit.
      unitCount: Number.isInteger(line.quantity) ? line.quantity : 1,
      sortKey: [line.description, line.itemCode, line.quantity].join('\n'),
      candidates: line.amountCents < 0 ? [] : yield* findCandidates(line),
    });
    yield;
  }
  const assignmentsByOffer = assignUnits(candidateLines);
  const isEarned = (offer: ClaimableOffer): boolean =>
    countUnits(assignmentsByOffer.get(offer) ?? []) >= getMinQuantity(offer);
  return offers.flatMap(offer => {
    const assignments = assignmentsByOffer.get(offer) ?? [];
    return assignments.length > 0
      ? [createMatch(offer, assignments, isEarned)]
      : [];
  });
}

/**
 * Returns one match for each offer that a line earns, in the order of `offers`.
 * One bought unit earns one offer, and a line with a negative amount earns none.
 */
export function matchReceiptLines(
  lines: readonly ClaimableLine[],
  offers: readonly ClaimableOffer[],
): OfferMatch[] {
  return runSteps(matchReceiptLinesInSteps(lines, offers));
}
