import fc from 'fast-check';
import {listApprovalsWithoutUnits} from './unitRule';

const LINE_COUNT = 4;

/** Hall's condition: every subset of the offers has at least the units that it needs. */
function isFeasible(quantities, offers) {
  return Array.from({length: 2 ** offers.length}, (_value, subsetIndex) =>
    offers.filter((_offer, index) => Math.floor(subsetIndex / 2 ** index) % 2),
  ).every(
    subset =>
      subset.reduce((sum, {minQuantity}) => sum + minQuantity, 0) <=
      [...new Set(subset.flatMap(({lineIndexes}) => lineIndexes))].reduce(
        (sum, index) => sum + quantities[index],
        0,
      ),
  );
}

test('an approval lacks units exactly when no assignment serves it and the earlier ones', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({min: 1, max: 3}), {
        minLength: LINE_COUNT,
        maxLength: LINE_COUNT,
      }),
      fc.array(
        fc.record({
          minQuantity: fc.integer({min: 1, max: 3}),
          lineIndexes: fc.array(fc.nat(LINE_COUNT - 1), {
            minLength: 1,
            maxLength: 3,
          }),
        }),
        {maxLength: 6},
      ),
      (quantities, requirements) => {
        const offers = requirements.map((requirement, index) => ({
          ...requirement,
          id: `${index}`,
          offerId: `${index}`,
        }));
        const servedOffers = offers.reduce(
          (served, offer) =>
            isFeasible(quantities, [...served, offer])
              ? [...served, offer]
              : served,
          [],
        );
        expect(
          listApprovalsWithoutUnits(
            {offers},
            quantities.map(quantity => ({quantity})),
            offers,
          ),
        ).toEqual(offers.filter(offer => !servedOffers.includes(offer)));
      },
    ),
    {seed: 16, numRuns: 500},
  );
});
