import {classifyText} from '../groceries/classifyText';
import {memoizeByKey} from '../groceries/collections';
import {NON_FOOD_CATEGORIES} from '../groceries/departments';
import {findSpans} from '../groceries/phraseSpans';
import {
  ANY_VARIETY_PATTERN,
  EXCLUSION_PATTERN,
} from '../groceries/productProfile';
import type {ProductType} from '../groceries/taxonomy/taxonomy';
import {
  createToken,
  getStems,
  tokenizeText,
  type Token,
} from '../groceries/tokens';
import {findSpelledBrands, resolveBrand, type Brand} from './brands';
import {isListedType, resolveBrandTypes} from './brandTypes';
import {expandToken, isCommonWord} from './expandWords';
import {getAliasKey, normalizeProductText, splitTokens} from './lineText';
import type {ClaimableOffer} from './offerMatch';
import {extractTitleSizes, type SizeRange} from './sizes';
import {getVocabulary, listNameStems} from './vocabulary';

/** What an offer's title requires of a product. */
export interface OfferTerms {
  /** Null if any brand qualifies. */
  brand: Brand | null;
  /** The other brands that the title names for the product, as in "Nabisco Oreo or Chips Ahoy". */
  productLines: Brand[];
  /** Empty if the title names no known type. */
  types: ProductType[];
  /** False if only the brand implies `types`. */
  isTypeNamed: boolean;
  /** The stems of each alternative of "A or B", without the brand and "with" phrases. */
  alternatives: string[][];
  /** All stems of the title, its types and its exclusions. */
  stems: string[];
  sizes: SizeRange[];
  exclusions: {stems: string[]; sizes: SizeRange[]}[];
  isAnyVariety: boolean;
  isFresh: boolean;
}

const PROMOTION_PATTERN =
  /\b(?:any|all|select|selected) (?:variet|flavor|scent|kind|type|fat|shape|style|cut|roast|size|brand)\w*|\$\d+(?:\.\d+)?|\d+ ?(?:¢|% off)|\b(?:buy|get|any|on) (?:\d|one|two|three)\b(?![.%]| ?-? ?(?:oz|lb|ct|pack|pk|l\b|liter))/g;
const EXCLUSION_VERB_PATTERN =
  /^(?:not valid|not including|does not include|\w+)/;

function removeName(tokens: Token[], name: string): Token[] {
  const key = getStems(tokenizeText(name))
    .filter(stem => stem !== 'and')
    .join('');
  for (let startIndex = 0; startIndex < tokens.length; startIndex++) {
    let text = '';
    for (
      let index = startIndex;
      index < tokens.length && key.startsWith(text);
      index++
    ) {
      text +=
        index > startIndex && tokens[index]!.stem === 'and'
          ? ''
          : tokens[index]!.stem;
      if (text === key && key !== '') {
        return [...tokens.slice(0, startIndex), ...tokens.slice(index + 1)];
      }
    }
  }
  return tokens;
}

/** Returns the stems of `tokens` as a line's words are read, so "almondmilk" is two. */
function listWordStems(tokens: readonly Token[]): string[] {
  return tokens
    .filter(({stem}) => ![',', 'and', 'or', 'the', 'ani'].includes(stem))
    .flatMap(({word, stem}) => {
      const parts =
        getVocabulary().allWords.has(stem) ||
        findSpelledBrands([word]).length > 0
          ? []
          : expandToken(word);
      return parts.length > 0 &&
        parts.every(({cost, text}) => cost === 0 && text.length > 2)
        ? parts.map(({stems}) => stems[0]!)
        : [stem];
    });
}

function splitAlternatives(tokens: readonly Token[]): string[][] {
  const hasAlternatives = tokens.some(({stem}) => stem === 'or');
  const alternatives: Token[][] = [[]];
  let isComplement = false;
  for (const token of tokens) {
    if (token.stem === 'or' || token.stem === ',') {
      isComplement = false;
      if (hasAlternatives) {
        alternatives.push([]);
      }
    }
    isComplement ||= token.stem === 'with';
    if (!isComplement) {
      alternatives[alternatives.length - 1]!.push(token);
    }
  }
  const stemLists = alternatives
    .map(listWordStems)
    .filter(stems => stems.length > 0);
  return stemLists.length > 0 ? stemLists : [[]];
}

function parseExclusions(title: string): OfferTerms['exclusions'] {
  return (title.match(EXCLUSION_PATTERN) ?? []).flatMap(clause => {
    const {text, sizes} = extractTitleSizes(
      clause.replace(EXCLUSION_VERB_PATTERN, ''),
    );
    const names = text
      .split(/[,;/&]|\b(?:and|or)\b/)
      .map(name =>
        listWordStems(tokenizeText(name)).filter(
          stem =>
            !['on', 'for', 'size', 'product', 'all', 'item', 'flavor'].includes(
              stem,
            ),
        ),
      )
      .filter(stems => stems.length > 0);
    return [{stems: [], sizes}, ...names.map(stems => ({stems, sizes: []}))];
  });
}

/** Reads the "and" between two products as "or": "Dressing & Dip". */
function separateProducts(tokens: Token[]): Token[] {
  const spans = findSpans(tokens).filter(
    ({phrase}) => phrase.kind === 'type' && phrase.type?.role === 'product',
  );
  return tokens.map((token, index) =>
    token.stem === 'and' &&
    spans.some(({endIndex}) => endIndex === index) &&
    spans.some(({startIndex}) => startIndex === index + 1)
      ? createToken('or')
      : token,
  );
}

/** Returns the types that `tokens` name on a product of `brands`, or else those that the brands imply. */
function findTypes(
  tokens: Token[],
  category: string,
  brands: Brand[],
): ProductType[] {
  const {types, head, isImpliedByBrand} = classifyText(
    separateProducts(tokens),
    NON_FOOD_CATEGORIES.includes(category) ? category : null,
  );
  const namedTypes = (
    isImpliedByBrand && brands.some(brand => brand.types.length > 0)
      ? []
      : types
  ).flatMap(type => {
    const isHead = type === head?.type;
    const name = {
      type,
      stems: isHead
        ? listWordStems(
            head.clause.tokens.slice(head.span.startIndex, head.span.endIndex),
          )
        : type.stems,
      isWeak: isHead && head.span.phrase.isWeak,
    };
    return brands.length > 0
      ? brands.flatMap(brand => resolveBrandTypes(name, brand))
      : [type];
  });
  return [
    ...new Set(
      namedTypes.length > 0
        ? namedTypes
        : brands.flatMap(brand =>
            brand.kind === 'specialized' ? brand.types[0]! : [],
          ),
    ),
  ];
}

function parseTerms(
  title: string,
  brandName: string,
  category: string,
): OfferTerms {
  const brand = resolveBrand(brandName);
  const normalizedTitle = normalizeProductText(
    !brand || getAliasKey(title).includes(getAliasKey(brandName))
      ? title
      : `${brandName} ${title}`,
  );
  const {text, sizes} = extractTitleSizes(
    normalizedTitle
      .replace(EXCLUSION_PATTERN, ' ')
      .replace(PROMOTION_PATTERN, ' '),
  );
  const spelledBrands = brand ? findSpelledBrands(splitTokens(text)) : [];
  const spelledNames = spelledBrands
    .filter(
      other => other.brand === brand || brand?.makers.includes(other.brand),
    )
    .map(other => other.tokens.join(' '))
    .sort((left, right) => right.length - left.length);
  const tokens = (spelledNames.length > 0 ? spelledNames : [brandName]).reduce(
    removeName,
    tokenizeText(text),
  );
  const titleTypes = classifyText(tokens).types;
  const lineNames = spelledBrands
    .filter(
      name =>
        !spelledNames.some(spelledName =>
          spelledName.includes(name.tokens.join(' ')),
        ),
    )
    .filter(
      ({brand: other, tokens: nameTokens}) =>
        brand?.productLines.includes(other) ||
        (other !== brand &&
          brand?.kind !== 'store' &&
          !brand?.makers.includes(other) &&
          !nameTokens.every(isCommonWord) &&
          !brand?.keys[0]!.startsWith(nameTokens.join('').slice(0, -1)) &&
          (text.includes(' or ') ||
            titleTypes.every(
              type => type.role === 'flavor' || isListedType(type, other),
            ))),
    );
  const productLines = [...new Set(lineNames.map(name => name.brand))];
  const typeTokens = lineNames
    .map(name => name.tokens.join(' '))
    .reduce(removeName, tokens);
  const isAnyProduct =
    /\b(?:products?|items?)\b/.test(text) &&
    typeTokens.every(token => token.isDescriptor);
  const types = isAnyProduct
    ? []
    : findTypes(
        typeTokens,
        category,
        brand && (productLines.length === 0 || text.includes(' or '))
          ? [brand, ...productLines]
          : productLines,
      );
  const exclusions = parseExclusions(normalizedTitle).map(exclusion => ({
    ...exclusion,
    stems: exclusion.stems.filter(stem => !brand?.stems.includes(stem)),
  }));
  return {
    brand,
    productLines,
    types,
    isTypeNamed:
      types.length === 0 ||
      types
        .flatMap(listNameStems)
        .some(stem =>
          typeTokens.some(
            token => token.stem.endsWith(stem) && stem.length > 2,
          ),
        ),
    alternatives: splitAlternatives(tokens).concat(
      tokens[0]?.stem === 'or' ||
        (tokens[0]?.stem === ',' && productLines.length > 0)
        ? [[]]
        : [],
    ),
    stems: [
      ...new Set([
        ...listWordStems(tokens),
        ...types.flatMap(type => type.stems),
        ...exclusions.flatMap(({stems}) => stems),
      ]),
    ],
    sizes,
    exclusions,
    isAnyVariety: isAnyProduct || ANY_VARIETY_PATTERN.test(title),
    isFresh: category === 'produce',
  };
}

const getTermsByKey = memoizeByKey(key =>
  parseTerms(...(JSON.parse(key) as [string, string, string])),
);

export function getOfferTerms({
  title,
  brand,
  category,
}: ClaimableOffer): OfferTerms {
  return getTermsByKey(JSON.stringify([title, brand ?? '', category]));
}
