import {isIngredientWord, isModifier} from './items';
import {getLexicon} from './lexicon';
import type {Label} from './parseLabel';
import {hasOnlyAdditions, listSublistItems} from './sublists';
import {
  getPunctuation,
  isSentenceBoundary,
  type Token,
  type TokenSpan,
} from './tokenize';

/** Returns the spans between the commas of the first sentence. A span includes its brackets. */
function splitTopLevelItems(tokens: Token[]): TokenSpan[] {
  const spans: TokenSpan[] = [];
  let depth = 0;
  for (const [index, token] of tokens.entries()) {
    const punctuation = getPunctuation(token);
    if (index > 0 && isSentenceBoundary(tokens, index)) {
      break;
    }
    depth +=
      punctuation.split(/[([{]/).length - punctuation.split(/[)\]}]/).length;
    if (index === 0 || (depth <= 0 && /[,;]/.test(punctuation))) {
      spans.push({startIndex: index, endIndex: index});
    }
    spans.at(-1)!.endIndex++;
  }
  return spans;
}

/** Omits a bracket that says only how the food was prepared, as in "Spanish (roasted in canola oil)". */
function omitPreparation(itemTokens: Token[]): Token[] {
  const bracketIndex = itemTokens.findIndex(
    ({separator}, index) => index > 0 && /[([{]/.test(separator),
  );
  const [verb, preposition] = itemTokens
    .slice(bracketIndex)
    .map(({word}) => word);
  return bracketIndex > 0 &&
    isModifier(verb!) &&
    /^(in|with)$/.test(preposition ?? '') &&
    hasOnlyAdditions(listSublistItems(itemTokens, bracketIndex))
    ? itemTokens.slice(0, bracketIndex)
    : itemTokens;
}

/**
 * Returns whether an item has only words that describe an ingredient and none that names one, as
 * "nonfat dry" and "all purpose" do. The items after a remark can be its countries.
 */
export function hasEllipticalItem(
  {tokens, keywords}: Label,
  isRemark: boolean[],
): boolean {
  const remarkIndex = isRemark.includes(true)
    ? isRemark.indexOf(true)
    : tokens.length;
  return splitTopLevelItems(tokens).some(({startIndex, endIndex}) => {
    const words = omitPreparation(tokens.slice(startIndex, endIndex))
      .map(({word}) => word)
      .filter(word => /^[a-z]{3}/.test(word));
    return (
      endIndex <= remarkIndex &&
      words.length > 0 &&
      !words.some(
        word => isIngredientWord(word) || getLexicon().classWords.has(word),
      ) &&
      !keywords.some(
        keyword =>
          !keyword.isAmbiguous &&
          keyword.startIndex >= startIndex &&
          keyword.startIndex < endIndex,
      )
    );
  });
}
