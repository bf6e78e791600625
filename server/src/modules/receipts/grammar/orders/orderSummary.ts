import {maxBy, partition, uniqBy} from 'es-toolkit';
import type {ReceiptRow} from '../receiptRow';
import type {Charge} from './findCharges';
import type {Entry} from './findEntries';
import {createItemRow} from './itemRows';
import {getLabelKey} from './orderLabels';

export interface OrderSummary {
  /** Subtotals, taxes, fees and discounts. */
  summaryRows: ReceiptRow[];
  totalRow: ReceiptRow | undefined;
  /** The fees and discounts among the items. */
  adjustmentRows: ReceiptRow[];
  /** The entries above and below the summary. One side can be advertising. */
  upperEntries: Entry[];
  lowerEntries: Entry[];
}

/** More names than this between a subtotal and the total are items. */
const MAX_UNKNOWN_CHARGE_COUNT = 4;

export function rankTotal({description}: ReceiptRow): number {
  const key = getLabelKey(description);
  return /^est|original/.test(key)
    ? 0
    : /grand|final|charged|new|updated/.test(key)
      ? 2
      : 1;
}

function getEntryY(entry: Entry): number {
  return entry.nameTokens[0]!.y;
}

/** Removes a row that repeats the amount of an earlier one, as the breakdown of a tax does. */
function removeRepeatedCharges(rows: ReceiptRow[]): ReceiptRow[] {
  return rows.filter(
    (row, index) =>
      !rows
        .slice(0, index)
        .some(
          other =>
            Math.abs(other.amountCents!) === Math.abs(row.amountCents!) &&
            (row.kind === 'description' ||
              (row.kind === 'tax' &&
                /fees|total/i.test(other.text) &&
                other.kind === 'tax')),
        ),
  );
}

/** Finds the order's summary, which can be above or below the items, and can follow the summaries of shipments. */
export function findSummary(
  charges: Charge[],
  allEntries: Entry[],
): OrderSummary {
  const subtotals = charges.filter(({row}) => row.kind === 'subtotal');
  const subtotal = subtotals.findLast(
    ({row}) => row.description === subtotals[0]!.row.description,
  );
  // On a wide page the summary can be a column beside the items.
  const [sideEntries, entries] = partition(allEntries, ({prices}) =>
    prices.every(({right}) => right < (subtotal?.tokens[0]!.left ?? -Infinity)),
  );
  const totals = charges.filter(({row}) => row.kind === 'total');
  const lowerTotals = subtotal ? totals.filter(({y}) => y > subtotal.y) : [];
  const total = maxBy([...lowerTotals, ...totals.toReversed()], ({row}) =>
    rankTotal(row),
  );
  const top = (subtotal ?? total)?.y ?? Infinity;
  const closingTotal = lowerTotals.find(
    ({row}) => row.amountCents === total?.row.amountCents,
  );
  const nextItem = entries.find(
    entry => getEntryY(entry) > top && entry.details.unitCount !== undefined,
  );
  const bottom = subtotal
    ? Math.min(
        closingTotal?.y ?? charges.at(-1)!.y,
        nextItem ? getEntryY(nextItem) : Infinity,
      )
    : top;
  const innerEntries = entries.filter(
    entry => getEntryY(entry) > top && getEntryY(entry) < bottom,
  );
  const chargeEntries =
    innerEntries.length <= MAX_UNKNOWN_CHARGE_COUNT ? innerEntries : [];
  const isInSummary = ({y}: Charge): boolean => y >= top && y <= bottom;
  const outerRows = charges
    .filter(charge => !isInSummary(charge))
    .map(({row}) => row);
  const lastEntryY =
    entries
      .filter(entry => !chargeEntries.includes(entry))
      .map(getEntryY)
      .at(-1) ?? 0;
  return {
    summaryRows: removeRepeatedCharges([
      ...charges
        .filter(isInSummary)
        .map(({row}) => row)
        .filter(({kind}) =>
          ['subtotal', 'tax', 'fee', 'discount'].includes(kind),
        ),
      ...(subtotal
        ? []
        : uniqBy(
            outerRows.filter(({kind}) => kind === 'tax'),
            row => row.amountCents,
          )),
      ...chargeEntries.map(entry => createItemRow(entry, 'extended')),
    ]),
    totalRow: total?.row,
    adjustmentRows: charges
      .filter(
        charge =>
          !isInSummary(charge) &&
          ['fee', 'discount'].includes(charge.row.kind) &&
          (charge.y < top || lastEntryY > top),
      )
      // An item's price is usually net of the discounts that are listed with it.
      .map(({row}) => ({...row, isInPriceColumn: row.kind === 'fee'})),
    upperEntries: [
      ...sideEntries,
      ...entries.filter(entry => getEntryY(entry) <= top),
    ],
    lowerEntries: entries.filter(
      entry => getEntryY(entry) > top && !chargeEntries.includes(entry),
    ),
  };
}
