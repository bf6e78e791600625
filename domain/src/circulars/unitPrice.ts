import {normalizeText, parseAmountCents} from '../common';

const POUNDS_BY_WEIGHT_UNIT: Record<string, number> = {
  lb: 1,
  pound: 1,
  oz: 1 / 16,
  kg: 2.20462,
  '100g': 0.220462,
};

const CONDITION_PATTERN = /[ ,(]+(?:with |w\/|when you |limit ).*$/;
const PRICE_PATTERN =
  /^(?:(?:only|now|sale) )?(?:([1-9]\d?) ?(lb|pound|kg)?s?\.? ?(?:for|\/) ?)?(?:(\d{1,2}) ?[¢c]|(\$? ?[\d.,]+ ?\$?))(?: ?(?:\/|per|a)? ?(?:(lb|pound|oz|kg|100 ?g)|ea|each)\.?)?$/;

export interface UnitPrice {
  /** Can be fractional. */
  cents: number;
  unit: 'item' | 'pound';
}

/** Returns the price of one item or one pound, or null if `priceText` states none, as in "$1 off". */
export function parseUnitPrice(priceText: string): UnitPrice | null {
  const [, quantity = '1', quantityUnit, centsText, amountText, priceUnit] =
    PRICE_PATTERN.exec(
      normalizeText(priceText).replace(CONDITION_PATTERN, ''),
    ) ?? [];
  const totalCents = centsText
    ? Number(centsText)
    : parseAmountCents(amountText ?? '');
  if (totalCents === null) {
    return null;
  }
  const pounds =
    POUNDS_BY_WEIGHT_UNIT[(quantityUnit ?? priceUnit ?? '').replace(' ', '')];
  return {
    cents: totalCents / Number(quantity) / (pounds ?? 1),
    unit: pounds ? 'pound' : 'item',
  };
}
