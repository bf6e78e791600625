import {getLexicon} from './lexicon';
import {splitList} from './phraseIndex';
import {continuesPhrase, type Token, type TokenSpan} from './tokenize';

/** The words between two punctuation marks or conjunctions. */
export interface Item extends TokenSpan {
  words: string[];
}

export const CONJUNCTIONS = splitList(
  'and, or, with, in, from, et, ou, avec, a, au, aux, y, o, con, al',
);
/** Adjectives that precede the name of any food. */
const MODIFIER_PATTERN =
  /^(\w{2,}[^e]ed|dry|roast|ground|whole|raw|fresh|frozen|organic|natural|artificial|tree|sweet|heavy|skim|nonfat|lowfat|various|other|creamy|crunchy)$/;
const FORM_WORDS = new Set(
  splitList(`powder, piece, pieces, paste, oil, protein, solids, starch, germ, lecithin, concentrate, isolate, fat, sauce,
    de, d, en, poudre, entier, entiers, frais, ecreme, huile, lecithine, bio, cuit, cuits, cuite, cuites, ue, melange,
    polvo, entera, pasteurizada, aceite, lecitina, fresco, comun, cocido, mezcla`),
);

export function isModifier(word: string): boolean {
  return MODIFIER_PATTERN.test(word);
}

export function isIngredientWord(word: string): boolean {
  return getLexicon().ingredientWords.has(word);
}

/** Omits the numbers, and the words that describe a form of any food and so do not identify one. */
export function selectNameWords(words: string[]): string[] {
  return words.filter(
    word => !isModifier(word) && !FORM_WORDS.has(word) && !/^\d/.test(word),
  );
}

/** Splits `tokens` at punctuation and conjunctions, and omits those that `isOmitted` marks. */
export function splitItems(tokens: Token[], isOmitted: boolean[] = []): Item[] {
  const items: Item[] = [];
  tokens.forEach((token, index) => {
    if (isOmitted[index] || CONJUNCTIONS.includes(token.word)) {
      return;
    }
    const item = items.at(-1);
    if (item?.endIndex === index && continuesPhrase(token)) {
      item.words.push(token.word);
      item.endIndex++;
    } else {
      items.push({words: [token.word], startIndex: index, endIndex: index + 1});
    }
  });
  return items;
}
