import {
  type Cue,
  findCues,
  markDisclaimedTokens,
  markPrecautionaryTokens,
} from './cues';
import {findKeywords, type KeywordMatch} from './findKeywords';
import {markNegatedTokens} from './negation';
import {repairTokens} from './repairTokens';
import {type Token, tokenize} from './tokenize';

/** An ingredient list, a product name or a tag. The boolean arrays have one element per token. */
export interface Label {
  text: string;
  tokens: Token[];
  keywords: KeywordMatch[];
  cues: Cue[];
  isNegated: boolean[];
  isPrecautionary: boolean[];
  isDisclaimed: boolean[];
}

export function parseLabel(text: string): Label {
  const tokens = repairTokens(tokenize(text));
  const keywords = findKeywords(tokens);
  const cues = findCues(tokens);
  return {
    text,
    tokens,
    keywords,
    cues,
    isNegated: markNegatedTokens(tokens, keywords, cues),
    isPrecautionary: markPrecautionaryTokens(tokens, cues),
    isDisclaimed: markDisclaimedTokens(tokens, cues),
  };
}
