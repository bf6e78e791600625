import {runSteps} from '@cartpenny/domain';
import {
  createItem,
  createOffer,
  createSources,
} from '../../../domain/src/planning/testing/planningFactories';
import {matchListOffers} from './listMatches';

const LARGEST_OFFER = createOffer('Meadowbell Greek Yogurt', 150);

test.each([
  ['applies', {}, {}, [3, 3, 150]],
  ['needs two units', {minQuantity: 2}, {}, [3, 3, 100]],
  ['has not started', {startsAt: '2027-03-20T12:00:00.000Z'}, {}, [3, 2, 100]],
  ['is for another retailer', {retailerIds: ['B']}, {}, [2, 2, 100]],
  [
    'awaits review at its limit',
    {},
    {pendingOfferIds: [LARGEST_OFFER.id]},
    [2, 2, 100],
  ],
])(
  'one yogurt earns one of three offers, when the largest %s',
  (_title, offerFields, sourceFields, expected) => {
    const sources = createSources({
      offers: [
        createOffer('Chobani Greek Yogurt', 100),
        {...LARGEST_OFFER, ...offerFields},
        createOffer('Fage Greek Yogurt', 75),
      ],
      ...sourceFields,
    });
    const {matches, activatableOffers, totalCents} = runSteps(
      matchListOffers(
        [createItem('yogurt')],
        sources,
        {...sources, retailerId: 'A', receipts: []},
        (_item, retailerId) => retailerId === 'A',
      ),
    );
    expect([matches.length, activatableOffers.length, totalCents]).toEqual(
      expected,
    );
  },
);
