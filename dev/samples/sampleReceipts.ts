import {addCalendarDays, getCalendarDate} from '@cartpenny/domain';
import {renderReceiptImage, type PhotoOptions} from '../receipts';
import {
  SEED_RETAILERS,
  type SeedOffer,
  type SeedRetailer,
} from '../seed/catalog';
import type {Sample} from './sample';
import {createBasket, listCashBackOffers} from './sampleBaskets';

/** The browser runs on this machine, so a sample's "today" is the app's. */
export const LOCAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

const SEGMENT_RANGES: PhotoOptions['verticalRange'][] = [
  [0, 0.55],
  [0.47, 1],
];

interface SamplePurchase {
  retailer: SeedRetailer;
  offers: SeedOffer[];
  stapleCount: number;
}

function createSamplePurchase(
  retailerIndex: number,
  titlePattern: RegExp,
  stapleCount: number,
): SamplePurchase {
  const retailer = SEED_RETAILERS[retailerIndex]!;
  const offers = listCashBackOffers(retailer).filter(({title}) =>
    titlePattern.test(title),
  );
  return {retailer, offers, stapleCount};
}

const DAIRY_PURCHASE = createSamplePurchase(0, /Yogurt|Whole Milk|Eggs/, 4);
export const LONG_PURCHASE = createSamplePurchase(
  1,
  /Coffee|Bread|Cereal|Chips/,
  22,
);
/** All of its offers are approved automatically. */
const SNACK_PURCHASE = createSamplePurchase(1, /Coffee|Chips/, 1);

/** The offers that the samples earn. */
export const SAMPLE_OFFERS = [
  ...DAIRY_PURCHASE.offers,
  ...LONG_PURCHASE.offers,
];

export function listSampleReceipts(now: Date): Sample[] {
  const today = getCalendarDate(now, LOCAL_TIME_ZONE);
  const createSample = (
    {retailer, offers, stapleCount}: SamplePurchase,
    ageDays: number,
    description: string,
    photoOptions?: PhotoOptions,
  ): Sample => ({
    label: `${retailer.name}, ${ageDays === 0 ? 'today' : `${ageDays} days ago`}: ${description}`,
    mimeType: 'image/jpeg',
    renderImage: () =>
      renderReceiptImage(
        {
          ...createBasket(offers, stapleCount),
          retailerName: retailer.name,
          purchaseDate: addCalendarDays(today, -ageDays),
        },
        photoOptions,
      ),
  });
  return [
    createSample(DAIRY_PURCHASE, 0, 'yogurt, milk, eggs'),
    createSample(DAIRY_PURCHASE, 20, 'too old'),
    ...SEGMENT_RANGES.map((verticalRange, index) =>
      createSample(LONG_PURCHASE, 0, `long receipt, section ${index + 1}`, {
        verticalRange,
        seed: index + 1,
      }),
    ),
    createSample(SNACK_PURCHASE, 0, 'coffee, chips'),
  ];
}
