import {DAY_MS, decodeRecord, FEED_PAGE_SIZE} from '@cartpenny/domain';
import fc from 'fast-check';
import {
  createTestApi,
  createTestOffer,
  startTestServer,
} from '../../../../dev/testing';
import {insertTestOffers} from './testing/insertTestOffers';

let server;
let api;

beforeAll(async () => {
  server = await startTestServer();
  api = createTestApi(server);
});
beforeEach(() => server.database.deleteFrom('offers').execute());
afterAll(() => server.stop());

function createReader() {
  const offersById = new Map();
  let cursor;
  async function readPage() {
    const page = await api.offers.listChanges({query: {cursor}});
    cursor = page.cursor;
    if (page.isReset) {
      offersById.clear();
    }
    page.columns.id?.forEach((id, index) =>
      offersById.set(id, decodeRecord(page.columns, index)),
    );
    page.removedIds.forEach(id => offersById.delete(id));
    return page;
  }
  async function readOffers() {
    const {hasMore, minEndTime} = await readPage();
    return hasMore
      ? readOffers()
      : [...offersById.values()]
          .filter(({endsAt}) => endsAt >= minEndTime)
          .sort((left, right) => (left.id < right.id ? -1 : 1));
  }
  return {readPage, readOffers};
}

async function listCurrentOffers(cursor) {
  const {offers, nextCursor} = await api.offers.listOffers({
    query: {cursor, limit: 500},
  });
  return nextCursor
    ? [...offers, ...(await listCurrentOffers(nextCursor))]
    : offers;
}

const updateOffer = (id, values, database = server.database) =>
  database.updateTable('offers').set(values).where('id', '=', id).execute();
const addDays = dayCount =>
  new Date(server.clock.now().getTime() + dayCount * DAY_MS);

test('a reader has the current offers after any edits, deletions and passage of time, and the version follows them', async () => {
  const {retailerIds} = await createTestOffer(server);
  const reader = createReader();
  const ids = [];
  const stepArbitrary = fc.record({
    kind: fc.constantFrom(
      'create',
      'create',
      'update',
      'update',
      'delete',
      'advance',
    ),
    offset: fc.nat(5),
    startDay: fc.integer({min: -3, max: 2}),
    region: fc.constantFrom('US', 'US', 'CA'),
    isEndedEarly: fc.constantFrom(false, false, true),
  });
  let previous = {};
  for (const steps of fc.sample(fc.array(stepArbitrary, {maxLength: 4}), {
    seed: 1,
    numRuns: 50,
    unbiased: true,
  })) {
    for (const {kind, offset, startDay, region, isEndedEarly} of steps) {
      const values = {
        startsAt: addDays(startDay + 0.5),
        endsAt: addDays(startDay + 3.5),
        regions: [region],
        isEndedEarly,
      };
      const id = ids.at(-1 - offset);
      if (kind === 'advance') {
        await server.advanceClock(DAY_MS);
      } else if (kind === 'create' || !id) {
        ids.push((await createTestOffer(server, {...values, retailerIds})).id);
      } else {
        await (kind === 'update'
          ? updateOffer(id, values)
          : server.database
              .deleteFrom('offers')
              .where('id', '=', id)
              .execute());
      }
    }
    const offers = await listCurrentOffers();
    expect(await reader.readOffers()).toEqual(offers);
    const current = {
      ...(await api.offers.getFeedVersion({query: {}})),
      content: JSON.stringify(offers),
    };
    expect(
      current.version !== previous.version ||
        current.content === previous.content,
    ).toBe(true);
    previous = current;
  }
});

test('an open transaction blocks no other edit, and its later commit is not missed', async () => {
  const [first, second] = [
    await createTestOffer(server),
    await createTestOffer(server),
  ];
  const reader = createReader();
  await server.database.transaction().execute(async transaction => {
    await updateOffer(first.id, {title: 'First'}, transaction);
    await updateOffer(second.id, {title: 'Second'});
    await reader.readOffers();
  });
  expect((await reader.readPage()).columns.title).toEqual(['First']);
});

test('edits and starts between the pages of a first download are not missed', async () => {
  const ids = await insertTestOffers(server, FEED_PAGE_SIZE + 2);
  await createTestOffer(server, {startsAt: addDays(0.5)});
  const reader = createReader();
  const {columns} = await reader.readPage();
  await updateOffer(columns.id[0], {isEndedEarly: true});
  await updateOffer(
    ids.find(id => !columns.id.includes(id)),
    {startsAt: addDays(-0.5)},
  );
  await server.advanceClock(DAY_MS);
  expect(await reader.readOffers()).toEqual(await listCurrentOffers());

  await server.database.updateTable('offers').set({amountCents: 5}).execute();
  expect(await reader.readOffers()).toEqual(await listCurrentOffers());
});

test("a scheduled offer and another region's send nothing", async () => {
  const reader = createReader();
  await reader.readOffers();
  await createTestOffer(server, {startsAt: addDays(1)});
  await createTestOffer(server, {regions: ['CA']});
  const {columns, removedIds} = await reader.readPage();
  expect([columns, removedIds]).toEqual([{}, []]);
});
