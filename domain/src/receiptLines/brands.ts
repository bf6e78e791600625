import {
  createSteppedGetter,
  forEachInSteps,
  mapInSteps,
  type Steps,
} from '../common/steps';
import {memoizeByKey} from '../groceries/collections';
import {stemWord} from '../groceries/stemWord';
import {
  findTypeByName,
  getTaxonomy,
  type ProductType,
} from '../groceries/taxonomy/taxonomy';
import data from './data/brands.json';
import {normalizeProductText, splitTokens} from './lineText';
import {normalizeLetters} from './spellingCost';
import {getType, getVocabulary, listNameStems} from './vocabulary';

export interface Brand {
  name: string;
  stems: string[];
  /** The key of the name, then those of its usual abbreviations. */
  keys: string[];
  /** The spellings that a receipt can abbreviate: the name, the name without words such as "Farms", and long alternative names. */
  patterns: string[];
  /**
   * A store brand sells everything, and the range of an unlisted brand is unknown.
   * The name of a specialized brand implies its first type, and that of a diversified brand none.
   */
  kind: 'store' | 'unlisted' | 'specialized' | 'diversified';
  types: ProductType[];
  /** Names that receipts print without the brand, as "Goldfish" without "Pepperidge Farm". */
  productLines: Brand[];
  makers: Brand[];
  isFrozen: boolean;
  isCanned: boolean;
  /** True for a regional or specialty brand, which few lines have. */
  isRare: boolean;
  /** True for a store brand of a large chain, whose initials stand for no other brand. */
  isFrequent: boolean;
  /** Words that describe all of the brand's products, so that receipts omit them: "vegan", "Greek". */
  impliedStems: string[];
}

const MAX_NAME_TOKEN_COUNT = 6;
const MIN_PATTERN_LENGTH = 6;
const OPTIONAL_PREFIXES = [
  'mrs',
  'mr',
  'dr',
  'miss',
  'aunt',
  'uncle',
  'la',
  'el',
  'st',
  'chef',
];

/** Joins `tokens` without a possessive or plural ending. */
export function getBrandKey(tokens: readonly string[]): string {
  const text = tokens.join('');
  return text.length > 3 && text.endsWith('s') ? text.slice(0, -1) : text;
}

function splitName(name: string): string[] {
  return splitTokens(normalizeProductText(name));
}

/** Returns "horizon" for "horizon organic". */
function removeGenericSuffix(tokens: string[]): string[] {
  const isGeneric =
    tokens.length > 1 &&
    getVocabulary().genericBrandWords.has(stemWord(tokens[tokens.length - 1]!));
  return isGeneric ? removeGenericSuffix(tokens.slice(0, -1)) : tokens;
}

function createBrand(
  [name = '', ...abbreviations]: string[],
  kind: Brand['kind'],
  types: ProductType[],
): Brand {
  const tokens = splitName(name);
  const shortTokens = removeGenericSuffix(tokens);
  const otherNames = [
    ...abbreviations.map(text => text.split(' ')),
    ...(tokens.length > 1 &&
    OPTIONAL_PREFIXES.includes(tokens[0]!) &&
    !getVocabulary().allWords.has(stemWord(tokens[1]!))
      ? [tokens.slice(1)]
      : []),
  ];
  return {
    name,
    stems: tokens.map(stemWord),
    keys: [tokens, ...otherNames].map(getBrandKey),
    patterns: [
      tokens,
      ...(shortTokens === tokens ? [] : [shortTokens]),
      ...otherNames.filter(
        other => other.join('').length >= MIN_PATTERN_LENGTH,
      ),
    ].map(words => normalizeLetters(words.join(' '))),
    kind,
    types,
    productLines: [],
    makers: [],
    isFrozen: false,
    isCanned: false,
    isRare: false,
    isFrequent: false,
    impliedStems: [],
  };
}

function buildTypedBrands(
  entries: [names: string, typeNames: string][],
  kind: Brand['kind'],
): Steps<Brand[]> {
  return mapInSteps(entries, ([names, typeNames]) =>
    createBrand(names.split('|'), kind, typeNames.split('|').map(getType)),
  );
}

function* buildGroupedBrands(
  namesByTypes: Record<string, string>,
  isRare: boolean,
): Steps<Brand[]> {
  const brands: Brand[] = [];
  for (const [typeNames, names] of Object.entries(namesByTypes)) {
    const types = typeNames.split('|').map(getType);
    yield* forEachInSteps(names.split('|'), name =>
      brands.push({...createBrand([name], 'specialized', types), isRare}),
    );
    yield;
  }
  return brands;
}

function* buildBrands(): Steps<Brand[]> {
  yield* getVocabulary.prepare();
  return [
    yield* mapInSteps(data.storeBrands, names =>
      createBrand(names.split('|'), 'store', []),
    ),
    yield* buildTypedBrands(
      Object.entries(data.diversifiedBrands),
      'diversified',
    ),
    yield* buildTypedBrands(
      Object.entries(data.specializedBrands),
      'specialized',
    ),
    yield* buildGroupedBrands(data.brandsByType, false),
    yield* mapInSteps(getTaxonomy().brandNames, name => {
      const type = findTypeByName(name);
      return type
        ? createBrand([name], 'specialized', [type])
        : createBrand([name], 'unlisted', []);
    }),
    yield* buildGroupedBrands(data.rareBrandsByTypes, true),
  ].flat();
}

/** The brands of the receipt data, and those of the taxonomy that it does not redefine. */
export const getBrandRegistry = createSteppedGetter(function* () {
  const brands: Brand[] = [];
  const brandsByKey = new Map<string, Brand>();
  yield* forEachInSteps(yield* buildBrands(), brand => {
    if (!brandsByKey.has(brand.keys[0]!)) {
      brands.push(brand);
      // Titles use the longer alternative names, such as "Coke" and "Kirkland".
      brand.keys
        .filter(
          (key, index) =>
            index === 0 || (key.length > 3 && !brandsByKey.has(key)),
        )
        .forEach(key => brandsByKey.set(key, brand));
    }
  });
  const getBrand = (name: string): Brand => {
    const brand = brandsByKey.get(getBrandKey(splitName(name)));
    if (!brand) {
      throw new Error(`name must be a known brand, received "${name}"`);
    }
    return brand;
  };
  yield* forEachInSteps(
    Object.entries(data.productLines),
    ([makerName, names]) => {
      const maker = getBrand(makerName);
      maker.productLines = names.split('|').map(getBrand);
      maker.productLines.forEach(({makers}) => makers.push(maker));
    },
  );
  for (const name of data.frozenBrands.split('|')) {
    getBrand(name).isFrozen = true;
  }
  for (const name of data.cannedBrands.split('|')) {
    getBrand(name).isCanned = true;
  }
  for (const name of data.frequentBrands.split('|')) {
    getBrand(name).isFrequent = true;
  }
  for (const [words, names] of Object.entries(data.impliedWords)) {
    for (const name of names.split('|')) {
      getBrand(name).impliedStems.push(...words.split(' ').map(stemWord));
    }
    yield;
  }
  return {brands, brandsByKey};
});

/** Returns the known brand that a catalog calls `name`, else an unlisted one, or null for any brand. */
export const resolveBrand = memoizeByKey((name): Brand | null => {
  if (/^(?:any(?: brand)?)?$/i.test(name.trim())) {
    return null;
  }
  const {brandsByKey} = getBrandRegistry();
  const tokens = splitName(name);
  return (
    brandsByKey.get(getBrandKey(tokens)) ??
    brandsByKey.get(getBrandKey(removeGenericSuffix(tokens))) ??
    findBaseBrand(tokens) ??
    createBrand([name], 'unlisted', [])
  );
});

/** Returns the first known brand of a name that only adds varieties, product lines or its types to it: "Diet Coke", "Purina Friskies", "Bigelow Tea". */
function findBaseBrand(tokens: readonly string[]): Brand | undefined {
  const {adjectives, allWords, genericBrandWords} = getVocabulary();
  const names = findSpelledBrands(tokens);
  const isExplained = tokens.every(
    token =>
      adjectives.has(stemWord(token)) ||
      genericBrandWords.has(stemWord(token)) ||
      names.some(
        name =>
          name.tokens.includes(token) ||
          name.brand.types.some(type =>
            listNameStems(type).includes(stemWord(token)),
          ),
      ),
  );
  return isExplained
    ? names.find(
        name =>
          name.tokens.length > 1 || !allWords.has(stemWord(name.tokens[0]!)),
      )?.brand
    : undefined;
}

/** Returns the known brands that `tokens` spell in full, with their tokens. */
export function findSpelledBrands(
  tokens: readonly string[],
): {brand: Brand; tokens: string[]}[] {
  const {brandsByKey} = getBrandRegistry();
  return tokens.flatMap((_, startIndex) =>
    tokens
      .slice(startIndex, startIndex + MAX_NAME_TOKEN_COUNT)
      .flatMap((_token, offset) => {
        const nameTokens = tokens.slice(startIndex, startIndex + offset + 1);
        const brand = brandsByKey.get(getBrandKey(nameTokens));
        return brand ? [{brand, tokens: nameTokens}] : [];
      }),
  );
}
