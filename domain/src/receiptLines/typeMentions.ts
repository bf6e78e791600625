import {
  getTaxonomy,
  isSameOrSubtype,
  type ProductType,
} from '../groceries/taxonomy/taxonomy';
import {CONTEXT_MARGIN, type LineWord} from './expandWords';
import {getVocabulary, type TypeName} from './vocabulary';

/** The words of a line that spell a type's name. */
export interface TypeMention extends TypeName {
  /** In the order of the name's stems. */
  wordIndexes: number[];
  /** The mean cost of the words. */
  cost: number;
  score: number;
  /** True if the words spell an unrelated type equally well: "SAUS". */
  isAmbiguous: boolean;
}

const WORD_SCORE = 3;
const GAP_PENALTY = 0.7;
const REORDERING_PENALTY = 1;
const TIE_MARGIN = 0.1;
const MAX_MEAN_COST = 1.3;

/** Returns a distinct word for each of `stems`, or null. */
function findWordIndexes(
  stems: readonly string[],
  words: readonly LineWord[],
  lastIndex: number,
): number[] | null {
  const indexes = [lastIndex];
  for (let stemIndex = stems.length - 2; stemIndex >= 0; stemIndex--) {
    const isFit = (word: LineWord | undefined, index: number): boolean =>
      word !== undefined &&
      (word.costsByStem.get(stems[stemIndex]!) ?? NaN) <=
        word.cost + CONTEXT_MARGIN &&
      !indexes.includes(index);
    const previousIndex = indexes[0]! - 1;
    const index = isFit(words[previousIndex], previousIndex)
      ? previousIndex
      : words.findIndex(isFit);
    if (index < 0) {
      return null;
    }
    indexes.unshift(index);
  }
  return indexes;
}

/** True if another product's name separates the words: "WHEAT PITA BREAD" is no wheat bread. */
function enclosesProduct(
  wordIndexes: readonly number[],
  words: readonly LineWord[],
): boolean {
  return (
    wordIndexes.length > 1 &&
    words
      .slice(Math.min(...wordIndexes), Math.max(...wordIndexes))
      .some(word => {
        const phrase = getTaxonomy().phrasesByKey.get(word.stems[0] ?? '');
        return (
          phrase?.kind === 'type' &&
          !phrase.isWeak &&
          phrase.type?.role === 'product' &&
          !wordIndexes.some(index => words[index] === word)
        );
      })
  );
}

function getOrderPenalty(wordIndexes: readonly number[]): number {
  const steps = wordIndexes
    .slice(1)
    .map((wordIndex, index) => wordIndex - wordIndexes[index]!);
  if (steps.some(step => step < 0)) {
    return REORDERING_PENALTY;
  }
  return steps.some(step => step > 1) ? GAP_PENALTY : 0;
}

function createMention(
  name: TypeName,
  words: readonly LineWord[],
  lastIndex: number,
  getPrior: (type: ProductType) => number,
): TypeMention | null {
  const wordIndexes = findWordIndexes(name.stems, words, lastIndex);
  if (!wordIndexes || enclosesProduct(wordIndexes, words)) {
    return null;
  }
  const nameWords = wordIndexes.map(index => words[index]!);
  const totalCost = nameWords.reduce(
    (sum, word, index) => sum + word.costsByStem.get(name.stems[index]!)!,
    0,
  );
  const cost = totalCost / nameWords.length;
  const prior = getPrior(name.type);
  const orderPenalty = getOrderPenalty(wordIndexes);
  const unlikelyWords = nameWords.filter(
    (word, index) => !word.stems.includes(name.stems[index]!),
  );
  // An unlikely reading of a word needs the support of the context or of an adjacent word.
  const isSupported =
    unlikelyWords.length === 0 ||
    (prior > 0 &&
      unlikelyWords.every(word => !word.isExpected && word.cost > 0)) ||
    (unlikelyWords.length < nameWords.length &&
      orderPenalty === 0 &&
      cost <= MAX_MEAN_COST);
  const isAdjective =
    nameWords.length === 1 &&
    prior === 0 &&
    nameWords[0]!.stems.some(
      stem => stem !== name.stems[0] && getVocabulary().adjectives.has(stem),
    );
  return isSupported && !isAdjective
    ? {
        ...name,
        wordIndexes,
        cost,
        // An English compound ends in its head noun, so the later of two overlapping names wins.
        score:
          WORD_SCORE * nameWords.length -
          totalCost -
          orderPenalty +
          prior +
          Math.max(...wordIndexes) / 100,
        isAmbiguous: false,
      }
    : null;
}

/** Widens `mention` to the ancestor that it shares with `rival`: "WHT BRD" is white or wheat bread. */
function mergeTiedMention(mention: TypeMention, rival: TypeMention): void {
  const ancestor = [mention.type, ...mention.type.ancestors].find(type =>
    isSameOrSubtype(rival.type, type),
  );
  mention.type = ancestor ?? mention.type;
  mention.isAmbiguous ||= !ancestor;
}

/**
 * Returns disjoint type names in line order. The words of a name may be apart or
 * reversed, as in "PEPPERS GREEN BELL". `getPrior` raises the types that the context suggests.
 */
export function findTypeMentions(
  words: readonly LineWord[],
  getPrior: (type: ProductType) => number,
): TypeMention[] {
  const {namesByLastStem} = getVocabulary();
  const candidates: TypeMention[] = [];
  const isOnLine = (stem: string): boolean =>
    words.some(({costsByStem}) => costsByStem.has(stem));
  words.forEach((word, index) =>
    word.costsByStem.forEach((cost, stem) => {
      if (cost <= word.cost + CONTEXT_MARGIN) {
        namesByLastStem.get(stem)?.forEach(name => {
          const mention =
            isOnLine(name.stems[0]!) &&
            createMention(name, words, index, getPrior);
          if (mention) {
            candidates.push(mention);
          }
        });
      }
    }),
  );
  const mentions: TypeMention[] = [];
  for (const candidate of candidates.sort(
    (left, right) => right.score - left.score,
  )) {
    const overlapping = mentions.find(({wordIndexes}) =>
      wordIndexes.some(index => candidate.wordIndexes.includes(index)),
    );
    if (!overlapping) {
      mentions.push(candidate);
    } else if (
      overlapping.score - candidate.score < TIE_MARGIN &&
      String(overlapping.wordIndexes) === String(candidate.wordIndexes)
    ) {
      mergeTiedMention(overlapping, candidate);
    }
  }
  return mentions.sort(
    (left, right) =>
      Math.max(...left.wordIndexes) - Math.max(...right.wordIndexes),
  );
}
