import {maxBy} from 'es-toolkit/array/maxBy';
import type {ProductType} from '../groceries/taxonomy/taxonomy';
import type {Brand} from './brands';
import {MAX_CLEAR_COST, type LineWord} from './lookUpWord';
import type {TypeMention} from './typeMentions';
import {getVocabulary} from './vocabulary';

/** Returns the type that `brand` implies: the one whose name or usual varieties have a word of the line, or else its main type. */
export function findImpliedTypes(
  brand: Brand | null,
  words: readonly LineWord[],
  mentions: readonly TypeMention[],
): ProductType[] {
  const stems = words
    .filter(
      (word, index) =>
        word.spellingCost <= 2 * MAX_CLEAR_COST &&
        !mentions.some(({wordIndexes}) => wordIndexes.includes(index)),
    )
    .flatMap(word => word.stems)
    .filter(stem => !getVocabulary().neutralWords.has(stem));
  const namedTypes =
    brand?.types.filter(type =>
      type.stems.some(stem => stems.includes(stem)),
    ) ?? [];
  if (!brand || namedTypes.length > 0) {
    return namedTypes;
  }
  const countHints = (type: ProductType): number =>
    words.filter(word =>
      word.stems.some(stem =>
        getVocabulary().hintsByType.get(type)?.includes(stem),
      ),
    ).length;
  const type = maxBy(brand.types, countHints);
  return type && (brand.kind === 'specialized' || countHints(type) > 0)
    ? [type]
    : [];
}
