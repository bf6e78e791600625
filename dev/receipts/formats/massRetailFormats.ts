import {formatCents, formatDecimalAmount} from '@cartpenny/domain';
import {sumItems} from '../purchase';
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

export const MASS_RETAIL_FORMATS: ReceiptFormat[] = [
  {
    retailerName: 'Walmart',
    descriptionLength: 12,
    features: ['quantity', 'weight', 'void'],
    createItemCode: (random, isWeighed) =>
      createShortItemCode(random, isWeighed).padStart(12, '0'),
    printHeader: () => [
      ...printStoreHeader('Walmart', 'Save money. Live better.'),
      'ST# 01532 OP# 009044 TE# 44 TR# 01301',
    ],
    printItem(item) {
      const label = `${item.description.padEnd(12)} ${item.itemCode}`;
      const unitPrice = formatDecimalAmount(item.unitCents);
      if (item.weightPounds !== null) {
        return [
          `${label}KF`,
          printAmountRow(
            `   ${item.weightPounds.toFixed(2)} lb @ 1 lb /${unitPrice}`,
            item.amountCents,
            ' N',
          ),
        ];
      }
      if (item.quantity > 1) {
        return [
          `${label} F`,
          printAmountRow(
            `   ${item.quantity} AT  1 FOR  ${unitPrice}`,
            item.amountCents,
            ' O',
          ),
        ];
      }
      return [
        printAmountRow(`${label} F`, item.amountCents, ' X'),
        item.isVoided && centerText('** VOIDED ENTRY **'),
        item.isVoided && printAmountRow(`${label} F`, item.amountCents, '-X'),
      ];
    },
    printFooter: purchase => [
      printAmountRow('          SUBTOTAL', purchase.subtotalCents),
      ...printTotals(purchase),
      ...printCardTender(purchase),
      centerText(
        `# ITEMS SOLD ${sumItems(purchase.items, item => item.quantity)}`,
      ),
      centerText(`${formatDate(purchase, 'MM/DD/YY')}     14:22:09`),
    ],
  },
  {
    retailerName: 'Target',
    descriptionLength: 14,
    features: ['quantity', 'discount'],
    createItemCode: random => random.getDigits(9),
    printHeader: purchase => [
      ...printStoreHeader('\u25ce'),
      centerText(
        `${formatDate(purchase, 'MM/DD/YYYY')} 06:41 PM EXPIRES ${formatDate(purchase, 'MM/DD/YY', 90)}`,
      ),
      '',
      'GROCERY',
    ],
    printItem: item => [
      printAmountRow(
        `${item.itemCode} ${item.description.padEnd(15)} NF`,
        formatCents(item.amountCents),
      ),
      item.quantity > 1 && `          ${formatQuantity(item, '$')} ea`,
      item.discountCents &&
        printAmountRow(
          '          MFR COUPON',
          formatCents(item.discountCents),
          '-',
        ),
    ],
    printFooter: purchase => [
      printAmountRow(
        '                SUBTOTAL',
        formatCents(purchase.subtotalCents),
      ),
      printAmountRow(
        `T = IL TAX 7.2500 on ${formatCents(purchase.subtotalCents)}`,
        formatCents(purchase.taxCents),
      ),
      printAmountRow(
        '                   TOTAL',
        formatCents(purchase.totalCents),
      ),
      printAmountRow(
        '       *4821 VISA CHARGE',
        formatCents(purchase.totalCents),
      ),
      '',
      centerText('Help make your Target Run better.'),
    ],
  },
  {
    retailerName: 'Costco',
    descriptionLength: 12,
    features: ['quantity', 'discount'],
    createItemCode: random => random.getDigits(random.getInteger(5, 7)),
    printHeader: () => [
      ...printStoreHeader('COSTCO', 'WHOLESALE'),
      'V7 Member 111839204716',
    ],
    printItem: item => [
      printQuantityRow(item),
      printAmountRow(
        `E ${item.itemCode.padStart(9)} ${item.description}`,
        item.amountCents,
        ' A',
      ),
      item.discountCents &&
        printAmountRow(
          ` 0000294721 /${item.itemCode}`,
          item.discountCents,
          '-A',
        ),
    ],
    printFooter: purchase => [
      ...printTotals(purchase).slice(0, 2),
      {
        text: printAmountRow('     **** TOTAL', purchase.totalCents),
        style: 'inverse',
      },
      ...printCardTender(purchase),
      purchase.discountCents &&
        printAmountRow('INSTANT SAVINGS', formatCents(purchase.discountCents)),
      `${formatDate(purchase, 'MM/DD/YYYY')} 11:05 388 7 112 41`,
    ],
  },
  {
    retailerName: 'Meijer',
    descriptionLength: 15,
    features: ['quantity', 'weight'],
    createItemCode: createShortItemCode,
    printHeader: purchase => [
      ...printStoreHeader('meijer'),
      `${formatDate(purchase, 'MM/DD/YY')}        LEXI`,
      'GROCERY',
    ],
    printItem(item) {
      const label = `${item.itemCode.padEnd(12)} ${item.description}`;
      const detail =
        formatQuantity(item) ??
        (item.unitCents % 10 === 8
          ? `was ${formatDecimalAmount(item.unitCents + 120)}    now`
          : null);
      return detail
        ? [`*${label}`, printAmountRow(`    ${detail}`, item.amountCents, ' F')]
        : [printAmountRow(` ${label}`, item.amountCents, ' F')];
    },
    printFooter: purchase => [
      ...printTotals(purchase),
      'PAYMENTS',
      ...printCashTender(purchase),
    ],
  },
  {
    retailerName: 'Walgreens',
    descriptionLength: 33,
    features: ['quantity', 'deposit'],
    createItemCode: random => `0${random.getDigits(10)}`,
    printHeader: purchase => [
      ...printStoreHeader('Walgreens'),
      `209  5586  0021  ${formatDate(purchase, 'MM/DD/YYYY')} 8:27 PM`,
      '',
    ],
    printItem: item => [
      item.description,
      printAmountRow(`   ${item.itemCode}       A`, item.amountCents),
      item.quantity > 1 &&
        `   ${item.quantity} @ ${formatDecimalAmount(item.unitCents + 20)} or ${item.quantity}/${formatDecimalAmount(item.amountCents)}`,
      `   RETURN VALUE ${formatDecimalAmount(item.unitCents)}`,
      item.depositCents && 'CA REDMP VAL',
      item.depositCents && printAmountRow('   00000007000', item.depositCents),
    ],
    printFooter: purchase => [
      '',
      ...printTotals(purchase),
      ...printCashTender(purchase),
      '',
      'THANK YOU FOR SHOPPING AT WALGREENS',
    ],
  },
  {
    retailerName: 'CVS',
    descriptionLength: 18,
    features: ['discount'],
    printHeader: () => [
      ...printStoreHeader('CVS pharmacy'),
      'REG#10 TRN#3736 CSHR#2686624 STR#1047',
      '',
    ],
    printItem: item => [
      printAmountRow(
        `1 ${item.description}`,
        formatDecimalAmount(item.amountCents).replace(/^0/, ''),
        'F',
      ),
      item.discountCents &&
        printAmountRow('1 CVS COUPON', item.discountCents, ' -'),
    ],
    printFooter: purchase => [
      '',
      ...printTotals(purchase),
      ...printCardTender(purchase),
      centerText('Returns with receipt, subject to'),
      centerText(
        `CVS Return Policy, thru ${formatDate(purchase, 'MM/DD/YYYY', 60)}`,
      ),
      '',
      centerText(`${formatDate(purchase, 'MMMM D, YYYY')}     9:15 PM`),
    ],
  },
];
