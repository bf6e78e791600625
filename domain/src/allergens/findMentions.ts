import type {AllergenId} from './allergen';
import {findCues, markDisclaimedTokens, markPrecautionaryTokens} from './cues';
import {findKeywords} from './findKeywords';
import {markNegatedTokens} from './negation';
import {tokenize} from './tokenize';

export interface AllergenMention {
  allergenId: AllergenId;
  /** False in a precautionary statement, and for a food that only usually has the allergen. */
  isCertain: boolean;
  start: number;
  end: number;
}

/** Returns the words of `text` that indicate an allergen's presence. Mentions can overlap. */
export function findMentions(text: string): AllergenMention[] {
  const tokens = tokenize(text);
  const keywords = findKeywords(tokens);
  const cues = findCues(tokens);
  const isNegated = markNegatedTokens(tokens, keywords, cues);
  const isPrecautionary = markPrecautionaryTokens(tokens, cues);
  const isDisclaimed = markDisclaimedTokens(tokens, cues);
  return keywords
    .filter(
      ({startIndex}) => !isNegated[startIndex] || isDisclaimed[startIndex],
    )
    .map(({allergenId, isCertain, startIndex, endIndex}) => ({
      allergenId,
      isCertain:
        isCertain && !isPrecautionary[startIndex] && !isNegated[startIndex],
      start: tokens[startIndex]?.start ?? 0,
      end: tokens[endIndex - 1]?.end ?? 0,
    }));
}
