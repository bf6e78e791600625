import {z} from 'zod';

/** $1,000,000.00: the largest single amount that the API accepts. */
export const MAX_AMOUNT_CENTS = 100_000_000;

export const centsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);

/** Returns "1,234.50" for 123450 and for -123450. */
export function formatDecimalAmount(amountCents: number): string {
  const digits = String(Math.abs(amountCents)).padStart(3, '0');
  const dollars = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${dollars}.${digits.slice(-2)}`;
}

/** Returns "$1.50" for 150 and "-$1.50" for -150. */
export function formatCents(amountCents: number): string {
  return `${amountCents < 0 ? '-' : ''}$${formatDecimalAmount(amountCents)}`;
}

const GROUPED_AMOUNT_PATTERN = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;
/** The cents are required, because "1.250" can also be a fraction of a cent. */
const DECIMAL_COMMA_PATTERN = /^([1-9]\d{0,2}(?:[.\s]\d{3})+),(\d{1,2})$/;
const PLAIN_AMOUNT_PATTERN = /^(\d*)(?:[.,](\d{0,2}))?$/;

/**
 * Parses a typed dollar amount, such as "5", "$5.00", "5.5", "5,50", "1.250,00"
 * or "1,234.56 USD", to cents. Returns null for a negative amount, a fraction of
 * a cent, an amount over MAX_AMOUNT_CENTS or any other text.
 */
export function parseAmountCents(input: string): number | null {
  const amountText = input
    .trim()
    .replace(/^(?:usd|us\$|\$)|(?:usd|dollars?|\$)$/gi, '')
    .trim();
  const match =
    GROUPED_AMOUNT_PATTERN.exec(amountText) ??
    DECIMAL_COMMA_PATTERN.exec(amountText) ??
    PLAIN_AMOUNT_PATTERN.exec(amountText);
  if (!match || !/\d/.test(amountText)) {
    return null;
  }
  const [, dollars = '', cents = ''] = match;
  const amountCents = Number(dollars.replace(/\D/g, '') + cents.padEnd(2, '0'));
  return amountCents <= MAX_AMOUNT_CENTS ? amountCents : null;
}
