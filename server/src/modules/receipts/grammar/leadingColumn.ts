import type {Item} from './parseItems';

/** The share of items that must have a leading number for it to be a column, and not part of a name such as "7 UP". */
const MIN_COLUMN_SHARE = 0.6;
const MIN_NUMBERED_SHARE = 0.4;
const MIN_ASCENDING_SHARE = 0.75;

const LINE_NUMBER_PATTERN = /^(\d{1,3})[.):]?(?: |(?=[A-Z]{3}))(.+)/;
const COUNT_PATTERN = /^(?:F )?([1-9]\d?(?= )|1(?=[A-Za-z]{2})) ?(.+)/;
/** An item number that is too short, or too garbled, to be recognized without its column. */
const SHORT_CODE_PATTERN = /^(?:[A-Z] )?(\d{1,3}|\d{1,5}\D\d{1,5}) (.{3,})/;

/** Removes numbers that count the lines. Returns false if the items have none. */
function removeLineNumbers(items: Item[]): boolean {
  const numberedItems = items.flatMap(item => {
    const match = LINE_NUMBER_PATTERN.exec(item.description);
    return match
      ? [{item, number: Number(match[1]), description: match[2]!}]
      : [];
  });
  const steps = numberedItems
    .slice(1)
    .map(({number}, index) => number - numberedItems[index]!.number);
  const isSequence =
    numberedItems.length >= MIN_NUMBERED_SHARE * items.length &&
    steps.includes(1) &&
    steps.filter(step => step > 0).length >= MIN_ASCENDING_SHARE * steps.length;
  // "1" and "2" alone are as likely to be counts, if they divide the prices.
  const canBeCounts =
    steps.length === 1 &&
    numberedItems.every(({item, number}) => item.amountCents % number === 0);
  if (!isSequence || canBeCounts) {
    return false;
  }
  for (const {item, description} of numberedItems) {
    item.description = description;
  }
  return true;
}

function extractShortCodes(items: Item[]): void {
  for (const item of items.filter(({itemCode}) => itemCode === null)) {
    const [, code, description] =
      SHORT_CODE_PATTERN.exec(item.description) ?? [];
    if (code && description) {
      item.description = description;
      item.itemCode = /^\d+$/.test(code) ? code : null;
    }
  }
}

function extractCounts(items: Item[]): void {
  const matches = items.map(item => COUNT_PATTERN.exec(item.description));
  if (
    matches.filter(Boolean).length < MIN_COLUMN_SHARE * items.length ||
    !matches.some(match => match?.[1] === '1')
  ) {
    return;
  }
  items.forEach((item, index) => {
    const [, count, description] = matches[index] ?? [];
    if (description) {
      item.description = description;
      item.quantity ??= {unitCount: Number(count), expectedCents: null};
    }
  });
}

function hasLeadingItemNumber({itemCode, rows}: Item): boolean {
  return (
    itemCode !== null &&
    rows.some(({text}) => /^(?:[A-Z] )?\d{5,7} ?[A-Z]/i.test(text))
  );
}

/** Moves the numbers that begin the descriptions to where they belong: they are item numbers, line numbers or counts. */
export function extractLeadingColumn(items: Item[]): void {
  if (
    items.filter(hasLeadingItemNumber).length >=
    MIN_NUMBERED_SHARE * items.length
  ) {
    extractShortCodes(items);
  } else if (!removeLineNumbers(items)) {
    extractCounts(items);
  }
}
