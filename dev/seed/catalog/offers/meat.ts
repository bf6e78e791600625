import type {OfferDefinition} from './offerDefinition';

export const MEAT_OFFERS: OfferDefinition[] = [
  {
    serialNumber: 12,
    title: 'Pinecroft Chicken Breasts, 1.5 lb',
    brand: 'Pinecroft',
    amountCents: 200,
    isAtAllRetailers: true,
    terms: 'Fresh, boneless and skinless.',
    illustration: {container: 'tray', color: 'yellow', symbol: 'drumstick'},
    product: {
      receiptText: 'PINECROFT CHKN BREAST',
      priceCents: 899,
      ingredients: 'Boneless skinless chicken breast',
      nutriScore: 'a',
    },
  },
  {
    serialNumber: 13,
    title: 'Redgate Ranch Sirloin Steak, 12 oz',
    brand: 'Redgate Ranch',
    amountCents: 300,
    terms: '12 oz or larger.',
    illustration: {container: 'tray', color: 'slate', symbol: 'steak'},
    product: {
      receiptText: 'REDGATE SIRLOIN STEAK',
      priceCents: 1299,
      ingredients: 'Beef',
      nutriScore: 'a',
    },
  },
  {
    serialNumber: 14,
    title: 'Redgate Ranch Thick Cut Bacon, 16 oz',
    brand: 'Redgate Ranch',
    amountCents: 150,
    cashBack: false,
    terms: 'Hickory or applewood.',
    illustration: {container: 'tray', color: 'brown', symbol: 'bacon'},
    product: {
      receiptText: 'REDGATE THICK BACON',
      priceCents: 799,
      ingredients: 'Pork, water, salt, sugar, sodium nitrite',
      nutriScore: 'e',
    },
  },
  {
    serialNumber: 15,
    title: 'Tidewell Salmon Fillets, 12 oz',
    brand: 'Tidewell',
    amountCents: 250,
    terms: 'Fresh fillets only. Excludes smoked salmon.',
    illustration: {container: 'tray', color: 'blue', symbol: 'fish'},
    product: {
      receiptText: 'TIDEWELL SALMON FILLET',
      priceCents: 1099,
      ingredients: 'Atlantic salmon',
      allergenTags: ['en:fish'],
      traceTags: ['en:crustaceans'],
      nutriScore: 'a',
    },
  },
];
