import type {OfferDefinition} from './offerDefinition';

export const PERSONAL_CARE_OFFERS: OfferDefinition[] = [
  {
    serialNumber: 46,
    title: 'Pearlmint Whitening Toothpaste, 4 oz',
    brand: 'Pearlmint',
    amountCents: 150,
    maxPerUser: 2,
    terms: 'Excludes travel sizes.',
    illustration: {container: 'tube', color: 'teal', symbol: 'tooth'},
    product: {receiptText: 'PEARLMINT TOOTHPASTE', priceCents: 479},
  },
  {
    serialNumber: 47,
    title: 'Willow Rinse Daily Shampoo, 12 fl oz',
    brand: 'Willow Rinse',
    amountCents: 200,
    terms: '12 fl oz or larger.',
    illustration: {container: 'squeezeBottle', color: 'pink', symbol: 'flower'},
    product: {receiptText: 'WILLOW RINSE SHAMPOO', priceCents: 699},
  },
  {
    serialNumber: 48,
    title: 'Willow Rinse Aloe Hand Soap, 10 fl oz',
    brand: 'Willow Rinse',
    amountCents: 75,
    cashBack: false,
    terms: 'Excludes refills.',
    illustration: {container: 'pumpBottle', color: 'green', symbol: 'leaf'},
    product: {receiptText: 'WILLOW RINSE HAND SOAP', priceCents: 349},
  },
  {
    serialNumber: 49,
    title: 'Solhaven SPF 50 Sunscreen, 6 fl oz',
    brand: 'Solhaven',
    amountCents: 250,
    terms: 'SPF 30 or higher.',
    illustration: {container: 'tube', color: 'orange', symbol: 'sun'},
    product: {receiptText: 'SOLHAVEN SUNSCREEN', priceCents: 999},
  },
];
