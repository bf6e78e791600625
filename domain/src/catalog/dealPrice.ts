import {formatCents, normalizeText, parseAmountCents} from '../common';
import {createLineSchema} from './fields';

/** What people and programs write for a missing value. */
const PLACEHOLDER_PATTERN = /^(n\/?a|nan|inf|null|none|tb[ad]|[-–—?]+)$/;
/** An English or French month, or its abbreviation. */
const MONTH_SOURCE =
  '(jan|fe[bv]|mar|a[pv]r|ma[yi]|ju[nli]|aug|aou|sep|oct|nov|dec)[a-z]{0,6}\\.?';
/** What a spreadsheet makes of "2/5" or "2/99": a date in one of its formats, or the date's serial number. */
const DATE_PATTERN = new RegExp(
  `^(${[
    `\\d\\d?[-/. ]+${MONTH_SOURCE}([-/. ]+\\d{2,4})?`,
    `${MONTH_SOURCE}[-/. ]+\\d{1,4}(,? \\d{4})?`,
    '\\d{1,4}([-/])\\d\\d?[-/]\\d{1,4}',
    '\\d\\d?\\.\\d\\d?\\.\\d{2,4}',
    '[345]\\d{4}',
  ].join('|')})([ t]\\d\\d?:[\\d:]+( ?[ap]m)?)?$`,
);
/** "-20%" and "-$1 off" are discounts, and do not match. */
const NEGATIVE_PATTERN =
  /^(\$? ?[-−–] ?\$? ?[\d.,]+ ?[$¢]?( ?\/.*| ea(ch)?)?|\$? ?\(\$?[\d.,]+ ?\$?\))$/;
const ZERO_PATTERN =
  /^(\d+ ?(for|\/) ?)?\$? ?(0+([.,]0*)?|[.,]0+|-) ?[$¢]?( ?\/.*| ea(ch)?)?$/;
/** The result of a formula, or a database's money type. */
const UNROUNDED_NUMBER_PATTERN = /^\d{1,6}\.\d{4,}$/;

function findPriceFault(priceText: string): string | null {
  const text = normalizeText(priceText);
  if (PLACEHOLDER_PATTERN.test(text)) {
    return 'Enter a price';
  }
  if (DATE_PATTERN.test(text)) {
    return 'This is a date, which a spreadsheet makes of a price like 2/5. Write it as 2 for $5';
  }
  return NEGATIVE_PATTERN.test(text) || ZERO_PATTERN.test(text)
    ? 'Enter a price above $0, or wording such as Free or $2 off'
    : null;
}

/** A spreadsheet saves "$1.50" as 1.5. Other wording, such as "2 for $5", is kept. */
function formatPriceText(priceText: string): string {
  const priceCents = parseAmountCents(priceText);
  return priceCents === null ? priceText : formatCents(priceCents);
}

export const priceTextSchema = createLineSchema(60, 'Enter a price')
  .overwrite(text =>
    UNROUNDED_NUMBER_PATTERN.test(text) ? Number(text).toFixed(2) : text,
  )
  .superRefine((text, context) => {
    const fault = context.issues.length === 0 && findPriceFault(text);
    if (fault) {
      context.addIssue(fault);
    }
  })
  .overwrite(formatPriceText);
