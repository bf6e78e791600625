import {isDerivedName} from './brandTypes';
import {isNumeric} from './lineText';
import {MAX_CLEAR_COST} from './lookUpWord';
import type {ProductFeatures} from './matchWeights';
import type {OfferTerms} from './offerTerms';
import {scoreSharedName} from './productNames';
import {isPluralMention, type ProductReading} from './readProduct';
import type {BrandedReading} from './readReceiptLine';
import {findUnusualWords} from './typeEvidence';
import {getVocabulary, listUsualStems} from './vocabulary';

/** The evidence that a line which names no type of the offer only omits the title's noun. `isSold` is true if `brand` can sell the type that it names. */
export function getOmittedNounFeatures(
  product: ProductReading,
  {brand, brandMatches}: BrandedReading,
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
  const lastWord = words[words.length - 1];
  const omittedStems = terms.stems.filter(
    stem => !words.some(({stems}) => stems.includes(stem)),
  );
  const isBrandClear =
    brand !== null &&
    brand.name === terms.brand?.name &&
    brand.kind !== 'store' &&
    brandMatches.every(
      ({text, spellingCost}) =>
        text.length > 3 && spellingCost <= MAX_CLEAR_COST,
    );
  return {
    // "APPLE J" is not cut from "apple sauce".
    endsInOtherInitial:
      words[words.length - 2]?.isExpected === true &&
      !lastWord!.isExpected &&
      /^[a-z]{1,2}$/.test(lastWord!.text) &&
      lastWord!.stems.length === 0 &&
      omittedStems.length > 0 &&
      omittedStems.every(stem => stem[0] !== lastWord!.text[0]),
    // "CALROSE RICE" is a whole product, and no rice vinegar.
    endsInTitleModifier:
      head !== null &&
      !isSold &&
      !isWithinTitle &&
      head.type.role !== 'flavor' &&
      head.spellingCost === 0 &&
      head.wordIndexes.includes(words.length - 1) &&
      head.wordIndexes.every(index => words[index]!.isExpected),
    lacksUntypedTitle:
      terms.types.length === 0 &&
      !terms.isAnyVariety &&
      words.length > 0 &&
      titleWords.length === 0,
    // Flavors and unknown words can name one of the offer's varieties.
    mayBeAnyVariety:
      isBrandClear &&
      terms.types.length > 0 &&
      (terms.isAnyVariety || terms.alternatives.length > 1) &&
      (!head ||
        (mayBeFlavor &&
          !isSold &&
          !isDerivedName(head.stems, terms.types) &&
          !terms.types.some(({aisleId}) => aisleId === head.type.aisleId))),
    // Nothing shows that an unlisted brand sells the type of a shorthand or of a guessed word.
    isHeadGuessed:
      brand?.kind === 'unlisted' &&
      head?.stems.length === 1 &&
      (head.isShorthand || head.spellingCost > MAX_CLEAR_COST),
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
