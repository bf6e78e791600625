import {getLexicon, isKnownWord} from './lexicon';
import type {Label} from './parseLabel';
import {splitList} from './phraseIndex';
import {markRemarkTokens} from './remarks';
import {listNeighbors} from './repairTokens';
import {continuesPhrase, type Token} from './tokenize';

/**
 * - `list`: an ingredient list in which every ingredient is recognized.
 * - `statement`: recognized text that lists no ingredient, such as "Gluten free".
 * - `unreadable`: text in which an allergen could go unnoticed.
 */
export type LabelKind = 'list' | 'statement' | 'unreadable';

/** Letters of other scripts, emoji and U+FFFD. Additives' names use the Greek α to δ and μ. */
const UNREADABLE_CHARACTER_PATTERN =
  /[\u0250-\u02af\u0370-\u03b0\u03b5-\u03bb\u03bd-\u1fff\u2c00-\ufaff\ufb07-\ufdff\ufe70-\ufefc\uff21-\ufffd]/;
const TRUNCATION_PATTERN =
  /(\.\.\.|\u2026|\b(and|et|y) (more|others?( ingredients)?|autres|otros|m[aá]s))\W*$/i;
const CONJUNCTIONS = splitList(
  'and, or, with, in, from, et, ou, avec, a, au, aux, y, o, con, al',
);
const PREPOSITIONS = splitList('de, d, du, des, del, la, l');
const CLAIM_WORDS = splitList('no, not, without, zero, sans, sin');
const MAX_VARIETY_WORD_COUNT = 2;
const MIN_WORD_LENGTH = 4;

function resemblesAllergen(word: string): boolean {
  const {allergenWords} = getLexicon();
  return listNeighbors(word).some(neighbor => allergenWords.has(neighbor));
}

/** Splits `tokens` at punctuation and conjunctions, and omits those that `isOmitted` marks. */
function splitItems(tokens: Token[], isOmitted: boolean[]): string[][] {
  const items: string[][] = [[]];
  tokens.forEach((token, index) => {
    const isSkipped = isOmitted[index] || CONJUNCTIONS.includes(token.word);
    if (isSkipped || !continuesPhrase(token)) {
      items.push([]);
    }
    if (!isSkipped) {
      items.at(-1)!.push(token.word);
    }
  });
  return items.filter(words => words.length > 0);
}

/** Returns whether the unknown words of an item only qualify its one whole food, as in "sel de Maldon". */
function namesVariety(words: string[]): boolean {
  const {ingredientWords, wholeFoodsByVarietyPosition} = getLexicon();
  const unknownWords = words.filter(word => !isKnownWord(word));
  const startIndex = words.indexOf(unknownWords[0]!);
  const nextWord = words[startIndex + unknownWords.length] ?? '';
  const previousWord =
    words
      .slice(0, startIndex)
      .filter(word => !PREPOSITIONS.includes(word))
      .at(-1) ?? '';
  return (
    unknownWords.length <= MAX_VARIETY_WORD_COUNT &&
    unknownWords.every((word, offset) => words[startIndex + offset] === word) &&
    unknownWords.join('').length >= MIN_WORD_LENGTH &&
    words.filter(word => ingredientWords.has(word)).length === 1 &&
    (wholeFoodsByVarietyPosition.before.has(nextWord) ||
      wholeFoodsByVarietyPosition.after.has(previousWord)) &&
    !unknownWords.some(resemblesAllergen)
  );
}

/**
 * Returns whether `tokens[index]` is an item of one word that names no ingredient, and can be a
 * misspelled allergen ("sugar, mild, salt") or a foreign word that equals a particle.
 */
function isSuspectToken(tokens: Token[], index: number): boolean {
  const {word, separator} = tokens[index]!;
  const {allergenNames, allergenWords, ingredientWords} = getLexicon();
  const isWholeItem =
    (separator.includes(',') ||
      CONJUNCTIONS.includes(tokens[index - 1]?.word ?? '')) &&
    (tokens[index + 1]?.separator.includes(',') ?? true);
  if (!isWholeItem || ingredientWords.has(word) || allergenWords.has(word)) {
    return false;
  }
  return word.length >= MIN_WORD_LENGTH
    ? listNeighbors(word).some(neighbor => allergenNames.has(neighbor))
    : /^[a-z]{2}$/.test(word) && separator.includes(',');
}

/** Returns false for a claim such as "no added sugar", and for a nutrient such as "sodium 10 mg". */
function namesIngredient(words: string[]): boolean {
  return (
    words.some(word => getLexicon().ingredientWords.has(word)) &&
    !CLAIM_WORDS.includes(words[0]!) &&
    !/^(free|g|mg|mcg)$/.test(words.at(-1)!)
  );
}

export function assessLabel(label: Label): LabelKind {
  const {text, tokens, isNegated, isPrecautionary} = label;
  if (
    UNREADABLE_CHARACTER_PATTERN.test(text) ||
    TRUNCATION_PATTERN.test(text.slice(-40))
  ) {
    return 'unreadable';
  }
  const isRemark = markRemarkTokens(label);
  const isReadable =
    splitItems(tokens, isRemark).every(
      words => words.every(isKnownWord) || namesVariety(words),
    ) &&
    !tokens.some(
      (_token, index) => !isRemark[index] && isSuspectToken(tokens, index),
    );
  if (!isReadable) {
    return 'unreadable';
  }
  // "Contains milk" alone is an allergen statement, and "Contains water, sugar" is a list.
  const isDeclaration = /^(cont[ai]|aller|alerg)/.test(tokens[0]?.word ?? '');
  const isOutsideList = tokens.map(
    ({word}, index) =>
      isRemark[index]! ||
      isNegated[index]! ||
      isPrecautionary[index]! ||
      (isDeclaration && getLexicon().allergenWords.has(word)),
  );
  return splitItems(tokens, isOutsideList).some(namesIngredient)
    ? 'list'
    : 'statement';
}
