import {memoizeByKey} from '../groceries/collections';
import {stemWord} from '../groceries/stemWord';
import type {Token} from '../groceries/tokens';
import {findSpelledBrands} from './brands';
import {isCompleteWord} from './lookUpWord';
import {segmentWords} from './segmentWords';
import {getVocabulary} from './vocabulary';

const CONNECTORS = [',', 'and', 'or', 'the', 'ani'];

const getWordStems = memoizeByKey((word): string[] => {
  const stem = stemWord(word);
  const isAtomic =
    !/^[a-z]{3,30}$/.test(word) ||
    getVocabulary().allWords.has(stem) ||
    findSpelledBrands([word]).length > 0;
  const parts = isAtomic ? [] : segmentWords(word).words;
  return parts.length > 0 &&
    parts.every(({spellingCost, text}) => spellingCost === 0 && text.length > 2)
    ? parts.map(({text, stems}) =>
        isCompleteWord(text) ? stemWord(text) : stems[0]!,
      )
    : [stem];
});

/** Returns the stems of `tokens` as a line's words are read, so "almondmilk" is two. */
export function listWordStems(tokens: readonly Token[]): string[] {
  return tokens
    .filter(({stem}) => !CONNECTORS.includes(stem))
    .flatMap(({word}) => getWordStems(word));
}
