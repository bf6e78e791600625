import type {Brand} from './brands';
import {isNumeric} from './lineText';
import type {ProductFeatures} from './matchWeights';
import type {OfferTerms} from './offerTerms';
import {scoreSharedName} from './productNames';
import {isPluralMention, type ProductReading} from './readProduct';
import {findUnusualWords} from './typeEvidence';
import {getVocabulary, listUsualStems} from './vocabulary';

/** The evidence that a line which names no type of the offer only omits the title's noun. `isSold` is true if `brand` can sell the type that it names. */
export function getOmittedNounFeatures(
  product: ProductReading,
  brand: Brand | null,
  terms: OfferTerms,
  isSold: boolean,
): ProductFeatures {
  // After a known brand, the title of an offer for any brand is a flavor.
  if (!terms.brand && brand?.types.length) {
    return {};
  }
  const {head, words} = product;
  const {adjectives} = getVocabulary();
  const usualStems = terms.types.flatMap(listUsualStems);
  const titleWords = words.filter(
    ({isExpected, text, expansions}) =>
      isExpected &&
      expansions.some(
        other => other.isExpected && other.spellingCost < text.length,
      ),
  );
  const isWithinTitle =
    titleWords.length > 0 &&
    words.every(
      ({isExpected, text, stems}) =>
        isExpected ||
        isNumeric(text) ||
        stems.some(stem => usualStems.includes(stem) || adjectives.has(stem)),
    );
  const mayBeFlavor =
    head !== null &&
    head.type.role !== 'product' &&
    !isPluralMention(head, words);
  return {
    isUnnamedWithinTitle: !head && isWithinTitle,
    // In "CHICKEN TORTILLA", the title of a soup explains a word that tortillas seldom have.
    explainsUnusualWord:
      head !== null &&
      isWithinTitle &&
      head.wordIndexes.every(index => words[index]!.isExpected) &&
      findUnusualWords(product, titleWords).length > 0,
    // The title can be a name that only receipts use for the line's type: "Frozen Dessert".
    isHeadWholeTitle:
      head !== null &&
      head.isShorthand &&
      terms.alternatives.some(stems => String(stems) === String(head.stems)),
    // An English compound ends in its head noun: "OAT BRAN PITA".
    endsInOfferType: product.mentions.some(
      ({type, wordIndexes, spellingCost, isWeak}) =>
        type.role === 'product' &&
        !isWeak &&
        spellingCost === 0 &&
        terms.types.includes(type) &&
        wordIndexes.includes(words.length - 1),
    ),
    isFlavorHead:
      mayBeFlavor &&
      !isSold &&
      ((brand?.kind === 'unlisted' && terms.isAnyVariety) ||
        head.stems.every(stem => usualStems.includes(stem))),
    sharedNameScore: !head || mayBeFlavor ? scoreSharedName(words) : 0,
    isBrandOnlyTitle:
      terms.brand !== null && !terms.isTypeNamed && terms.isAnyVariety,
  };
}
