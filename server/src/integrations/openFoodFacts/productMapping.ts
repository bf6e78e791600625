import {
  formatGtin,
  normalizeAllergenTags,
  normalizeText,
  nutriScoreSchema,
  parseWebUrl,
  type ProductFacts,
} from '@cartpenny/domain';
import {z} from 'zod';
import {mapNutrients, nutrientFieldsSchema} from './nutrientMapping';

export type ProductReply =
  | {status: 'found'; facts: ProductFacts}
  | {status: 'not_found'}
  | {status: 'throttled' | 'overloaded' | 'failed'; reason: string};

/** The provider answers 429 at this server's rate limit, and 503 at its global one. */
const LIMIT_STATUSES: Record<number, 'throttled' | 'overloaded'> = {
  429: 'throttled',
  503: 'overloaded',
};

const MAX_LABEL_LENGTH = 300;
const MAX_INGREDIENTS_LENGTH = 20_000;

/** The provider stores these characters of contributors' text as HTML entities. */
const CHARACTERS_BY_ENTITY: Record<string, string> = {
  '&quot;': '"',
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&#39;': "'",
};

function cleanText(text: string, maxLength: number = MAX_LABEL_LENGTH): string {
  return text
    .replace(/&[#\w]{2,4};/g, entity => CHARACTERS_BY_ENTITY[entity] ?? entity)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, maxLength)
    .toWellFormed();
}

function cleanIngredients(text: string): string {
  return (
    text
      // Contributors mark allergens with underscores.
      .replaceAll('_', '')
      .split(/[\n\v\f\r\u0085\u2028\u2029]/)
      .map(line => cleanText(line, Infinity))
      .filter(Boolean)
      .join('\n')
  );
}

/** The ellipsis keeps a truncated list from counting as complete. */
function limitIngredients(text: string): string {
  return text.length > MAX_INGREDIENTS_LENGTH
    ? `${text.slice(0, MAX_INGREDIENTS_LENGTH - 1).toWellFormed()}…`
    : text;
}

// Any field can be absent, empty or of another type.
const textSchema = z.string().default('').catch('');
const tagsSchema = z.array(textSchema).default([]).catch([]);

const recordSchema = z.object({
  product_name: textSchema,
  product_name_en: textSchema,
  brands: textSchema,
  quantity: textSchema,
  image_front_url: textSchema,
  image_url: textSchema,
  ingredients_text: textSchema,
  ingredients_text_en: textSchema,
  allergens_tags: tagsSchema,
  traces_tags: tagsSchema,
  nutriscore_grade: textSchema,
});
export type ProviderRecord = Partial<
  z.output<typeof recordSchema> & z.output<typeof nutrientFieldsSchema>
>;

export const PRODUCT_FIELDS = [
  'code',
  ...Object.keys({...recordSchema.shape, ...nutrientFieldsSchema.shape}),
];

/** Matches the envelopes of API versions 2 and 3. */
const hitSchema = z.object({product: z.looseObject({})});
const missSchema = z.object({status: z.literal([0, 'failure'])});

/** Returns a GTIN-14 as the provider's key, which has 8, 13 or 14 digits. */
export function formatProviderCode(gtin: string): string {
  const barcode = formatGtin(gtin);
  return barcode.length === 12 ? `0${barcode}` : barcode;
}

/** `brands` has no stable order, so a brand that only repeats the name is the last choice. */
function selectBrand(brands: string, name: string): string | null {
  const candidates = brands
    .split(',')
    .map(brand => cleanText(brand))
    .filter(Boolean);
  return (
    candidates.find(brand => normalizeText(brand) !== normalizeText(name)) ??
    candidates[0] ??
    null
  );
}

function mapTags(tags: string[]): string[] {
  return normalizeAllergenTags(tags.map(tag => cleanText(tag)));
}

/** Maps a product of the API or of the export. Returns null if it states no fact. */
export function mapRecord(providerRecord: object): ProductFacts | null {
  const record = recordSchema.parse(providerRecord);
  const name =
    cleanText(record.product_name_en) || cleanText(record.product_name);
  const ingredients = cleanIngredients(
    record.ingredients_text_en.trim() || record.ingredients_text,
  );
  const facts: Omit<ProductFacts, 'nutrients'> = {
    name: name || null,
    brand: selectBrand(record.brands, name),
    packageSize: cleanText(record.quantity) || null,
    imageUrl:
      parseWebUrl(record.image_front_url || record.image_url)?.href ?? null,
    ingredients: limitIngredients(ingredients) || null,
    allergens: mapTags(record.allergens_tags),
    traces: mapTags(record.traces_tags),
    nutriScore:
      nutriScoreSchema.options.find(
        grade => grade === record.nutriscore_grade.trim().toLowerCase(),
      ) ?? null,
  };
  // A package size or nutrients alone do not identify a product.
  return Object.values({...facts, packageSize: null}).some(
    value => value?.length,
  )
    ? {...facts, nutrients: mapNutrients(providerRecord)}
    : null;
}

export function mapReply(httpStatus: number, body: unknown): ProductReply {
  const hit = httpStatus === 200 && hitSchema.safeParse(body).data;
  const facts = hit && mapRecord(hit.product);
  if (facts) {
    return {status: 'found', facts};
  }
  // A 404 without the envelope comes from a proxy or a wrong base URL, and must not be cached as a miss.
  if (
    hit ||
    ([200, 404].includes(httpStatus) && missSchema.safeParse(body).success)
  ) {
    return {status: 'not_found'};
  }
  return {
    status: LIMIT_STATUSES[httpStatus] ?? 'failed',
    reason: `unexpected reply with HTTP status ${httpStatus}`,
  };
}
