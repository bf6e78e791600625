import {isFood} from './departments';
import {findSpans, type PhraseSpan} from './phraseSpans';
import type {ProductType} from './taxonomy/taxonomy';
import {getWordClasses} from './taxonomy/wordClasses';
import type {Token} from './tokens';

export interface Clause {
  /** The comma, "or" or preposition before the clause; empty for the first. */
  separator: string;
  tokens: Token[];
  spans: PhraseSpan[];
}

/** A phrase that may name the product. */
export interface Head {
  type: ProductType;
  span: PhraseSpan;
  clause: Clause;
  rank: number;
  /** True if an unknown noun follows, as in "Egg Dye", and the category does not confirm the type. */
  isUncertain: boolean;
}

/** The likelihood that a phrase names the product and does not describe it. */
export const HEAD_RANKS = {weak: 0, flavor: 1, ingredient: 2, product: 3};

/** Splits at commas, "or" and prepositions that are not inside a known phrase. */
export function splitClauses(tokens: readonly Token[]): Clause[] {
  const {prepositions} = getWordClasses();
  const spans = findSpans(tokens);
  let clause: Clause = {separator: '', tokens: [], spans: []};
  const clauses = [clause];
  let spanIndex = 0;
  let spanEndIndex = 0;
  tokens.forEach((token, index) => {
    const span = spans[spanIndex];
    if (span?.startIndex === index) {
      const startIndex = clause.tokens.length;
      clause.spans.push({
        phrase: span.phrase,
        startIndex,
        endIndex: startIndex + span.endIndex - index,
      });
      spanEndIndex = span.endIndex;
      spanIndex++;
    }
    const {stem} = token;
    if (
      index >= spanEndIndex &&
      (stem === ',' || stem === 'or' || prepositions.has(stem))
    ) {
      clause = {separator: stem, tokens: [], spans: []};
      clauses.push(clause);
    } else {
      clause.tokens.push(token);
    }
  });
  return clauses;
}

export function findPreviousSpan(
  {spans}: Clause,
  span: PhraseSpan,
): PhraseSpan | undefined {
  const index = spans.indexOf(span);
  return index > 0 ? spans[index - 1] : undefined;
}

function isFollowedByUnknownNoun(clause: Clause, span: PhraseSpan): boolean {
  const nextToken = clause.tokens[span.endIndex];
  return (
    nextToken !== undefined &&
    span === clause.spans[clause.spans.length - 1] &&
    !nextToken.isDescriptor &&
    !getWordClasses().dietary.has(nextToken.stem) &&
    !/(ed|ly|less)$/.test(nextToken.word)
  );
}

/** True for "bars" in "Lemon Bars", and false for a package, as in "Garlic Cloves". */
function isFormOfIngredient(clause: Clause, span: PhraseSpan): boolean {
  const previousSpan = findPreviousSpan(clause, span);
  const previousType = previousSpan?.phrase.type;
  return (
    previousSpan?.endIndex === span.startIndex &&
    previousSpan.phrase.kind !== 'brand' &&
    (!previousType ||
      (previousType.role !== 'product' && isFood(previousType))) &&
    !clause.tokens
      .slice(span.startIndex, span.endIndex)
      .every(token => token.isDescriptor)
  );
}

function createHead(
  clause: Clause,
  span: PhraseSpan,
  category: string | null,
): Head | null {
  const {kind, type, isWeak} = span.phrase;
  if (kind !== 'type' || !type) {
    return null;
  }
  const nextStem = clause.tokens[span.endIndex]?.stem ?? '';
  const isPlural = clause.tokens[span.endIndex - 1]?.isPlural;
  const isUncertain =
    !isPlural &&
    !type.categories.includes(category ?? '') &&
    isFollowedByUnknownNoun(clause, span);
  if (
    (!isPlural && getWordClasses().flavorMarkers.has(nextStem)) ||
    (isUncertain && type.role === 'flavor')
  ) {
    return null;
  }
  // Flavors are written in the singular: "Almonds Sea Salt" is almonds.
  const role = isPlural && type.role === 'flavor' ? 'ingredient' : type.role;
  return {
    type,
    span,
    clause,
    isUncertain,
    rank: HEAD_RANKS[
      isWeak && !isFormOfIngredient(clause, span) ? 'weak' : role
    ],
  };
}

/** Returns `head.rank`, raised above all other ranks if the type belongs to `category`. */
export function scoreHead(head: Head, category: string | null): number {
  const isInCategory =
    category !== null &&
    head.rank > HEAD_RANKS.weak &&
    head.type.categories.includes(category);
  return head.rank + (isInCategory ? HEAD_RANKS.product : 0);
}

/** Returns the last phrase of the clause, unless it is the flavor or package of an earlier one. */
export function findHead(clause: Clause, category: string | null): Head | null {
  let bestHead: Head | null = null;
  for (const span of clause.spans) {
    const head = createHead(clause, span, category);
    if (
      head &&
      (!bestHead ||
        head.rank === HEAD_RANKS.product ||
        scoreHead(head, category) >= scoreHead(bestHead, category))
    ) {
      bestHead = head;
    }
  }
  return bestHead;
}
