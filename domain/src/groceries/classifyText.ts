import {
  createClause,
  findHead,
  HEAD_RANKS,
  scoreHead,
  splitClauses,
  type Clause,
  type Head,
} from './clauses';
import {
  getTaxonomy,
  isSameOrSubtype,
  type Phrase,
  type ProductType,
} from './taxonomy/taxonomy';
import {isDescriptor} from './taxonomy/wordClasses';
import type {Token} from './tokens';

export interface Classification {
  /** More than one for "A or B"; empty if the text names no known product. */
  types: ProductType[];
  isImpliedByBrand: boolean;
  brands: Phrase[];
  /** Words that narrow the type: flavors, varieties and unknown brands. */
  modifiers: Token[];
  /** Words outside brands and prepositional phrases. */
  subjectTokens: Token[];
}

const NON_FOOD_CATEGORIES = ['household', 'personal_care', 'baby', 'pet'];

function isFood(type: ProductType): boolean {
  return !type.categories.some(category =>
    NON_FOOD_CATEGORIES.includes(category),
  );
}

/** Drops "with honey" and "in water". A preposition before any product, as in "Save $1 on", drops nothing. */
function selectSubjectClauses(clauses: Clause[]): Clause[] {
  let hasSubject = false;
  let isComplement = false;
  return clauses.filter(({separator, spans}) => {
    if (separator !== 'or') {
      isComplement = hasSubject && separator !== ',';
    }
    hasSubject ||= spans.some(
      ({phrase}) => phrase.kind === 'type' && !phrase.isWeak,
    );
    // Pet food titles put the recipe first: "Dinner with Beef Wet Dog Food".
    return (
      !isComplement || spans.some(({phrase}) => phrase.type?.aisleId === 'pet')
    );
  });
}

/** Resolves a compound whose words are apart or reversed: "Chocolate Lowfat Milk", "Treats for Dogs". */
function resolveSplitCompound(head: Head, tokens: Token[]): ProductType {
  if (head.span.endIndex - head.span.startIndex > 1) {
    return head.type;
  }
  for (const {stem} of tokens) {
    const phrase = getTaxonomy().phrasesByKey.get(stem + head.span.phrase.key);
    if (
      phrase?.kind === 'type' &&
      phrase.type &&
      phrase.type.stems.length > 1
    ) {
      return phrase.type;
    }
  }
  return head.type;
}

/** Returns the type named across the boundary of two token lists, as in "Apple" + "Juice". */
function findJoinedType(
  leftTokens: Token[],
  rightTokens: Token[],
): ProductType | null {
  const span = createClause('', [...leftTokens, ...rightTokens]).spans.find(
    ({startIndex, endIndex}) =>
      startIndex < leftTokens.length && endIndex > leftTokens.length,
  );
  return span?.phrase.kind === 'type' ? span.phrase.type : null;
}

/** Returns the product that `clause` offers beside `primary`, or null if it lists a flavor. */
function findAlternativeType(
  clause: Clause,
  head: Head | null,
  primary: Head,
  isBeforePrimary: boolean,
): ProductType | null {
  const primaryTokens = primary.clause.tokens.slice(0, primary.span.endIndex);
  const isPlural = clause.tokens[clause.tokens.length - 1]?.isPlural;
  const joinedType = isBeforePrimary
    ? !isPlural &&
      (findJoinedType(clause.tokens, primaryTokens.slice(-2)) ??
        findJoinedType(clause.tokens, primaryTokens.slice(-1)))
    : findJoinedType(primaryTokens.slice(0, -1), clause.tokens);
  if (joinedType) {
    return joinedType;
  }
  const isProduct =
    head &&
    (head.rank >= primary.rank ||
      head.type.aisleId === primary.type.aisleId ||
      (isBeforePrimary && (isPlural || primaryTokens.length === 1)));
  return isProduct ? head.type : null;
}

/** True if "Apple or Grape Juice" shares the last noun of `next` with `previous`. */
function hasSharedNoun(previous: Head, next: Head): boolean {
  const {tokens} = previous.clause;
  const {endIndex} = next.span;
  return (
    next.clause.separator === 'or' &&
    endIndex > 1 &&
    !tokens[tokens.length - 1]?.isPlural &&
    findJoinedType(tokens, next.clause.tokens.slice(endIndex - 1, endIndex)) !==
      null
  );
}

function selectPrimaryHead(
  heads: (Head | null)[],
  category: string | null,
): Head | null {
  return heads.reduce(
    (primary, head) =>
      head &&
      (!primary ||
        scoreHead(head, category) > scoreHead(primary, category) ||
        hasSharedNoun(primary, head))
        ? head
        : primary,
    null,
  );
}

/** True if `head` is only the flavor or form of a branded product, as in "Doritos Nacho Cheese". */
function isOverriddenByBrand(
  head: Head,
  brandType: ProductType,
  category: string | null,
): boolean {
  if (
    head.rank === HEAD_RANKS.weak ||
    (isFood(head.type) && !isFood(brandType))
  ) {
    return true;
  }
  const isCategoryAgainstBrand =
    category !== null &&
    head.type.categories.includes(category) &&
    !brandType.categories.includes(category);
  return (
    head.rank < HEAD_RANKS.product &&
    head.type.aisleId !== brandType.aisleId &&
    !isCategoryAgainstBrand
  );
}

function getTokensOutside(
  clauses: Clause[],
  isExcluded: (phrase: Phrase) => boolean,
): Token[] {
  const outsideTokens: Token[] = [];
  for (const {tokens, spans} of clauses) {
    const excludedSpans = spans.filter(span => isExcluded(span.phrase));
    outsideTokens.push(
      ...tokens.filter(
        (_token, index) =>
          !excludedSpans.some(
            span => index >= span.startIndex && index < span.endIndex,
          ),
      ),
    );
  }
  return outsideTokens;
}

/** Finds the product types that `tokens` name. `statedBrands` are brands given apart from the text. */
export function classifyText(
  tokens: Token[],
  category: string | null = null,
  statedBrands: Phrase[] = [],
): Classification {
  const allClauses = splitClauses(tokens);
  const clauses = selectSubjectClauses(allClauses);
  const brands = [...statedBrands];
  for (const {spans} of clauses) {
    brands.push(
      ...spans
        .map(span => span.phrase)
        .filter(phrase => phrase.kind === 'brand'),
    );
  }
  const brandType = brands.filter(brand => brand.type).pop()?.type;
  const subjectTokens = getTokensOutside(
    clauses,
    phrase => phrase.kind === 'brand',
  );
  const heads = clauses.map(clause => findHead(clause, category));
  const primary = selectPrimaryHead(heads, category);
  const lastAlternativeIndex = clauses
    .map(
      clause => clause.separator === 'or' && !clause.tokens.every(isDescriptor),
    )
    .lastIndexOf(true);

  let types: ProductType[] = [];
  if (primary) {
    const purposeTokens = allClauses
      .filter(clause => clause.separator === 'for')
      .flatMap(clause => clause.tokens);
    const purposeType = resolveSplitCompound(primary, purposeTokens);
    const primaryType =
      isFood(purposeType) || purposeType === primary.type
        ? resolveSplitCompound(
            primary,
            lastAlternativeIndex < 0 ? subjectTokens : primary.clause.tokens,
          )
        : purposeType;
    if (
      primaryType !== primary.type ||
      !brandType ||
      !isOverriddenByBrand(primary, brandType, category)
    ) {
      const primaryIndex = heads.indexOf(primary);
      types = clauses
        .slice(0, lastAlternativeIndex + 1)
        .map((clause, index) =>
          index === primaryIndex
            ? null
            : findAlternativeType(
                clause,
                heads[index] ?? null,
                primary,
                index < primaryIndex,
              ),
        )
        .filter(type => type !== null);
      types.unshift(
        brandType && isSameOrSubtype(brandType, primaryType)
          ? brandType
          : primaryType,
      );
    }
  }
  if (category !== null && NON_FOOD_CATEGORIES.includes(category)) {
    types = types.filter(type => !isFood(type));
  }
  const modifiers = getTokensOutside(
    clauses,
    phrase =>
      phrase.kind === 'brand' ||
      (types.length > 0 && phrase === primary?.span.phrase) ||
      types.some(type => phrase.type && isSameOrSubtype(type, phrase.type)),
  ).filter(token => !isDescriptor(token));
  const impliedTypes = types.length === 0 && brandType ? [brandType] : null;
  return {
    types: impliedTypes ?? types,
    isImpliedByBrand: impliedTypes !== null,
    brands,
    modifiers,
    subjectTokens,
  };
}
