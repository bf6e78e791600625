import {
  countAlternativeClauses,
  findAlternativeTypes,
  findSharedNounType,
} from './alternatives';
import {
  findHead,
  HEAD_RANKS,
  scoreHead,
  splitClauses,
  type Clause,
  type Head,
} from './clauses';
import {applyDepartment, isFood} from './departments';
import {canExtendSuffix, type PhraseSpan} from './phraseSpans';
import {
  getTaxonomy,
  isSameOrSubtype,
  type Phrase,
  type ProductType,
} from './taxonomy/taxonomy';
import {getWordClasses} from './taxonomy/wordClasses';
import type {Token} from './tokens';

interface Classification {
  /** More than one for "A or B"; empty if the text names no known product. */
  types: ProductType[];
  isImpliedByBrand: boolean;
  /** The phrase that names the first type; null if there is none. */
  head: Head | null;
  brands: Phrase[];
  /** Words that narrow the type: flavors, varieties and unknown brands. */
  modifiers: Token[];
  /** Words outside brands and prepositional phrases. */
  subjectTokens: Token[];
}

function isBrand(phrase: Phrase): boolean {
  return phrase.kind === 'brand';
}

/** Drops "with honey" and "in water". A preposition before any product, as in "Save $1 on", drops nothing. */
function selectSubjectClauses(clauses: Clause[]): Clause[] {
  let hasSubject = false;
  let isComplement = false;
  return clauses.filter(({separator, spans, tokens}) => {
    if (separator !== 'or') {
      isComplement = hasSubject && separator !== ',';
    }
    hasSubject ||= spans.some(
      ({phrase}) =>
        phrase.kind === 'type' && (!phrase.isWeak || tokens.length === 1),
    );
    // Pet food titles put the recipe first: "Dinner with Beef Wet Dog Food".
    return (
      !isComplement || spans.some(({phrase}) => phrase.type?.aisleId === 'pet')
    );
  });
}

/** Resolves a compound whose words are apart or reversed: "Chocolate Lowfat Milk", "Milk, Almond". */
function resolveSplitCompound(
  {span, type}: Head,
  tokens: Token[],
): ProductType {
  const noun = span.phrase.isMultiWord
    ? type.ancestors[0]?.stems.join('')
    : span.phrase.key;
  if (!noun || !span.phrase.key.endsWith(noun) || !canExtendSuffix(noun)) {
    return type;
  }
  const {phrasesByKey} = getTaxonomy();
  return tokens.reduce((resolvedType, {stem}) => {
    const phrase = phrasesByKey.get(stem + noun);
    const isSibling =
      span.phrase.isMultiWord &&
      phrase?.type?.ancestors[0] === type.ancestors[0];
    return phrase?.kind === 'type' &&
      phrase.isMultiWord &&
      phrase.type &&
      !isSibling
      ? phrase.type
      : resolvedType;
  }, type);
}

function selectPrimaryHead(
  heads: (Head | null)[],
  brandType: ProductType | null,
  category: string | null,
): Head | null {
  return (
    heads.find(
      head =>
        head?.rank === HEAD_RANKS.product &&
        brandType &&
        isSameOrSubtype(brandType, head.type),
    ) ??
    heads.reduce((primary, head) => {
      if (!primary || !head) {
        return primary ?? head;
      }
      const isBetter =
        scoreHead(head, category) > scoreHead(primary, category) ||
        (head.clause.separator === 'or' &&
          findSharedNounType(primary.clause, head));
      return isBetter ? head : primary;
    }, null)
  );
}

/** True if `head` is only the flavor or form of a branded product, as in "Doritos Nacho Cheese". */
function isOverriddenByBrand(
  {type, rank}: Head,
  {type: brandType, isWeak}: Phrase,
  category: string | null,
): boolean {
  if (
    !brandType ||
    (category !== null &&
      type.categories.includes(category) &&
      !brandType.categories.includes(category))
  ) {
    return false;
  }
  if (rank === HEAD_RANKS.weak || (type.isForm && !isWeak)) {
    return true;
  }
  const isNonFoodConfirmed =
    !isFood(brandType) && brandType.categories.includes(category ?? '');
  if (
    isFood(type) &&
    (isNonFoodConfirmed ||
      brandType.aisleId === 'pet' ||
      brandType.aisleId === 'baby')
  ) {
    return true;
  }
  const isCertain = !isWeak && (isFood(brandType) || isNonFoodConfirmed);
  return (
    type.aisleId !== brandType.aisleId &&
    rank <= (isCertain ? HEAD_RANKS.ingredient : HEAD_RANKS.flavor)
  );
}

/** True for a one-word non-food brand after an adjective, which implies no type: "Golden Crest Honey" is honey. */
function isInsideUnknownName(
  {spans, tokens}: Clause,
  span: PhraseSpan,
): boolean {
  const {isMultiWord, type} = span.phrase;
  const previousToken = tokens[span.startIndex - 1];
  return (
    !isMultiWord &&
    type !== null &&
    !isFood(type) &&
    span === spans.find(({phrase}) => isBrand(phrase)) &&
    span.endIndex < tokens.length &&
    previousToken !== undefined &&
    !previousToken.isNumber &&
    !getWordClasses().salesWords.has(previousToken.stem)
  );
}

function findBrands(clauses: Clause[], statedBrands: Phrase[]): Phrase[] {
  let brands = statedBrands;
  clauses.forEach(clause =>
    clause.spans.forEach(span => {
      const {phrase} = span;
      if (isBrand(phrase)) {
        brands = [
          ...brands,
          isInsideUnknownName(clause, span) ? {...phrase, type: null} : phrase,
        ];
      }
    }),
  );
  return brands;
}

function getTokensOutside(
  clauses: Clause[],
  isExcluded: (phrase: Phrase) => boolean,
): Token[] {
  const outsideTokens: Token[] = [];
  clauses.forEach(({tokens, spans}) => {
    let spanIndex = 0;
    for (let index = 0; index < tokens.length; index++) {
      const span = spans[spanIndex]?.startIndex === index && spans[spanIndex++];
      if (span && isExcluded(span.phrase)) {
        index = span.endIndex - 1;
      } else {
        outsideTokens.push(tokens[index]!);
      }
    }
  });
  return outsideTokens;
}

/** Returns the types that `primary` and its alternatives name, or none if `brand` overrides them. */
function findNamedTypes(
  clauses: Clause[],
  heads: (Head | null)[],
  primary: Head,
  subjectTokens: Token[],
  brand: Phrase | undefined,
  category: string | null,
): ProductType[] {
  const primaryType = resolveSplitCompound(
    primary,
    countAlternativeClauses(clauses) > 0
      ? getTokensOutside([primary.clause], isBrand)
      : subjectTokens,
  );
  if (
    primaryType === primary.type &&
    brand &&
    isOverriddenByBrand(primary, brand, category)
  ) {
    return [];
  }
  return [
    brand?.type && !brand.isWeak && isSameOrSubtype(brand.type, primaryType)
      ? brand.type
      : primaryType,
    ...findAlternativeTypes(clauses, heads, primary),
  ];
}

/** Finds the product types that `tokens` name. `statedBrands` are brands given apart from the text. */
export function classifyText(
  tokens: Token[],
  category: string | null = null,
  statedBrands: Phrase[] = [],
): Classification {
  const clauses = selectSubjectClauses(splitClauses(tokens));
  const brands = findBrands(clauses, statedBrands);
  const brand = brands.filter(({type}) => type).pop();
  const brandType = brand?.type ?? null;
  const subjectTokens = getTokensOutside(clauses, isBrand);
  const heads = clauses.map(clause => findHead(clause, category));
  const primary = selectPrimaryHead(heads, brandType, category);
  const namedTypes = primary
    ? findNamedTypes(clauses, heads, primary, subjectTokens, brand, category)
    : [];
  const head = namedTypes.length > 0 ? primary : null;
  const isImpliedByBrand = !head && brandType !== null;
  const types = applyDepartment(
    isImpliedByBrand ? [brandType] : namedTypes,
    tokens,
    category,
  );
  const modifiers = getTokensOutside(
    clauses,
    phrase =>
      phrase === head?.span.phrase ||
      isBrand(phrase) ||
      types.some(type => phrase.type && isSameOrSubtype(type, phrase.type)),
  ).filter(token => !token.isDescriptor);
  return {types, head, isImpliedByBrand, brands, modifiers, subjectTokens};
}
