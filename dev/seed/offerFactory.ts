import {DEFAULT_REGION, type Offer, type OfferInput} from '@cartpenny/domain';

/** The fields that an admin enters and the `offers` table stores. */
export type OfferFields = Required<
  Omit<OfferInput, 'receiptTerms' | 'externalId'>
>;

/** The seed, the tests and the benchmarks take every offer field's default from here. */
const DEFAULT_OFFER_FIELDS: OfferFields = {
  title: 'Meadowbell Greek Yogurt',
  brand: 'Meadowbell',
  category: 'dairy',
  imageKey: null,
  productBarcodes: [],
  amountCents: 150,
  minQuantity: 1,
  maxPerUser: 1,
  retailerIds: [],
  regions: [DEFAULT_REGION],
  cashBack: true,
  couponCode: null,
  reviewMode: 'manual',
  budgetCents: null,
  maxActivationCount: null,
  terms: 'Any flavor.',
  startsAt: '2020-01-01T00:00:00.000Z',
  endsAt: '2099-01-01T00:00:00.000Z',
};

/** Returns the fields of a current 150-cent US cash-back offer. A coupon gets a code. */
export function buildOfferFields(
  overrides: Partial<OfferFields> = {},
): OfferFields {
  return {
    ...DEFAULT_OFFER_FIELDS,
    ...(overrides.cashBack === false && {couponCode: 'SAVE150'}),
    ...overrides,
  };
}

/** Returns the body of a request that creates an offer. */
export function buildOfferInput({
  receiptTerms = [],
  ...overrides
}: Partial<OfferInput>): OfferInput {
  return {...buildOfferFields(overrides), receiptTerms};
}

/** Returns an offer for code that needs no database. */
export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  return {id: 'offer', ...buildOfferFields(), ...overrides};
}
