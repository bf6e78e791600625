import {z} from 'zod';
import {getCalendarDate, parseAmountCents, type CalendarDate} from '../common';
import {
  findPurchaseDateRefusal,
  RECEIPT_WINDOW_DAYS,
  type PurchaseDateRefusal,
} from './dateRules';
import {parseTypedDate} from './typedDate';

export const PURCHASE_DATE_MESSAGES: Record<PurchaseDateRefusal, string> = {
  purchase_date_in_future:
    'That date is in the future. Check the date on your receipt.',
  purchase_date_too_old: `That date is more than ${RECEIPT_WINDOW_DAYS} days ago. Receipts must be sent within ${RECEIPT_WINDOW_DAYS} days of purchase.`,
};

const NEGATIVE_AMOUNT_PATTERN = /^\$?[-−(].*\d|\d\s*[-−]$/;

export interface ReceiptFormInput {
  purchaseDate: string;
  total: string;
}

export interface ReceiptFormOutput {
  purchaseDate: CalendarDate;
  totalCents: number | null;
}

/** A tip or one misread digit of the cents stays within these. */
const MAX_TOTAL_RATIO = 1.25;
const MAX_TOTAL_DIFFERENCE_CENTS = 200;

/** Returns true if a typed total is probably a mistake, such as 5420 for 54.20. */
export function isFarFromReadTotal(
  typedCents: number,
  readCents: number,
): boolean {
  const smallerCents = Math.min(typedCents, readCents);
  const largerCents = Math.max(typedCents, readCents);
  return (
    largerCents > smallerCents * MAX_TOTAL_RATIO &&
    largerCents - smallerCents > MAX_TOTAL_DIFFERENCE_CENTS
  );
}

/** `isSpendingOnly` also accepts a date that is too old for cash back. */
export function createReceiptFormSchema(
  now: Date,
  timeZone: string,
  isSpendingOnly: boolean = false,
  dateMessages: Record<PurchaseDateRefusal, string> = PURCHASE_DATE_MESSAGES,
): z.ZodType<ReceiptFormOutput, ReceiptFormInput> {
  return z
    .object({
      purchaseDate: z
        .string()
        .trim()
        .min(1, 'Choose the date on your receipt')
        .transform((text, context) => {
          const date = parseTypedDate(text, getCalendarDate(now, timeZone));
          if (date === null) {
            context.addIssue('Enter the date as month/day/year');
            return z.NEVER;
          }
          const refusal = findPurchaseDateRefusal(
            date,
            now,
            timeZone,
            isSpendingOnly,
          );
          if (refusal) {
            context.addIssue(dateMessages[refusal]);
          }
          return date;
        }),
      total: z
        .string()
        .trim()
        .refine(
          text => !NEGATIVE_AMOUNT_PATTERN.test(text),
          'For money back, enter the amount without its sign and choose Return',
        )
        .refine(
          text => text === '' || parseAmountCents(text) !== null,
          'Enter the total in dollars and cents, like 54.20',
        ),
    })
    .transform(({purchaseDate, total}) => ({
      purchaseDate,
      totalCents: parseAmountCents(total),
    }));
}
