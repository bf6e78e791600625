import type {OfferDefinition} from './offerDefinition';

export const HOUSEHOLD_OFFERS: OfferDefinition[] = [
  {
    serialNumber: 42,
    title: 'Brightloom Laundry Detergent, 92 fl oz',
    brand: 'Brightloom',
    amountCents: 300,
    isAtAllRetailers: true,
    terms: 'Liquid, 64 loads or more.',
    illustration: {container: 'jug', color: 'orange', symbol: 'bubbles'},
    product: {receiptText: 'BRIGHTLOOM LAUNDRY DET', priceCents: 1299},
  },
  {
    serialNumber: 43,
    title: 'Plushleaf Paper Towels, 6 rolls',
    brand: 'Plushleaf',
    amountCents: 200,
    terms: 'Six rolls or more.',
    illustration: {container: 'roll', color: 'green', symbol: 'drop'},
    product: {receiptText: 'PLUSHLEAF PAPER TOWELS', priceCents: 1099},
  },
  {
    serialNumber: 44,
    title: 'Sudsberry Lemon Dish Soap, 22 fl oz',
    brand: 'Sudsberry',
    amountCents: 50,
    maxPerUser: 2,
    terms: 'Any scent.',
    illustration: {container: 'squeezeBottle', color: 'green', symbol: 'lemon'},
    product: {receiptText: 'SUDSBERRY DISH SOAP', priceCents: 329},
  },
  {
    serialNumber: 45,
    title: 'Sudsberry All-Purpose Cleaner, 28 fl oz',
    brand: 'Sudsberry',
    amountCents: 100,
    cashBack: false,
    terms: 'Spray bottles only.',
    illustration: {
      container: 'sprayBottle',
      color: 'purple',
      symbol: 'sparkles',
    },
    product: {receiptText: 'SUDSBERRY ALL PURP CLNR', priceCents: 429},
  },
];
