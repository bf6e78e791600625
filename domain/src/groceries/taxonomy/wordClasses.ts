import {createLazyGetter} from '../collections';
import {getStems, isNumber, tokenizeText, type Token} from '../tokens';
import lexicon from './lexicon.json';

function createStemSet(...lines: string[]): Set<string> {
  return new Set(getStems(tokenizeText(lines.join(' '))));
}

export const getWordClasses = createLazyGetter(() => ({
  units: createStemSet(...lexicon.units),
  descriptors: createStemSet(
    ...lexicon.units,
    ...Object.values(lexicon.descriptors),
  ),
  salesWords: createStemSet(
    lexicon.descriptors.grammar,
    lexicon.descriptors.promotion,
  ),
  adjectives: createStemSet(
    lexicon.descriptors.size,
    lexicon.descriptors.quality,
    lexicon.descriptors.cut,
  ),
  dietary: createStemSet(...lexicon.dietary),
  prepositions: createStemSet(...lexicon.prepositions),
  flavorMarkers: createStemSet(...lexicon.flavorMarkers),
}));

/** True for a number, unit, package, cut or sales word: one that never changes the product type. */
export function isDescriptor(token: Token): boolean {
  return getWordClasses().descriptors.has(token.stem) || isNumber(token);
}

export function isAdjective(token: Token): boolean {
  return (
    isNumber(token) ||
    (!token.isPlural && getWordClasses().adjectives.has(token.stem))
  );
}

const getItemAliases = createLazyGetter(
  () => new Map(Object.entries(lexicon.itemAliases)),
);

/** Expands a word that names a different product when it is the whole item: "pepper" is not "peppers". */
export function resolveItemAlias(text: string): string {
  return getItemAliases().get(text.trim().toLowerCase()) ?? text;
}
