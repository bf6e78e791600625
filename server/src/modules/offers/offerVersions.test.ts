import {
  addCalendarDays,
  createPhaseGetter,
  DAY_MS,
  findClaimRefusal,
  formatOfferPeriod,
  getCalendarDate,
  HOUR_MS,
} from '@cartpenny/domain';
import {pick} from 'es-toolkit';
import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {
  activateTestOffers,
  createTestGtin,
  createTestOffer,
  createTestRetailer,
  createTestUser,
  startTestServer,
} from '../../../../dev/testing';
import {createImportKey} from '../catalog/importKeys';
import {editTestOffer} from '../catalog/testing/editTestOffer';
import {importTestFile} from '../catalog/testing/importTestFile';
import {
  createTestLine,
  submitTestReceipt,
} from '../receipts/testing/submitTestReceipt';
import {createApprovedShopper} from '../reviews/testing/automaticApprovals';
import {
  decideTestReceipt,
  loadTestDraft,
} from '../reviews/testing/decideTestReceipt';
import {listReceiptIdentifiers} from './identifierRepository';
import {findShopperOffers} from './shopperOffers';

let server, admin, shopper;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  await server.setTime('2027-03-10T15:00:00Z');
  admin = await createTestUser(server, {role: 'admin'});
  shopper = await createTestUser(server);
});
afterAll(() => server.stop());

const getDate = (dayCount = 0) =>
  addCalendarDays(getCalendarDate(server.clock.now(), 'UTC'), dayCount);

async function getActivatedOffer({api}, {id}) {
  const {offers, activations} = await api.offers.listActivations();
  const offer = offers.find(other => other.id === id);
  return (
    offer && {...offer, ...activations.find(({offerId}) => offerId === id)}
  );
}

async function activateOffer({api}, {id}, time = server.clock.now()) {
  const {results} = await api.offers.activateOffers({
    body: {
      operations: [
        {
          id: randomUUID(),
          offerId: id,
          activatedAt: time.toISOString(),
          timeZone: 'America/Chicago',
        },
      ],
    },
  });
  return results[0].error?.code;
}

async function isInFeed({id}) {
  const {offers} = await admin.api.offers.listOffers({
    query: {region: 'US', limit: 500},
  });
  return offers.some(offer => offer.id === id);
}

test('an offer that moves to later dates earns nothing on the days between', async () => {
  const offer = await createTestOffer(server, {
    endsAt: '2027-03-11T18:00:00.000Z',
    maxPerUser: 5,
  });
  await activateTestOffers(server, shopper, [offer]);
  await editTestOffer(admin, offer, {
    startsAt: '2027-03-15',
    endsAt: '2027-03-20',
  });
  const submitOnDate = purchaseDate =>
    submitTestReceipt(server, shopper, {offers: [offer], purchaseDate});

  await server.setTime('2027-03-13T15:00:00Z');
  const movedOffer = await getActivatedOffer(shopper, offer);
  const phase = createPhaseGetter(server.clock.now(), 'UTC')(movedOffer, true);
  expect(formatOfferPeriod(movedOffer, phase, getDate(), 'UTC')).toBe(
    'Starts Mar 15',
  );

  await server.setTime('2027-03-16T15:00:00Z');
  for (const date of ['2027-03-12', '2027-03-14']) {
    await expect(submitOnDate(date)).rejects.toMatchObject({
      code: 'outside_offer_period',
    });
  }
  for (const date of ['2027-03-11', '2027-03-15']) {
    expect((await submitOnDate(date)).claims).toMatchObject([
      {result: 'pending'},
    ]);
  }
});

test('an activation keeps its terms and code, and gains added barcodes, retailers and days', async () => {
  const offer = await createTestOffer(server, {cashBack: false});
  const laterShopper = await createTestUser(server);
  const changes = {
    amountCents: 500,
    minQuantity: 3,
    maxPerUser: 4,
    couponCode: 'NEW500',
    terms: 'Plain only.',
    productBarcodes: [createTestGtin()],
    retailerIds: [(await createTestRetailer(server)).id],
    endsAt: '2027-12-01T00:00:00.000Z',
  };
  await activateTestOffers(server, shopper, [offer]);
  await editTestOffer(admin, offer, changes);
  await activateTestOffers(server, laterShopper, [offer]);

  const expectedOffer = {
    ...pick(offer, ['amountCents', 'minQuantity', 'maxPerUser', 'terms']),
    productBarcodes: [...offer.productBarcodes, ...changes.productBarcodes],
    retailerIds: [...offer.retailerIds, ...changes.retailerIds],
    endsAt: changes.endsAt,
  };
  expect(await getActivatedOffer(shopper, offer)).toMatchObject({
    ...expectedOffer,
    couponCode: 'SAVE150',
  });
  expect(
    await shopper.api.offers.getOffer({params: {offerId: offer.id}}),
  ).toMatchObject(expectedOffer);
  for (const [terms, expectedTerms] of [
    [undefined, expectedOffer],
    ['current', {amountCents: 500}],
  ]) {
    const {offers} = await shopper.api.offers.listOffers({
      query: {region: 'US', terms},
    });
    expect(offers.find(({id}) => id === offer.id)).toMatchObject(expectedTerms);
  }
  expect(await getActivatedOffer(laterShopper, offer)).toMatchObject(changes);
  expect(await admin.api.catalog.getOffer({params: offer})).toMatchObject({
    activationCount: 2,
    earlierActivationCount: 1,
  });
  await expect(
    admin.api.catalog.deleteRetailer({params: {id: offer.retailerIds[0]}}),
  ).rejects.toMatchObject({code: 'retailer_in_use'});
});

test('a submitted receipt is shown and paid as activated after its offers are edited', async () => {
  const retailerIds = [(await createTestRetailer(server)).id];
  const offers = await Promise.all(
    [
      ['Aged Cheddar', 100],
      ['Greek Yogurt', 150],
      ['Rolled Oats', 75],
    ].map(([title, amountCents]) =>
      createTestOffer(server, {title, amountCents, retailerIds}),
    ),
  );
  const {id: receiptId} = await submitTestReceipt(server, shopper, {offers});
  await editTestOffer(admin, offers[0], {minQuantity: 3});
  await editTestOffer(admin, offers[1], {
    retailerIds: [(await createTestRetailer(server)).id],
  });
  await editTestOffer(admin, offers[2], {
    title: 'Dog Food',
    productBarcodes: [createTestGtin()],
  });
  await decideTestReceipt(server, admin, receiptId);
  expect(
    await shopper.api.receipts.getReceipt({params: {receiptId}}),
  ).toMatchObject({
    status: 'approved',
    cashBackCents: 325,
    claims: expect.arrayContaining(
      offers.map(({title}) => expect.objectContaining({offerTitle: title})),
    ),
  });
});

test("an id that is reused for another product mixes neither product's barcodes, aliases, retailers nor days", async () => {
  const offer = await createTestOffer(server);
  const [retailerId] = offer.retailerIds;
  const createAliases = value => [{retailerId, kind: 'alias', value}];
  await activateTestOffers(server, shopper, [offer]);
  await editTestOffer(admin, offer, {
    amountCents: 175,
    receiptTerms: createAliases('GRK YGT'),
  });
  await editTestOffer(admin, offer, {
    title: 'Waggle Dog Food',
    brand: 'Waggle',
    category: 'pet',
    productBarcodes: [createTestGtin()],
    receiptTerms: createAliases('DOG FD'),
    retailerIds: [retailerId, (await createTestRetailer(server)).id],
    endsAt: getDate(60),
  });

  const activatedOffer = await getActivatedOffer(shopper, offer);
  expect(activatedOffer).toMatchObject(
    pick(offer, [
      'title',
      'brand',
      'category',
      'productBarcodes',
      'retailerIds',
      'endsAt',
    ]),
  );
  expect((await shopper.api.accounts.exportAccount()).records.offers).toEqual([
    pick(offer, ['id', 'title']),
  ]);
  for (const [version, value] of [
    [activatedOffer, 'GRK YGT'],
    [await admin.api.catalog.getOffer({params: offer}), 'DOG FD'],
  ]) {
    expect(
      await listReceiptIdentifiers(server.database, retailerId, [version]),
    ).toMatchObject([{value}]);
  }
});

describe.each([
  ['alias', 'QX ZETA'],
  ['item_number', '481516'],
])('a removed %s', (kind, value) => {
  let offer;
  const submitLine = (user, offers = [offer]) =>
    submitTestReceipt(server, user, {
      offers,
      offerIds: [],
      shouldMatchOffers: true,
      totalCents: 998,
      extraction: {
        lines: [
          createTestLine(),
          createTestLine({description: 'QX ZETA', itemCode: '481516'}),
        ],
      },
    });
  const createIdentifiers = () => [
    {retailerId: offer.retailerIds[0], kind, value},
  ];

  beforeEach(async () => {
    shopper = await createApprovedShopper(server);
    offer = await createTestOffer(server, {reviewMode: 'automatic'});
    await editTestOffer(admin, offer, {receiptTerms: createIdentifiers()});
    await activateTestOffers(server, shopper, [offer]);
    await editTestOffer(admin, offer, {
      removedReceiptTerms: createIdentifiers(),
    });
    await server.advanceClock(HOUR_MS);
  });

  test('still claims the offer of an earlier activation, for a person to decide', async () => {
    const {id: receiptId} = await submitLine(shopper);
    await server.runJobs();
    expect(
      await admin.api.reviews.getReceipt({params: {receiptId}}),
    ).toMatchObject({
      status: 'submitted',
      queueReasons: ['uncertain_line'],
    });
    expect((await loadTestDraft(admin, receiptId)).offers).toMatchObject([
      {
        offer: {id: offer.id, claim: {result: 'pending'}},
        result: 'undecided',
        lineIndexes: [1],
        ambiguities: ['removed_identifier'],
      },
    ]);
  });

  test('claims nothing for a later activation', async () => {
    expect((await submitLine(await createTestUser(server))).claims).toEqual([]);
  });

  test('takes no line from the offer that has it now', async () => {
    const otherOffer = await createTestOffer(server, {
      title: 'Rolled Oats',
      amountCents: 25,
      retailerIds: offer.retailerIds,
    });
    await editTestOffer(admin, otherOffer, {receiptTerms: createIdentifiers()});
    expect((await submitLine(shopper, [otherOffer])).claims).toMatchObject([
      {offerId: otherOffer.id},
    ]);
  });
});

test('an activation queued before an edit gets the earlier version, unless its device has been online since', async () => {
  const offer = await createTestOffer(server);
  const queuedAt = server.clock.now();
  await server.advanceClock(HOUR_MS);
  await editTestOffer(admin, offer, {amountCents: 25, minQuantity: 3});
  await server.advanceClock(HOUR_MS);
  const onlineShopper = await createTestUser(server);
  await activateOffer(shopper, offer, queuedAt);
  await activateOffer(onlineShopper, offer, queuedAt);
  expect([
    await getActivatedOffer(shopper, offer),
    await getActivatedOffer(onlineShopper, offer),
  ]).toMatchObject([
    {amountCents: 150, minQuantity: 1},
    {amountCents: 25, minQuantity: 3},
  ]);
});

test("activation follows the device's local days", async () => {
  const offer = await createTestOffer(server);
  await editTestOffer(admin, offer, {
    startsAt: '2027-03-12',
    endsAt: '2027-03-12',
  });
  const errorCodes = [];
  for (const time of ['11T20:45', '12T23:59', '13T00:30']) {
    await server.setTime(`2027-03-${time}:00-06:00`);
    errorCodes.push(await activateOffer(await createTestUser(server), offer));
  }
  expect(errorCodes).toEqual(['offer_not_started', undefined, 'offer_expired']);
});

test('activators keep the days that an edit removes, until End, which tells them once', async () => {
  const offer = await createTestOffer(server);
  await activateTestOffers(server, shopper, [offer]);
  await editTestOffer(admin, offer, {endsAt: getDate(-5)});
  expect((await getActivatedOffer(shopper, offer)).endsAt).toBe(offer.endsAt);
  expect(await admin.api.catalog.getOffer({params: offer})).toMatchObject({
    phase: 'ended',
    isEndable: true,
  });

  await admin.api.catalog.endOffer({params: offer});
  await admin.api.catalog.endOffer({params: offer});
  await server.runJobs();
  expect((await getActivatedOffer(shopper, offer)).endsAt).toContain(getDate());
  expect(
    await server.database
      .selectFrom('notifications')
      .select('body')
      .where('userId', '=', shopper.id)
      .execute(),
  ).toEqual([{body: expect.stringContaining('through today still count')}]);
  await server.advanceClock(17 * DAY_MS);
  expect(await getActivatedOffer(shopper, offer)).toBeUndefined();
});

test('a scheduled offer that is ended keeps its dates, and starts only with a new last day', async () => {
  const offer = await createTestOffer(server, {startsAt: getDate(2)});
  await admin.api.catalog.endOffer({params: offer});
  await editTestOffer(admin, offer, {amountCents: 200});
  await server.advanceClock(3 * DAY_MS);
  expect(await admin.api.catalog.getOffer({params: offer})).toMatchObject({
    ...pick(offer, ['startsAt', 'endsAt']),
    phase: 'ended',
  });
  expect(await isInFeed(offer)).toBe(false);
  expect(await activateOffer(shopper, offer)).toBe('offer_expired');
  await expect(
    shopper.api.offers.getOffer({params: {offerId: offer.id}}),
  ).rejects.toMatchObject({code: 'not_found'});

  await editTestOffer(admin, offer, {endsAt: getDate(5)});
  expect(await isInFeed(offer)).toBe(true);
  expect(await activateOffer(shopper, offer)).toBeUndefined();
});

test('no sequence of edits, imports and ends lowers what a purchase already made earns', async () => {
  const retailers = await Promise.all(
    [1, 2, 3].map(() => createTestRetailer(server)),
  );
  const barcodes = [1, 2, 3].map(createTestGtin);
  const stepArbitrary = fc.record({
    action: fc.constantFrom('edit', 'import', 'edit', 'import', 'end'),
    elapsedDayCount: fc.nat(2),
    reusedId: fc.constantFrom('update', 'add'),
    product: fc.constantFrom(
      {title: 'Meadowbell Yogurt', brand: 'Meadowbell', category: 'dairy'},
      {title: 'Waggle Dog Food', brand: 'Waggle', category: 'pet'},
    ),
    productBarcodes: fc.subarray(barcodes),
    offerRetailers: fc.subarray(retailers, {minLength: 1}),
    amountCents: fc.integer({min: 1, max: 400}),
    minQuantity: fc.integer({min: 1, max: 3}),
    maxPerUser: fc.integer({min: 1, max: 2}),
    firstDayOffset: fc.integer({min: -6, max: 2}),
    dayCount: fc.nat(9),
  });

  async function applyStep(offer, reference, step) {
    const {action, product, offerRetailers, firstDayOffset, dayCount} = step;
    const startsAt = getDate(firstDayOffset);
    const endsAt = getDate(firstDayOffset + dayCount);
    if (action === 'end') {
      await admin.api.catalog.endOffer({params: offer});
    } else if (action === 'edit') {
      await editTestOffer(admin, offer, {
        ...step,
        ...product,
        retailerIds: offerRetailers.map(({id}) => id),
        startsAt,
        endsAt,
      });
    } else {
      const row = {
        id: reference,
        ...product,
        ...pick(step, ['minQuantity', 'maxPerUser']),
        barcodes: step.productBarcodes.join('|'),
        retailers: offerRetailers.map(({name}) => name).join('|'),
        amount: step.amountCents / 100,
        startsAt,
        endsAt,
      };
      const file = `${Object.keys(row)}\n${Object.values(row)}`;
      const choices = {byKind: pick(step, ['reusedId'])};
      expect(
        await importTestFile(server, 'offers', file, {choices}),
      ).toMatchObject({
        errors: [],
        ...(step.reusedId === 'update' && {createdCount: 0}),
      });
    }
  }

  /** Lists every purchase that is possible today, as a first and as a second redemption. */
  const listPurchases = () =>
    retailers.flatMap(({id: retailerId}) =>
      barcodes.flatMap(barcode =>
        [1, 2, 3].flatMap(quantity =>
          [0, 1].map(redeemedCount => ({
            retailerId,
            barcode,
            quantity,
            redeemedCount,
            purchaseDate: getDate(),
            timeZone: 'UTC',
          })),
        ),
      ),
    );

  const calculateEarnedCents = (offer, purchase) =>
    offer.activation &&
    !findClaimRefusal(offer, {...offer.activation, ...purchase}, purchase) &&
    offer.productBarcodes.includes(purchase.barcode) &&
    purchase.quantity >= offer.minQuantity
      ? offer.amountCents
      : 0;

  let earningPurchaseCount = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 3, maxLength: 6}),
      async steps => {
        await server.setTime('2027-03-10T15:00:00Z');
        const reference = randomUUID();
        const offer = await createTestOffer(server, {
          importKey: createImportKey(reference),
          productBarcodes: [barcodes[0]],
          retailerIds: [retailers[0].id],
          maxPerUser: 2,
        });
        const earningsByUserId = new Map();
        const readOffer = async userId =>
          (await findShopperOffers(server.database, userId, [offer.id]))[0];

        for (const step of steps) {
          const user = await createTestUser(server);
          await activateOffer(user, offer);
          earningsByUserId.set(user.id, []);
          for (const [userId, earnings] of earningsByUserId) {
            const version = await readOffer(userId);
            for (const purchase of listPurchases()) {
              const cents = calculateEarnedCents(version, purchase);
              earningPurchaseCount += Number(cents > 0);
              earnings.push({purchase, cents});
            }
          }
          await server.advanceClock(step.elapsedDayCount * DAY_MS);
          await applyStep(offer, reference, step);
          for (const [userId, earnings] of earningsByUserId) {
            const version = await readOffer(userId);
            expect(
              earnings.filter(
                ({purchase, cents}) =>
                  calculateEarnedCents(version, purchase) < cents,
              ),
            ).toEqual([]);
          }
        }
      },
    ),
    {seed: 1, numRuns: 20},
  );
  expect(earningPurchaseCount).toBeGreaterThan(500);
});
