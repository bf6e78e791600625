import {isIngredientWord, splitItems} from './items';
import {getPunctuation, type Token} from './tokenize';

const LOOKAHEAD_TOKEN_COUNT = 24;
const COORDINATORS = ['and', 'with', 'et', 'avec', 'y', 'con'];

/**
 * Counts the ingredients in the bracket, or after the colon, that follows the food whose name
 * includes `tokens[endIndex - 1]`. A bracketed percentage can come first.
 */
export function countSublistItems(tokens: Token[], endIndex: number): number {
  const sublist: Token[] = [];
  let depth = 0;
  for (const token of tokens.slice(
    endIndex,
    endIndex + LOOKAHEAD_TOKEN_COUNT,
  )) {
    const punctuation = getPunctuation(token);
    const outerDepth = depth - (punctuation.match(/[)\]}]/g)?.length ?? 0);
    depth = outerDepth + (punctuation.match(/[([{:]/g)?.length ?? 0);
    if (
      outerDepth < 0 ||
      punctuation.includes('.') ||
      (depth === 0 &&
        (/[,;&\n]/.test(punctuation) || COORDINATORS.includes(token.word)))
    ) {
      break;
    }
    if (depth > 0) {
      sublist.push(token);
    }
  }
  return splitItems(sublist).filter(({words}) => words.some(isIngredientWord))
    .length;
}
