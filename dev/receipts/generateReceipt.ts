import type {CalendarDate} from '@cartpenny/domain';
import {MASS_RETAIL_FORMATS} from './formats/massRetailFormats';
import {printReceipt, type PrintedRow} from './formats/receiptFormat';
import {SUPERMARKET_FORMATS} from './formats/supermarketFormats';
import {generatePurchase} from './purchase';
import {createSeededRandom} from './seededRandom';

const RECEIPT_FORMATS = [...MASS_RETAIL_FORMATS, ...SUPERMARKET_FORMATS];

export const GENERATED_RETAILER_NAMES = RECEIPT_FORMATS.map(
  format => format.retailerName,
);

export interface GeneratedReceipt {
  rows: PrintedRow[];
  expected: {
    retailerName: string;
    purchaseDate: CalendarDate;
    totalCents: number;
    lines: {
      description: string;
      itemCode: string | null;
      quantity: number;
      amountCents: number;
    }[];
  };
}

/** Generates a receipt and its ground truth. Without `retailerName`, consecutive seeds cycle through the formats. */
export function generateReceipt(
  seed: number,
  {retailerName, itemCount}: {retailerName?: string; itemCount?: number} = {},
): GeneratedReceipt {
  const format =
    RECEIPT_FORMATS[
      retailerName
        ? GENERATED_RETAILER_NAMES.indexOf(retailerName)
        : Math.abs(seed) % RECEIPT_FORMATS.length
    ];
  if (!format) {
    throw new Error(
      `retailerName must be one of ${GENERATED_RETAILER_NAMES.join(', ')}, received ${retailerName}`,
    );
  }
  const random = createSeededRandom(seed);
  const purchase = generatePurchase(
    random,
    format,
    itemCount ?? random.getInteger(3, 40),
  );
  return {
    rows: printReceipt(format, purchase),
    expected: {
      retailerName: format.retailerName,
      purchaseDate: purchase.purchaseDate,
      totalCents: purchase.totalCents,
      lines: purchase.items
        .filter(item => !item.isVoided)
        .map(({description, itemCode, quantity, amountCents}) => ({
          description,
          itemCode: itemCode || null,
          quantity,
          amountCents,
        })),
    },
  };
}
