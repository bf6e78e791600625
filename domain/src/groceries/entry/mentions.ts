import {MAX_PHRASE_TOKEN_COUNT} from '../phraseSpans';
import {getTaxonomy, type Phrase} from '../taxonomy/taxonomy';
import {getPhraseKey, tokenizeText, type Token} from '../tokens';
import {AMOUNT_START_PATTERN, UNIT_WORD_PATTERN} from './measures';

/** A product or brand. The indexes count words. */
export interface Mention {
  phrase: Phrase;
  isPlural: boolean;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

const COSTS = {mention: 1, modifierNoun: 0.4, unknownWord: 1.5};

/** True for "apple": a shopper who means the product says "apples". */
export function isSingularCountNoun({phrase, isPlural}: Mention): boolean {
  return (
    phrase.kind === 'type' &&
    !isPlural &&
    /[^su]s$/.test(phrase.type?.name ?? '')
  );
}

/** Phrase keys ignore plurals, but "bananas bread" is not banana bread. */
function hasStrayPlural(tokens: Token[], {kind, type}: Phrase): boolean {
  return tokens
    .slice(0, -1)
    .some(
      ({isPlural, word}) =>
        isPlural &&
        kind === 'type' &&
        type &&
        ![type.name, ...type.synonyms].some(name =>
          tokenizeText(name).some(token => token.word === word),
        ),
    );
}

/** True for "ribs" in "2 ribs celery". */
function isUnit({startIndex, endIndex}: Mention, words: string[]): boolean {
  return (
    endIndex < words.length &&
    UNIT_WORD_PATTERN.test(words.slice(startIndex, endIndex).join(' ')) &&
    (words[endIndex] === 'of' ||
      AMOUNT_START_PATTERN.test(`${words[startIndex - 1] ?? ''} `))
  );
}

/** Covers `words` with the fewest phrases, so that "peanut butter lettuce" has no butter lettuce. */
export function findMentions(words: string[]): Mention[] {
  const {phrasesByKey} = getTaxonomy();
  const wordTokens = words.map(tokenizeText);
  const steps: {cost: number; mention: Mention | null}[] = [
    {cost: 0, mention: null},
  ];
  for (let endIndex = 1; endIndex <= words.length; endIndex++) {
    let best: (typeof steps)[number] = {
      cost: steps[endIndex - 1]!.cost + COSTS.unknownWord,
      mention: null,
    };
    let tokens: Token[] = [];
    for (
      let startIndex = endIndex - 1;
      startIndex >= Math.max(0, endIndex - MAX_PHRASE_TOKEN_COUNT);
      startIndex--
    ) {
      tokens = wordTokens[startIndex]!.concat(tokens);
      const phrase = phrasesByKey.get(getPhraseKey(tokens));
      if (phrase && !hasStrayPlural(tokens, phrase)) {
        const mention = {
          phrase,
          startIndex,
          endIndex,
          isPlural: tokens[tokens.length - 1]!.isPlural,
        };
        const isModifierNoun =
          isSingularCountNoun(mention) ||
          (!mention.isPlural && phrase.type?.role === 'flavor');
        const cost =
          steps[startIndex]!.cost +
          COSTS.mention +
          (isModifierNoun ? COSTS.modifierNoun : 0);
        best = cost <= best.cost ? {cost, mention} : best;
      }
    }
    steps.push(best);
  }
  const mentions: Mention[] = [];
  for (let index = words.length; index > 0;) {
    const {mention} = steps[index]!;
    if (
      mention &&
      mention.phrase.kind !== 'modifier' &&
      !isUnit(mention, words)
    ) {
      mentions.push(mention);
    }
    index = mention?.startIndex ?? index - 1;
  }
  return mentions.reverse();
}
