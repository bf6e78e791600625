import {createLazyGetter} from '../collections';
import {stemWord} from '../stemWord';
import lexicon from './lexicon.json';

function createStemSet(...lines: string[]): Set<string> {
  return new Set(lines.join(' ').split(' ').map(stemWord));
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
  packages: createStemSet(lexicon.descriptors.package),
  dietary: createStemSet(...lexicon.dietary),
  prepositions: createStemSet(...lexicon.prepositions),
  flavorMarkers: createStemSet(...lexicon.flavorMarkers),
}));

const getItemAliases = createLazyGetter(
  () => new Map(Object.entries(lexicon.itemAliases)),
);

/** Expands a word that names a different product when it is the whole item: "pepper" is not "peppers". */
export function resolveItemAlias(text: string): string {
  return getItemAliases().get(text.trim().toLowerCase()) ?? text;
}
