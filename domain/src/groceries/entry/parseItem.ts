import {findSpans} from '../phraseSpans';
import {tokenizeText} from '../tokens';
import {extractCount, type CountedItem} from './itemCount';
import {
  AMOUNT_HINT_PATTERN,
  CONTAINER_PREFIX_PATTERN,
  INEXACT_COUNT_PREFIX_PATTERN,
  MEASURE_PREFIX_PATTERN,
  MEASURE_SUFFIX_PATTERN,
  MEASURE_TERM_PATTERN,
  PORTION_PREFIX_PATTERN,
  PORTION_SUFFIX_PATTERN,
  SIZE_PREFIX_PATTERN,
} from './measures';
import {PARENTHESES} from './patterns';
import {
  FRUIT_PART_PREFIX_PATTERN,
  INTERRUPTED_NAME_PATTERN,
  PREPARATION_PREFIX_PATTERN,
  RECIPE_REMARK_START_PATTERN,
  REMARK_START_PATTERN,
} from './remarks';

export interface ParsedItem extends CountedItem {
  /** The measure, then the preparation and other remarks. */
  note: string | null;
}

interface ItemDraft extends CountedItem {
  noteTerms: string[];
}

const MAX_PREPARATION_COUNT = 5;
const PARENTHESES_PATTERN = new RegExp(` ?${PARENTHESES}`, 'g');
/** A singular unit after a plural number is the size of the product: "13 gallon trash bags". */
const PRODUCT_SIZE_PATTERN =
  /^(?:[2-9]|\d\d|two)[ -](?:gallon|quart|lit(?:er|re)) (?!of )/i;

/** Moves the start of `draft.text` that `pattern` matches to the note, unless it belongs to the product's name. */
function movePrefix(draft: ItemDraft, pattern: RegExp): boolean {
  const [prefix, ...terms] = pattern.exec(draft.text) ?? [];
  if (!prefix || prefix.length === draft.text.length) {
    return false;
  }
  const prefixTokenCount = tokenizeText(prefix).length;
  const isInsideName = findSpans(tokenizeText(draft.text)).some(
    ({startIndex, endIndex}) =>
      startIndex < prefixTokenCount && prefixTokenCount < endIndex,
  );
  // A plural unit starts no name: "2 cups noodles" is not Cup Noodles.
  if (isInsideName && !/(?:s|\bc)(?: of)? $/i.test(prefix)) {
    return false;
  }
  draft.text = draft.text.slice(prefix.length);
  draft.noteTerms.push(...terms.filter(Boolean));
  return true;
}

function moveSuffix(draft: ItemDraft, pattern: RegExp): void {
  const match = pattern.exec(draft.text);
  if (match?.index) {
    draft.noteTerms.push(draft.text.slice(match.index));
    draft.text = draft.text.slice(0, match.index);
  }
}

function moveAmount(draft: ItemDraft, isRecipe: boolean): void {
  const counted = extractCount(draft.text);
  const hasCount = counted.text !== draft.text;
  const hasLeadingCount = hasCount && draft.text.endsWith(counted.text);
  const container = CONTAINER_PREFIX_PATTERN.exec(counted.text)?.[0];
  // Without "of" or a count that agrees with it, the word starts a name: "2 bag clips".
  if (
    container &&
    ((hasLeadingCount && (counted.quantity === 1 || /s $/i.test(container))) ||
      isRecipe ||
      /\d| of $|bunch/i.test(container))
  ) {
    Object.assign(draft, counted);
    movePrefix(draft, CONTAINER_PREFIX_PATTERN);
    return;
  }
  if (
    PRODUCT_SIZE_PATTERN.test(draft.text) ||
    movePrefix(draft, PORTION_PREFIX_PATTERN) ||
    ((counted.quantity === 1 || hasLeadingCount) &&
      movePrefix(draft, MEASURE_PREFIX_PATTERN)) ||
    (!MEASURE_PREFIX_PATTERN.test(draft.text) &&
      movePrefix(draft, INEXACT_COUNT_PREFIX_PATTERN))
  ) {
    return;
  }
  Object.assign(draft, counted);
  if (isRecipe) {
    movePrefix(draft, SIZE_PREFIX_PATTERN);
  }
}

function movePreparation(draft: ItemDraft): void {
  const [prefix = '', adjective] =
    INTERRUPTED_NAME_PATTERN.exec(draft.text) ?? [];
  draft.text = draft.text.slice(prefix.length);
  let preparationCount = 0;
  while (
    preparationCount < MAX_PREPARATION_COUNT &&
    movePrefix(draft, PREPARATION_PREFIX_PATTERN)
  ) {
    preparationCount++;
  }
  draft.text = adjective ? `${adjective} ${draft.text}` : draft.text;
}

function formatNote({noteTerms, quantity}: ItemDraft): string | null {
  return (
    noteTerms
      .map(term =>
        term
          .replace(/^[ :–—-]+/, '')
          .replace(/^[([]([^()]*)[)\]]$/, '$1')
          .trim(),
      )
      .filter(Boolean)
      .map((term, index) =>
        // After a count, a measure in front of the name is the size of one product.
        index === 0 &&
        quantity > 1 &&
        noteTerms[0]?.[0] !== ' ' &&
        MEASURE_TERM_PATTERN.test(term)
          ? `${term} each`
          : term,
      )
      .join(', ')
      .replace(/ (and|or|&),/g, ' $1') || null
  );
}

/**
 * Separates the thing to buy from its count, measure and `remarks`.
 * Outside a recipe, a word such as "sliced" or "large" describes the product and stays in the text.
 */
export function parseItem(
  text: string,
  remarks: readonly string[],
  isRecipe: boolean,
): ParsedItem {
  const draft: ItemDraft = {
    text:
      isRecipe || /clove|sprig/i.test(text)
        ? text.replace(PORTION_SUFFIX_PATTERN, '$1$3 $2')
        : text,
    quantity: 1,
    noteTerms: [],
  };
  movePrefix(draft, FRUIT_PART_PREFIX_PATTERN);
  const mayHaveAmount = AMOUNT_HINT_PATTERN.test(text);
  if (mayHaveAmount) {
    moveAmount(draft, isRecipe);
  }
  const bareText = draft.text.replace(PARENTHESES_PATTERN, '').trim();
  const asides = (bareText && draft.text.match(PARENTHESES_PATTERN)) || [];
  draft.text = bareText || draft.text;
  // A can of chopped tomatoes is bought chopped.
  const isPackaged = /\b(?:can|tin|jar|bag|package)s?$/i.test(
    draft.noteTerms[0] ?? '',
  );
  if (isRecipe && !isPackaged) {
    movePreparation(draft);
  }
  moveSuffix(
    draft,
    isRecipe ? RECIPE_REMARK_START_PATTERN : REMARK_START_PATTERN,
  );
  if (mayHaveAmount && draft.quantity === 1) {
    moveSuffix(draft, MEASURE_SUFFIX_PATTERN);
  }
  draft.noteTerms = draft.noteTerms.concat(
    asides,
    remarks.map(remark => ` ${remark}`),
  );
  return {text: draft.text, quantity: draft.quantity, note: formatNote(draft)};
}
