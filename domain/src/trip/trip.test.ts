import fc from 'fast-check';
import {buildOffer} from '../../../dev/seed/offerFactory';
import {getCalendarDate, runSteps} from '../common';
import {createItemMatcher, createOfferMatcher} from '../groceries';
import {findClaimRefusal} from '../receipts';
import {getConfirmationKey, summarizeCheckout} from './checkout';
import {compareReceiptWithList, findLastPurchases} from './receiptItems';
import {findScannedOffers} from './scannedOffers';

const OFFER_GTIN = '00036000291452';
const OTHER_GTIN = '00048000002150';
const NOW = '2027-03-10T20:00:00.000Z';

const createOffer = (overrides = {}) =>
  buildOffer({
    title: 'Meadowbell Greek Yogurt, 32 oz',
    productBarcodes: [OFFER_GTIN],
    retailerIds: ['store'],
    terms: '',
    startsAt: '2027-03-01T08:00:00.000Z',
    endsAt: '2027-04-01T06:59:59.000Z',
    ...overrides,
  });
const createContext = (overrides = {}, activation = {}) => ({
  retailerId: 'store',
  region: 'US',
  now: new Date(NOW),
  timeZone: 'America/Los_Angeles',
  pendingOfferIds: [],
  receipts: [],
  activationsByOfferId: activation
    ? {
        offer: {
          activatedAt: NOW,
          amountCents: 100,
          redeemedCount: 0,
          ...activation,
        },
      }
    : {},
  ...overrides,
});
const createItem = (text, overrides = {}) => ({
  id: text,
  text,
  barcode: null,
  quantity: 1,
  checked: true,
  scanCount: overrides.barcode ? (overrides.quantity ?? 1) : 0,
  updatedAt: NOW,
  ...overrides,
});
const createCheckout = (...parameters) =>
  runSteps(summarizeCheckout(...parameters));
const ANY_BRAND = {title: 'Greek Yogurt', brand: null, productBarcodes: []};

test.each([
  [OFFER_GTIN, 'Meadowbell Greek Yogurt', {}, [['exact', null]]],
  [
    OFFER_GTIN,
    null,
    {retailerIds: ['other']},
    [['exact', 'ineligible_retailer']],
  ],
  [OTHER_GTIN, 'Chobani Greek Yogurt', {}, [['other_brand', null]]],
  [OTHER_GTIN, 'Chobani Greek Yogurt', {retailerIds: ['other']}, []],
  [OTHER_GTIN, 'Meadowbell Greek Yogurt, 5 oz', {}, [['other_variety', null]]],
  [OTHER_GTIN, 'Chobani Greek Yogurt', ANY_BRAND, [['likely', null]]],
  [OTHER_GTIN, 'Meadowbell Whole Milk', {}, []],
  [OTHER_GTIN, null, {}, []],
])(
  'scanning %s (%s) against %j gives %j',
  (gtin, productText, overrides, expected) => {
    const offer = createOffer(overrides);
    expect(
      findScannedOffers(
        {gtin, productText, itemText: productText},
        createOfferMatcher([offer]),
        {offer},
        createContext(),
      ).map(({match, refusal}) => [match, refusal]),
    ).toEqual(expected);
  },
);

test.each([
  [{}, {barcode: OFFER_GTIN}, 'in_cart', 100],
  [{}, {barcode: OTHER_GTIN}, undefined, 0],
  [{}, {barcode: OTHER_GTIN, checked: false}, 'unchecked', 0],
  [{}, {}, 'unconfirmed', 0],
  [{}, {barcode: OFFER_GTIN, scanCount: 0}, 'unconfirmed', 0],
  [
    {minQuantity: 2},
    {barcode: OFFER_GTIN, quantity: 2, scanCount: 1},
    'unconfirmed',
    0,
  ],
  [{minQuantity: 2}, {barcode: OFFER_GTIN, quantity: 2}, 'in_cart', 100],
  [{}, {barcode: OFFER_GTIN, retailerId: 'other'}, undefined, 0],
  [
    {},
    {barcode: OFFER_GTIN, updatedAt: '2027-03-03T20:00:00.000Z'},
    undefined,
    0,
  ],
  [{minQuantity: 2}, {barcode: OFFER_GTIN}, 'below_minimum', 0],
  [{cashBack: false}, {barcode: OFFER_GTIN}, 'in_cart', 0],
  [ANY_BRAND, {}, 'unconfirmed', 0],
  [ANY_BRAND, {text: 'greek yogurt'}, 'in_cart', 100],
  [
    {...ANY_BRAND, terms: '24 oz or larger'},
    {text: 'greek yogurt'},
    'unconfirmed',
    0,
  ],
])(
  'the offer %j with the item %j is %s',
  (offer, item, expectedStatus, expectedCents) => {
    const {lines, readyCents} = createCheckout(
      [{offer: createOffer(offer), items: [createItem('yogurt', item)]}],
      [],
      createContext(),
    );
    expect([lines[0]?.status, readyCents]).toEqual([
      expectedStatus,
      expectedCents,
    ]);
  },
);

test('a confirmation counts until the item is checked again', () => {
  const offer = createOffer();
  const item = createItem('yogurt');
  const getReadyCents = currentItem =>
    createCheckout(
      [{offer, items: [currentItem]}],
      [getConfirmationKey(offer, item)],
      createContext(),
    ).readyCents;
  expect(getReadyCents(item)).toBe(100);
  expect(getReadyCents({...item, updatedAt: '2027-03-17T20:00:00.000Z'})).toBe(
    0,
  );
});

test("another member's scan is ready only after the shopper confirms it", () => {
  const offer = createOffer();
  const item = createItem('yogurt', {barcode: OFFER_GTIN, updatedBy: 'ana'});
  const getReadyCents = (userId, confirmationKeys) =>
    createCheckout(
      [{offer, items: [item]}],
      confirmationKeys,
      createContext({userId}),
    ).readyCents;
  expect(getReadyCents('ana', [])).toBe(100);
  expect(getReadyCents('ben', [])).toBe(0);
  expect(getReadyCents('ben', [getConfirmationKey(offer, item)])).toBe(100);
});

test('one unit earns one offer, and goes where no other unit can', () => {
  const context = createContext();
  context.activationsByOfferId.any = {
    ...context.activationsByOfferId.offer,
    amountCents: 150,
  };
  const offers = [createOffer(), {...createOffer(ANY_BRAND), id: 'any'}];
  const summarizeItems = items =>
    createCheckout(
      offers.map(offer => ({offer, items})),
      offers.flatMap(offer =>
        items.map(item => getConfirmationKey(offer, item)),
      ),
      context,
    );
  const yogurt = createItem('yogurt');
  expect(summarizeItems([yogurt])).toMatchObject({
    readyCents: 150,
    lines: [
      {status: 'in_cart', isConfirmed: true},
      {status: 'below_minimum', missingCount: 1},
    ],
  });
  const otherBrand = createItem('greek yogurt', {barcode: OTHER_GTIN});
  expect(summarizeItems([yogurt, otherBrand]).readyCents).toBe(250);
});

test.each([
  [{checked: false}, [0, 300, 300, 300]],
  [{checked: false, quantity: 2}, [0, 500, 500, 500]],
  [{barcode: OFFER_GTIN}, [100, 0, 100, 0]],
  [{barcode: OFFER_GTIN, quantity: 2, scanCount: 1}, [100, 300, 400, 300]],
])(
  'with three competing brands, the item %j has ready, remaining, maximum and inactive cents of %j',
  (fields, expectedCents) => {
    const items = [createItem('yogurt', fields)];
    const otherOffers = [200, 300].map(amountCents => ({
      ...createOffer({amountCents, productBarcodes: [OTHER_GTIN]}),
      id: String(amountCents),
    }));
    const {readyCents, remainingCents, maxCents, inactiveCents} =
      createCheckout(
        [createOffer(), ...otherOffers].map(offer => ({offer, items})),
        [],
        createContext(),
      );
    expect([readyCents, remainingCents, maxCents, inactiveCents]).toEqual(
      expectedCents,
    );
  },
);

test.each([
  [{}, 0],
  [{retailerId: null}, 0],
  [{retailerId: 'other'}, 100],
  [{purchaseDate: '2027-03-09'}, 100],
  [{submittedAt: '2027-03-10T17:00:00.000Z'}, 100],
])(
  "after today's receipt with %j, a scanned item has %d cents ready",
  (overrides, expectedCents) => {
    const receipts = [
      {
        retailerId: 'store',
        purchaseDate: '2027-03-10',
        submittedAt: NOW,
        ...overrides,
      },
    ];
    const items = [createItem('yogurt', {barcode: OFFER_GTIN})];
    expect(
      createCheckout(
        [{offer: createOffer(), items}],
        [],
        createContext({receipts}),
      ).readyCents,
    ).toBe(expectedCents);
  },
);

test('cash back is ready exactly when review would credit it', () => {
  const countArbitrary = fc.integer({min: 1, max: 3});
  fc.assert(
    fc.property(
      fc.record({
        cashBack: fc.boolean(),
        minQuantity: countArbitrary,
        maxPerUser: countArbitrary,
        retailerIds: fc.constantFrom(['store'], ['other']),
        endsAt: fc.constantFrom(
          '2027-03-08T07:59:59.000Z',
          '2027-04-01T06:59:59.000Z',
        ),
      }),
      fc.option(fc.record({redeemedCount: fc.nat(1)})),
      fc.array(fc.constant('offer'), {maxLength: 1}),
      fc.array(
        fc.record({
          barcode: fc.constantFrom(OFFER_GTIN, OTHER_GTIN, null),
          quantity: countArbitrary,
          checked: fc.boolean(),
        }),
      ),
      (overrides, activation, pendingOfferIds, itemFields) => {
        const offer = createOffer(overrides);
        const context = createContext({pendingOfferIds}, activation);
        const items = itemFields.map(fields => createItem('yogurt', fields));
        const unitCount = items
          .filter(({barcode, checked}) => checked && barcode === OFFER_GTIN)
          .reduce((sum, {quantity}) => sum + quantity, 0);
        const refusal = findClaimRefusal(
          offer,
          activation && {
            activatedAt: NOW,
            redeemedCount: activation.redeemedCount + pendingOfferIds.length,
          },
          {...context, purchaseDate: getCalendarDate(NOW, context.timeZone)},
        );
        expect(createCheckout([{offer, items}], [], context).readyCents).toBe(
          !refusal && unitCount >= offer.minQuantity ? 100 : 0,
        );
      },
    ),
    {seed: 8, numRuns: 1000},
  );
});

test('one receipt line accounts for one item, and unchecked items without a line are missing', () => {
  const items = [
    ...['milk', 'whole milk', 'bread'].map(text =>
      createItem(text, {checked: false}),
    ),
    createItem('the usual', {barcode: OTHER_GTIN}),
    createItem('eggs'),
  ];
  const lines = [
    {description: 'WHOLE MILK GAL', itemCode: null},
    {description: 'WHOLE MILK GAL', itemCode: null},
    {description: 'GNV YLWFN', itemCode: '4800000215'},
  ];
  const {purchasedItems, missingItems} = compareReceiptWithList(
    lines,
    items,
    createItemMatcher(items),
  );
  expect(purchasedItems.map(({id}) => id)).toEqual(['whole milk', 'the usual']);
  expect(missingItems.map(({id}) => id)).toEqual(['milk', 'bread']);
});

test('an item takes its last price from the latest line that fits it best', () => {
  const items = ['milk', 'cheese', 'cheddar', 'fruit', 'bananas'].map(text =>
    createItem(text),
  );
  const lines = [
    ['WHOLE MILK', 379, '2027-03-09'],
    ['SHRP CHEDDAR', 429, '2027-03-09'],
    ['SWISS CHEESE', 519, '2027-03-09'],
    ['ORG BANANAS', 210, '2027-03-09'],
    ['BANANAS', 149, '2027-03-09'],
    ['2% MILK', 349, '2027-03-01'],
  ].map(([description, unitCents, purchaseDate]) => ({
    description,
    unitCents,
    purchaseDate,
    itemCode: null,
    retailerId: 'store',
  }));
  expect(
    Array.from(
      findLastPurchases(lines, items, createItemMatcher(items)),
      ([id, {unitCents}]) => [id, unitCents],
    ),
  ).toEqual([
    ['milk', 379],
    ['cheese', 519],
    ['cheddar', 429],
    ['bananas', 149],
  ]);
});
