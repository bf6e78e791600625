import fc from 'fast-check';
import {runSteps} from '../common';
import {sumNetCents} from './allocateOffers';
import {compareRetailers, MIN_SPLIT_SAVING_CENTS} from './compareRetailers';
import {createItem, createOffer} from './testing/planningFactories';

const RETAILER_IDS = ['A', 'B', 'C'];
const OFFER_INDEXES = [0, 1, 2];

const createTuple = (arbitrary, {length}) =>
  fc.array(arbitrary, {minLength: length, maxLength: length});
// Multiples of 12 divide evenly by each size and minimum quantity.
const createCents = (min, max) =>
  fc.integer({min, max}).map(value => 12 * value);

const offersArbitrary = createTuple(
  fc.record({
    amountCents: createCents(1, 30),
    minQuantity: fc.integer({min: 1, max: 3}),
    remainingCount: fc.integer({min: 1, max: 2}),
  }),
  OFFER_INDEXES,
);
const itemsArbitrary = fc.array(
  fc.record({
    quantity: fc.integer({min: 1, max: 2}),
    products: createTuple(
      fc.record({
        unitCents: createCents(30, 90),
        size: fc.constantFrom(1, 1, 1, 2),
        offerIndexes: fc.subarray(OFFER_INDEXES, {maxLength: 2}),
      }),
      RETAILER_IDS,
    ),
  }),
  {minLength: 2, maxLength: 5},
);

function createPricedItem({quantity, products}, itemIndex, availableOffers) {
  const quotes = products.map(({unitCents, size, offerIndexes}, index) => {
    const total = {
      cents: unitCents * quantity,
      amount: {dimension: 'count', amount: size * quantity},
    };
    const part = {
      ...total,
      unitCount: quantity,
      offers: offerIndexes.map(offerIndex => availableOffers[offerIndex]),
    };
    return {...total, retailerId: RETAILER_IDS[index], parts: [part]};
  });
  return {
    item: createItem(String(itemIndex), {quantity}),
    statedAmount: null,
    quotesByRetailerId: new Map(quotes.map(quote => [quote.retailerId, quote])),
  };
}

function listSubsets(values, size) {
  return size === 0
    ? [[]]
    : values.flatMap((value, index) =>
        listSubsets(values.slice(index + 1), size - 1).map(subset => [
          value,
          ...subset,
        ]),
      );
}

/** Tries every way to give units to each offer at each retailer. */
function findMaxSaving([claim, ...otherClaims], units, usedOffers) {
  if (!claim) {
    return 0;
  }
  const {offer, offerIndex, retailerIndex} = claim;
  const isAllowed =
    usedOffers.filter(usedOffer => usedOffer === offer).length <
    offer.remainingCount;
  const eligibleUnits = units.filter(
    unit =>
      isAllowed &&
      unit.retailerIndex === retailerIndex &&
      unit.offerIndexes.includes(offerIndex),
  );
  return Math.max(
    findMaxSaving(otherClaims, units, usedOffers),
    ...listSubsets(eligibleUnits, offer.minQuantity).map(
      subset =>
        subset.reduce(
          (sum, {scale}) =>
            sum + (scale * offer.amountCents) / offer.minQuantity,
          0,
        ) +
        findMaxSaving(
          otherClaims,
          units.filter(unit => !subset.includes(unit)),
          [...usedOffers, offer],
        ),
    ),
  );
}

function calculateCents(items, offers, retailerIndexes) {
  const units = items.flatMap(({quantity, products}, itemIndex) => {
    const retailerIndex = retailerIndexes[itemIndex];
    const product = products[retailerIndex];
    const scale = Math.min(...products.map(({size}) => size)) / product.size;
    return Array.from({length: quantity}, () => ({
      ...product,
      retailerIndex,
      scale,
    }));
  });
  const claims = offers.flatMap((offer, offerIndex) =>
    [...new Set(retailerIndexes)].map(retailerIndex => ({
      offer,
      offerIndex,
      retailerIndex,
    })),
  );
  return (
    units.reduce((sum, {unitCents, scale}) => sum + unitCents * scale, 0) -
    findMaxSaving(claims, units, [])
  );
}

function listAssignments(itemCount) {
  return itemCount === 0
    ? [[]]
    : listAssignments(itemCount - 1).flatMap(indexes =>
        RETAILER_IDS.map((_id, index) => [...indexes, index]),
      );
}

test('the ranking and the split equal brute force over every assignment of items and offers', () => {
  let splitCount = 0;
  fc.assert(
    fc.property(itemsArbitrary, offersArbitrary, (items, offers) => {
      const availableOffers = offers.map(({minQuantity, ...fields}, index) => ({
        ...fields,
        offer: createOffer(String(index), 0, {minQuantity}),
      }));
      const {totals, split} = runSteps(
        compareRetailers(
          items.map((item, index) =>
            createPricedItem(item, index, availableOffers),
          ),
          RETAILER_IDS,
        ),
      );
      const findMinCents = maxRetailerCount =>
        Math.min(
          ...listAssignments(items.length)
            .filter(indexes => new Set(indexes).size <= maxRetailerCount)
            .map(indexes => calculateCents(items, offers, indexes)),
        );
      const [singleCents, splitCents] = [1, 2].map(findMinCents);
      const assignment = [];
      split?.purchases.forEach(({itemId, quote}) => {
        assignment[itemId] = RETAILER_IDS.indexOf(quote.retailerId);
      });
      splitCount += Number(split !== null);

      expect(totals[0].comparedCents).toBe(singleCents);
      expect(
        split && [
          split.savedCents,
          sumNetCents(split.purchases),
          calculateCents(items, offers, assignment),
          new Set(assignment).size,
        ],
      ).toEqual(
        singleCents - splitCents >= MIN_SPLIT_SAVING_CENTS
          ? [singleCents - splitCents, splitCents, splitCents, 2]
          : null,
      );
    }),
    {seed: 22, numRuns: 200, unbiased: true},
  );
  expect(splitCount).toBeGreaterThan(30);
});
