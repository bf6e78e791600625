import {
  encodeColumns,
  getCalendarDate,
  summarizeCircular,
  type FeedPage,
} from '@cartpenny/domain';
import {buildOffer} from '../../dev/seed/offerFactory';

/** The id of the user and of the one record of each resource. */
export const RECORD_ID = '7b1f6a54-58a1-4a0e-9d7e-0d1c2b3a4f5e';
export const PRODUCT_GTIN = '00036000291452';
export const INVITE_TOKEN = 'a'.repeat(32);
export const NOW = new Date('2027-01-07T18:00:00.000Z');

const id = RECORD_ID;
const time = NOW.toISOString();
const date = getCalendarDate(NOW, 'UTC');

const user = {
  id,
  email: 'dana@example.com',
  displayName: 'Dana',
  region: 'US',
  isUS: true,
  staffRoles: [],
  createdAt: time,
};
const retailer = {retailerId: id, retailerName: 'Harvest Lane'};
const totals = {totalCents: 6244, cashBackCents: 100, receiptCount: 1};
const credit = {
  offerId: id,
  offerTitle: 'Whole Milk',
  amountCents: 100,
  availableAt: time,
};
const balance = {
  pendingCents: 0,
  availableCents: 1225,
  earnedCents: 1225,
  nextClearing: null,
};
const position = {lat: 41.92, lng: -87.65};
const offer = buildOffer({
  id,
  title: 'Whole Milk',
  brand: null,
  imageKey: id,
  productBarcodes: [PRODUCT_GTIN],
  amountCents: 100,
  maxPerUser: 2,
  retailerIds: [id],
  terms: 'Any size.',
  startsAt: time,
  endsAt: '2027-02-01T00:00:00.000Z',
});
const receipt = {
  ...retailer,
  ...totals,
  id,
  status: 'approved',
  purchaseDate: date,
  submittedAt: time,
  imageKeys: [id],
  rejectReason: null,
  decidedAt: time,
  isExtracting: false,
  lines: [
    {
      description: 'WHL MILK',
      itemCode: null,
      quantity: 1,
      amountCents: 449,
      region: null,
    },
  ],
  claims: [{...credit, result: 'credited', rejectReason: null}],
};
const ticket = {
  id,
  contactEmail: user.email,
  status: 'open',
  attachmentKey: null,
  receiptId: id,
  payoutId: null,
  revision: 1,
  createdAt: time,
  updatedAt: time,
  messages: [
    {id, author: 'shopper', text: 'Where is my money?', createdAt: time},
  ],
};

const deal = {
  id,
  retailerId: id,
  title: 'Milk, 1 gal',
  priceText: '$2.49',
  weekStart: date,
  weekEnd: date,
};

function createFeedPage(record: Record<string, unknown>): FeedPage {
  return {
    columns: encodeColumns([record], Object.keys(record)),
    removedIds: [],
    isReset: true,
    minEndTime: date,
    cursor: '1',
    hasMore: false,
  };
}

/** Response bodies that fill each screen. The API client validates them against the route table. */
export const RESPONSES_BY_PATH: Record<string, object> = {
  '/auth/code': {},
  '/auth/verify': {token: 'token', user},
  '/me': user,
  '/retailers': {retailers: [{id, name: 'Harvest Lane', regions: ['US']}]},
  '/offers/changes': createFeedPage(offer),
  '/circulars/summaries': {
    circulars: [{...summarizeCircular([deal]), version: '1'}],
  },
  '/circulars/changes': createFeedPage(deal),
  '/stores': {
    origin: position,
    placeName: null,
    stores: [
      {
        ...position,
        id,
        retailerId: id,
        name: 'Harvest Lane',
        address: '2029 Union St',
        city: 'Chicago',
        state: 'IL',
        postalCode: '60614',
        region: 'US',
        distanceKm: 0,
      },
    ],
  },
  [`/products/${PRODUCT_GTIN}`]: {
    barcode: PRODUCT_GTIN,
    name: 'Whole Milk',
    brand: 'Meadowbell',
    packageSize: null,
    imageUrl: null,
    ingredients: 'Milk',
    allergens: ['milk'],
    traces: [],
    nutriScore: 'b',
    source: 'open_food_facts_api',
    fetchedAt: time,
  },
  '/rewards': balance,
  '/rewards/entries': {
    entries: [
      {
        ...credit,
        id,
        receiptId: id,
        state: 'available',
        payout: null,
        createdAt: time,
      },
    ],
    nextCursor: null,
  },
  '/receipts': {receipts: [receipt], nextCursor: null},
  [`/receipts/${id}`]: receipt,
  '/receipts/spending': {
    months: [
      {...totals, month: '2027-01', retailers: [{...totals, ...retailer}]},
    ],
  },
  '/spending/details': {
    totalCents: 449,
    receipts: [{...receipt, taxAndFeeCents: 0, unreadCents: 0}],
    lines: [
      {
        ...receipt.lines[0],
        receiptId: id,
        productKey: 'milk whole',
        aisleId: 'dairy',
        spentCents: 449,
      },
    ],
  },
  '/spending/prices': {
    purchases: [date, '2026-12-01'].map(purchaseDate => ({
      ...retailer,
      ...receipt.lines[0],
      receiptId: id,
      purchaseDate,
      paidCents: 449,
      weightPounds: null,
    })),
  },
  '/payouts/account': {account: null},
  [`/payouts/${id}`]: {
    id,
    method: 'paypal',
    destination: user.email,
    amountCents: 500,
    status: 'sent',
    isUnclaimed: false,
    isCancelRequested: false,
    externalId: 'BATCH',
    createdAt: time,
    settledAt: time,
  },
  '/tickets': {tickets: [ticket]},
};
