import {isSubset} from 'es-toolkit';
import {distance} from 'fastest-levenshtein';
import {splitWords} from '../retailerIndex';

/** The number of letters from which a title can have one, and two, mistyped letters. */
const MIN_LETTER_COUNTS = [4, 12];

/**
 * - `equal`: but for case, accents, spaces and punctuation.
 * - `respelled`: but for the order of words or a typing error.
 * - `extended`: but for added words or another package size.
 */
type TitleRelation = 'equal' | 'respelled' | 'extended';

interface TitledRecord {
  title: string;
}

interface ParsedTitle {
  words: string[];
  letters: string;
  sortedLetters: string;
  /** Kept apart, so that "1.5 L" differs from "15 L". */
  numbers: string;
}

const parsedTitles = new WeakMap<TitledRecord, ParsedTitle>();

function parseTitle(record: TitledRecord): ParsedTitle {
  let parsedTitle = parsedTitles.get(record);
  if (!parsedTitle) {
    const words = splitWords(record.title);
    const letters = words.join('').replace(/\d/g, '');
    parsedTitle = {
      words,
      letters,
      sortedLetters: [...letters].sort().join(''),
      numbers: words.join(' ').match(/\d+/g)?.join(' ') ?? '',
    };
    parsedTitles.set(record, parsedTitle);
  }
  return parsedTitle;
}

/** Returns a key that `equal` titles share. */
export function createTitleKey(record: TitledRecord): string {
  const {letters, numbers} = parseTitle(record);
  return letters + numbers;
}

function isRespelled(left: ParsedTitle, right: ParsedTitle): boolean {
  const maxDistance = MIN_LETTER_COUNTS.filter(
    count => Math.max(left.letters.length, right.letters.length) >= count,
  ).length;
  return (
    left.sortedLetters === right.sortedLetters ||
    (Math.abs(left.letters.length - right.letters.length) <= maxDistance &&
      distance(left.letters, right.letters) <= maxDistance)
  );
}

export function compareTitles(
  leftRecord: TitledRecord,
  rightRecord: TitledRecord,
): TitleRelation | null {
  const left = parseTitle(leftRecord);
  const right = parseTitle(rightRecord);
  if (left.letters === right.letters) {
    if (left.numbers === right.numbers) {
      return 'equal';
    }
    // A package size has a unit. A number at the end tells products apart.
    return /\d$/.test(leftRecord.title) ? null : 'extended';
  }
  if (left.numbers === right.numbers && isRespelled(left, right)) {
    return 'respelled';
  }
  const [shorter, longer] =
    left.words.length < right.words.length ? [left, right] : [right, left];
  return longer.words.includes(shorter.words[0] ?? '') &&
    isSubset(longer.words, shorter.words)
    ? 'extended'
    : null;
}
