import {printReceipt, type PrintedRow} from './formats/receiptFormat';
import {createColumnFormat} from './formats/supermarketFormats';
import {photographPaper, type PhotoOptions} from './photographPaper';
import {createPurchase} from './purchase';
import {renderPaper} from './renderPaper';

export interface ReceiptContent {
  retailerName: string;
  purchaseDate: string;
  /** `amountCents` is the extended price of all `quantity` units. */
  lines: {
    description: string;
    itemCode?: string;
    quantity?: number;
    amountCents: number;
  }[];
  taxCents?: number;
}

export async function renderPrintedRows(
  rows: PrintedRow[],
  options?: PhotoOptions,
): Promise<Buffer> {
  return photographPaper(await renderPaper(rows), options);
}

/** Returns a JPEG photo of a receipt whose total is the sum of its lines and `taxCents`. */
export function renderReceiptImage(
  {retailerName, purchaseDate, lines, taxCents = 0}: ReceiptContent,
  options?: PhotoOptions,
): Promise<Buffer> {
  const items = lines.map(
    ({description, itemCode = '', quantity = 1, amountCents}) => ({
      description,
      itemCode,
      quantity,
      amountCents,
      unitCents: Math.round(amountCents / quantity),
      weightPounds: null,
      discountCents: 0,
      depositCents: 0,
      isVoided: false,
    }),
  );
  return renderPrintedRows(
    printReceipt(
      createColumnFormat(retailerName, 'below'),
      createPurchase(purchaseDate, items, taxCents),
    ),
    options,
  );
}
