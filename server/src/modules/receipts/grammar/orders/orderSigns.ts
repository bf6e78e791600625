import type {RecognizedPage} from '../../../../integrations/ocr/textBox';

/** Wording of web pages, apps and e-mails that registers rarely print. */
const ORDER_SIGN_PATTERNS = [
  /Order ?(?:[Dd]etails|[Ss]ummary|[Tt]otals|[Pp]laced|[Dd]ate|[Tt]ype|[Hh]istory)|ORDER ?TOTALS|20\d\d ?(?:order|purchase)$/,
  /[O0]rder ?(?:number|id)?\W{0,4}[\d~-]{9}/i,
  /^\d* ?items? ?(?:found|ordered|details|received|in ?your ?order)|^Shipping ?items/i,
  /^Item(?:s|\(s\))? ?[Ss]ubtotal|^Original ?Item|Total ?[Cc]harged/,
  /^(?:Qty|Quantity)\W{0,2}\d/,
  /^[\d.]+ ?(?:[lI]bs?)? ?[x×] ?\$\d|^\d+ ?of:/,
  /^\W{0,2}(?:Review ?item|Add(?: ?to ?cart)?|Buy ?(?:it ?)?again|Reorder|View ?(?:all ?items|receipt|details)|Write ?a ?review|Print ?receipt)$/i,
  /(?:Service|Delivery) ?[Ff]ee|(?:Driver|Dasher|Shopper) ?[Tt]ip|^Shipping\b/,
  /^Sold ?by|^Multipack ?Quantity|^UPC: ?\d/,
  /^Item ?Coupon\/Sale|promotions? ?applied|from ?savings/,
  /[Ee]nding ?in ?\d{4}|^Payment ?(?:[Mm]ethod|[Dd]etails)/,
  /^(?:Shopped|Weight.?adjust\w+|Replacements|Substitutions|Unavailable|Out ?of ?stock)$/i,
  /Here ?is ?your ?receipt|Unsubscribe|View ?in ?browser|no-?reply@/i,
];

/** With this many signs, even a photo shows an online order. */
export const MIN_ORDER_SIGN_COUNT = 2;

export function countOrderSigns(pages: RecognizedPage[]): number {
  return ORDER_SIGN_PATTERNS.filter(pattern =>
    pages.some(page => page.boxes.some(box => pattern.test(box.text))),
  ).length;
}
