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

/** Matches letters that consist of one of `requiredWords` among any of `optionalWords`. */
export function createPhrasePattern(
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
  // An item that was rung up by its department.
  ['description', /^(?:GROCERY|PRODUCE|MEAT|DELI|BAKERY)(?:NON)?TAXABLE$/],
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
      'SUBTOTAL|SUBTTL|SUBTOT|SUBTL|NETSALES?|MERCHANDISETOTAL|TOTAL(?:BEFORE|AFTER)(?:SAVINGS|DISCOUNTS)|TOTALBEFORETAX',
      'SALE|ITEMS?|YOUR|ORDER|AFTER|BEFORE|SAVINGS',
    ),
  ],
  [
    'note',
    /(?:RETURN|REFUND)VAL|YOU(?:JUST|HAVE)?SAVE|REG(?:ULAR|LR)?PRI?CE?|^.?REG(?:ULAR(?:LY)?)?$|ORIG(?:INAL)?PRICE|(?:RETAIL|LIST|UNIT|SALE)PRICE|COMPAR(?:EAT|ABLE)|^(?:ITEM)?.?TARE(?:W|.?.?$)|PRICEYOUPAY|ELIGIBLE|(?:REMAINING|ENDING|BEGIN(?:NING)?|PREVIOUS|NEW|AVAILABLE|CARD|CASH|EBT|SNAP|STAMP|REWARDS?|POINTS?)BAL(?:ANCE)?$|ITEMSSOLD|SOLDITEMS|NUMBEROFITEMS|^ITEMS?$|^WAS$|^(?:NON)?TAXABLE(?:AMOUNT|TOTAL)$|^(?:FSA|HSA|FS|EBT)(?:SUB)?TOTAL/,
  ],
  [
    'tax',
    createPhrasePattern(
      'TAX|TAXES|TAXABLE',
      'TOTAL|SALES?|STATE|CITY|COUNTY|LOCAL|NON|FOOD|GROCERY|LIQUOR|LOW?|HI|HIGH|RATE|ON|OF|DUE|PAID|AND|FEES?|AMOUNT',
    ),
  ],
  [
    'total',
    createPhrasePattern(
      'TOTAL|BALANCE|BAL|AMOUNTDUE|AMTDUE|TOTL|REFUNDDUE|REFUNDAMOUNT',
      'GRAND|ORDER|SALES?|PURCHASE|DUE|TO|PAY|AMOUNT|YOUR|NET|TRANSACTION|INVOICE|USD|FOR|ITEMS?|REFUND|RETURN',
    ),
  ],
  ['change', createPhrasePattern('CHANGE|CASHBACK', 'DUE|CASH|YOUR|AMOUNT')],
  [
    'tender',
    createPhrasePattern(
      'CASH|VISA|MASTERCARD|MCARD|AMEX|AMERICANEXPRESS|DISCOVER|DISCV|DEBIT|CREDIT|EBT|TEND|TENDER|TENDERED|PAYMENT|PAID|CHARGE|AMOUNT|PURCHASE|CHECK|FOODSTAMPS?|USD',
      'CARD|US|EFT|ACCT|SALE|TOTAL|FOOD|SNAP|CHIP|GIFT|SHOP|MC|APPROVED|FROM|PRIMARY|PAY|REFUND(?:ED)?|TO|EPS|X',
    ),
  ],
  [
    'discount',
    /COUPON|SAVING|SAVEDYOU|SA[VUY][IL]?[NHM]GS|DISCOUNT|PROMOTION|PRIMEEXTRA|PRIMEMEMBER|MARKDOWN|REBATE|LOYALTY|EXTRABUCK|CARTWHEEL|TARGETCIRCLE|MPERKS|BONUSBUY|^.{0,2}INSTSV|^.?(?:ON)?SALE.?$|^SPECIALS$|^SAVED?$/,
  ],
  [
    'fee',
    /DEPOSIT|REDE?MP(?![AEI])|REDEM(?:PTION)?VAL|(?:BAG|BOTTLE|BTL|CONTAINER|RECYCLING|RECYCLE|SERVICE|DELIVERY|ENVIRO|ECO)(?:FEE|CHARGE|DEP)|(?:CHECKOUT|CARRYOUT|SINGLEUSE)BAG|^(?:PAPER|PLASTIC)BAGS?$|^BAG$|DONATION|^ROUND(?:ING|UP)$|^.{0,2}HANDL.NG.?$|^TIP$|GRATUITY/,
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
  [
    'fee',
    /^\W*CRV|\bCRV\W*$|(?<![CT]OF )\bFEES?\b|^\W*(?:\w+ )?DEP\b(?!.*[A-Z]{3})/i,
  ],
  ['tax', /(?<!\bNON?.)\bTAX(?![A-Z])|^[^A-Z]*(?:\w\W+)?[GHP]ST[^A-Z]*$/i],
  [
    'discount',
    /\b(?:E?CPN|PROMO)\b|^\W*(?:DISC|MFR|MFG)\b|%.*\bDISC\b|[\d%] ?OFF\b/i,
  ],
  [
    'tender',
    /^\W*(?:VISA|MASTERCARD|AMEX|DEBIT)\b(?! GIFT)|^(?:MASTER|(?:APPLE|GOOGLE) ?PAY)\W*$/i,
  ],
  [
    'note',
    /\*{4} ?\d{3,4}$|FUEL ?P(?:OIN)?TS|AGE ?(?:RESTRICT|VERIF)|\(G\).*\(T\)/i,
  ],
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
  ['total', 'TOTALSALE'],
  ['total', 'BALANCETOPAY'],
  ['subtotal', 'SALESUBTOTAL'],
  ['tax', 'SALESTAX'],
  ['tender', 'CHARGE'],
  ['change', 'CHANGE'],
  ['change', 'CHANGEDUE'],
  ['tender', 'MASTERCARD'],
  ['note', 'RETURNVALUE'],
  ['note', 'REFUNDVALUE'],
  ['subtotal', 'TOTALBEFORESAVINGS'],
  ['subtotal', 'TOTALAFTERSAVINGS'],
  ['note', 'REGULARPRICE'],
  ['note', 'YOUSAVED'],
  ['note', 'PRICEYOUPAY'],
  ['note', 'TAREWEIGHTLB'],
  ['discount', 'PROMOTION'],
  ['discount', 'CARDSAVINGS'],
  ['discount', 'TOTALSAVINGS'],
  ['discount', 'MEMBERSAVINGS'],
  ['void', 'VOIDEDENTRY'],
  ['void', 'VOIDEDITEM'],
  ['fee', 'CAREDMPVAL'],
  ['fee', 'CAREDEMPVA'],
];

/** Returns the letters of `label` in upper case, with those that were read as digits. */
export function getLabelLetters(label: string): string {
  return (
    label
      .replace(/(?<=[a-z])1(?=[a-z])|(?<=ota)1/g, 'l')
      .toUpperCase()
      .replace(/(?<=[A-Z] ?)0(?= ?[A-Z])/g, 'O')
      // OCR reads a run of asterisks as X or K.
      .replace(/^[*XK ]{2,}(?=BAL|TOT|SUB)|\b[XK]*\*[*XK]*(?![A-Z])|X{3,}/g, '')
      .replace(/[^A-Z]/g, '')
  );
}

export function classifyLabel(label: string): LabelKind {
  const letters = getLabelLetters(label);
  const match =
    LETTER_PATTERNS.find(([, pattern]) => pattern.test(letters)) ??
    WORD_PATTERNS.find(([, pattern]) => pattern.test(label)) ??
    FUZZY_LABELS.find(
      ([, expected]) =>
        distance(letters, expected) <= Math.round(expected.length / 5),
    );
  return match?.[0] ?? 'description';
}
