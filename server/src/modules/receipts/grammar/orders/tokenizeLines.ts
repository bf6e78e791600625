import {countBy} from 'es-toolkit';
import {parseCents} from '../amounts';
import type {LabelKind} from '../labels';
import {splitItemDetails, type ItemDetails} from './itemDetails';
import {hasDate} from './orderFields';
import {
  classifyCharge,
  classifyStatus,
  getLabelKey,
  isNote,
  isOwnPriceLabel,
  isReferencePriceLabel,
  type ItemStatus,
} from './orderLabels';
import {STRUCK_MARK, type Cell} from './textLines';

export type Token = Cell &
  (
    | {kind: 'name' | 'note' | 'count'}
    | {kind: 'price'; cents: number; isStruck: boolean}
    | {kind: 'label'; labelKind: LabelKind}
    | {kind: 'details'; details: ItemDetails}
    | {kind: 'status'; status: ItemStatus}
  );
export type TokenOf<Kind> = Extract<Token, {kind: Kind}>;

const TRAILING_PRICE_PATTERN = new RegExp(
  String.raw`(?:^| )(?<mark>${STRUCK_MARK})?(?<sign>[-+(]{0,2}\$?-?)(?<number>\d{1,5}\.\d\d|(?<=\$)\d{1,3})(?<suffix>-?)\)?(?: ?[A-Z*]| [A-Z]F)?$`,
);
const TRAILING_STATUS_PATTERN =
  / (?:Shopped|Weight-adjusted|Unavailable|Substitut(?:ions?|ed)|Refunded|Cancell?ed|Out of [Ss]tock|Return complete|No need to return this item)$/;
/** A remark that the name of a product that was not bought, or a preference, completes. */
const OPEN_REMARK_PATTERN =
  /^(?:ifoutofstock(?:replacewith)?|originalitem|substitut\w*for|replace\w*for)$/;
/** A total that is printed this often belongs to each item. */
const MIN_ITEM_TOTAL_COUNT = 4;

function splitPrices(cell: Cell): {label: string; prices: Token[]} {
  const prices: Token[] = [];
  let label = cell.text;
  for (let match; (match = TRAILING_PRICE_PATTERN.exec(label));) {
    const {mark, sign = '', number = '', suffix} = match.groups!;
    const remainder = label.slice(0, match.index);
    const isComplete = sign.includes('$') && number.includes('.');
    // "Cola 1.25" and "Get $50" end in no price.
    if (!isComplete && /[a-z]/i.test(remainder) && !classifyCharge(remainder)) {
      break;
    }
    prices.unshift({
      ...cell,
      kind: 'price',
      text: match[0].trim(),
      left:
        cell.left + ((cell.right - cell.left) * match.index) / cell.text.length,
      cents:
        parseCents(/[-(]/.test(sign + suffix) ? `-${number}` : number) || 0,
      isStruck: Boolean(mark),
    });
    label = remainder;
  }
  return {label, prices};
}

function classifyText(cell: Cell): Token[] {
  const {text} = cell;
  if (!/[a-z\d]/i.test(text) || isOwnPriceLabel(text)) {
    return [];
  }
  if (/^\d{1,2}$/.test(text)) {
    return [{...cell, kind: 'count'}];
  }
  const status = classifyStatus(text);
  if (status) {
    return [{...cell, kind: 'status', status}];
  }
  const labelKind = isReferencePriceLabel(text) ? 'note' : classifyCharge(text);
  if (labelKind) {
    return [
      /\$\d/.test(text) && labelKind !== 'fee'
        ? {...cell, kind: 'note'}
        : {...cell, kind: 'label', labelKind},
    ];
  }
  if (isNote(text) || hasDate(text)) {
    return [{...cell, kind: 'note'}];
  }
  const statusIndex = text.search(TRAILING_STATUS_PATTERN);
  return statusIndex < 0
    ? [{...cell, kind: 'name'}]
    : [text.slice(0, statusIndex), text.slice(statusIndex + 1)].flatMap(part =>
        classifyText({...cell, text: part}),
      );
}

function tokenizeCell(cell: Cell): Token[] {
  const isReferencePrice = isReferencePriceLabel(cell.text);
  const {details, remainder} = splitItemDetails(cell.text);
  if (details && isReferencePrice) {
    return [{...cell, kind: 'note'}];
  }
  const {label, prices} = splitPrices({...cell, text: remainder});
  return [
    ...classifyText({...cell, text: label}),
    ...(details ? [{...cell, kind: 'details' as const, details}] : []),
    ...prices,
  ];
}

/** Splits each cell into its name or label, its details and its prices. */
export function tokenizeLines(lines: Cell[][]): Token[] {
  const tokens = lines.flat().flatMap(tokenizeCell);
  const isTotal = (token: Token): boolean =>
    token.kind === 'label' &&
    /^(?:item|line)?(?:sub)?total(?:price)?$/.test(getLabelKey(token.text)) &&
    !token.text.includes('(');
  const totalCounts = countBy(tokens.filter(isTotal), token => token.text);
  let remark: Token | undefined;
  return tokens.flatMap((token): Token | [] => {
    const completesRemark =
      remark !== undefined &&
      (token.kind === 'name' || token.kind === 'status') &&
      token.lineIndex <= remark.lineIndex + 1;
    if (completesRemark) {
      remark = undefined;
      return {...token, kind: 'note'};
    }
    if (OPEN_REMARK_PATTERN.test(getLabelKey(token.text))) {
      remark = token;
    }
    return isTotal(token) && totalCounts[token.text]! >= MIN_ITEM_TOTAL_COUNT
      ? []
      : token;
  });
}

export function filterTokens<Kind extends Token['kind']>(
  tokens: Token[],
  kind: Kind,
): (Token & {kind: Kind})[] {
  return tokens.filter(
    (token): token is Token & {kind: Kind} => token.kind === kind,
  );
}
