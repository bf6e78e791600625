import {
  addCalendarDays,
  DEFAULT_REGION,
  formatDecimalAmount,
  formatGtin,
  getCalendarDate,
  getOfferEndDate,
  getOfferStartDate,
  type CatalogOfferDetail,
  type offerFormSchema,
  type OfferInput,
  type OfferPeriod,
  type OfferUpdate,
  type ReceiptIdentifier,
} from '@cartpenny/domain';
import type {Control, DefaultValues} from 'react-hook-form';
import type {z} from 'zod';

const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
const DEFAULT_DURATION_DAYS = 30;

type OfferFormValues = z.input<typeof offerFormSchema>;

export interface OfferFormProps {
  control: Control<OfferFormValues, unknown, OfferInput>;
}

/** Returns the offer's first and last day as calendar dates. */
export function getOfferDates({startsAt, endsAt}: OfferPeriod): OfferPeriod {
  return {
    startsAt: getOfferStartDate(startsAt, TIME_ZONE),
    endsAt: getOfferEndDate(endsAt, TIME_ZONE),
  };
}

export function createFormValues(
  offer: CatalogOfferDetail | null,
): DefaultValues<OfferFormValues> {
  if (offer) {
    return {
      ...offer,
      ...getOfferDates(offer),
      externalId: offer.externalId ?? '',
      brand: offer.brand ?? '',
      couponCode: offer.couponCode ?? '',
      productBarcodes: offer.productBarcodes.map(formatGtin).join(', '),
      amountCents: formatDecimalAmount(offer.amountCents),
      minQuantity: String(offer.minQuantity),
      maxPerUser: String(offer.maxPerUser),
      budgetCents:
        offer.budgetCents === null
          ? null
          : formatDecimalAmount(offer.budgetCents),
      maxActivationCount: String(offer.maxActivationCount ?? ''),
    };
  }
  const today = getCalendarDate(new Date(), TIME_ZONE);
  return {
    externalId: '',
    title: '',
    brand: '',
    imageKey: null,
    productBarcodes: '',
    amountCents: '',
    minQuantity: '1',
    maxPerUser: '1',
    budgetCents: '',
    maxActivationCount: '',
    reviewMode: 'manual',
    retailerIds: [],
    regions: [DEFAULT_REGION],
    cashBack: true,
    couponCode: '',
    terms: '',
    startsAt: today,
    endsAt: addCalendarDays(today, DEFAULT_DURATION_DAYS),
    receiptTerms: [],
  };
}

function subtractIdentifiers(
  identifiers: ReceiptIdentifier[],
  excludedIdentifiers: ReceiptIdentifier[],
): ReceiptIdentifier[] {
  return identifiers.filter(
    ({retailerId, kind, value}) =>
      !excludedIdentifiers.some(
        identifier =>
          identifier.retailerId === retailerId &&
          identifier.kind === kind &&
          identifier.value === value,
      ),
  );
}

/** An unchanged date keeps its stored instant, so that editing an offer that ended earlier today does not restart it. */
export function createOfferUpdate(
  offer: CatalogOfferDetail,
  input: OfferInput,
): OfferUpdate {
  const storedDates = getOfferDates(offer);
  const enteredDates = getOfferDates(input);
  return {
    ...input,
    startsAt: (storedDates.startsAt === enteredDates.startsAt ? offer : input)
      .startsAt,
    endsAt: (storedDates.endsAt === enteredDates.endsAt ? offer : input).endsAt,
    revision: offer.revision,
    receiptTerms: subtractIdentifiers(input.receiptTerms, offer.receiptTerms),
    removedReceiptTerms: subtractIdentifiers(
      offer.receiptTerms,
      input.receiptTerms,
    ),
  };
}
