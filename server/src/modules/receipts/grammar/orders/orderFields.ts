import type {CalendarDate, NonPurchaseReason} from '@cartpenny/domain';
import {maxBy} from 'es-toolkit';
import type {KnownRetailer} from '../../reading/receiptExtractor';
import {findDates} from '../findPurchaseDate';
import {findRetailer} from '../findRetailer';
import type {Item} from '../parseItems';
import type {ReceiptRow} from '../receiptRow';

const MONTH = String.raw`(?:Jan(?:uary)?|Feb(?:ruary)?|Mar(?:ch)?|Apr(?:il)?|May|June?|July?|Aug(?:ust)?|Sep(?:t|tember)?|[O0]ct(?:ober)?|Nov(?:ember)?|Dec(?:ember)?)`;
const DATE_PATTERN = new RegExp(
  String.raw`\b\d\d? ${MONTH},? 20\d\d|${MONTH}\.? ?\d\d?(?:st|nd|rd|th)?[,. ]{0,2}20\d\d|(?<![\d/-])(?:\d\d?([/-])\d\d?\1(?:20)?\d\d|20\d\d-\d\d-\d\d)(?![\d/-])`,
  'gi',
);
const YEARLESS_DATE_PATTERN = new RegExp(
  String.raw`\b${MONTH}\.? ?\d\d?(?!\d)`,
  'gi',
);

/** The date field of a message, or of one that it forwards. */
export const MAIL_DATE_PATTERN =
  /^(?:Date|Sent): .*20\d\d,? (?:at \d\d?:\d\d|\d\d:\d\d:\d\d (?:[-+]\d{4}|[A-Z]{3})\b)|^Sent: /;

/** Scores by the text before a date, in order of precedence. */
const DATE_SCORES: [RegExp, number][] = [
  [
    /return|expir|valid|until|through|thru|since|\bends?\b|print(?:ed)?(?: on| date)?\W*$|\bby\W*$/i,
    0,
  ],
  [/(?:deliver|picked|pick ?up|shipped|arriv|completed)\D{0,25}$/i, 4],
  [
    /(?:placed|ordered|purchased|(?:order|purchase|transaction|receipt) ?(?:date|from|on))\D{0,25}$/i,
    5,
  ],
  [/authoriz|ending in|charged/i, 2],
];
const UNLABELLED_DATE_SCORE = 3;
const MAIL_DATE_SCORE = 1;

const ORDER_NUMBER_PATTERNS = [
  'order',
  '(?:receipt|invoice|confirmation|reference)',
  '(?=#\\d{12})',
].map(
  label =>
    new RegExp(
      String.raw`${label} ?(?:number|no|id)?[ .:#]{0,5}((?=[A-Z]{0,4}\d)[A-Z\d][A-Z\d~-]{5,60})(?![\w/.])`,
      'i',
    ),
);

const DELIVERY_SERVICE_PATTERN =
  /^(?:instacart|doordash|shipt|uber ?eats|grubhub|postmates)$/i;
const STORE_PHRASE_PATTERN =
  /(?:items? ?found|adjustments?) ?\(|(?:order|receipt|delivery|pickup|picked up)\b.{0,25}\b(?:from|at) |purchased ?at|shopp(?:ing|ed) ?(?:with|at)|^store\b|^(?:delivery|pickup) ?details$/i;
const SELLER_PATTERN = /^sold ?(?:and ?shipped ?)?by/i;
/** Brands that only one chain sells. An app's screen need not name its own store. */
const STORES_BY_BRAND: [RegExp, string][] = [
  [
    /^(?:Great ?Value|Marketside|Freshness ?Guaranteed|Equate|bettergoods)/i,
    'Walmart',
  ],
  [/^Member.?s ?Mark/i, "Sam's Club"],
  [/^Kirkland ?Signature/i, 'Costco'],
  [/Good ?& ?Gather|Market ?Pantry|Favorite ?Day/i, 'Target'],
  [/^(?:H-E-B|Hill ?Country ?Fare)/i, 'H-E-B'],
];

const NON_PURCHASE_PATTERNS: [NonPurchaseReason, RegExp][] = [
  [
    'voided',
    /^(?:Subject: )?(?:(?:your|this) (?:\S+ )?)?order (?:\S*\d\S* )?(?:was |has been |is )?cancell?ed\b/i,
  ],
  [
    'return',
    /^(?:Subject: )?(?:your )?(?:refund|return) (?:receipt|confirmation)\b/i,
  ],
  [
    'unpaid',
    /^(?:(?:continue|proceed|go) ?to ?check ?out|place ?(?:your ?)?order)\b/i,
  ],
];

export function hasDate(text: string): boolean {
  return text.search(DATE_PATTERN) >= 0;
}

function listScoredDates(
  rows: ReceiptRow[],
  pattern: RegExp,
): {text: string; score: number}[] {
  return rows.flatMap(({text}, index) =>
    // A date can wrap to the next row.
    [...`${text} ${rows[index + 1]?.text ?? ''}`.matchAll(pattern)]
      .filter(match => match.index < text.length)
      .map(match => {
        const prefix = text.slice(Math.max(0, match.index - 45), match.index);
        const upperText = rows[index - 1]?.text ?? '';
        const context = /^ ?(?:order|purchase)\b(?! ?#)/i.test(
          text.slice(match.index + match[0].length),
        )
          ? 'ordered'
          : prefix || (hasDate(upperText) ? '' : upperText.slice(-30));
        return {
          text: match[0].replace(/^0(?=ct)/i, 'O'),
          // The last message header is that of the forwarded original.
          score: MAIL_DATE_PATTERN.test(text)
            ? MAIL_DATE_SCORE + index / rows.length
            : (DATE_SCORES.find(([label]) => label.test(context))?.[1] ??
              UNLABELLED_DATE_SCORE),
        };
      }),
  );
}

/** Prefers the date of the order to that of its delivery, charge or e-mail. */
export function findOrderDate(rows: ReceiptRow[]): CalendarDate | null {
  const dates = listScoredDates(rows, DATE_PATTERN).flatMap(({text, score}) =>
    findDates(text).map(({date}) => ({date, score})),
  );
  const best = maxBy(dates, ({score}) => score);
  if (!best?.score) {
    return null;
  }
  const yearless = maxBy(
    listScoredDates(rows, YEARLESS_DATE_PATTERN),
    ({score}) => score,
  );
  if (!yearless || yearless.score <= Math.max(best.score, 4)) {
    return best.date;
  }
  // "Placed Dec 30" is the last such day before the document's other date.
  const year = Number(best.date.slice(0, 4));
  return (
    [year, year - 1]
      .flatMap(candidate => findDates(`${yearless.text}, ${candidate}`))
      .find(({date}) => date <= best.date)?.date ?? best.date
  );
}

/** Returns digits and upper-case letters only, so that text and OCR agree. */
export function findOrderNumber(rows: ReceiptRow[]): string | null {
  const text = rows
    .map(row => row.text)
    .join(' ')
    .replace(/\b0(?=rder)/g, 'O');
  const number = ORDER_NUMBER_PATTERNS.map(
    pattern => pattern.exec(text)?.[1],
  ).find(Boolean);
  return number?.toUpperCase().replace(/[~-]/g, '') ?? null;
}

/**
 * Prefers the store that the order says it is from, since menus and footers
 * name others. `rows` are those outside the items.
 */
export function findOrderRetailer(
  rows: ReceiptRow[],
  items: Item[],
  retailers: KnownRetailer[],
): string | null {
  const stores = retailers.filter(
    ({name}) => !DELIVERY_SERVICE_PATTERN.test(name),
  );
  const rowGroups = [
    rows.flatMap((row, index) =>
      STORE_PHRASE_PATTERN.test(row.text)
        ? rows.slice(
            index,
            index + (/details$|store\W*$/i.test(row.text) ? 3 : 1),
          )
        : [],
    ),
    rows.filter(row => SELLER_PATTERN.test(row.text)),
    rows,
    items.flatMap(({description, rows: [row]}) =>
      STORES_BY_BRAND.flatMap(([pattern, text]) =>
        pattern.test(description) ? {...row!, text, amountCents: null} : [],
      ),
    ),
  ];
  return rowGroups.reduce<string | null>(
    (name, group) => name ?? findRetailer([group], stores),
    null,
  );
}

/** Recognizes a canceled order, a refund notice and a cart. */
export function findOrderNonPurchaseReason(
  rows: ReceiptRow[],
): NonPurchaseReason | null {
  return (
    NON_PURCHASE_PATTERNS.find(([, pattern]) =>
      rows.some(row => pattern.test(row.text)),
    )?.[0] ?? null
  );
}
