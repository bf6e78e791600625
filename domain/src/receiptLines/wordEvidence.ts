import {getWordClasses} from '../groceries/taxonomy/wordClasses';
import type {Brand} from './brands';
import {isListedType} from './brandTypes';
import type {LineWord} from './expandWords';
import {isNumeric} from './lineText';
import type {OfferTerms} from './offerTerms';
import type {ProductReading} from './readProduct';
import type {TypeMention} from './typeMentions';
import {getVocabulary} from './vocabulary';

const MIN_LETTER_COUNT = 3;

function isNeutral({stems}: LineWord): boolean {
  return stems.some(stem => getVocabulary().neutralWords.has(stem));
}

function isUnexpected({isExpected, text}: LineWord): boolean {
  return !isExpected && text.length > 2 && !isNumeric(text);
}

/** Judges a line that names no product: "EMBERLINE DARK", "KS BATH". */
function supportsUnnamedProduct(
  {words, mentions, types}: ProductReading,
  expectedWords: LineWord[],
  brand: Brand | null,
): boolean {
  if (brand?.kind === 'store') {
    return expectedWords.length > 2 * words.filter(isUnexpected).length;
  }
  const otherWords = words.filter(
    (word, index) =>
      isUnexpected(word) &&
      !isNeutral(word) &&
      !mentions.some(({wordIndexes}) => wordIndexes.includes(index)),
  );
  // An adjective or a flavor does not outweigh the type that the brand implies.
  const isOtherTypeImplied =
    types.length > 0 &&
    expectedWords.every(
      word =>
        word.stems.some(stem => getVocabulary().adjectives.has(stem)) ||
        mentions.some(
          ({type, wordIndexes}) =>
            type.role === 'flavor' && wordIndexes.includes(words.indexOf(word)),
        ),
    );
  return !isOtherTypeImplied && expectedWords.length >= otherWords.length;
}

/** Judges a line whose product is a modifier in the title: "PUBLIX LT VANILLA" can be yogurt, whereas "KROGER MILK" is no almond milk. */
function supportsTruncatedName(
  {words, types}: ProductReading,
  head: TypeMention,
  expectedWords: LineWord[],
  brand: Brand | null,
  terms: OfferTerms,
): boolean {
  if (words.some(word => isUnexpected(word) && !isNeutral(word))) {
    return false;
  }
  const otherWords = expectedWords.filter(
    word =>
      !head.wordIndexes.includes(words.indexOf(word)) &&
      !word.stems.includes('organic'),
  );
  const isOfferNoun = terms.types.some(
    ({stems}) => stems[stems.length - 1] === head.stems[head.stems.length - 1],
  );
  const isFlavor = head.type.role === 'flavor';
  const hasVariety = otherWords.some(word => isFlavor || !isNeutral(word));
  if (brand?.kind !== 'store' && !isListedType(types[0]!, brand)) {
    return (
      hasVariety ||
      isFlavor ||
      head.type.isForm ||
      (isOfferNoun && head.type.role === 'product') ||
      terms.types.some(type => isListedType(type, brand))
    );
  }
  // The brand also sells the named product, so the line must go on like the title.
  const isContinued = otherWords.some(
    word =>
      words.indexOf(word) > Math.max(...head.wordIndexes) && !isNeutral(word),
  );
  const isStoreFlavor =
    brand?.kind === 'store' &&
    head.type.role !== 'product' &&
    (hasVariety || otherWords.length > 1);
  return !isOfferNoun && (isContinued || isStoreFlavor);
}

/** True if a line that does not name the offer's type consists of other words of its title. */
export function hasWordEvidence(
  product: ProductReading,
  brand: Brand | null,
  terms: OfferTerms,
): boolean {
  const {words, head} = product;
  // The catalog's product may be the only one of an unlisted brand.
  if (terms.brand?.kind === 'unlisted' && brand === terms.brand && !head) {
    return true;
  }
  const expectedWords = words.filter(
    ({isExpected, text}) => isExpected && text.length > 1,
  );
  const isInTitle =
    expectedWords.map(({text}) => text).join('').length >= MIN_LETTER_COUNT &&
    (head?.wordIndexes.every(index => words[index]!.isExpected) ?? true);
  if (terms.types.length === 0) {
    const isBrandOnly =
      terms.brand !== null &&
      terms.alternatives.some(stems =>
        stems.every(stem =>
          (terms.isAnyVariety
            ? getVocabulary().neutralWords
            : getWordClasses().salesWords
          ).has(stem),
        ),
      );
    return isBrandOnly || isInTitle;
  }
  if (!terms.brand || !isInTitle) {
    return false;
  }
  return head
    ? supportsTruncatedName(product, head, expectedWords, brand, terms)
    : supportsUnnamedProduct(product, expectedWords, brand);
}
