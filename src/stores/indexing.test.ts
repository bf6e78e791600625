import {createTestOffer, startTestServer, waitUntil} from '../../dev/testing';
import {startTestApp} from '../../dev/testing/testApp';
import {getOfferMatcher} from '../services/trip/matchers';

const OFFER_COUNT = 160;

test('a lookup does not index a large feed, and subscribers get the full result once it is indexed', async () => {
  const server = await startTestServer();
  const {retailerIds} = await createTestOffer(server, {title: 'Dish Soap'});
  await Promise.all(
    Array.from({length: OFFER_COUNT}, () =>
      createTestOffer(server, {title: 'Whole Milk', retailerIds}),
    ),
  );
  const app = await startTestApp(server);
  try {
    const matchCounts: number[] = [];
    app.stores.offers.subscribe(({offers}) => {
      if (offers.length > 0) {
        matchCounts.push(getOfferMatcher(offers).findOfferIds('milk').length);
      }
    });
    await waitUntil(() => matchCounts.at(-1) === OFFER_COUNT);
    expect(matchCounts[0]).toBe(0);
  } finally {
    app.stop();
    await server.stop();
  }
});
