import {classifyText} from '../groceries/classifyText';
import {memoizeByKey} from '../groceries/collections';
import {
  ANY_VARIETY_PATTERN,
  EXCLUSION_PATTERN,
} from '../groceries/productProfile';
import type {ProductType} from '../groceries/taxonomy/taxonomy';
import {
  getWordClasses,
  resolveItemAlias,
} from '../groceries/taxonomy/wordClasses';
import {getStems, tokenizeText, type Token} from '../groceries/tokens';
import {findSpelledBrands, resolveBrand, type Brand} from './brands';
import {isListedType} from './brandTypes';
import {getAliasKey, normalizeProductText, splitTokens} from './lineText';
import {isCompleteWord} from './lookUpWord';
import {parseConditions, type OfferConditions} from './offerConditions';
import type {ClaimableOffer} from './offerMatch';
import {extractTitleSizes} from './sizes';
import {findTitleRange} from './titleRanges';
import {findTitleTypes} from './titleTypes';
import {listWordStems} from './titleWords';
import {getVocabulary, listNameStems} from './vocabulary';

/** What an offer's title and terms require of a product. */
export interface OfferTerms {
  /** Null if any brand qualifies. */
  brand: Brand | null;
  /** The other brands that the title names for the product, as in "Nabisco Oreo or Chips Ahoy". */
  productLines: Brand[];
  /** Empty if the title names no known type. */
  types: ProductType[];
  /** Those of `types` that the brand is not known to sell. */
  unlistedTypes: ProductType[];
  /** True if a line that names only the parent type usually means the offer's. */
  isDefaultType: boolean;
  /** False if only the brand implies `types`. */
  isTypeNamed: boolean;
  /** The stems of each alternative of "A or B", without the brand and "with" phrases. */
  alternatives: string[][];
  /** The stems of the title's "with" phrases. */
  complementStems: string[];
  /** All stems of the title, its types and its exclusions. */
  stems: string[];
  conditions: OfferConditions;
  /** True if every product of the brand qualifies. */
  isAnyProduct: boolean;
  isAnyVariety: boolean;
  isFresh: boolean;
}

const PROMOTION_PATTERN =
  /\b(?:any|all|select|selected) (?:variet|flavor|scent|kind|type|fat|shape|style|cut|roast|color|size|brand)\w*|\$\d+(?:\.\d+)?|\d+ ?(?:¢|% off)|\b(?:buy|get|any|on) (?:\d|one|two|three)\b(?![.%]| ?-? ?(?:oz|lb|ct|pack|pk|l\b|liter))/g;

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

function parseTerms(
  title: string,
  brandName: string,
  category: string,
  terms: string,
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
    tokenizeText(resolveItemAlias(text.replace(/[ ,]+$/, ''))),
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
          !nameTokens.every(isCompleteWord) &&
          !brand?.keys[0]!.startsWith(nameTokens.join('').slice(0, -1)) &&
          (text.includes(' or ') ||
            titleTypes.every(
              type => type.role === 'flavor' || isListedType(type, other),
            ))),
    );
  const productLines = [...new Set(lineNames.map(name => name.brand))];
  const typeTokens = lineNames
    .map(name => name.tokens.join(' '))
    .sort((left, right) => right.length - left.length)
    .reduce(removeName, tokens);
  const range = findTitleRange(typeTokens, brand);
  const isAnyProduct =
    /\b(?:products?|items?)\b/.test(text) &&
    typeTokens.every(token => token.isDescriptor);
  const namedTypes =
    isAnyProduct || range?.isComplete
      ? []
      : findTitleTypes(
          typeTokens,
          category,
          brand && (productLines.length === 0 || text.includes(' or '))
            ? [brand, ...productLines]
            : productLines,
        );
  const types = [...new Set(namedTypes.concat(range?.types ?? []))];
  const conditions = parseConditions(
    normalizedTitle,
    sizes,
    terms,
    brand?.stems ?? [],
  );
  const brandStems = getStems(tokenizeText(brandName));
  // Neither a range nor "Family Farm" of a brand's full name is a variety.
  const varietyTokens = tokens.filter(
    token =>
      !range?.tokens.includes(token) &&
      !(
        brandStems.includes(token.stem) &&
        getVocabulary().genericBrandWords.has(token.stem)
      ),
  );
  const alternatives = splitAlternatives(varietyTokens).concat(
    tokens[0]?.stem === 'or' ||
      (tokens[0]?.stem === ',' && productLines.length > 0)
      ? [[]]
      : [],
  );
  const isAnyVariety = isAnyProduct || ANY_VARIETY_PATTERN.test(title);
  const fillerWords = isAnyVariety
    ? getVocabulary().neutralWords
    : getWordClasses().salesWords;
  return {
    brand,
    productLines,
    types,
    unlistedTypes: namedTypes.filter(type => !isListedType(type, brand)),
    isDefaultType: types.some(type => getVocabulary().defaultTypes.has(type)),
    isTypeNamed:
      namedTypes.length === 0 ||
      types.flatMap(listNameStems).some(stem =>
        typeTokens.some(
          // A title can split the name: "Corn Starch".
          (token, index) =>
            `${typeTokens[index - 1]?.word ?? ''}${token.stem}`.endsWith(
              stem,
            ) && stem.length > 2,
        ),
      ),
    alternatives,
    complementStems: listWordStems(varietyTokens).filter(
      stem =>
        !alternatives.some(stems => stems.includes(stem)) &&
        !brandStems.includes(stem),
    ),
    stems: [
      ...new Set([
        ...listWordStems(tokens),
        ...namedTypes.flatMap(type => type.stems),
        ...conditions.excludedNames.flatMap(({stems}) => stems),
      ]),
    ],
    conditions,
    isAnyProduct:
      brand !== null &&
      types.length === 0 &&
      alternatives.some(stems => stems.every(stem => fillerWords.has(stem))),
    isAnyVariety,
    isFresh: category === 'produce',
  };
}

const getTermsByKey = memoizeByKey(key =>
  parseTerms(...(JSON.parse(key) as [string, string, string, string])),
);

export function getOfferTerms({
  title,
  brand,
  category,
  terms = '',
}: ClaimableOffer): OfferTerms {
  return getTermsByKey(JSON.stringify([title, brand ?? '', category, terms]));
}
