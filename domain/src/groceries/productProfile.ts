import {classifyText} from './classifyText';
import {memoizeByKey} from './collections';
import {findSpans} from './phraseSpans';
import type {ProductType} from './taxonomy/taxonomy';
import {getPhraseKey, getStems, tokenizeText, type Token} from './tokens';

/** What an offer, a scanned product or a receipt line sells. */
export interface ProductProfile {
  /** The product's types and all their ancestors. */
  types: Set<ProductType>;
  /** Types of which the text names no particular variety. */
  unrestrictedTypes: ProductType[];
  /** The stems and brand keys of the title and the brand. */
  terms: Set<string>;
  brandTerms: string[];
  isAnyVariety: boolean;
}

const EXCLUSION_PATTERN =
  /\b(?:exclud\w+|excl|except|not valid|not including|does not include)\b[^)]*/gi;
const ANY_VARIETY_PATTERN =
  /\b(?:(?:any|all|select|selected) (?:variet|flavor|scent|kind|type|fat)|assorted)/i;

const parseBrand = memoizeByKey(brand => {
  const tokens = tokenizeText(brand);
  const phrases = findSpans(tokens)
    .filter(span => span.phrase.kind === 'brand')
    .map(span => span.phrase);
  return {
    tokens,
    phrases,
    terms: tokens.length > 0 ? [getPhraseKey(tokens), ...getStems(tokens)] : [],
  };
});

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
  const {brands, modifiers, subjectTokens} = classification;
  const brandTerms = [...statedBrand.terms, ...brands.map(({key}) => key)];
  const types = new Set<ProductType>();
  for (const namedType of classification.types) {
    for (const type of [
      namedType,
      ...findVarieties(namedType, subjectTokens),
    ]) {
      types.add(type);
      type.ancestors.forEach(ancestor => types.add(ancestor));
    }
  }
  const isAnyVariety = ANY_VARIETY_PATTERN.test(title);
  const isUnrestricted =
    isAnyVariety ||
    (modifiers.length === 0 && !classification.isImpliedByBrand);
  return {
    types,
    unrestrictedTypes: isUnrestricted
      ? classification.types.filter(
          type => ![...types].some(other => other.ancestors.includes(type)),
        )
      : [],
    terms: new Set([...getStems(tokens), ...brandTerms]),
    brandTerms,
    isAnyVariety,
  };
}
