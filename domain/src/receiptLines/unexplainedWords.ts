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
  const {otherNouns} = getVocabulary();
  const unexplainedWords = findUnexplainedWords(product);
  return (
    head !== null &&
    words.some(
      (word, index) =>
        word.spellingCost <= MAX_CLEAR_COST &&
        index > Math.min(...head.wordIndexes) &&
        (unexplainedWords.includes(word)
          ? otherNouns.has(word.stems[0]!)
          : // The final "BAKE" of "PASTA BAKE" is no cut-off "baked".
            index === words.length - 1 &&
            !word.isExpected &&
            word.stems.length > 1 &&
            word.stems.includes(word.text) &&
            otherNouns.has(word.text) &&
            !head.wordIndexes.includes(index)),
    )
  );
}
