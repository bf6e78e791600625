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
import {
  getTaxonomy,
  isSameOrSubtype,
  type Phrase,
  type ProductType,
} from './taxonomy/taxonomy';
import {getWordClasses, isDescriptor} from './taxonomy/wordClasses';
import {isNumber, type Token} from './tokens';

export interface Classification {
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
  if (!noun || !span.phrase.key.endsWith(noun)) {
    return type;
  }
  return tokens.reduce((resolvedType, {stem}) => {
    const phrase = getTaxonomy().phrasesByKey.get(stem + noun);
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

/** Returns the brands of a clause. A one-word brand after an adjective implies no type: "Golden Crest Honey" is honey. */
function findBrands({spans, tokens}: Clause): Phrase[] {
  return spans
    .filter(span => span.phrase.kind === 'brand')
    .map(({phrase, startIndex, endIndex}, index) => {
      const previousToken = tokens[startIndex - 1];
      const isInsideName =
        index === 0 &&
        endIndex < tokens.length &&
        previousToken &&
        !isNumber(previousToken) &&
        !getWordClasses().salesWords.has(previousToken.stem);
      return isInsideName &&
        !phrase.isMultiWord &&
        phrase.type &&
        !isFood(phrase.type)
        ? {...phrase, type: null}
        : phrase;
    });
}

function getTokensOutside(
  clauses: Clause[],
  isExcluded: (phrase: Phrase) => boolean,
): Token[] {
  const outsideTokens: Token[] = [];
  for (const {tokens, spans} of clauses) {
    let startIndex = 0;
    for (const span of spans) {
      if (isExcluded(span.phrase)) {
        outsideTokens.push(...tokens.slice(startIndex, span.startIndex));
        startIndex = span.endIndex;
      }
    }
    outsideTokens.push(...tokens.slice(startIndex));
  }
  return outsideTokens;
}

/** Finds the product types that `tokens` name. `statedBrands` are brands given apart from the text. */
export function classifyText(
  tokens: Token[],
  category: string | null = null,
  statedBrands: Phrase[] = [],
): Classification {
  const clauses = selectSubjectClauses(splitClauses(tokens));
  const brands = statedBrands.concat(...clauses.map(findBrands));
  const brand = brands.filter(({type}) => type).pop();
  const brandType = brand?.type ?? null;
  const subjectTokens = getTokensOutside(
    clauses,
    phrase => phrase.kind === 'brand',
  );
  const heads = clauses.map(clause => findHead(clause, category));
  const primary = selectPrimaryHead(heads, brandType, category);

  let namedTypes: ProductType[] = [];
  if (primary) {
    const primaryType = resolveSplitCompound(
      primary,
      countAlternativeClauses(clauses) > 0
        ? getTokensOutside([primary.clause], phrase => phrase.kind === 'brand')
        : subjectTokens,
    );
    if (
      primaryType !== primary.type ||
      !brand ||
      !isOverriddenByBrand(primary, brand, category)
    ) {
      namedTypes = [
        brandType && !brand?.isWeak && isSameOrSubtype(brandType, primaryType)
          ? brandType
          : primaryType,
        ...findAlternativeTypes(clauses, heads, primary),
      ];
    }
  }
  const isImpliedByBrand = namedTypes.length === 0 && brandType !== null;
  const types = applyDepartment(
    isImpliedByBrand ? [brandType] : namedTypes,
    tokens,
    category,
  );
  const modifiers = getTokensOutside(
    clauses,
    phrase =>
      phrase.kind === 'brand' ||
      (namedTypes.length > 0 && phrase === primary?.span.phrase) ||
      types.some(type => phrase.type && isSameOrSubtype(type, phrase.type)),
  ).filter(token => !isDescriptor(token));
  return {
    types,
    head: namedTypes.length > 0 ? primary : null,
    isImpliedByBrand,
    brands,
    modifiers,
    subjectTokens,
  };
}
