import type {OfferDefinition} from './offerDefinition';

export const BABY_OFFERS: OfferDefinition[] = [
  {
    serialNumber: 50,
    title: 'Little Wren Diapers, 64 ct',
    brand: 'Little Wren',
    amountCents: 300,
    maxPerUser: 2,
    terms: 'Any size, 50 count or more.',
    illustration: {container: 'wideBox', color: 'blue', symbol: 'moon'},
    product: {receiptText: 'LITTLE WREN DIAPERS', priceCents: 2299},
  },
  {
    serialNumber: 51,
    title: 'Little Wren Baby Wipes, 72 ct',
    brand: 'Little Wren',
    amountCents: 75,
    cashBack: false,
    terms: 'Scented or unscented.',
    illustration: {container: 'softPack', color: 'purple', symbol: 'duck'},
    product: {receiptText: 'LITTLE WREN BABY WIPES', priceCents: 329},
  },
  {
    serialNumber: 52,
    title: 'Spoonling Carrot Baby Food, 4 oz',
    brand: 'Spoonling',
    amountCents: 100,
    minQuantity: 4,
    terms: 'Any four pouches on one receipt.',
    illustration: {container: 'spoutPouch', color: 'green', symbol: 'carrot'},
    product: {
      receiptText: 'SPOONLING CARROT BABY FD',
      priceCents: 159,
      ingredients: 'Carrots, water, lemon juice',
      nutriScore: 'a',
    },
  },
];
