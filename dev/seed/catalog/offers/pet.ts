import type {OfferDefinition} from './offerDefinition';

export const PET_OFFERS: OfferDefinition[] = [
  {
    serialNumber: 53,
    title: 'Waggleton Dry Dog Food, 12 lb',
    brand: 'Waggleton',
    amountCents: 300,
    terms: '12 lb or larger.',
    illustration: {container: 'sack', color: 'red', symbol: 'bone'},
    product: {receiptText: 'WAGGLETON DRY DOG FOOD', priceCents: 2199},
  },
  {
    serialNumber: 54,
    title: 'Purrcival Salmon Cat Food, 5.5 oz',
    brand: 'Purrcival',
    amountCents: 100,
    minQuantity: 4,
    terms: 'Any four cans on one receipt.',
    illustration: {container: 'tin', color: 'pink', symbol: 'paw'},
    product: {receiptText: 'PURRCIVAL CAT FOOD', priceCents: 129},
  },
  {
    serialNumber: 55,
    title: 'Waggleton Dog Treats, 16 oz',
    brand: 'Waggleton',
    amountCents: 125,
    cashBack: false,
    terms: 'Biscuits or soft chews.',
    illustration: {container: 'pouch', color: 'blue', symbol: 'bone'},
    product: {receiptText: 'WAGGLETON DOG TREATS', priceCents: 649},
  },
  {
    serialNumber: 56,
    title: 'Purrcival Clumping Cat Litter, 14 lb',
    brand: 'Purrcival',
    amountCents: 200,
    terms: '14 lb or larger.',
    illustration: {container: 'jug', color: 'purple', symbol: 'paw'},
    product: {receiptText: 'PURRCIVAL CAT LITTER', priceCents: 1149},
  },
];
