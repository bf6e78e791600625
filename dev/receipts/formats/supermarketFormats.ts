import {formatCents, formatDecimalAmount} from '@cartpenny/domain';
import {
  centerText,
  createShortItemCode,
  formatDate,
  formatQuantity,
  printAmountRow,
  printCardTender,
  printCashTender,
  printQuantityRow,
  printStoreHeader,
  printTotals,
  type ReceiptFormat,
} from './receiptFormat';

/** The common layout of description, item code and price, with a quantity row on one side. */
export function createColumnFormat(
  retailerName: string,
  quantityPosition: 'above' | 'below',
): ReceiptFormat {
  return {
    retailerName,
    descriptionLength: 18,
    features: ['quantity', 'weight'],
    createItemCode: createShortItemCode,
    printHeader: purchase => [
      ...printStoreHeader(retailerName),
      printAmountRow(formatDate(purchase, 'MM/DD/YYYY'), '17:28:04'),
      '',
    ],
    printItem(item) {
      const rows = [
        printAmountRow(
          `${item.description.padEnd(18)} ${item.itemCode.padStart(11)}`.trimEnd(),
          item.amountCents,
          ' F',
        ),
        printQuantityRow(item),
      ];
      return quantityPosition === 'above' ? rows.reverse() : rows;
    },
    printFooter: purchase => [
      '',
      ...printTotals(purchase),
      ...printCardTender(purchase),
      '',
      centerText('Thank you for shopping at'),
      centerText(retailerName),
    ],
  };
}

export const SUPERMARKET_FORMATS: ReceiptFormat[] = [
  createColumnFormat('WinCo', 'below'),
  createColumnFormat('Cub', 'below'),
  createColumnFormat('Lunds & Byerlys', 'above'),
  {
    retailerName: 'Kroger',
    descriptionLength: 16,
    features: ['quantity', 'weight', 'discount'],
    printHeader: () => [
      ...printStoreHeader('Kroger', 'Fresh for Everyone'),
      'Your cashier was CHEC 503',
    ],
    printItem: item => [
      formatQuantity(item),
      printAmountRow(
        `${item.weightPounds ? 'WT' : '  '}    ${item.description}`,
        item.amountCents,
        ' B',
      ),
      item.unitCents % 10 === 8 && 'SC    KROGER SAVINGS    0.70',
      item.discountCents &&
        printAmountRow('SC    Mega Event Savings', item.discountCents, '-B'),
    ],
    printFooter: purchase => [
      ...printTotals(purchase, '**** BALANCE').slice(1),
      ...printCardTender(purchase),
      `${formatDate(purchase, 'MM/DD/YY')} 05:12pm 412 503 88`,
      `Fuel points expire ${formatDate(purchase, 'MM/DD/YY', 35)}`,
    ],
  },
  {
    retailerName: 'Safeway',
    descriptionLength: 18,
    features: ['quantity', 'deposit'],
    printHeader: () => [
      ...printStoreHeader('SAFEWAY'),
      centerText('GROCERY'),
      '',
    ],
    printItem: item => [
      printAmountRow(
        `${item.quantity > 1 ? `${item.quantity} QTY` : '     '} ${item.description}`,
        item.amountCents,
        ' S',
      ),
      item.depositCents &&
        printAmountRow('      CRV SFTDK SNGL NTX', item.depositCents, ' S'),
      item.unitCents % 10 === 0 &&
        `   Regular Price    ${formatDecimalAmount(item.amountCents + 99)}`,
      item.unitCents % 10 === 0 && '   Card Savings     0.99-',
    ],
    printFooter: purchase => [
      '',
      ...printTotals(purchase, '**** BALANCE').slice(1),
      '',
      `Credit Purchase  ${formatDate(purchase, 'MM/DD/YY')} 16:04`,
      printAmountRow('PAYMENT AMOUNT', purchase.totalCents),
    ],
  },
  {
    retailerName: 'Publix',
    descriptionLength: 20,
    features: ['quantity', 'weight', 'discount', 'void'],
    printHeader: () => printStoreHeader('Publix'),
    printItem(item) {
      const detail =
        item.quantity > 1
          ? `${item.quantity} @  2 FOR  ${formatDecimalAmount(item.unitCents * 2)}`
          : formatQuantity(item);
      return [
        detail && item.description,
        printAmountRow(
          detail ? `  ${detail}` : item.description,
          item.amountCents,
          ' F',
        ),
        item.discountCents &&
          printAmountRow(
            '  Promotion',
            `-${formatDecimalAmount(item.discountCents)}`,
            ' F',
          ),
        item.isVoided && 'Voided Item',
        item.isVoided &&
          printAmountRow(
            item.description,
            `-${formatDecimalAmount(item.amountCents)}`,
            ' F',
          ),
        item.unitCents % 10 === 7 && '  You Saved      1.20',
      ];
    },
    printFooter: purchase => [
      '',
      printAmountRow('    Order Total', purchase.subtotalCents),
      printAmountRow('    Sales Tax', purchase.taxCents),
      printAmountRow('    Grand Total', purchase.totalCents),
      printAmountRow('Credit       Payment', purchase.totalCents),
      `${formatDate(purchase, 'MM/DD/YYYY')} 13:40 S0712 R104 2281`,
    ],
  },
  {
    retailerName: 'Whole Foods',
    descriptionLength: 25,
    features: ['quantity', 'weight', 'discount'],
    printHeader: () => printStoreHeader('WHOLE FOODS', 'MARKET'),
    printItem(item) {
      const detail = formatQuantity(item, '$');
      return [
        detail && item.description,
        printAmountRow(
          detail ? `  ${detail}` : item.description,
          formatCents(item.amountCents),
          ' F',
        ),
        item.weightPounds ? '  Tare Weight 0.01 lb' : null,
        item.discountCents &&
          printAmountRow(
            '  Prime Extra 10.00%',
            formatCents(-item.discountCents),
          ),
      ];
    },
    printFooter: purchase => [
      printAmountRow(
        '        Subtotal:',
        formatCents(purchase.subtotalCents + purchase.discountCents),
      ),
      purchase.discountCents &&
        printAmountRow(
          '        Total Savings:',
          formatCents(-purchase.discountCents),
        ),
      printAmountRow('        Net Sales:', formatCents(purchase.subtotalCents)),
      printAmountRow('        Tax     7.25%', formatCents(purchase.taxCents)),
      printAmountRow('        Total:', formatCents(purchase.totalCents)),
      printAmountRow(formatDate(purchase, 'MM/DD/YYYY'), '15:53:20'),
    ],
  },
  {
    retailerName: "Trader Joe's",
    descriptionLength: 28,
    features: ['quantity'],
    printHeader: () => [
      ...printStoreHeader("TRADER JOE'S"),
      centerText('OPEN 8:00AM TO 9:00PM DAILY'),
      '',
    ],
    printItem: item => [
      printAmountRow(item.description, item.amountCents),
      printQuantityRow(item),
    ],
    printFooter: purchase => [
      '',
      ...printTotals(purchase),
      ...printCashTender(purchase),
      `${formatDate(purchase, 'MM-DD-YYYY')} 12:34PM 0716 04 0351`,
    ],
  },
  {
    retailerName: 'Aldi',
    isTitleCase: true,
    descriptionLength: 20,
    features: ['quantity', 'weight'],
    printHeader: () => printStoreHeader('ALDI'),
    printItem: item => [
      printAmountRow(item.description, item.amountCents, ' FA'),
      printQuantityRow(item),
    ],
    printFooter: purchase => [
      '',
      printAmountRow('VISA', purchase.totalCents),
      '************4821 OTHER',
      `${formatDate(purchase, 'MM/DD/YY')} 10:18 Ref/Seq # 412877`,
      '++APPROVED++',
      printAmountRow('SUBTOTAL', purchase.subtotalCents),
      printAmountRow('B-Taxable @7.250%', purchase.taxCents),
      printAmountRow('AMOUNT DUE', purchase.totalCents),
      printAmountRow(
        'T O T A L',
        `$ ${formatDecimalAmount(purchase.totalCents)}`,
      ),
      printAmountRow(
        'Credit Card',
        `$ ${formatDecimalAmount(purchase.totalCents)}`,
      ),
    ],
  },
  {
    // An independent store whose descriptions wrap onto a second row.
    retailerName: 'Riverside Co-op',
    descriptionLength: 30,
    features: ['quantity', 'deposit'],
    printHeader: purchase => [
      ...printStoreHeader('Riverside Co-op'),
      `${formatDate(purchase, 'MMM D, YYYY')} 4:05 PM`,
      '',
    ],
    printItem(item) {
      const words = item.description.split(' ');
      return [
        printAmountRow(
          `${item.quantity} x ${words.slice(0, 2).join(' ')}`,
          formatCents(item.amountCents),
        ),
        words.length > 2 && `    ${words.slice(2).join(' ')}`,
        item.depositCents &&
          printAmountRow('    Bottle Deposit', formatCents(item.depositCents)),
      ];
    },
    printFooter: purchase => [
      '',
      ...printTotals(purchase),
      ...printCashTender(purchase),
    ],
  },
];
