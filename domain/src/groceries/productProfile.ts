import {classifyText} from './classifyText';
import {memoizeByKey} from './collections';
import {findSpans} from './phraseSpans';
import {findStorageForm, type StorageForm} from './storageForm';
import type {Phrase, ProductType} from './taxonomy/taxonomy';
import {getWordClasses} from './taxonomy/wordClasses';
import {getPhraseKey, getStems, tokenizeText, type Token} from './tokens';

/** What an offer, a scanned product or a receipt line sells. */
export interface ProductProfile {
  /** The product's types, with their ancestors and groups. */
  types: ProductType[];
  /** The types that the text names; more than one for "A or B". */
  namedTypes: ProductType[];
  /** The stems that narrow the named types, such as flavors. */
  modifiers: string[];
  /** Types of which the text names no particular variety. */
  unrestrictedTypes: ProductType[];
  /** The title's stems without descriptors, and `brandKeywords`. A keyword may repeat. */
  keywords: string[];
  brandKeywords: string[];
  isAnyVariety: boolean;
  storageForm: StorageForm | null;
}

const FORMS_BY_CATEGORY = new Map([
  ['produce', 'fresh'],
  ['frozen', 'frozen'],
  ['pantry', 'canned'],
]);

export const EXCLUSION_PATTERN =
  /\b(?:exclud\w+|excl|except|not valid|not including|does not include)\b[^)]*/gi;
export const ANY_VARIETY_PATTERN =
  /\b(?:(?:any|all|select|selected) (?:variet|flavor|scent|kind|type|fat|shape|style|cut|roast|color)|assorted)/i;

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
    keywords: names.flatMap(tokens => [
      getPhraseKey(tokens),
      ...getStems(tokens),
    ]),
  };
});

/** True if `productText` has every word of `brand`, or the whole of it with other spacing. */
export function hasStatedBrand(productText: string, brand: string): boolean {
  const {tokens: brandTokens} = parseBrand(brand);
  const tokens = tokenizeText(productText);
  const keywords = [
    ...getStems(tokens),
    ...findSpans(tokens).map(({phrase}) => phrase.key),
  ];
  return (
    keywords.includes(getPhraseKey(brandTokens)) ||
    brandTokens.every(({stem}) => keywords.includes(stem))
  );
}

function removeSequence(tokens: Token[], sequence: Token[]): Token[] {
  const firstStem = sequence[0]?.stem;
  const startIndex = tokens.findIndex(
    (token, index) =>
      token.stem === firstStem &&
      sequence.every(({stem}, offset) => tokens[index + offset]?.stem === stem),
  );
  return startIndex < 0
    ? tokens
    : tokens
        .slice(0, startIndex)
        .concat(tokens.slice(startIndex + sequence.length));
}

/** Appends `type`, its ancestors and their groups to `types`, each once. */
function appendWithSupertypes(types: ProductType[], type: ProductType): void {
  if (!types.includes(type)) {
    types.push(type);
    type.groups.forEach(group => appendWithSupertypes(types, group));
    type.ancestors.forEach(ancestor => appendWithSupertypes(types, ancestor));
  }
}

/** Adds the supertypes, and each related type whose words all occur, as "2% milk" does in "2% Filtered Milk". */
export function expandTypes(
  namedTypes: ProductType[],
  tokens: Token[],
): ProductType[] {
  const types: ProductType[] = [];
  namedTypes.forEach(type => {
    appendWithSupertypes(types, type);
    if (type.relatedNames.size === 0) {
      return;
    }
    const stems = getStems(tokens).concat(type.stems);
    stems.forEach(firstStem =>
      type.relatedNames.get(firstStem)?.forEach(name => {
        if (name.stems.every(stem => stems.includes(stem))) {
          appendWithSupertypes(types, name.type);
        }
      }),
    );
  });
  return types;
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
  // "Beef Wellington" is a dish outside the taxonomy, not beef.
  const isUnknownDish =
    head?.isUncertain &&
    head.type.role === 'ingredient' &&
    !head.span.phrase.isMultiWord &&
    !brands.some(({type}) => type?.aisleId === head.type.aisleId);
  const namedTypes = isUnknownDish ? [] : classification.types;
  const types = expandTypes(namedTypes, subjectTokens);
  const brandKeywords = statedBrand.keywords.concat(brands.map(({key}) => key));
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
          type => !types.some(other => other.ancestors.includes(type)),
        )
      : [],
    keywords: getStems(tokens.filter(token => !token.isDescriptor)).concat(
      brandKeywords,
    ),
    brandKeywords,
    isAnyVariety,
    storageForm:
      findStorageForm(namedTypes[0], getStems(tokens)) ??
      findStorageForm(namedTypes[0], [
        FORMS_BY_CATEGORY.get(category ?? '') ?? '',
      ]),
  };
}
