import {z} from 'zod';
import {idSchema, parseAmountCents, splitSearchWords} from '../common';
import {stemWord} from '../groceries/stemWord';
import {getAliasKey} from '../receiptLines';
import {
  calendarMonthSchema,
  getPaidCents,
  receiptSummarySchema,
  type ReceiptLine,
  type ReceiptStatus,
} from '../receipts';
import {identifyProduct} from './lineProduct';

const MAX_TERM_COUNT = 8;
const CONNECTOR_PATTERN = /^(?:and|at|from|the|[!-/:-@]+)$/;

export const receiptStatusFilterSchema = z.enum([
  'waiting',
  'earned',
  'rejected',
  'spending_only',
]);
export type ReceiptStatusFilter = z.infer<typeof receiptStatusFilterSchema>;

export const STATUSES_BY_FILTER: Record<ReceiptStatusFilter, ReceiptStatus[]> =
  {
    waiting: ['submitted', 'in_review'],
    earned: ['approved', 'partially_approved'],
    rejected: ['rejected'],
    spending_only: ['spending_only'],
  };

export const receiptSearchQuerySchema = z.object({
  /** Words of a store and of one product, and amounts. Each must match. */
  text: z.string().max(200).optional(),
  status: receiptStatusFilterSchema.optional(),
  /** The month of the purchase date. */
  month: calendarMonthSchema.optional(),
  cursor: idSchema.optional(),
});
export type ReceiptSearchQuery = z.infer<typeof receiptSearchQuerySchema>;

export const receiptSearchPageSchema = z.object({
  /** The latest purchase first. */
  receipts: z.array(
    receiptSummarySchema.extend({
      /** The description of the first matching line; null if the store or total alone matches. */
      matchedLine: z.string().nullable(),
    }),
  ),
  nextCursor: idSchema.nullable(),
  /** Every month in which the user has a receipt, newest first. */
  months: z.array(z.string()),
});
export type ReceiptSearchPage = z.infer<typeof receiptSearchPageSchema>;

/** One word of a search. */
export interface ReceiptSearchTerm {
  /** A line matches if its search text contains one of these. */
  linePatterns: string[];
  /** The totals that start with the typed digits; null unless the word is an amount. */
  totalRange: [minCents: number, maxCents: number] | null;
  matchesName(retailerName: string): boolean;
}

/** Returns a line's words and prices, each between spaces. */
export function createLineSearchText(line: ReceiptLine): string {
  const paidCents = getPaidCents(line);
  const prices = new Set([
    line.amountCents,
    paidCents,
    Math.round(paidCents / line.quantity),
  ]);
  return ` ${[...identifyProduct(line.description).searchWords, ...Array.from(prices, cents => `$${cents}`)].join(' ')} `;
}

function parseSearchTerm(word: string): ReceiptSearchTerm {
  const key = getAliasKey(word) || word;
  const cents = parseAmountCents(word);
  const decimalCount = /[.,](\d{1,2})\D*$/.exec(word)?.[1]!.length ?? 0;
  // "12" can be part of a product's name, and "1.2" or "$12" cannot.
  const isText = cents === null || key === word;
  return {
    linePatterns: [
      ...(isText ? [` ${key}`, ` ${stemWord(key)} `] : []),
      ...(cents === null ? [] : [` $${cents} `]),
    ],
    totalRange:
      cents === null ? null : [cents, cents + 10 ** (2 - decimalCount) - 1],
    matchesName: name =>
      isText &&
      name
        .split(/[\s-]+/)
        .some((_word, index, words) =>
          getAliasKey(words.slice(index).join('')).startsWith(key),
        ),
  };
}

export function parseReceiptSearch(text: string): ReceiptSearchTerm[] {
  const words = splitSearchWords(text);
  const contentWords = words.filter(word => !CONNECTOR_PATTERN.test(word));
  return contentWords.slice(0, MAX_TERM_COUNT).map(parseSearchTerm);
}
