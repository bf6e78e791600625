import {replaceDigitLookalikes} from './amounts';

export interface ItemLabel {
  /** Empty if the label has neither a word nor a second barcode, which stands in for a missing name. */
  description: string;
  itemCode: string | null;
  /** From a prefix such as "2 x" or "2 QTY". */
  unitCount: number | null;
}

/** In order of precedence: a barcode, a leading item number, a trailing item number or PLU. */
const ITEM_CODE_PATTERNS = [
  /(?<code>(?:(?<![A-Z])O)?\d[\dOIlBSDC]{6,12}\d)(?!\d)(?: ?[A-Z]{1,2}){0,2}\W*$/,
  /^[A-Z]{0,2}\W*(?<code>\d{8,14}|\d{4,7}(?= |[A-Z]{3}))/,
  /(?<code>\d{8,14})/,
  /(?:^| )#?(?<code>\d{4,7})(?: [A-Z]{1,2})?$/,
];
/** Zeros in a word, as in "T0MAT0" and "160Z". */
const MISREAD_LETTER_O_PATTERN =
  /(?<![\d.])0{1,2}(?=[A-Z])|(?<=[A-Z]{2})0{1,2}(?![\d.%])|(?<=\d\d|\.\d)0(?=Z\b)/g;
const UNIT_COUNT_PATTERN =
  /^\(?([1-9]\d?)(?: ?QTY ?| ?[xX@] | ?x(?=[A-Z])|\) ?)/;
const TRAILING_FLAGS_PATTERN =
  /(?: (?:NF|TF|FN|FT|FC|PC|BC|NP|t [A-Z]|<?[A-Z](?:,[A-Z])*>|\$?\d*\.\d\d|\$))+$/;

/** Splits the text before an item's price into description, item code and count. */
export function parseItemLabel(label: string): ItemLabel {
  const codeMatch = ITEM_CODE_PATTERNS.map(pattern => pattern.exec(label)).find(
    Boolean,
  );
  const text = (codeMatch ? label.replace(codeMatch[0], ' ') : label)
    .replace(/ +/g, ' ')
    .trim();
  const unitCount = UNIT_COUNT_PATTERN.exec(text)?.[1];
  const description = text
    .replace(UNIT_COUNT_PATTERN, '')
    .replace(TRAILING_FLAGS_PATTERN, '')
    .replace(MISREAD_LETTER_O_PATTERN, zeros => 'O'.repeat(zeros.length))
    .replace(/^WT |^[^A-Za-z\d#]+|[ .,:*_-]+$/g, '');
  return {
    description: /[a-z].*[a-z]|[a-z]\d|^\d{10,}$/i.test(description)
      ? description
      : '',
    itemCode: codeMatch
      ? replaceDigitLookalikes(codeMatch.groups!.code!)
      : null,
    unitCount: unitCount ? Number(unitCount) : null,
  };
}
