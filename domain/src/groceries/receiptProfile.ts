import {classifyText} from './classifyText';
import type {Head} from './clauses';
import {memoizeByKey} from './collections';
import {findSpans} from './phraseSpans';
import {createProductProfile, type ProductProfile} from './productProfile';
import {expandReceiptText} from './receiptText';
import {isKnownWord} from './spelling';
import {
  isSameOrSubtype,
  type Phrase,
  type ProductType,
} from './taxonomy/taxonomy';
import {getWordClasses} from './taxonomy/wordClasses';
import type {Token} from './tokens';

function areRelatedTypes(left: ProductType, right: ProductType): boolean {
  return isSameOrSubtype(left, right) || isSameOrSubtype(right, left);
}

/** True for a name that often stands for an omitted product: "HINT WATERMELON" is water, and "SWANSON CHICKEN" broth. */
function isAmbiguousName({type, span, clause}: Head): boolean {
  return (
    span.phrase.isWeak ||
    (type.role !== 'product' && type.isGeneric) ||
    (type.role === 'flavor' && !clause.tokens[span.endIndex - 1]?.isPlural)
  );
}

/** True if `brand` suggests another product than `head`, as in "DOVE CUCUMBER" and "GATORADE FRT PNCH". */
function isConflictingBrand({type, isWeak}: Phrase, head: Head): boolean {
  const isInAisle = type?.aisleId === head.type.aisleId;
  if (!type || isWeak) {
    return !isInAisle && isAmbiguousName(head);
  }
  return (
    !areRelatedTypes(type, head.type) &&
    !(isInAisle && head.type.role === 'product')
  );
}

/** True if another phrase of `type` could be the product, as in "SPINACH FETA" and "WRAP BUFFALO CHKN". */
function isCompetingType(type: ProductType, head: Head): boolean {
  return (
    !areRelatedTypes(type, head.type) &&
    (type.role === 'product' || head.type.role !== 'product')
  );
}

/** True if the other words of a line make it doubtful that `head` names the product. */
function isDoubtfulHead(
  head: Head,
  tokens: Token[],
  {modifiers, types}: ProductProfile,
): boolean {
  const spans = findSpans(tokens);
  const unrelatedTokens = tokens.filter(
    ({stem}) =>
      modifiers.includes(stem) &&
      !getWordClasses().dietary.has(stem) &&
      !types.some(({stems}) => stems.includes(stem)),
  );
  // The product of "WATER BOTTLE STEEL" and "BREAD BAGS" is outside the taxonomy.
  const hasLaterNoun = tokens
    .slice(spans[spans.length - 1]?.endIndex)
    .some(token => token.word === 'bags' || unrelatedTokens.includes(token));
  return (
    head.isUncertain ||
    hasLaterNoun ||
    (isAmbiguousName(head) && unrelatedTokens.length > 0) ||
    spans.some(({phrase, startIndex, endIndex}) => {
      if (phrase.kind === 'brand') {
        return isConflictingBrand(phrase, head);
      }
      // A leading package word is a product: "ROLL SPICY TUNA".
      const isNoun =
        (startIndex === 0 && phrase.type?.aisleId !== head.type.aisleId) ||
        unrelatedTokens.includes(tokens[endIndex - 1]!);
      return isNoun && phrase.type && isCompetingType(phrase.type, head);
    })
  );
}

/** Returns what a receipt line sells, or null unless its words settle that. */
export const getReceiptProfile = memoizeByKey(
  (description): ProductProfile | null => {
    const tokens = expandReceiptText(description);
    const lastNoun = tokens.filter(token => !token.isDescriptor).pop();
    // An unresolved last word may be the product, and the words before it only its flavor.
    if (lastNoun && !isKnownWord(lastNoun)) {
      return null;
    }
    const profile = createProductProfile(
      tokens.map(token => token.word).join(' '),
      null,
      null,
    );
    const {head} = classifyText(tokens);
    return head && isDoubtfulHead(head, tokens, profile) ? null : profile;
  },
);
