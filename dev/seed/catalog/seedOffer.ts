import {
  calculateCheckDigit,
  DEFAULT_REGION,
  OFFER_CATEGORIES,
  type OfferCategory,
} from '@cartpenny/domain';
import {buildOfferFields, type OfferFields} from '../offerFactory';
import type {Illustration} from './illustrations/renderOfferImage';
import {DEFINITIONS_BY_CATEGORY} from './offers';
import type {OfferDefinition, SeedProduct} from './offers/offerDefinition';
import {SEED_RETAILERS} from './retailers';
import {createSeedId} from './seedId';

const AUTOMATIC_CATEGORIES: OfferCategory[] = [
  'produce',
  'bakery',
  'beverages',
  'snacks',
];
const BUDGETED_REDEMPTION_COUNT = 2000;

/** Seeding replaces `imageKey`, `startsAt` and `endsAt`. */
export interface SeedOffer extends OfferFields {
  id: string;
  daysSinceStart: number;
  daysUntilEnd: number;
  illustration: Illustration;
  products: [SeedProduct, ...SeedProduct[]];
}

function createSeedOffer(
  category: OfferCategory,
  {
    serialNumber,
    cashBack = true,
    region = DEFAULT_REGION,
    isAtAllRetailers = false,
    product,
    ...fields
  }: OfferDefinition,
): SeedOffer {
  const barcodeDigits = `00860947${10_000 + serialNumber * 137}`;
  const barcode = barcodeDigits + calculateCheckDigit(barcodeDigits);
  return {
    ...buildOfferFields(),
    id: createSeedId('offer', serialNumber),
    category,
    ...(cashBack && {
      reviewMode: AUTOMATIC_CATEGORIES.includes(category)
        ? 'automatic'
        : 'manual',
      budgetCents: fields.amountCents * BUDGETED_REDEMPTION_COUNT,
    }),
    ...fields,
    cashBack,
    couponCode: cashBack ? null : `CP${482_000 + serialNumber * 311}`,
    regions: [region],
    retailerIds: SEED_RETAILERS.filter(
      ({regions}, index) =>
        regions.includes(region) &&
        (isAtAllRetailers || (serialNumber + index) % 3 !== 0),
    ).map(({id}) => id),
    productBarcodes: [barcode],
    daysSinceStart: 25 + (serialNumber % 10),
    daysUntilEnd: 2 + ((serialNumber * 11) % 43),
    products: [
      {
        barcode,
        name: fields.title,
        ingredients: '',
        allergenTags: [],
        traceTags: [],
        nutriScore: null,
        ...product,
      },
    ],
  };
}

export const SEED_OFFERS: SeedOffer[] = OFFER_CATEGORIES.flatMap(category =>
  DEFINITIONS_BY_CATEGORY[category].map(definition =>
    createSeedOffer(category, definition),
  ),
);
