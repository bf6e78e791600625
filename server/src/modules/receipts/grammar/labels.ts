import {distance} from 'fastest-levenshtein';

export type LabelKind =
  | 'subtotal'
  | 'tax'
  | 'total'
  | 'tender'
  | 'change'
  | 'discount'
  | 'fee'
  | 'void'
  | 'note'
  | 'department'
  | 'description';

function createPhrasePattern(
  requiredWords: string,
  optionalWords: string,
): RegExp {
  const optional = `(?:${requiredWords}|${optionalWords}){0,4}`;
  // One stray letter at either end is a tax flag or noise.
  return new RegExp(`^.?${optional}(?:${requiredWords})${optional}.?$`);
}

/**
 * Patterns over a label's letters, in order of precedence. Most cover the whole
 * label, because products are also named TOTAL, BALANCE or CASHEWS.
 */
const LETTER_PATTERNS: [LabelKind, RegExp][] = [
  [
    'void',
    createPhrasePattern(
      'VOID|VOIDED|CANCELL?ED|CORRECTION',
      'ITEM|ENTRY|LAST|LINE|ERROR',
    ),
  ],
  [
    'subtotal',
    createPhrasePattern(
      'SUBTOTAL|SUBTTL|SUBTOT|SUBTL|NETSALES?|MERCHANDISETOTAL',
      'SALE|ITEMS?|YOUR|ORDER|AFTER|BEFORE|SAVINGS',
    ),
  ],
  [
    'note',
    /RETURNVAL|YOU(?:JUST|HAVE)?SAVE|REG(?:ULAR|LR)?PRI?CE?|^.?REG(?:ULAR(?:LY)?)?$|ORIG(?:INAL)?PRICE|(?:RETAIL|LIST|UNIT|SALE)PRICE|COMPAR(?:EAT|ABLE)|^(?:ITEM)?.?TARE(?:W|.?.?$)|PRICEYOUPAY|ELIGIBLE|(?:REMAINING|ENDING|BEGIN(?:NING)?|PREVIOUS|NEW|AVAILABLE|CARD|CASH|EBT|SNAP|STAMP|REWARDS?|POINTS?)BAL(?:ANCE)?$|ITEMSSOLD|SOLDITEMS|NUMBEROFITEMS|^ITEMS?$|^WAS$|^(?:NON)?TAXABLE(?:AMOUNT|TOTAL)$|^(?:FSA|HSA|FS|EBT)(?:SUB)?TOTAL/,
  ],
  [
    'tax',
    createPhrasePattern(
      'TAX|TAXES|TAXABLE|HST|GST|PST',
      'TOTAL|SALES?|STATE|CITY|COUNTY|LOCAL|NON|FOOD|GROCERY|LIQUOR|LOW?|HI|HIGH|RATE|ON|OF|DUE|PAID|AND|FEES|AMOUNT',
    ),
  ],
  [
    'total',
    createPhrasePattern(
      'TOTAL|BALANCE|BAL|AMOUNTDUE|AMTDUE|TOTL',
      'GRAND|ORDER|SALES?|PURCHASE|DUE|TO|PAY|AMOUNT|YOUR|NET|TRANSACTION|INVOICE|USD|FOR|ITEMS?',
    ),
  ],
  ['change', createPhrasePattern('CHANGE|CASHBACK', 'DUE|CASH|YOUR|AMOUNT')],
  [
    'tender',
    createPhrasePattern(
      'CASH|VISA|MASTERCARD|MCARD|AMEX|AMERICANEXPRESS|DISCOVER|DISCV|DEBIT|CREDIT|EBT|TEND|TENDER|TENDERED|PAYMENT|PAID|CHARGE|AMOUNT|PURCHASE|CHECK|FOODSTAMPS?|USD',
      'CARD|US|EFT|ACCT|SALE|TOTAL|FOOD|SNAP|CHIP|GIFT|SHOP|MC|APPROVED|FROM|PRIMARY|PAY|X+',
    ),
  ],
  [
    'discount',
    /COUPON|SAVING|DISCOUNT|PROMOTION|PRIMEEXTRA|PRIMEMEMBER|MARKDOWN|REBATE|LOYALTY|EXTRABUCK|CARTWHEEL|TARGETCIRCLE|MPERKS|BONUSBUY|^.?(?:ON)?SALE.?$|^SPECIALS$|^SAVED?$/,
  ],
  [
    'fee',
    /DEPOSIT|REDE?MP(?![AEI])|(?:BAG|BOTTLE|BTL|CONTAINER|RECYCLING|RECYCLE|SERVICE|DELIVERY|ENVIRO|ECO)(?:FEE|CHARGE|DEP)|(?:CHECKOUT|CARRYOUT|SINGLEUSE)BAG|^(?:PAPER|PLASTIC)BAGS?$|^BAG$|DONATION|^ROUNDING$|^TIP$|GRATUITY/,
  ],
  [
    'department',
    createPhrasePattern(
      'GROCERY|PRODUCE|DAIRY|MEAT|SEAFOOD|DELI|BAKERY|BAKEDGOODS|FROZEN|REFRIG|LIQUOR|PHARMACY|HEALTH|BEAUTY|HOME|APPAREL|MERCHANDISE|MISCELLANEOUS|CLEANING',
      'AND|GEN|GENERAL|FOODS?|CARE|COSMETICS|SUPPLIES',
    ),
  ],
];

/** Patterns for words that are too short to find without their boundaries. */
const WORD_PATTERNS: [LabelKind, RegExp][] = [
  ['fee', /^\W*CRV|\bCRV\W*$|\bFEES?\b|^\W*(?:\w+ )?DEP\b/i],
  ['tax', /(?<!\bNON?.)\bTAX(?![A-Z])/i],
  [
    'discount',
    /\b(?:E?CPN|PROMO)\b|^\W*(?:DISC|MFR|MFG)\b|%.*\bDISC\b|[\d%] ?OFF\b/i,
  ],
  ['tender', /^\W*(?:VISA|MASTERCARD|AMEX|DEBIT)\b(?! GIFT)/i],
];

/** Labels that are recognized in spite of one wrong letter in five. */
const FUZZY_LABELS: [LabelKind, string][] = [
  ['subtotal', 'SUBTOTAL'],
  ['subtotal', 'NETSALES'],
  ['total', 'TOTAL'],
  ['total', 'BALANCE'],
  ['total', 'BALANCEDUE'],
  ['total', 'GRANDTOTAL'],
  ['total', 'ORDERTOTAL'],
  ['tax', 'SALESTAX'],
  ['tender', 'CHARGE'],
  ['change', 'CHANGE'],
  ['change', 'CHANGEDUE'],
  ['tender', 'MASTERCARD'],
  ['note', 'RETURNVALUE'],
  ['note', 'REGULARPRICE'],
  ['note', 'YOUSAVED'],
  ['note', 'PRICEYOUPAY'],
  ['note', 'TAREWEIGHTLB'],
  ['discount', 'PROMOTION'],
  ['discount', 'CARDSAVINGS'],
  ['discount', 'TOTALSAVINGS'],
  ['void', 'VOIDEDENTRY'],
  ['void', 'VOIDEDITEM'],
  ['fee', 'CAREDMPVAL'],
  ['fee', 'CAREDEMPVA'],
];

export function classifyLabel(label: string): LabelKind {
  const letters = label
    .toUpperCase()
    .replace(/(?<=[A-Z] ?)0(?= ?[A-Z])/g, 'O')
    // OCR reads a run of asterisks as X or K.
    .replace(/^[*XK ]{2,}(?=BAL|TOT|SUB)/, '')
    .replace(/[^A-Z]/g, '');
  const match =
    LETTER_PATTERNS.find(([, pattern]) => pattern.test(letters)) ??
    WORD_PATTERNS.find(([, pattern]) => pattern.test(label)) ??
    FUZZY_LABELS.find(
      ([, expected]) =>
        distance(letters, expected) <= Math.round(expected.length / 5),
    );
  return match?.[0] ?? 'description';
}
