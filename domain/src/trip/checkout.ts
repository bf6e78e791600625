import {countBy} from 'es-toolkit/array/countBy';
import {uniq} from 'es-toolkit/array/uniq';
import {memoize} from 'es-toolkit/function/memoize';
import {sumBy} from 'es-toolkit/math/sumBy';
import {forEachInSteps, mapInSteps, sortInSteps, type Steps} from '../common';
import {getCheckTime, type ListItem} from '../lists';
import type {Offer} from '../offers';
import {isQualifyingUnit, listTripUnits, type ItemUnit} from './cartUnits';
import {
  createAvailableOffer,
  findTripRefusal,
  type AvailableOffer,
  type TripContext,
} from './offerRules';
import {calculateOfferValue} from './offerValue';

export interface CheckoutLine {
  offer: Offer;
  amountCents: number;
  isActivated: boolean;
  /**
   * `in_cart`: enough qualifying units are checked. `unconfirmed`: enough are checked, but they may be
   * another brand or size. `unchecked`: the list has enough. `below_minimum`: it has too few that no other offer takes.
   */
  status: 'in_cart' | 'unconfirmed' | 'unchecked' | 'below_minimum';
  /** Never empty. Items that are known to qualify come first. */
  items: ListItem[];
  /** How many units the list lacks. */
  missingCount: number;
  /** True if `in_cart` rests on the shopper's confirmation. */
  isConfirmed: boolean;
}

export interface Checkout {
  /** The offers that can pay today at the store, largest first. */
  lines: CheckoutLine[];
  /** Activated cash back with status `in_cart`. */
  readyCents: number;
  /** The most cash back that the units outside `readyCents` can add. */
  remainingCents: number;
  /** The most that the list can earn, in cash back and coupons. */
  maxCents: number;
  /** The most that the offers that are not activated can earn. */
  inactiveCents: number;
}

export type CheckoutContext = TripContext & {
  retailerId: string;
  userId: string;
};

interface Candidate extends AvailableOffer {
  isActivated: boolean;
  /** The units that qualify or may qualify. */
  units: ItemUnit[];
  provedUnits: ItemUnit[];
  confirmedUnits: ItemUnit[];
}

/** Identifies the shopper's statement that `item` qualifies. It holds for one check of one text, barcode and quantity. */
export function getConfirmationKey(offer: Offer, item: ListItem): string {
  const {id, quantity, barcode, text} = item;
  return [offer.id, id, getCheckTime(item), quantity, barcode, text].join(' ');
}

function createCandidate(
  offer: Offer,
  matchedUnits: ItemUnit[],
  confirmationKeys: readonly string[],
  context: CheckoutContext,
): Candidate {
  const verdicts = matchedUnits.map(unit => {
    const verdict = isQualifyingUnit(offer, unit, context);
    // Receipts are private, so only the shopper knows whether another member has paid for what they checked.
    const isOtherCart =
      offer.cashBack &&
      unit.item.checked &&
      unit.item.updatedBy !== context.userId;
    return verdict && isOtherCart ? null : verdict;
  });
  const provedUnits = matchedUnits.filter((_unit, index) => verdicts[index]);
  const possibleUnits = matchedUnits.filter(
    (_unit, index) => verdicts[index] === null,
  );
  return {
    ...createAvailableOffer(offer, context),
    isActivated: offer.id in context.activationsByOfferId,
    units: [...provedUnits, ...possibleUnits],
    provedUnits,
    confirmedUnits: possibleUnits.filter(({item}) =>
      confirmationKeys.includes(getConfirmationKey(offer, item)),
    ),
  };
}

/** Gives each checked unit to at most one offer, in the order of `candidates`. */
function* allocateUnits(
  candidates: Candidate[],
): Steps<Map<ItemUnit, Candidate>> {
  const candidatesByUnit = new Map<ItemUnit, Candidate>();
  const countCandidates = memoize(
    (unit: ItemUnit) =>
      candidates.filter(({units}) => units.includes(unit)).length,
  );
  yield* forEachInSteps(candidates, candidate => {
    const {offer, provedUnits, confirmedUnits} = candidate;
    const units = [...provedUnits, ...confirmedUnits]
      .filter(unit => unit.item.checked && !candidatesByUnit.has(unit))
      .sort((left, right) => countCandidates(left) - countCandidates(right))
      .slice(0, offer.minQuantity);
    if (units.length === offer.minQuantity) {
      units.forEach(unit => candidatesByUnit.set(unit, candidate));
    }
  });
  return candidatesByUnit;
}

function createLine(
  candidate: Candidate,
  candidatesByUnit: Map<ItemUnit, Candidate>,
): CheckoutLine {
  const {offer, amountCents, isActivated, units, confirmedUnits} = candidate;
  const ownUnits = units.filter(
    unit => candidatesByUnit.get(unit) === candidate,
  );
  const freeUnits = units.filter(unit => !candidatesByUnit.has(unit));
  const unitsByStatus: [CheckoutLine['status'], ItemUnit[]][] = [
    ['in_cart', ownUnits],
    ['unconfirmed', freeUnits.filter(({item}) => item.checked)],
    ['unchecked', freeUnits],
  ];
  return {
    offer,
    amountCents,
    isActivated,
    status:
      unitsByStatus.find(([, {length}]) => length >= offer.minQuantity)?.[0] ??
      'below_minimum',
    items: uniq(units.map(({item}) => item)),
    missingCount: Math.max(
      0,
      offer.minQuantity - ownUnits.length - freeUnits.length,
    ),
    isConfirmed: ownUnits.some(unit => confirmedUnits.includes(unit)),
  };
}

/** Returns the most cents that `candidates` can earn from the units that satisfy `isAvailable`. */
function* calculateCandidateValue(
  candidates: Candidate[],
  isAvailable: (unit: ItemUnit) => boolean = () => true,
): Steps<number> {
  return yield* calculateOfferValue(
    yield* mapInSteps(
      candidates,
      ({offer, amountCents, remainingCount, units}) => ({
        offer,
        amountCents,
        remainingCount,
        // An item's scanned units can qualify for other offers than its unscanned ones.
        items: Object.entries(
          countBy(
            units.filter(isAvailable),
            ({item, isScanned}) => `${item.id} ${isScanned}`,
          ),
        ).map(([id, quantity]) => ({id, quantity, retailerId: null})),
      }),
    ),
  );
}

/**
 * Says what each of a list's offers still needs. Checked items are the cart.
 * In `lines`, a unit counts toward one cash-back offer and one register coupon.
 */
export function* summarizeCheckout(
  matches: readonly {offer: Offer; items: ListItem[]}[],
  confirmationKeys: readonly string[],
  context: CheckoutContext,
): Steps<Checkout> {
  const getUnits = memoize((item: ListItem) => listTripUnits(item, context));
  const allCandidates: Candidate[] = [];
  for (const {offer, items} of matches) {
    // The first test is part of the second, and much quicker.
    if (
      offer.retailerIds.includes(context.retailerId) &&
      !findTripRefusal(offer, context)
    ) {
      const units = items.flatMap(item => getUnits(item));
      allCandidates.push(
        createCandidate(offer, units, confirmationKeys, context),
      );
    }
    yield;
  }
  const candidates = yield* sortInSteps(
    allCandidates.filter(({units}) => units.length > 0),
    (left, right) =>
      Number(right.isActivated) - Number(left.isActivated) ||
      right.amountCents - left.amountCents,
  );
  const cashBackCandidates = candidates.filter(({offer}) => offer.cashBack);
  const cashBackByUnit = yield* allocateUnits(cashBackCandidates);
  const couponsByUnit = yield* allocateUnits(
    candidates.filter(({offer}) => !offer.cashBack),
  );
  const lines = yield* sortInSteps(
    yield* mapInSteps(candidates, candidate =>
      createLine(
        candidate,
        candidate.offer.cashBack ? cashBackByUnit : couponsByUnit,
      ),
    ),
    (left, right) => right.amountCents - left.amountCents,
  );
  return {
    lines,
    readyCents: sumBy(
      uniq([...cashBackByUnit.values()]),
      ({isActivated, amountCents}) => (isActivated ? amountCents : 0),
    ),
    remainingCents: yield* calculateCandidateValue(
      cashBackCandidates,
      unit => !cashBackByUnit.get(unit)?.isActivated,
    ),
    maxCents: yield* calculateCandidateValue(candidates),
    inactiveCents: yield* calculateCandidateValue(
      candidates.filter(({isActivated}) => !isActivated),
    ),
  };
}
