import {memoizeByKey} from './collections';
import {findSpans} from './phraseSpans';
import {createProductProfile, type ProductProfile} from './productProfile';
import {expandReceiptText} from './receiptText';
import {isKnownWord} from './spelling';
import {isDescriptor} from './taxonomy/wordClasses';
import type {Token} from './tokens';

/** True if the named type is probably the flavor of another product, as in "WRAP BUFFALO CHKN" and "KIWI MANGO". */
function isFlavorOnly(profile: ProductProfile, tokens: Token[]): boolean {
  const [namedType] = profile.namedTypes;
  return findSpans(tokens).some(({phrase: {kind, type}, startIndex}) => {
    if (kind !== 'type' || !type || !namedType || profile.types.has(type)) {
      return false;
    }
    return type.aisleId === namedType.aisleId
      ? type.role === 'flavor' && namedType.role === 'flavor'
      : startIndex === 0 &&
          type.role === 'product' &&
          namedType.role !== 'product';
  });
}

/** Returns what a receipt line sells, or null unless its words settle that. */
export const getReceiptProfile = memoizeByKey(
  (description): ProductProfile | null => {
    const tokens = expandReceiptText(description);
    const lastNoun = tokens.filter(token => !isDescriptor(token)).pop();
    // An unresolved last word may be the product, and the words before it only its flavor.
    if (lastNoun && !isKnownWord(lastNoun)) {
      return null;
    }
    const profile = createProductProfile(
      tokens.map(token => token.word).join(' '),
      null,
      null,
    );
    return profile.isUncertain || isFlavorOnly(profile, tokens)
      ? null
      : profile;
  },
);
