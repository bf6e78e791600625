import type {ReceiptLine} from '@cartpenny/domain';
import {parseCents} from '../amounts';
import {parseWeight} from '../quantities';
import {STRUCK_MARK} from './textLines';

export interface ItemDetails {
  unitCount?: number;
  weight?: ReceiptLine['weight'];
  unitCents?: number;
  itemCode?: string;
  size?: string;
  /** The price beside the name is that of one unit. */
  isPricedPerUnit?: boolean;
}

const WEIGHT_UNIT = '(?:[lI1]bs?|kg|oz)';
const AMOUNT = String.raw`(?:(?<weight>\d{0,3}\.?\d{1,3}?) ?(?<unit>${WEIGHT_UNIT})\.?|(?<count>\d{1,3}(?:\.\d{1,3})?)(?: ?(?:ea|each|ct)\b)?)`;
const UNIT_PRICE = String.raw`(?<price>\d{0,4}\.\d\d)`;
const PER_UNIT = String.raw`(?: ?(?:\/|per) ?(?:${WEIGHT_UNIT}|each|ea|item|unit|ct|count)| ?each| ?ea)(?![a-z])\.?`;
const FORMER_PRICE = String.raw`(?: ${STRUCK_MARK}\S+| \$[^\s$]+?(?= ?ea))?`;

const DETAIL_PATTERNS = [
  // "3 of: Soup" and "2 (1.04 lb) of: Broccoli"
  String.raw`^(?<count>\d{1,3})(?: ?\((?<weight>[\d.]+) ?(?<unit>${WEIGHT_UNIT})\))? ?(?<perUnit>of:)`,
  String.raw`^(?<weight>[\d.]+) ?(?<unit>lb) ?of:`,
  // "Plums - 1.5lb @2.00/lb" keeps the weight in its name.
  String.raw`(?<=[a-z].* - ?(?<weight>[\d.]+) ?(?<unit>lb)) ?@ ?\$?${UNIT_PRICE}${PER_UNIT}`,
  // "2 x $1.50 $1.99 ea." and "Qty: 1.5 lb @ $4.00/lb"
  String.raw`(?:(?:Qty|Quantity)\W{0,2}|(?<![\w.$]))${AMOUNT} ?(?:[x×*] ?(?:${STRUCK_MARK}\S+ )?\$|(?:@|at(?= \$)) ?\$?)${UNIT_PRICE}${FORMER_PRICE}(?:${PER_UNIT})?(?: ?\(approx\W*)?`,
  // "2.0 lb -> 2.3 lb"
  String.raw`^(?:Adjust\w*\W*)?[\d.]+ ?${WEIGHT_UNIT}[-=>→ ]{0,4}(?<weight>[\d.]+?) ?(?<unit>${WEIGHT_UNIT})`,
  String.raw`(?<![a-z]|Multipack )(?:[QO]ty|Quantity|(?<!\w )Weight(?=:)|Purchased(?= [\d.]+ ?${WEIGHT_UNIT}))\W{0,2}${AMOUNT}(?: of [\d.]+)?`,
  // "$3.25 • 16 oz"
  String.raw`^\$${UNIT_PRICE} ?[•·] ?(?:(?<size>(?!1 (?:ct|lb))[\d.]+ (?:fl oz|oz|ct|gal|lb))\b)?[^$]*`,
  String.raw`\(?\$${UNIT_PRICE}(?:${PER_UNIT}| unit price)\)?`,
  // "21.3¢/oz"
  String.raw`^\(?(?:avg\W*)?\$?[\d.]+ ?[^\s/]? ?\/ ?(?:f[lI1]\W{0,2})?(?:[o0]z|[lI1]b|ea|each|ct|count|sq ?ft|ounce|gal|qt|100 ?ct)\)?(?= ${STRUCK_MARK}?\$|$)`,
  String.raw`^(?:UPC|SKU|DPCI|TCIN|Item ?(?:#|No|Number)?)\W{0,3}(?<code>\d[\d-]{3,17})`,
  // "2x Soup", but not the size "6 x 12 oz"
  String.raw`^(?<count>\d{1,2}) ?[x×](?= [^\d$]|$)`,
  String.raw`^[x×] ?(?<count>\d{1,2})$`,
].map(source => new RegExp(source, 'i'));

/** Returns the quantities, unit prices and codes in `text`, or null if it has none, and the text around them. */
export function splitItemDetails(text: string): {
  details: ItemDetails | null;
  remainder: string;
} {
  const details: ItemDetails = {};
  let remainder = text;
  for (const pattern of DETAIL_PATTERNS) {
    const match = pattern.exec(remainder);
    if (!match) {
      continue;
    }
    const {
      count,
      weight,
      unit = 'lb',
      price,
      code,
      size,
      perUnit,
    } = match.groups ?? {};
    const weightText = weight ?? (Number(count) % 1 > 0 ? count : undefined);
    Object.assign(
      details,
      weightText
        ? {weight: parseWeight(weightText, unit)}
        : count && {unitCount: Number(count)},
      price && {unitCents: parseCents(price)},
      code && {itemCode: code.replaceAll('-', '')},
      size && {size},
      perUnit && {isPricedPerUnit: true},
    );
    remainder =
      `${remainder.slice(0, match.index).trim()} ${remainder.slice(match.index + match[0].length).trim()}`.trim();
  }
  return {details: remainder === text ? null : details, remainder};
}
