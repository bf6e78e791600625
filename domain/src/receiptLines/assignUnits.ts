import {appendToIndex} from '../groceries/collections';
import {MATCH_METHODS, type Candidate, type ClaimableOffer} from './offerMatch';

export interface CandidateLine {
  lineIndex: number;
  unitCount: number;
  /** Orders lines by content, so that the assignment is independent of their order. */
  sortKey: string;
  candidates: Candidate[];
}

/** The units of one line that one offer receives. */
export interface Assignment extends Candidate {
  line: CandidateLine;
  unitCount: number;
}

function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Returns a negative number if `left` has the stronger evidence, and 0 for a tie. */
export function compareEvidence(left: Candidate, right: Candidate): number {
  return (
    MATCH_METHODS.indexOf(left.method) - MATCH_METHODS.indexOf(right.method) ||
    right.score - left.score
  );
}

function compareAssignments(left: Assignment, right: Assignment): number {
  return (
    compareEvidence(left, right) ||
    (right.offer.amountCents ?? 0) - (left.offer.amountCents ?? 0) ||
    compareText(left.offer.id, right.offer.id) ||
    compareText(left.line.sortKey, right.line.sortKey)
  );
}

export function getMinQuantity(offer: ClaimableOffer): number {
  return Math.max(1, offer.minQuantity ?? 1);
}

/**
 * Assigns each unit to one offer, and returns each offer's assignments, strongest first.
 * Offers take their minimum quantity in order of evidence, by augmenting paths, so an
 * offer with alternatives releases the only line of another.
 */
export function assignUnits(
  lines: readonly CandidateLine[],
): Map<ClaimableOffer, Assignment[]> {
  const assignments = lines
    .flatMap(line =>
      line.candidates.map(candidate => ({...candidate, line, unitCount: 0})),
    )
    .sort(compareAssignments);
  const byOffer = new Map<ClaimableOffer, Assignment[]>();
  const byLine = new Map<CandidateLine, Assignment[]>();
  for (const assignment of assignments) {
    appendToIndex(byOffer, assignment.offer, assignment);
    appendToIndex(byLine, assignment.line, assignment);
  }
  const freeUnitCounts = new Map(lines.map(line => [line, line.unitCount]));
  let undoLog: [Assignment, number][] = [];

  function addUnits(assignment: Assignment, unitCount: number): void {
    const {line} = assignment;
    assignment.unitCount += unitCount;
    freeUnitCounts.set(line, freeUnitCounts.get(line)! - unitCount);
    undoLog.push([assignment, -unitCount]);
  }

  /** Frees a unit of `line` by moving one of its offers to another line. */
  function releaseUnit(
    line: CandidateLine,
    visitedLines: Set<CandidateLine>,
  ): boolean {
    visitedLines.add(line);
    const holder = byLine
      .get(line)!
      .find(
        ({offer, unitCount, ambiguities}) =>
          unitCount > 0 && acquireUnit(offer, visitedLines, ambiguities.length),
      );
    if (holder) {
      addUnits(holder, -1);
    }
    return holder !== undefined;
  }

  function acquireUnit(
    offer: ClaimableOffer,
    visitedLines: Set<CandidateLine>,
    maxAmbiguityCount: number,
  ): boolean {
    const isUsable = ({line, ambiguities}: Assignment): boolean =>
      !visitedLines.has(line) && ambiguities.length <= maxAmbiguityCount;
    const options = byOffer.get(offer)!;
    const assignment =
      options.find(
        option => isUsable(option) && freeUnitCounts.get(option.line)! > 0,
      ) ??
      options.find(
        option => isUsable(option) && releaseUnit(option.line, visitedLines),
      );
    if (assignment) {
      addUnits(assignment, 1);
    }
    return assignment !== undefined;
  }

  /** Acquires the offer's minimum quantity, or no unit at all. */
  function acquireMinQuantity(offer: ClaimableOffer): boolean {
    undoLog = [];
    for (let count = getMinQuantity(offer); count > 0; count--) {
      if (!acquireUnit(offer, new Set(), Infinity)) {
        undoLog.splice(0).forEach(change => addUnits(...change));
        return false;
      }
    }
    return true;
  }

  const earnedOffers = new Set([...byOffer.keys()].filter(acquireMinQuantity));
  // The remaining units stay visible: as a surplus, or as too few for an offer.
  byLine.forEach((options, line) =>
    addUnits(
      options.find(({offer}) => earnedOffers.has(offer)) ?? options[0]!,
      freeUnitCounts.get(line)!,
    ),
  );
  return new Map(
    Array.from(byOffer, ([offer, options]) => [
      offer,
      options.filter(({unitCount}) => unitCount > 0),
    ]),
  );
}
