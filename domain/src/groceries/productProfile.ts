import {classifyText} from './classifyText';
import {memoizeByKey} from './collections';
import {findSpans} from './phraseSpans';
import type {Phrase, ProductType} from './taxonomy/taxonomy';
import {getWordClasses} from './taxonomy/wordClasses';
import {getPhraseKey, getStems, tokenizeText, type Token} from './tokens';

/** What an offer, a scanned product or a receipt line sells. */
export interface ProductProfile {
  /** The product's types, with their ancestors and groups. */
  types: Set<ProductType>;
  /** The types that the text names; more than one for "A or B". */
  namedTypes: ProductType[];
  /** The stems that narrow the named types, such as flavors. */
  modifiers: string[];
  /** Types of which the text names no particular variety. */
  unrestrictedTypes: ProductType[];
  /** The stems and brand keys of the title and the brand. */
  terms: Set<string>;
  brandTerms: string[];
  isAnyVariety: boolean;
  /** True if an unknown noun follows the name of the type. */
  isUncertain: boolean;
}

const EXCLUSION_PATTERN =
  /\b(?:exclud\w+|excl|except|not valid|not including|does not include)\b[^)]*/gi;
const ANY_VARIETY_PATTERN =
  /\b(?:(?:any|all|select|selected) (?:variet|flavor|scent|kind|type|fat)|assorted)/i;

function findKnownBrands(tokens: Token[]): Phrase[] {
  const spans = findSpans(tokens).filter(span => span.phrase.kind === 'brand');
  // One known word does not identify a brand: "Harbor & Tide" is not Tide.
  const isFullyKnown = tokens.every(
    (token, index) =>
      getWordClasses().dietary.has(token.stem) ||
      spans.some(span => index >= span.startIndex && index < span.endIndex),
  );
  return spans
    .map(span => span.phrase)
    .filter(phrase => isFullyKnown || phrase.isMultiWord);
}

/** Parses one brand, or the comma-separated brands of a product record. */
const parseBrand = memoizeByKey(brand => {
  const names = brand
    .split(',')
    .map(tokenizeText)
    .filter(tokens => tokens.length > 0);
  return {
    tokens: names[0] ?? [],
    phrases: names.flatMap(findKnownBrands),
    terms: names.flatMap(tokens => [getPhraseKey(tokens), ...getStems(tokens)]),
  };
});

/** True if the product's name or brand states `brand`. */
export function hasStatedBrand(
  profile: ProductProfile,
  brand: string,
): boolean {
  const {tokens} = parseBrand(brand);
  return (
    profile.terms.has(getPhraseKey(tokens)) ||
    tokens.every(({stem}) => profile.terms.has(stem))
  );
}

function removeSequence(tokens: Token[], sequence: Token[]): Token[] {
  const startIndex = tokens.findIndex((_token, index) =>
    sequence.every(({stem}, offset) => tokens[index + offset]?.stem === stem),
  );
  return startIndex < 0
    ? tokens
    : [
        ...tokens.slice(0, startIndex),
        ...tokens.slice(startIndex + sequence.length),
      ];
}

/** Finds the types in the tree of `type` whose words all occur, as "2% milk" does in "2% Filtered Milk". */
function findVarieties(type: ProductType, tokens: Token[]): ProductType[] {
  const stems = [...getStems(tokens), ...type.stems];
  const varieties: ProductType[] = [];
  for (const firstStem of stems) {
    for (const name of type.relatedNames.get(firstStem) ?? []) {
      if (name.stems.every(stem => stems.includes(stem))) {
        varieties.push(name.type);
      }
    }
  }
  return varieties;
}

export function createProductProfile(
  title: string,
  brand: string | null,
  category: string | null,
): ProductProfile {
  const tokens = tokenizeText(title.replace(EXCLUSION_PATTERN, ''));
  const statedBrand = parseBrand(brand ?? '');
  // A product word in the brand counts only if the rest of the title names no product.
  let classification = classifyText(
    removeSequence(tokens, statedBrand.tokens),
    category,
    statedBrand.phrases,
  );
  if (classification.types.length === 0 && brand) {
    classification = classifyText(tokens, category);
  }
  const {brands, head, modifiers, subjectTokens} = classification;
  const isUncertain = head?.isUncertain ?? false;
  // "Beef Wellington" is a dish outside the taxonomy, not beef.
  const isUnknownDish =
    isUncertain &&
    head?.type.role === 'ingredient' &&
    !head.span.phrase.isMultiWord &&
    !brands.some(({type}) => type?.aisleId === head.type.aisleId);
  const namedTypes = isUnknownDish ? [] : classification.types;
  const brandTerms = [...statedBrand.terms, ...brands.map(({key}) => key)];
  const types = new Set<ProductType>();
  for (const namedType of namedTypes) {
    for (const type of [
      namedType,
      ...findVarieties(namedType, subjectTokens),
    ]) {
      for (const member of [type, ...type.ancestors]) {
        types.add(member);
        member.groups.forEach(group => types.add(group));
      }
    }
  }
  const isAnyVariety = ANY_VARIETY_PATTERN.test(title);
  const isUnrestricted =
    isAnyVariety ||
    (modifiers.length === 0 && !classification.isImpliedByBrand);
  return {
    types,
    namedTypes,
    modifiers: getStems(modifiers),
    unrestrictedTypes: isUnrestricted
      ? namedTypes.filter(
          type => ![...types].some(other => other.ancestors.includes(type)),
        )
      : [],
    terms: new Set([...getStems(tokens), ...brandTerms]),
    brandTerms,
    isAnyVariety,
    isUncertain,
  };
}
