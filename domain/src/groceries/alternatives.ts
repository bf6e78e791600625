import {findPreviousSpan, HEAD_RANKS, type Clause, type Head} from './clauses';
import {findSpans} from './phraseSpans';
import type {ProductType} from './taxonomy/taxonomy';
import type {Token} from './tokens';

/** Returns the type named across the boundary of two token lists, as in "Apple" + "Juice". */
function findJoinedType(
  leftTokens: Token[],
  rightTokens: Token[],
  minRightTokenCount: number = rightTokens.length,
): ProductType | null {
  const span = findSpans([...leftTokens, ...rightTokens]).find(
    ({startIndex, endIndex}) =>
      startIndex < leftTokens.length &&
      endIndex >= leftTokens.length + minRightTokenCount,
  );
  return span?.phrase.kind === 'type' && span.phrase.isMultiWord
    ? span.phrase.type
    : null;
}

function endsInPlural({tokens}: Clause): boolean {
  return tokens[tokens.length - 1]?.isPlural ?? false;
}

/** Returns the type that `clause` forms with the noun of a later head: apple juice in "Apple or Grape Juice". */
export function findSharedNounType(
  clause: Clause,
  laterHead: Head,
): ProductType | null {
  const headTokens = laterHead.clause.tokens.slice(0, laterHead.span.endIndex);
  const lastStem = clause.tokens[clause.tokens.length - 1]?.stem;
  // A repeated word is a product of its own: "Pasta or Pasta Sauce".
  return endsInPlural(clause) ||
    headTokens.length === 1 ||
    headTokens.some(({stem}) => stem === lastStem)
    ? null
    : (findJoinedType(clause.tokens, headTokens.slice(-2)) ??
        findJoinedType(clause.tokens, headTokens.slice(-1)));
}

/** Returns how many leading clauses form an "A, B or C" list. "16 oz or larger" is no such list. */
export function countAlternativeClauses(clauses: Clause[]): number {
  return clauses.reduce(
    (count, {separator, tokens}, index) =>
      separator === 'or' && !tokens.every(token => token.isDescriptor)
        ? index + 1
        : count,
    0,
  );
}

/** Returns the product that `clause` offers beside `primary`, or null if it lists a flavor. */
function findAlternativeType(
  clause: Clause,
  head: Head | null,
  primary: Head,
  isBeforePrimary: boolean,
): ProductType | null {
  const {endIndex} = primary.span;
  const joinedType = isBeforePrimary
    ? findSharedNounType(clause, primary)
    : findJoinedType(
        primary.clause.tokens.slice(0, endIndex - 1),
        clause.tokens,
        1,
      );
  if (joinedType || !head) {
    return joinedType;
  }
  const isProduct =
    head.rank >= primary.rank ||
    head.type.aisleId === primary.type.aisleId ||
    (isBeforePrimary && (endsInPlural(clause) || endIndex === 1));
  return isProduct ? head.type : null;
}

/** Returns the first product of "Shampoo and Conditioner". */
function findCoordinatedType({
  clause,
  span,
  type,
  rank,
}: Head): ProductType | null {
  const previousSpan = findPreviousSpan(clause, span);
  const isCoordinated =
    previousSpan?.phrase.kind === 'type' &&
    previousSpan.phrase.type?.aisleId === type.aisleId &&
    clause.tokens[previousSpan.endIndex]?.stem === 'and' &&
    (clause.tokens[previousSpan.endIndex - 1]?.isPlural ||
      (rank === HEAD_RANKS.product &&
        previousSpan.phrase.type.role === 'product'));
  return isCoordinated ? previousSpan.phrase.type : null;
}

/** Returns the products listed beside `primary`. `heads` holds the head of each clause. */
export function findAlternativeTypes(
  clauses: Clause[],
  heads: (Head | null)[],
  primary: Head,
): ProductType[] {
  const primaryIndex = heads.indexOf(primary);
  const types = clauses
    .slice(0, countAlternativeClauses(clauses))
    .map((clause, index) =>
      index === primaryIndex
        ? null
        : findAlternativeType(
            clause,
            heads[index] ?? null,
            primary,
            index < primaryIndex,
          ),
    );
  types.push(findCoordinatedType(primary));
  return types.filter(type => type !== null);
}
