import {addCalendarDays, type RouteEntry} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {NUTELLA_BARCODE} from '../../../../../dev/fakes/fakeOpenFoodFacts';
import {SEED_OFFERS} from '../../../../../dev/seed/catalog';
import {
  activateTestOffers,
  createTestCredit,
  createTestOffer,
  createTestRetailer,
  createUploadForm,
  uploadTestImage,
} from '../../../../../dev/testing';
import {createCreditEntry} from '../../../../src/modules/ledger/testing/createCreditEntry';
import {createHeldPayout} from '../../../../src/modules/payouts/testing/createHeldPayout';
import {
  createApprovedShopper,
  createTestSample,
} from '../../../../src/modules/reviews/testing/automaticApprovals';
import {
  decideTestReceipt,
  scheduleTestDecision,
} from '../../../../src/modules/reviews/testing/decideTestReceipt';
import type {SampleResources} from './SampleResources';

/** Returns undefined to leave the value to the schema. */
type SampleFactory = (
  resources: SampleResources,
  variantIndex: number,
) => unknown;

/** For fields that exclude one another: overrides the field in one of the route's samples. */
function overrideInVariant(index: number, value: unknown): SampleFactory {
  return (_resources, variantIndex) =>
    variantIndex === index ? value : undefined;
}

let nextTotalCents = 100;

const STORE_FIELDS = {
  name: 'Main Street',
  city: 'Chicago',
  state: 'IL',
  postalCode: '60601',
  region: 'US',
  lat: 41.9,
  lng: -87.6,
};

/**
 * The values that a schema alone cannot supply. The first pattern that matches
 * `group.route.location.field`, without array indexes, applies.
 */
const SAMPLE_FACTORIES: [RegExp, SampleFactory][] = [
  [/\.(rejectReason|couponCode)$/, overrideInVariant(0, null)],
  [/^reviews\..+\.lines\.amountCents$/, () => 499],
  [/^preferences\..+\.key$/, ({getRetailerId}) => getRetailerId()],
  [/^preferences\..+\.value$/, () => true],
  [/^preferences\..+\.name$/, () => 'favoriteRetailers'],
  [/\.reversals$/, () => []],
  [/\.refusedOffers$/, overrideInVariant(0, [])],
  [/\.approvedOffers$/, overrideInVariant(1, [])],
  [/\.zip$/, (_resources, index) => [null, STORE_FIELDS.postalCode][index]],
  [/\.query\.(lat|lng)$/, overrideInVariant(1, null)],
  [
    /updateOffer\.body\.revision$/,
    async ({admin, getOffer}) =>
      (await admin.api.catalog.getOffer({params: await getOffer()})).revision,
  ],
  [
    /submitReceipt\.body\.offerIds$/,
    async ({server, shopper, getOffer}) => {
      const offer = await getOffer();
      await activateTestOffers(server, shopper, [offer]);
      return offer.id;
    },
  ],
  [
    /^catalog\.\w+Offer\.params\.id$|offerIds?$/i,
    async ({getOffer}) => (await getOffer()).id,
  ],
  [
    /Retailer\.params\.id$/,
    async ({server}) => (await createTestRetailer(server)).id,
  ],
  [/retailerIds?$/, ({getRetailerId}) => getRetailerId()],
  [
    /Store\.params\.id$/,
    async ({admin, getRetailerId}) => {
      const body = {
        ...STORE_FIELDS,
        address: randomUUID(),
        retailerId: await getRetailerId(),
      };
      return (await admin.api.catalog.createStore({body})).id;
    },
  ],
  [
    /Deal\.params\.id$/,
    async ({admin, getRetailerId, getToday}) => {
      const body = {
        retailerId: await getRetailerId(),
        title: randomUUID(),
        priceText: '$1',
        weekStart: getToday(),
        weekEnd: getToday(),
      };
      return (await admin.api.catalog.createDeal({body})).id;
    },
  ],
  [
    /Import(Rows)?\.params\.id$/,
    async ({admin}) => {
      const {id} = await admin.api.catalog.startImport({
        query: {kind: 'retailers', fileName: 'retailers.csv', mode: 'write'},
        formData: createUploadForm('name\nCorner Market'),
      });
      return id;
    },
  ],
  [
    /getOfferImage\.params\.key$/,
    async ({server, admin}) =>
      (await createTestOffer(server, {imageKey: await uploadTestImage(admin)}))
        .imageKey,
  ],
  [
    /getDocument\.params\.documentId$/,
    async ({shopper}) => {
      const formData = createUploadForm('Total $4.99');
      return (await shopper.api.receipts.uploadDocument({formData})).id;
    },
  ],
  [/getImage\.params\.key$/, ({shopper}) => uploadTestImage(shopper)],
  [
    /getExportedImage\.params\.key$/,
    async ({getExportedImage}) => (await getExportedImage()).key,
  ],
  [
    /\.signature$/,
    async ({getExportedImage}) => (await getExportedImage()).signature,
  ],
  [/\.(image|logo)Key$/, ({admin, insertImage}) => insertImage(admin)],
  [/\.(key|imageKeys)$/, ({getImageKey}) => getImageKey()],
  [
    /(reopenOffer|correctReceipt|deleteReceipt)\.params\.receiptId$/,
    async ({server, admin, getReceipt}) => {
      const {id} = await getReceipt();
      await decideTestReceipt(server, admin, id, {rejectReason: 'Blurry'});
      return id;
    },
  ],
  [
    /checkSample\.params\.receiptId$/,
    async ({server}) =>
      createTestSample(server, await createApprovedShopper(server)),
  ],
  [
    /undoDecision\.params\.decisionId$/,
    async ({admin, getReceipt}) =>
      (await scheduleTestDecision(admin, (await getReceipt()).id)).params
        .decisionId,
  ],
  [
    /receiptIds?$|listReceipts\.query\.cursor$/i,
    async ({getReceipt}) => (await getReceipt()).id,
  ],
  [
    /^reviews\..+\.totalCents$/,
    async ({getReceipt}) => (await getReceipt()).totalCents,
  ],
  [/\.totalCents$/, () => nextTotalCents++],
  [
    /(release|refuse)Payout\.params\.payoutId$/,
    ({server, shopper}) => createHeldPayout(server, shopper),
  ],
  [/\.holdReasons$/, () => 'over_amount'],
  [/\.seenVersions$/, () => `${new Date(0).toISOString()} ${randomUUID()}`],
  [/\.shopperId$/, ({shopper}) => shopper.id],
  [
    /reverseCredit\.params\.entryId$/,
    ({server, shopper}) => createCreditEntry(server, shopper, 100),
  ],
  [/\.payoutId$/, ({getPayoutId}) => getPayoutId()],
  [
    /requestPayout\.body\.amountCents$/,
    ({server, shopper}) =>
      createTestCredit(server, shopper, 500).then(() => 500),
  ],
  [/\.listId$/, async ({getList}) => (await getList()).listId],
  [/\.itemId$/, async ({getList}) => (await getList()).itemId],
  [/\.userId$/, ({admin}) => admin.id],
  [/\.token$/, ({getInviteToken}) => getInviteToken()],
  [/\.scanIds?$/, ({getScanId}) => getScanId()],
  [
    /\.seenRevision$/,
    async ({admin, getTicketId}) =>
      (
        await admin.api.tickets.getStaffTicket({
          params: {ticketId: await getTicketId()},
        })
      ).revision,
  ],
  [/\.ticketId$/, ({getTicketId}) => getTicketId()],
  [
    /verifyCode\.body\.code$/,
    async ({server, shopper: {api, email}}) => {
      await api.auth.requestCode({body: {email}});
      return server.mailbox.getLatestCode(email);
    },
  ],
  [/\.(email|contactEmail|destination)$/, ({shopper}) => shopper.email],
  [
    /\.(date|purchaseDate|startDate|endDate|weekStart|weekEnd)$/,
    ({getToday}) => getToday(),
  ],
  [/\.endsAt$/, ({getToday}) => `${addCalendarDays(getToday(), 30)}T00:00:00Z`],
  [/At$/, ({server}) => server.clock.now().toISOString()],
  [
    /getProductImage\.params\.barcode$/,
    async ({shopper}) => {
      const {barcode} = SEED_OFFERS[0]!.products[0];
      return (await shopper.api.products.getProduct({params: {barcode}}))
        .barcode;
    },
  ],
  [/(barcode|gtin)s?$/i, () => NUTELLA_BARCODE.padStart(14, '0')],
  [/\.url$/, () => 'https://example.com/path'],
  [/\.regions?$/, () => 'US'],
  [/\.postalCode$/, () => STORE_FIELDS.postalCode],
  [/\.state$/, () => STORE_FIELDS.state],
  [/\.lat$/, () => STORE_FIELDS.lat],
  [/\.lng$/, () => STORE_FIELDS.lng],
  [/\.timeZone$/, () => 'UTC'],
  [/\.(month|spendingMonth)$/, ({getToday}) => getToday().slice(0, 7)],
  [/Retailer\.body\.color$/, () => '#2A6F37'],
  [/\.encoding$/, () => 'utf-8'],
  [/\.(timeoutSeconds|since|pageIndex|lineIndexes|imageIndex)$/, () => 0],
];

export function findSampleFactory(
  {groupName, routeName}: RouteEntry,
  path: (string | number)[],
): SampleFactory | undefined {
  const fieldName = [groupName, routeName, ...path]
    .filter(key => typeof key === 'string')
    .join('.');
  return SAMPLE_FACTORIES.find(([pattern]) => pattern.test(fieldName))?.[1];
}
