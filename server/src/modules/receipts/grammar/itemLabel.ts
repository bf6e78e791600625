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
  /(?<code>(?:(?<![A-Z])O)?\d[\dOIlBSDCQU]{6,12}\d)(?!\d)(?: ?[A-Z]{1,2})?(?: [A-Z]{1,2}| \d)?\W*$/,
  /^(?:[A-Z] [A-Z] |[A-Z]{0,2})\W*(?<code>\d{8,14}|\d{4,7}(?= |[A-Z]{3})|\d{5,7}(?=[A-Z]))/,
  /(?<code>\d{8,14})/,
  /(?:^| )#?(?<code>\d{4,7})(?: [A-Z]{1,2})?$/,
];
/** Zeros in a word, as in "T0MAT0" and "160Z". */
const MISREAD_LETTER_O_PATTERN =
  /(?<![\d.])0{1,2}(?=[A-Z])|(?<=[A-Z]{2})0{1,2}(?![\d.%])|(?<=\d\d|\.\d)0(?=Z\b)/g;
/** Ones in a word, as in "Ro1l", "P1ums", "Di11" and "101b". */
const MISREAD_LETTER_L_PATTERN =
  /(?<=[a-z]|\b[A-Z])1{1,2}(?=[a-z])|(?<=[A-Za-z][a-z])1{1,2}(?=$| |\/\D)|(?<=\d)1(?=bs?\b)/g;
/** Sixes in a word, as in "E66S", but not in a size such as "EGGS6CT". */
const MISREAD_LETTER_G_PATTERN = /(?<=[AEIOUNR])6{1,2}(?=[AEHSU])/g;
/** The letter O in a size, as in "2OCT". */
const MISREAD_ZERO_PATTERN = /(?<=\d)O(?= ?(?:CT|OZ|PK|LB)\b)/g;
const UNIT_COUNT_PATTERN =
  /^\(?([1-9]\d?)(?: ?QTY ?| ?[xX@] | ?x(?=[A-Z])|(?<=\(\d+)\) ?)/;
/** Tax, benefit and loyalty markers, and a unit price. */
const TRAILING_FLAGS_PATTERN =
  /(?: (?:NF|TF|FN|FT|FC|PC|BC|NP|QA|RC|AC|T?FW|t ?[A-Z]|[A-Z] ?\*|<?[A-Z](?:,[A-Z])*>|<\+|-[$Ss]|\$?\d*\.\d\d|\$))+$/;
/** A loyalty marker touches a description that fills its 18 columns. Words such as MAC and COGNAC also end in AC. */
const ATTACHED_MARKER_PATTERN =
  /(?<=^.{16,18}[A-Z])(?:PC|RC|QA|NP|-[$S]|(?<![MPNLSVTZRI])AC)$/;
/** Some registers print the marker between the item code and the description. */
const MARKER_AFTER_CODE_PATTERN = /(?<=^\d{8,14}) ?(?:PC|XP|NP|QA) (?=\S{2})/;

/** Splits the text before an item's price into description, item code and count. */
export function parseItemLabel(markedLabel: string): ItemLabel {
  const label = markedLabel.replace(MARKER_AFTER_CODE_PATTERN, ' ');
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
    .replace(MISREAD_LETTER_L_PATTERN, ones => 'l'.repeat(ones.length))
    .replace(MISREAD_LETTER_G_PATTERN, sixes => 'G'.repeat(sixes.length))
    .replace(MISREAD_ZERO_PATTERN, '0')
    .replace(/^\W*W[TI] |^[^A-Za-z\d#]+|[ .,:*_-]+$/g, '')
    .replace(ATTACHED_MARKER_PATTERN, '');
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
