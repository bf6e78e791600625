import type {ReceiptLine} from '@cartpenny/domain';
import {SEED_OFFERS, type SeedOffer, type SeedRetailer} from '../seed/catalog';

export type BasketLine = Omit<ReceiptLine, 'itemCode' | 'region'> & {
  itemCode?: string;
};

const TAX_RATE = 0.0225;

/** Products that no seeded offer covers. */
const PRICE_CENTS_BY_STAPLE = {
  'YELLOW ONIONS 3LB': 329,
  'CHICKEN THIGHS FAMILY PK': 1184,
  'BLACK BEANS 15OZ': 119,
  'ALL PURPOSE FLOUR 5LB': 379,
  'BROCCOLI CROWNS': 284,
  'PORK LOIN CHOPS': 942,
  'RUSSET POTATOES 5LB': 449,
  'SOUR CREAM 16OZ': 239,
  'RED SEEDLESS GRAPES': 617,
  'ALUMINUM FOIL 75FT': 529,
  'CHICKEN BROTH 32OZ': 249,
  'CARROTS 2LB': 199,
  'DIJON MUSTARD': 289,
  'FROZEN SWEET PEAS': 179,
  'CLASSIC HUMMUS 10OZ': 399,
  'LIGHT BROWN SUGAR': 269,
  'ENGLISH CUCUMBER': 149,
  'COD FILLETS': 1098,
  'DILL PICKLE SPEARS': 359,
  'LEMONS 2LB BAG': 429,
  'SOY SAUCE 10OZ': 279,
  'SWEET CORN 4PK': 349,
};
const STAPLE_LINES: BasketLine[] = Object.entries(PRICE_CENTS_BY_STAPLE).map(
  ([description, amountCents]) => ({description, amountCents, quantity: 1}),
);

export function listCashBackOffers(retailer: SeedRetailer): SeedOffer[] {
  return SEED_OFFERS.filter(
    ({cashBack, retailerIds}) => cashBack && retailerIds.includes(retailer.id),
  );
}

/** Returns a qualifying line for each offer, followed by `stapleCount` other products. */
export function createBasket(
  offers: SeedOffer[],
  stapleCount: number,
  firstStapleIndex: number = 0,
): {lines: BasketLine[]; taxCents: number; totalCents: number} {
  const lines = [
    ...offers.map(({products: [product], minQuantity}) => ({
      description: product.receiptText,
      itemCode: product.barcode.slice(2),
      quantity: minQuantity,
      amountCents: product.priceCents * minQuantity,
    })),
    ...Array.from(
      {length: stapleCount},
      (_value, index) =>
        STAPLE_LINES[(firstStapleIndex + index) % STAPLE_LINES.length]!,
    ),
  ];
  const subtotalCents = lines.reduce((sum, line) => sum + line.amountCents, 0);
  const taxCents = Math.round(subtotalCents * TAX_RATE);
  return {lines, taxCents, totalCents: subtotalCents + taxCents};
}
