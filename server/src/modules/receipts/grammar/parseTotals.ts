import {sumBy} from 'es-toolkit';
import {listAdjustmentSets, type AdjustmentSet} from './adjustments';
import {parseCents} from './amounts';
import {getAmountConfidence, type ReceiptRow} from './receiptRow';

export interface Totals {
  subtotalsCents: number[];
  /** The tax, fee and discount rows between the items and the total. */
  adjustmentRows: ReceiptRow[];
  adjustmentSets: AdjustmentSet[];
  /** The weight of the evidence for each amount that could be the total. */
  totalWeights: Map<number, number>;
}

/** Older registers print tax and total on one row: "TAX .93 BAL 12.40". */
const TAX_AND_TOTAL_PATTERN = /TAX\W*?(\d*\.\d\d) ?(?:BAL|TOT)/i;

/** Splits a row of tax and total, and joins a label to an amount that is alone on an adjacent row. */
function normalizeSummaryRows(rows: ReceiptRow[]): ReceiptRow[] {
  return rows.flatMap((row, index): ReceiptRow[] => {
    if (row.amountCents === null) {
      const amountRow = [rows[index + 1], rows[index - 1]].find(
        other =>
          other?.kind === 'description' &&
          other.amountCents !== null &&
          !other.description,
      );
      return amountRow && row.kind !== 'description'
        ? [{...amountRow, kind: row.kind, description: row.description}]
        : [];
    }
    const taxText = TAX_AND_TOTAL_PATTERN.exec(row.text)?.[1];
    return taxText
      ? [
          {...row, kind: 'tax', amountCents: parseCents(taxText)},
          {...row, kind: 'total'},
        ]
      : [row];
  });
}

/** Returns each tender, and their sum, less the change. */
function listPayments(rows: ReceiptRow[]): {
  paymentsCents: number[];
  repeatedPaymentsCents: number[];
} {
  const tendersCents = rows
    .filter(row => row.kind === 'tender')
    .map(row => Math.abs(row.amountCents!));
  const changeCents = Math.abs(
    rows.find(row => row.kind === 'change')?.amountCents ?? 0,
  );
  return {
    paymentsCents: [
      ...tendersCents,
      sumBy([...new Set(tendersCents)], cents => cents),
    ].map(cents => cents - changeCents),
    repeatedPaymentsCents: tendersCents
      .filter((cents, index) => tendersCents.indexOf(cents) < index)
      .map(cents => cents - changeCents),
  };
}

export function parseTotals(summaryRows: ReceiptRow[]): Totals {
  const rows = normalizeSummaryRows(summaryRows);
  // Of consecutive totals ("Order Total", tax, "Grand Total"), the last before the tender is final.
  const firstTotalIndex = rows.findIndex(row => row.kind === 'total');
  const tenderIndex = rows.findIndex(
    (row, index) =>
      index > firstTotalIndex &&
      (row.kind === 'tender' || row.kind === 'change'),
  );
  const chargeRows = tenderIndex < 0 ? rows : rows.slice(0, tenderIndex);
  const totalIndex = chargeRows.findLastIndex(
    row => row.kind === 'total' && row.amountCents !== 0,
  );
  const upperRows =
    totalIndex < 0 ? chargeRows : chargeRows.slice(0, totalIndex);

  const subtotalsCents = upperRows
    .filter(row => row.kind === 'subtotal' || row.kind === 'total')
    .map(row => row.amountCents!);
  // Whatever else stands between the subtotal and the total is a tax or discount under another name.
  const adjustmentRows = upperRows.filter(
    row =>
      ['tax', 'fee', 'discount'].includes(row.kind) ||
      (row.kind === 'description' &&
        /[a-z%]/i.test(row.text) &&
        row.amountCents! < (subtotalsCents[0] ?? Infinity) / 2),
  );
  const adjustmentSets = listAdjustmentSets(adjustmentRows);

  const totalWeights = new Map<number, number>();
  function addEvidence(amountsCents: number[], weight: number): void {
    for (const amountCents of new Set(
      amountsCents.filter(cents => cents > 0),
    )) {
      totalWeights.set(
        amountCents,
        (totalWeights.get(amountCents) ?? 0) + weight,
      );
    }
  }
  for (const row of rows.filter(
    other => other.kind === 'total' && !upperRows.includes(other),
  )) {
    addEvidence(
      [Math.abs(row.amountCents!)],
      (row === rows[totalIndex] ? 2 : 1) * getAmountConfidence(row),
    );
  }
  const {paymentsCents, repeatedPaymentsCents} = listPayments(rows);
  addEvidence(paymentsCents, 0.8);
  addEvidence(repeatedPaymentsCents, 0.6);
  addEvidence(
    subtotalsCents.slice(0, 1).map(cents => cents + adjustmentSets[0]!.cents),
    1.25,
  );
  return {subtotalsCents, adjustmentRows, adjustmentSets, totalWeights};
}
