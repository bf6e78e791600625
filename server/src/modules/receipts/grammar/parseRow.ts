import {
  normalizeAmounts,
  splitTrailingAmount,
  type TrailingAmount,
} from './amounts';
import {parseItemLabel, type ItemLabel} from './itemLabel';
import {classifyLabel, type LabelKind} from './labels';
import {
  isPriceDetail,
  splitQuantity,
  splitUnmarkedQuantity,
  type Quantity,
} from './quantities';

/** What one printed row says, without regard to its neighbors. */
export interface RowContent extends ItemLabel {
  text: string;
  kind: LabelKind;
  amountCents: number | null;
  quantity: Quantity | null;
}

/** A box that holds only a price whose decimal point was misread or lost: "2:79 F", "$2 79", but not the time "4:16P". */
const BROKEN_PRICE_PATTERN =
  /^(?!0\d)(\$?\d{1,3})(?:[ '-]|:(?=[6-9]|\d\d ?[A-OQ-Z]$))(\d\d(?: ?[A-Z]{1,2})?)$/i;

/** A price under a dollar whose leading point was read as another mark: "'89F". */
const BROKEN_CENTS_PATTERN = /^[':,.] ?(?=\d\d ?[A-Z]$)/i;
/** A total whose point was read as a colon: "TOTAL 18:57". */
const BROKEN_TOTAL_PATTERN = /(?<=^\W*(?:SUB ?)?.OTAL\W+\d{1,4}):(?=\d\d$)/i;

const TAX_FLAG_PATTERN = /^[FTNt]$/;
/** Markers that detection joined to the price after them: "NF P $3.49". */
const PRICE_MARKERS_PATTERN =
  /^(?:(?:NF|TF|FT|FN|[A-WYZ]) ){1,2}(?=\$\d*\.\d\d$)/;
/** The "-$" that marks a sale price. It stands apart from the price, unlike the sign of "-$1.00". */
const SALE_MARKER_PATTERN = / ?- ?\$(?=$| \d*\.\d\d ?[A-Z]$)/;
/** A bag at this price or less is a checkout bag, whatever the store calls it. */
const MAX_BAG_FEE_CENTS = 25;
const MIN_PRODUCT_CENTS = 100;
/** Unlike "CRV" or "PAPER BAGS", these words do not occur in the names of products. */
const EXPLICIT_FEE_PATTERN =
  /. ?FEES?\b|^FEES?\W*$|CHARGE|DEPOSIT|^\W*TIP\b|GRATUITY|DONATION/i;

function joinBoxTexts(boxTexts: string[]): string {
  return boxTexts
    .filter((boxText, index) => index === 0 || !TAX_FLAG_PATTERN.test(boxText))
    .map((boxText, index) =>
      index === 0 ? boxText : boxText.replace(PRICE_MARKERS_PATTERN, ''),
    )
    .map(boxText =>
      normalizeAmounts(
        boxText
          .replace(BROKEN_PRICE_PATTERN, '$1.$2')
          .replace(BROKEN_CENTS_PATTERN, '.'),
      ).replace(SALE_MARKER_PATTERN, ''),
    )
    .filter(Boolean)
    .join(' ')
    .replace(BROKEN_TOTAL_PATTERN, '.')
    .replace(/(?<=\d\.) \.?(?=\d\d(?![\d.]))/g, '');
}

function splitRowText(
  text: string,
): TrailingAmount & {quantity: Quantity | null} {
  const {quantity, remainder} = splitQuantity(text);
  const {label, amountCents} = splitTrailingAmount(remainder);
  if (quantity || amountCents === null) {
    return {label, amountCents, quantity};
  }
  const unmarked = splitUnmarkedQuantity(label, amountCents);
  return {label: unmarked.remainder, amountCents, quantity: unmarked.quantity};
}

/** Deposits and bag fees are small, or multiples of five cents. */
function isProductNamedLikeFee(label: string, amountCents: number): boolean {
  return (
    amountCents >= MIN_PRODUCT_CENTS &&
    amountCents % 5 !== 0 &&
    !EXPLICIT_FEE_PATTERN.test(label)
  );
}

export function isCheckoutBag(
  label: string,
  amountCents: number,
  unitCount: number,
): boolean {
  return (
    /(?:BAG|SACK)S?\b/i.test(label) &&
    amountCents >= 0 &&
    amountCents <= MAX_BAG_FEE_CENTS * unitCount
  );
}

/** Parses the texts of a row's boxes, given from left to right. */
export function parseRow(boxTexts: string[]): RowContent {
  const text = joinBoxTexts(boxTexts);
  const {label, amountCents, quantity} = splitRowText(text);
  const labelKind = classifyLabel(label);
  if (
    labelKind === 'description' &&
    (isPriceDetail(label) || (quantity && !/[a-z]{3}|\d{4}/i.test(label)))
  ) {
    return {
      text,
      kind: labelKind,
      amountCents,
      quantity: quantity ?? {unitCount: 1, expectedCents: null},
      description: '',
      itemCode: null,
      unitCount: null,
    };
  }
  const itemLabel = parseItemLabel(label);
  const hasBarcode = (itemLabel.itemCode?.length ?? 0) >= 9;
  const isProduct =
    (labelKind === 'department' && amountCents !== null) ||
    (labelKind === 'fee' && isProductNamedLikeFee(label, amountCents ?? 0)) ||
    (hasBarcode && (labelKind === 'total' || labelKind === 'department'));
  const isBagFee =
    labelKind === 'description' &&
    amountCents !== null &&
    isCheckoutBag(
      label,
      amountCents,
      quantity?.unitCount ?? itemLabel.unitCount ?? 1,
    );
  return {
    text,
    kind: isBagFee ? 'fee' : isProduct ? 'description' : labelKind,
    amountCents,
    quantity,
    ...itemLabel,
  };
}
