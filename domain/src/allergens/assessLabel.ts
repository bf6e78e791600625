import {once} from 'es-toolkit/function/once';
import {distance} from 'fastest-levenshtein';
import {getLexicon, isKnownWord} from './lexicon';
import type {Label} from './parseLabel';
import {splitList} from './phraseIndex';
import {markRemarkTokens} from './remarks';
import {listNeighbors} from './repairTokens';
import {continuesPhrase, type Token} from './tokenize';
import {SUSPECT_WORDS} from './vocabulary/suspectWords';

/**
 * - `list`: an ingredient list in which every ingredient is recognized.
 * - `statement`: recognized text that lists no ingredient, such as "Gluten free".
 * - `unreadable`: text in which an allergen could go unnoticed.
 */
export type LabelKind = 'list' | 'statement' | 'unreadable';

/** Letters of other scripts, emoji and U+FFFD. Additives' names use the Greek α to δ and μ. */
const UNREADABLE_CHARACTER_PATTERN =
  /[\u0250-\u02af\u0370-\u03b0\u03b5-\u03bb\u03bd-\u1fff\u2c00-\ufaff\ufb07-\ufdff\ufe70-\ufefc\uff21-\ufffd]/;
const MATHEMATICAL_LETTER_PATTERN = /\ud835[\udc00-\udea3]/g;
const TRUNCATION_PATTERN =
  /(\.\.\.|\u2026|\b(and|et|y) (more|others?( ingredients)?|autres|otros|m[aá]s))\W*$/i;
const CONJUNCTIONS = splitList(
  'and, or, with, in, from, et, ou, avec, a, au, aux, y, o, con, al',
);
/** Words that can stand between a whole food and its variety, as in "Anglesey sea salt". */
const VARIETY_LINKS = splitList(
  'de, d, du, des, del, la, l, sea, red, white, black, green, marin, blanc, rouge, noires, vertes, marina, saint, st, ile',
);
/** Words that describe a form of any food, and so do not identify one. */
const FORM_WORDS = new Set(
  splitList(`dried, dry, roasted, toasted, salted, chopped, crushed, ground, whole, raw, fresh, organic, mixed, tree, sweet, heavy,
    skim, skimmed, nonfat, lowfat, pasteurized, pasteurised, cultured, condensed, enriched, bleached, unbleached, hydrolyzed,
    powder, powdered, piece, pieces, paste, oil, protein, solids, starch, germ, lecithin, concentrate, isolate, fat, sauce,
    de, d, en, poudre, entier, entiers, frais, ecreme, huile, lecithine, polvo, entera, pasteurizada, aceite, lecitina`),
);
/** Words that end no ingredient's name, except after a food: "hibiscus flower", but not "all purpose flower". */
const MISSPELLED_HEADS = splitList(
  'mild, when, heat, four, flower, bitter, better',
);
const ABBREVIATIONS = splitList('eu, ue, uk, us, pp');
const NUTRIENT_PATTERN =
  /^(sodium|potassium|calcium|iron|salt|sugars?|sel|sucres?|sodio|sal|azucar(es)?)$/;
const CLAIM_WORDS = splitList('no, not, without, zero, sans, sin');
const MAX_VARIETY_WORD_COUNT = 2;
const MIN_WORD_LENGTH = 4;

const getSuspectWords = once(() => new Set(SUSPECT_WORDS.split(/\s+/)));

function resemblesAllergen(word: string): boolean {
  const {allergenWords} = getLexicon();
  return (
    listNeighbors(word).some(neighbor => allergenWords.has(neighbor)) ||
    Array.from(getSuspectWords()).some(
      suspectWord => distance(word, suspectWord) <= 1,
    )
  );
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
  const nextWord =
    words
      .slice(startIndex + unknownWords.length)
      .find(word => !VARIETY_LINKS.includes(word)) ?? '';
  const previousWord =
    words
      .slice(0, startIndex)
      .filter(word => !VARIETY_LINKS.includes(word))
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

/** Returns whether `word`, as an ingredient's whole name, can be a misspelled or foreign allergen. */
function isSuspectWord(word: string): boolean {
  const {allergenNames, allergenWords, ingredientWords} = getLexicon();
  return (
    getSuspectWords().has(word) ||
    (word.length >= MIN_WORD_LENGTH &&
      !ingredientWords.has(word) &&
      !allergenWords.has(word) &&
      listNeighbors(word).some(
        neighbor =>
          neighbor.length >= MIN_WORD_LENGTH && allergenNames.has(neighbor),
      ))
  );
}

/**
 * Returns whether `tokens[index]` is an item of one word that names no ingredient, and can be a
 * misspelled allergen ("sugar, mild, salt") or a foreign word that equals a particle.
 */
function isSuspectToken(tokens: Token[], index: number): boolean {
  const {word, separator} = tokens[index]!;
  const isWholeItem =
    (separator.includes(',') ||
      CONJUNCTIONS.includes(tokens[index - 1]?.word ?? '')) &&
    (tokens[index + 1]?.separator.includes(',') ?? true);
  const isParticle =
    /^[a-z]{2}$/.test(word) &&
    separator.includes(',') &&
    !ABBREVIATIONS.includes(word) &&
    !getLexicon().allergenWords.has(word);
  return isWholeItem && (isParticle || isSuspectWord(word));
}

/** Returns whether `words` are forms of one suspect word, as in "dried goma" and "enriched flower". */
function isSuspectItem(words: string[]): boolean {
  const names = words.filter(
    word => !FORM_WORDS.has(word) && !/^\d/.test(word),
  );
  const head = names.pop() ?? '';
  return MISSPELLED_HEADS.includes(head)
    ? !names.some(word => getLexicon().ingredientWords.has(word))
    : words.length > 1 && names.length === 0 && isSuspectWord(head);
}

function isForeignAllergen({word, misspelling = word}: Token): boolean {
  return getSuspectWords().has(misspelling) && !isKnownWord(misspelling);
}

/** Returns false for a claim such as "no added sugar", and for a nutrient such as "sodium 10 mg". */
function namesIngredient(words: string[]): boolean {
  return (
    words.some(word => getLexicon().ingredientWords.has(word)) &&
    !CLAIM_WORDS.includes(words[0]!) &&
    !/^(free|mg|mcg)$/.test(words.at(-1)!) &&
    !(words.at(-1) === 'g' && words.some(word => NUTRIENT_PATTERN.test(word)))
  );
}

export function assessLabel(label: Label): LabelKind {
  const {text, tokens, isNegated, isPrecautionary} = label;
  if (
    UNREADABLE_CHARACTER_PATTERN.test(
      text.replace(MATHEMATICAL_LETTER_PATTERN, ''),
    ) ||
    tokens.some(isForeignAllergen) ||
    TRUNCATION_PATTERN.test(text.slice(-40))
  ) {
    return 'unreadable';
  }
  const isRemark = markRemarkTokens(label);
  const isReadable =
    splitItems(tokens, isRemark).every(
      words =>
        (words.every(isKnownWord) || namesVariety(words)) &&
        !isSuspectItem(words),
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
