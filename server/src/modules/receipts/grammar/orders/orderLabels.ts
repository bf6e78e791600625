import type {LabelKind} from '../labels';

export type ItemStatus =
  'charged' | 'replacement' | 'refunded' | 'unavailable' | 'suggested';

const MAX_LABEL_LENGTH = 50;
const QUALIFIERS =
  '(?:your|order|items?|est|estimated|final|new|updated|original|grand|merchandise|products?|cart|basket|purchase|transaction|receipt|usd|cad){0,3}';

/** Patterns over a label's key. A product can be named Total, Tip or Toffee, so most cover the whole label. */
const CHARGE_PATTERNS: [LabelKind, RegExp][] = [
  [
    'subtotal',
    new RegExp(
      `^${QUALIFIERS}(?:subtotal|(?:items?|merchandise|products?|grocery)total|totalitems?|items|total(?=before|aftersav))${QUALIFIERS}(?:(?:before|after)[a-z]{3,14})?$`,
    ),
  ],
  [
    'total',
    new RegExp(
      `^${QUALIFIERS}(?:total|amount(?=paid|charged|due)|youpaid|finalcharge)(?:amount|charge[ds]?|paid|due|price|cost|(?:after|with|including|incl)(?:tax|tip)){0,2}${QUALIFIERS}$`,
    ),
  ],
  [
    'tender',
    /endingin|^(?:visa|mastercard|amex|americanexpress|discover|debit|ebt|snap|paypal|applepay|googlepay)(?:card|credit|debit|snap|cash|food|x)*$|^(?:amount|cash|change|creditcard|payment|paymentmethods?)$|^(?:paidwith|chargedto|originalcharge|temporaryhold|authoriz|totalforthis)|^(?:total)?refund(?:total|amount)$|^totalrefund/,
  ],
  [
    'tax',
    /^tax(?:es|and|$)|tax(?:es)?(?:total|tobecollected|(?:and)?(?:other)?fees)?$|^[a-z]{0,8}[ghp]st$/,
  ],
  [
    'discount',
    /saving|yousaved?|discount|coupon|promo(?:tion|code|$)|rebate|^subscribe(?:and)?save$|credits?(?:applied|used)?$|rewards?(?:points|applied)$|^giftcards?(?:amount|applied)?$|^deals?$|circleoffer/,
  ],
  [
    'fee',
    /(?<![ct]of)fees?$|surcharge|gratuity|deposits?$|^crv|crv$|redemptionvalue|(?:bags?|service|delivery)charges?$|^(?:your|driver|dasher|shopper|delivery|courier|additional){0,2}tips?(?:amount)?$|^(?:free|standard|express|priority|scheduled|estimated|curbside){0,2}(?:shipping|delivery|pickup)(?:(?:and)?handling|fromstore|cost|free)?$|donation/,
  ],
];

function createStatusPattern(words: string): RegExp {
  return new RegExp(
    `^(?:your|other|of)?(?:items?)?(?:tobe|(?:that)?were|was|you|we)?(?:${words})(?:items?)?$`,
  );
}

const STATUS_PATTERNS: [ItemStatus, RegExp][] = [
  [
    'unavailable',
    createStatusPattern(
      'unavailable|outofstocks?|soldout|cancell?ed|removed|not(?:found|available|charged|fulfilled|delivered)',
    ),
  ],
  [
    'refunded',
    createStatusPattern(
      'refund(?:s|ed|issued)?|missing|return(?:ed|completed?)',
    ),
  ],
  [
    'replacement',
    createStatusPattern(
      '(?:approved)?(?:substitut(?:ions?|ed|es?)|replace(?:ments?|d))',
    ),
  ],
  [
    'charged',
    createStatusPattern(
      'shopped|(?:weight)?adjust(?:ed|ments?)|found|received|delivered|picked(?:up)?|fulfilled|shipped|purchased|ordered|available|noneedtoreturnthis|inyourorder|(?<=item)details',
    ),
  ],
  [
    'suggested',
    /^(?:customers(?:who|also)|recommend(?:ed|ations)|you(?:might|may)(?:also|like)|(?:products)?relatedto|inspiredbyyour|pickupwhereyou|frequentlybought|popularitems|moreitemsto|exploremore)/,
  ],
];

/** Labels of an amount that was not charged. */
const REFERENCE_PRICE_PATTERN =
  /^(?:(?:reg|regular|original|orig|list|unit|retail|previous|old)(?:item)?price(?:was)?|was|reg|from|save|tareweightlb)(?:ea|each|lb)?$/;
/** Labels of an item's own price. */
const OWN_PRICE_PATTERN =
  /^(?:(?:final|current|your|sale|discounted?|replaced)?(?:item)?price|now|youpay)$/;
/** Remarks, table headings and buttons. */
const NOTE_PATTERN = new RegExp(
  [
    '^(?:sold(?:andshipped)?by|suppliedby|fulfilledby|condition(?:new|used)|return(?:window|eligible|orreplace|items|by)|eligible|ifoutofstock|originalitem|substitut\\w*(?:for|with)|replace\\w*(?:for|with)|youordered|multipackq|finalcostby|tareweight|learnmore|thank(?:s|you)for|someofyour|your(?:order|package|shopper|card)|order(?:number|placed|date|type)|autodeliver)',
    '^(?:add|addtocart|addtolist|buy(?:it)?again|reorder|reviewitem|rateitem|writea(?:product)?review|view(?:your|all)?(?:items?|details)|startareturn|findbestmatch|subscribe|snapebteligible|lte|item|description|qty|quantity|order(?:details|summary|totals)?)$',
  ].join('|'),
);
const ATTRIBUTE_PATTERN =
  /^(?:actual )?(?:size|colou?r|flavou?r|scent|brand|style|count|note|aisle|from|to|subject|date) ?:/i;

/** Returns the lower-case letters outside parentheses, since OCR drops spaces. */
export function getLabelKey(text: string): string {
  return text.toLowerCase().replace(/\([^()]*\)|[^a-z]/g, '');
}

function findKind<Kind>(
  patterns: [Kind, RegExp][],
  text: string,
): Kind | undefined {
  const key = getLabelKey(text);
  return patterns.find(([, pattern]) => pattern.test(key))?.[0];
}

export function classifyCharge(text: string): LabelKind | undefined {
  return getLabelKey(text).length <= MAX_LABEL_LENGTH
    ? findKind(CHARGE_PATTERNS, text)
    : undefined;
}

export function classifyStatus(text: string): ItemStatus | undefined {
  return findKind(STATUS_PATTERNS, text);
}

export function isReferencePriceLabel(text: string): boolean {
  return REFERENCE_PRICE_PATTERN.test(getLabelKey(text));
}

export function isOwnPriceLabel(text: string): boolean {
  return OWN_PRICE_PATTERN.test(getLabelKey(text));
}

export function isNote(text: string): boolean {
  return NOTE_PATTERN.test(getLabelKey(text)) || ATTRIBUTE_PATTERN.test(text);
}
