import type {OfferDefinition} from './offerDefinition';

export const BAKERY_OFFERS: OfferDefinition[] = [
  {
    serialNumber: 16,
    title: 'Hearthwick Whole Wheat Bread, 24 oz',
    brand: 'Hearthwick',
    amountCents: 75,
    maxPerUser: 2,
    isAtAllRetailers: true,
    terms: 'Any sliced loaf.',
    illustration: {color: 'orange', symbol: 'toast'},
    product: {
      receiptText: 'HEARTHWICK WHEAT BREAD',
      priceCents: 399,
      ingredients: 'Whole wheat flour, water, honey, yeast, soybean oil, salt',
      allergenTags: ['en:gluten', 'en:soybeans'],
      traceTags: ['en:sesame-seeds'],
      nutriScore: 'a',
    },
  },
  {
    serialNumber: 17,
    title: 'Hearthwick Sourdough Loaf, 20 oz',
    brand: 'Hearthwick',
    amountCents: 100,
    terms: 'Whole or sliced.',
    illustration: {color: 'teal', symbol: 'loaf'},
    product: {
      receiptText: 'HEARTHWICK SOURDOUGH',
      priceCents: 549,
      ingredients: 'Wheat flour, water, sourdough starter, salt',
      allergenTags: ['en:gluten'],
      nutriScore: 'b',
    },
  },
  {
    serialNumber: 18,
    title: 'Kettle Row Everything Bagels, 6 ct',
    brand: 'Kettle Row',
    amountCents: 75,
    cashBack: false,
    terms: 'Any six-pack.',
    illustration: {color: 'purple', symbol: 'bagel'},
    product: {
      receiptText: 'KETTLE ROW BAGELS 6CT',
      priceCents: 449,
      ingredients:
        'Wheat flour, water, sugar, sesame seeds, poppy seeds, onion, garlic, yeast, salt',
      allergenTags: ['en:gluten', 'en:sesame-seeds'],
      traceTags: ['en:eggs'],
      nutriScore: 'c',
    },
  },
  {
    serialNumber: 19,
    title: 'Kettle Row Blueberry Muffins, 4 ct',
    brand: 'Kettle Row',
    amountCents: 100,
    terms: 'Four-pack only.',
    illustration: {color: 'blue', symbol: 'muffin'},
    product: {
      receiptText: 'KETTLE ROW BLUEB MUFFIN',
      priceCents: 529,
      ingredients:
        'Wheat flour, sugar, eggs, blueberries, canola oil, buttermilk, baking powder',
      allergenTags: ['en:gluten', 'en:eggs', 'en:milk'],
      traceTags: ['en:nuts'],
      nutriScore: 'd',
    },
  },
];
