import {isIngredientWord, type Item, splitItems} from './items';
import {getPunctuation, type Token} from './tokenize';

const LOOKAHEAD_TOKEN_COUNT = 24;
const COORDINATORS = ['and', 'with', 'et', 'avec', 'y', 'con'];
const EXAMPLE_PATTERN =
  /^(incl|includes?|including|such|like|mainly|mostly|primarily|dont|notamment|como|incluye|incluyendo)$/;
/** The last words of the seasonings and nutrients that are added to a food. */
const ADDITION_PATTERN =
  /^(oils?|salt|niacin|iron|sulfate|thiamine?|mononitrate|riboflavin|acid)$/;

/** Returns whether `word` starts a list of examples. */
export function isExampleWord(word: string): boolean {
  return EXAMPLE_PATTERN.test(word);
}

/** Returns whether a sublist omits the food itself, as in "nuts (canola oil, salt)" and "penne (niacin, iron)". */
export function hasOnlyAdditions(sublist: Item[]): boolean {
  return sublist.every(({words}) => ADDITION_PATTERN.test(words.at(-1)!));
}

/**
 * Returns the ingredients in the bracket, or after the colon, that follows the food whose name
 * includes `tokens[endIndex - 1]`. A bracketed percentage can come first. A list of examples counts as empty.
 */
export function listSublistItems(tokens: Token[], endIndex: number): Item[] {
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
  return isExampleWord(sublist[0]?.word ?? '')
    ? []
    : splitItems(sublist).filter(({words}) => words.some(isIngredientWord));
}

/**
 * Returns the item that heads the bracket around `tokens[index]`, or the colon before it in the
 * same clause. A percentage before the bracket is skipped.
 */
export function findParentItem(
  tokens: Token[],
  items: Item[],
  index: number,
): Item | undefined {
  const minIndex = Math.max(index - LOOKAHEAD_TOKEN_COUNT, 0);
  let depth = 0;
  let isClauseEnded = false;
  for (let startIndex = index; startIndex > minIndex; startIndex--) {
    for (const mark of [...getPunctuation(tokens[startIndex]!)].reverse()) {
      depth += Number(')]}'.includes(mark)) - Number('([{'.includes(mark));
      isClauseEnded ||= depth === 0 && ',;.\n'.includes(mark);
      if (depth < 0 || (depth === 0 && mark === ':' && !isClauseEnded)) {
        let nameIndex = startIndex - 1;
        while (nameIndex > 0 && /^\d/.test(tokens[nameIndex]!.word)) {
          nameIndex--;
        }
        return items.find(({endIndex}) => endIndex > nameIndex);
      }
    }
  }
  return undefined;
}
