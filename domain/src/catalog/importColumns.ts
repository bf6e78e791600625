import type {ImportKind} from './catalogImport';

export interface ImportColumn {
  /** The documented heading, then the others that are accepted. Case, spaces and punctuation are ignored. */
  headings: readonly [string, ...string[]];
  isRequired?: boolean;
  isDate?: boolean;
  /** A workbook's formatted number is rounded to cents, as it is displayed. */
  isAmount?: boolean;
  description: string;
}

const FIRST_DAY_COLUMN = {
  headings: [
    'start_date',
    'start',
    'starts',
    'starts_at',
    'first_day',
    'week_start',
    'valid_from',
  ],
  isRequired: true,
  isDate: true,
  description: 'The first day, like 2027-03-15 or 3/15/2027',
} as const;

const LAST_DAY_COLUMN = {
  headings: [
    'end_date',
    'end',
    'ends',
    'ends_at',
    'last_day',
    'week_end',
    'valid_to',
    'expires',
  ],
  isRequired: true,
  isDate: true,
  description: 'The last day, included',
} as const;

const RETAILER_COLUMN = {
  headings: ['retailer', 'retailer_name', 'chain'],
  isRequired: true,
  description: 'Any name of an existing retailer',
} as const;

/** The columns of each kind of file, by the field that they fill. */
export const IMPORT_COLUMNS = {
  retailers: {
    name: {
      headings: ['name', 'retailer', 'retailer_name'],
      isRequired: true,
      description: 'The name that shoppers see',
    },
    regions: {
      headings: ['regions', 'region', 'country'],
      isRequired: true,
      description: 'US, CA, or US | CA',
    },
    aliases: {
      headings: ['aliases', 'alias', 'other_names'],
      description: 'Other names on receipts and in store files, separated by |',
    },
    color: {
      headings: ['brand_color', 'brand_colour'],
      description: 'For map pins and circulars, like #2A6F37',
    },
  },
  offers: {
    title: {
      headings: ['title', 'product', 'offer'],
      isRequired: true,
      description: 'The product and size, without the amount',
    },
    category: {
      headings: ['category'],
      isRequired: true,
      description: "One of the app's categories, like Pantry",
    },
    amountCents: {
      headings: ['amount', 'value', 'amount_usd'],
      isAmount: true,
      isRequired: true,
      description: 'In dollars, like 1.50 or $1.50',
    },
    retailerIds: {
      headings: ['retailers', 'retailer'],
      isRequired: true,
      description: 'Names of existing retailers, separated by |',
    },
    startsAt: FIRST_DAY_COLUMN,
    endsAt: LAST_DAY_COLUMN,
    externalId: {
      headings: ['id', 'offer_id'],
      description:
        'Your own reference, which lets a later file retitle the offer',
    },
    brand: {headings: ['brand'], description: 'Empty if any brand qualifies'},
    productBarcodes: {
      headings: [
        'barcodes',
        'barcode',
        'product_barcodes',
        'upc',
        'upcs',
        'gtin',
      ],
      description: 'UPC or EAN codes, separated by |',
    },
    cashBack: {
      headings: ['type', 'cash_back'],
      description: 'Cash back or Coupon; by default, a coupon if it has a code',
    },
    couponCode: {
      headings: ['coupon_code', 'code'],
      description: 'What the cashier scans',
    },
    minQuantity: {
      headings: ['min_quantity', 'minimum_quantity', 'min_qty', 'quantity'],
      description: 'Units to buy; 1 by default',
    },
    maxPerUser: {
      headings: ['max_per_user', 'limit_per_shopper', 'limit'],
      description: 'Redemptions per shopper; 1 by default',
    },
    budgetCents: {
      headings: ['budget', 'budget_usd', 'total_budget'],
      isAmount: true,
      description: 'In dollars, like 5,000; empty or No limit for none',
    },
    maxActivationCount: {
      headings: ['max_activations', 'max_activation_count', 'activation_limit'],
      description: 'How many shoppers can activate it; empty for no limit',
    },
    reviewMode: {
      headings: ['review_mode'],
      description: 'Manual, the default, or Automatic',
    },
    regions: {
      headings: ['regions', 'region', 'country'],
      description: "By default, the retailers' regions",
    },
    terms: {headings: ['terms'], description: 'Conditions that shoppers see'},
    receiptAliases: {
      headings: ['receipt_aliases', 'receipt_text'],
      description:
        'Receipt wording, separated by |; "Retailer: TEXT" for one retailer',
    },
    itemNumbers: {
      headings: ['item_numbers', 'item_number'],
      description: 'Like "Retailer: 40112", separated by |',
    },
  },
  stores: {
    retailerId: RETAILER_COLUMN,
    lat: {
      headings: ['latitude', 'lat'],
      isRequired: true,
      description: 'In degrees, like 34.0544',
    },
    lng: {
      headings: ['longitude', 'lng', 'lon', 'long'],
      isRequired: true,
      description: 'In degrees, like -118.3819',
    },
    externalId: {
      headings: ['store_number', 'store_id', 'id'],
      description:
        "The retailer's number, which lets a later file move the store",
    },
    name: {
      headings: ['name', 'store_name'],
      description: "By default, the retailer's name",
    },
    address: {
      headings: ['address', 'street', 'street_address'],
      description: 'Number and street',
    },
    city: {headings: ['city', 'town'], description: 'City or town'},
    state: {headings: ['state', 'province'], description: 'State or province'},
    postalCode: {
      headings: ['postal_code', 'zip', 'zip_code'],
      description: 'ZIP or postal code',
    },
    region: {
      headings: ['region', 'country'],
      description: "US or CA; by default, the postal code's or the retailer's",
    },
  },
  circulars: {
    retailerId: RETAILER_COLUMN,
    title: {
      headings: ['title', 'product', 'item', 'deal'],
      isRequired: true,
      description:
        'The product and size, like "Whole milk, 1 gal". Unit prices need the size',
    },
    priceText: {
      headings: ['price', 'price_text', 'sale_price'],
      isAmount: true,
      isRequired: true,
      description: 'As printed, like $1.99/lb or 2 for $5',
    },
    weekStart: FIRST_DAY_COLUMN,
    weekEnd: LAST_DAY_COLUMN,
  },
} as const satisfies Record<ImportKind, Record<string, ImportColumn>>;
