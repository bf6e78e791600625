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

export interface ReceiptFormInput {
  purchaseDate: string;
  total: string;
}

export interface ReceiptFormOutput {
  purchaseDate: CalendarDate;
  totalCents: number | null;
}

export function createReceiptFormSchema(
  now: Date,
  timeZone: string,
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
          const refusal = findPurchaseDateRefusal(date, now, timeZone);
          if (refusal) {
            context.addIssue(PURCHASE_DATE_MESSAGES[refusal]);
          }
          return date;
        }),
      total: z
        .string()
        .trim()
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
