import {
  getTaxonomy,
  isSameOrSubtype,
  type ProductType,
} from '../groceries/taxonomy/taxonomy';
import {areRelatedTypes} from './brandTypes';
import {
  isPluralWord,
  LIKELY_MARGIN,
  MAX_CLEAR_COST,
  type Expansion,
  type LineWord,
} from './lookUpWord';
import {getVocabulary, type TypeName} from './vocabulary';

export interface NameMatch {
  name: TypeName;
  /** In the order of the name's stems. */
  wordIndexes: number[];
  /** The cost of the words being apart or reversed. */
  orderCost: number;
}

/** The words of a line that spell a type's name. */
export interface TypeMention extends TypeName {
  /** In the order of the name's stems. */
  wordIndexes: number[];
  /** The mean of the words. */
  spellingCost: number;
  score: number;
  /** True if the words spell an unrelated type equally well: "SAUS". */
  isAmbiguous: boolean;
}

/** How much likelier each further word of a name is than on its own. */
const COMPOUND_GAIN = 4;
const GAP_COST = 1.9;
const REORDERING_COST = 2;
const TIE_MARGIN = 0.15;

function findExpansion(word: LineWord, stem: string): Expansion | undefined {
  return word.expansions.find(expansion => expansion.stem === stem);
}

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
      findExpansion(word, stems[stemIndex]!) !== undefined &&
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

function hasRole(key: string, role: ProductType['role']): boolean {
  const phrase = getTaxonomy().phrasesByKey.get(key);
  return (
    phrase?.kind === 'type' && !phrase.isWeak && phrase.type?.role === role
  );
}

function getOrderCost(
  wordIndexes: readonly number[],
  words: readonly LineWord[],
): number {
  const steps = wordIndexes
    .slice(1)
    .map((wordIndex, index) => wordIndex - wordIndexes[index]!);
  if (steps.every(step => step === 1)) {
    return 0;
  }
  const [minIndex, maxIndex] = [
    Math.min(...wordIndexes),
    Math.max(...wordIndexes),
  ];
  // "WHEAT PITA BREAD" is no wheat bread, nor "MILK CHOC GRANOLA BARS" chocolate bars.
  const enclosesProduct = words.some(
    (word, index) =>
      index > minIndex &&
      index < maxIndex &&
      !wordIndexes.includes(index) &&
      word.stems
        .slice(0, 1)
        .some(
          stem =>
            hasRole(stem, 'product') ||
            (wordIndexes.length > 2 &&
              hasRole(stem + words[maxIndex]!.stems[0], 'product')),
        ),
  );
  // "WHITE EGGS" are no egg whites.
  const hasPluralModifier = wordIndexes
    .slice(0, -1)
    .some(index => index === maxIndex && isPluralWord(words[index]!));
  // "CHEESE PIZZA" is no pizza cheese.
  const isRecipe =
    wordIndexes.length === 2 &&
    steps[0] === -1 &&
    !isPluralWord(words[minIndex]!) &&
    hasRole(words[minIndex]!.stems[0] ?? '', 'ingredient') &&
    hasRole(words[maxIndex]!.stems[0] ?? '', 'product');
  if (enclosesProduct || hasPluralModifier || isRecipe) {
    return Infinity;
  }
  return steps.some(step => step < 0) ? REORDERING_COST : GAP_COST;
}

/** True if `match` is a name of several words, printed clearly and in order. */
export function isPrintedCompound(
  {name, wordIndexes, orderCost}: NameMatch,
  words: readonly LineWord[],
): boolean {
  return (
    orderCost === 0 &&
    wordIndexes.length > 1 &&
    !name.isShorthand &&
    wordIndexes.every(
      (wordIndex, index) =>
        words[wordIndex]!.stems[0] === name.stems[index] &&
        words[wordIndex]!.spellingCost <= MAX_CLEAR_COST,
    )
  );
}

/** True if `match` takes the noun of another product's name: "COCONUT MILK REDUCED FAT" is no reduced fat milk. */
function dividesCompound(match: NameMatch, compound: NameMatch): boolean {
  return (
    !areRelatedTypes(match.name.type, compound.name.type) &&
    match.name.type.ancestors[0] !== compound.name.type.ancestors[0] &&
    match.wordIndexes.includes(
      compound.wordIndexes[compound.wordIndexes.length - 1]!,
    ) &&
    !(
      match.wordIndexes.length > compound.wordIndexes.length &&
      compound.wordIndexes.every(index => match.wordIndexes.includes(index))
    )
  );
}

/** Returns every name that `words` can spell, in any reading of their letters. */
export function findNameMatches(words: readonly LineWord[]): NameMatch[] {
  const {namesByLastStem} = getVocabulary();
  const matches: NameMatch[] = [];
  const lineStems = new Set<string>();
  words.forEach(word =>
    word.expansions.forEach(({stem}) => lineStems.add(stem)),
  );
  words.forEach((word, index) =>
    word.expansions.forEach(({stem}) =>
      namesByLastStem.get(stem)?.forEach(name => {
        const wordIndexes =
          lineStems.has(name.stems[0]!) &&
          findWordIndexes(name.stems, words, index);
        if (wordIndexes) {
          const orderCost = getOrderCost(wordIndexes, words);
          matches.push({name, wordIndexes, orderCost});
        }
      }),
    ),
  );
  const compounds = matches.filter(match => isPrintedCompound(match, words));
  return matches.filter(
    match =>
      match.orderCost === 0 ||
      !compounds.some(compound => dividesCompound(match, compound)),
  );
}

function createMention(
  {name, wordIndexes, orderCost}: NameMatch,
  words: readonly LineWord[],
  getPrior: (type: ProductType) => number,
): TypeMention | null {
  let wordGain = -orderCost;
  let spellingCost = 0;
  wordIndexes.forEach((wordIndex, index) => {
    const word = words[wordIndex]!;
    const expansion = findExpansion(word, name.stems[index]!)!;
    wordGain += word.cost - expansion.cost;
    spellingCost += expansion.spellingCost / wordIndexes.length;
  });
  const prior = getPrior(name.type);
  // The context supports an unlikely reading of the letters, and never a shorter name: "ALMOND MILK" is not milk.
  const score =
    Math.min(0, wordGain + prior) + COMPOUND_GAIN * (wordIndexes.length - 1);
  return score < -LIKELY_MARGIN ||
    (prior === 0 &&
      wordIndexes.every(index => words[index]!.stems.length === 0))
    ? null
    : {
        ...name,
        wordIndexes,
        spellingCost,
        // An English compound ends in its head noun, so the later of two overlapping names wins.
        score: score + (wordGain + prior) / 5 + Math.max(...wordIndexes) / 100,
        isAmbiguous: false,
      };
}

/** Widens `mention` to the ancestor that it shares with `competitor`: "WHT BRD" is white or wheat bread. */
function mergeTiedMention(mention: TypeMention, competitor: TypeMention): void {
  const ancestor = [mention.type, ...mention.type.ancestors].find(type =>
    isSameOrSubtype(competitor.type, type),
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
  const candidates = findNameMatches(words).flatMap(
    match => createMention(match, words, getPrior) ?? [],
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
