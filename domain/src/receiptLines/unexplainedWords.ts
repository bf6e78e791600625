import {isNumeric} from './lineText';
import {MAX_CLEAR_COST, type LineWord} from './lookUpWord';
import type {ProductReading} from './readProduct';
import {getVocabulary, listNameStems} from './vocabulary';

/** Returns the words that are not expected, and neither describe the product nor name a type. */
export function findUnexplainedWords({
  words,
  mentions,
  types,
}: ProductReading): LineWord[] {
  return words.filter(({text, stems, isExpected}, index) => {
    const isExplained =
      text.length < 3 ||
      isNumeric(text) ||
      isExpected ||
      mentions.some(({wordIndexes}) => wordIndexes.includes(index)) ||
      // One bag is a package, and several are a product: "BREAD BAGS".
      (text !== 'bags' &&
        stems.some(
          stem =>
            getVocabulary().adjectives.has(stem) ||
            getVocabulary().origins.has(stem) ||
            types.some(type => listNameStems(type).includes(stem)),
        ));
    return !isExplained;
  });
}

/** True if a noun outside the taxonomy follows the head: "GARLIC PRESS", "CHICKEN CASSEROLE". */
export function namesOtherProduct(product: ProductReading): boolean {
  const {head, words} = product;
  return (
    head !== null &&
    findUnexplainedWords(product).some(
      word =>
        word.spellingCost <= MAX_CLEAR_COST &&
        words.indexOf(word) > Math.min(...head.wordIndexes) &&
        getVocabulary().otherNouns.has(word.stems[0]!),
    )
  );
}
