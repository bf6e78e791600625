import {groupBy, maxBy, sumBy} from 'es-toolkit';
import {distance} from 'fastest-levenshtein';
import {isSameProduct, type Item} from './parseItems';
import {parseRow} from './parseRow';
import {getAmountConfidence, type ReceiptRow} from './receiptRow';
import {reconcileRows, type Reconciliation} from './reconcile';
import {calculateSimilarity, getTextKey} from './textSimilarity';

interface Correction {
  rowIndex: number;
  row: ReceiptRow;
  probability: number;
}

const MAX_CORRECTION_COUNT = 80;
/** Among many combinations one would fit by chance, so only the most probable corrections are combined. */
const MAX_COMBINED_COUNT = 12;
const MAX_COMBINATION_SIZE = 3;
const MIN_COMBINATION_PROBABILITY = 0.005;

type RowChange = [fields: Partial<ReceiptRow>, probability: number];

/** The position of the point in "3 49 F", "349" or "89 F". */
const LOST_DECIMAL_POINT_PATTERN =
  /(?<=[ $]\d{1,3})\W?(?=\d\d(?: ?[A-Z]{1,2}| 0)?$)|(?<= )(?=\d\d ?[A-Z]$)/;

/** Store, manufacturer's, vendor's and digital coupons. */
const COUPON_PREFIX_PATTERN = /^\W*[SMVD]C /;

const MIN_LEGIBLE_CONFIDENCE = 0.6;

/** A legible amount is at most one character from the printed one. A greater difference means that a reading misaligned its prices. */
function canBeMisreadingOf(row: ReceiptRow, amountCents: number): boolean {
  return (
    row.amountCents === null ||
    getAmountConfidence(row) < MIN_LEGIBLE_CONFIDENCE ||
    distance(String(row.amountCents), String(amountCents)) <= 1
  );
}

/** Lists the amounts that other rows and readings give for the same text. */
function listRepeatedAmounts(
  row: ReceiptRow,
  otherRows: ReceiptRow[],
): RowChange[] {
  const errorProbability =
    row.amountCents === null ? 0.5 : 1.1 - getAmountConfidence(row);
  return otherRows
    .filter(
      other =>
        other.amountCents !== null &&
        other.kind === row.kind &&
        canBeMisreadingOf(row, other.amountCents) &&
        (isSameProduct(row, other) ||
          calculateSimilarity(row.text, other.text) >= 0.7),
    )
    .map(({amountCents}) => [{amountCents}, errorProbability]);
}

/** Lists the changes to `row`, which holds the price of `item`. */
function listItemChanges(
  row: ReceiptRow,
  item: Item,
  items: Item[],
): RowChange[] {
  if (item.quantity) {
    const {expectedCents} = item.quantity;
    return expectedCents ? [[{amountCents: expectedCents}, 0.6]] : [];
  }
  const isUncertain =
    !row.isInPriceColumn ||
    !item.description ||
    COUPON_PREFIX_PATTERN.test(row.text);
  // Recognition drops a minus sign more often than any other character.
  const changes: RowChange[] = [
    [{amountCents: -item.amountCents}, isUncertain ? 0.5 : 0.02],
  ];
  if (
    isUncertain ||
    (!item.itemCode &&
      (item === items[0] || items.some(other => other.itemCode)))
  ) {
    changes.push([{kind: 'note'}, isUncertain ? 0.6 : 0.02]);
  }
  if (item === items.at(-1) && !item.itemCode) {
    changes.push([{kind: 'subtotal'}, 0.1]);
  }
  return changes;
}

/** Tests for a total or tender above a greater total, which can be a product: "BALL", "CHARGER", "TENDERS". */
function canBeProduct(row: ReceiptRow, rows: ReceiptRow[]): boolean {
  return (
    ['total', 'tender', 'change'].includes(row.kind) &&
    rows
      .slice(rows.indexOf(row))
      .some(
        ({kind, amountCents}) =>
          kind === 'total' && (amountCents ?? 0) > row.amountCents!,
      )
  );
}

/** Lists other readings of `row`. Each has evidence of its own: no amount is derived from the total. */
function listRowChanges(
  row: ReceiptRow,
  {rows, items}: Reconciliation,
  otherRows: ReceiptRow[],
): RowChange[] {
  const texts = row.boxes.map(box => box.text);
  const item = items.find(candidate => candidate.rows.includes(row));
  const changes = row.boxes.flatMap((box, boxIndex) =>
    box.alternatives.map(({text, confidence}): RowChange => [
      parseRow(texts.with(boxIndex, text)),
      confidence,
    ]),
  );
  if (item && row.amountCents === null) {
    return changes;
  }
  changes.push(...listRepeatedAmounts(row, otherRows));
  if (row.amountCents === null) {
    changes.push([
      parseRow([row.text.replace(LOST_DECIMAL_POINT_PATTERN, '.')]),
      0.5,
    ]);
  } else if (item) {
    changes.push(...listItemChanges(row, item, items));
  } else if (row.kind === 'description' && row.description) {
    // A check mark beside a price is read as a minus sign.
    changes.push([{amountCents: Math.abs(row.amountCents)}, 0.35]);
  } else if (canBeProduct(row, rows)) {
    changes.push([{kind: 'description'}, 0.2]);
  } else if (
    row.kind === 'discount' &&
    row.amountCents > 0 &&
    row.isInPriceColumn &&
    !/SAV|COUPON/i.test(row.text)
  ) {
    // A product can be named "PROMO PACK" or "DISC PADS".
    changes.push([{kind: 'description'}, 0.15]);
  }
  return changes;
}

function listCorrections(
  reconciliation: Reconciliation,
  otherRows: ReceiptRow[],
): Correction[] {
  const corrections = reconciliation.rows
    .flatMap((row, rowIndex) =>
      listRowChanges(row, reconciliation, otherRows).map(
        ([fields, probability]) => ({
          rowIndex,
          row: {...row, ...fields},
          probability,
        }),
      ),
    )
    .sort((left, right) => right.probability - left.probability);
  const getKey = (row: ReceiptRow, rowIndex: number): string =>
    `${rowIndex} ${row.kind} ${row.amountCents}`;
  const knownKeys = new Set(reconciliation.rows.map(getKey));
  return corrections
    .filter(
      ({row, rowIndex}) =>
        row.amountCents !== null &&
        !knownKeys.has(getKey(row, rowIndex)) &&
        knownKeys.add(getKey(row, rowIndex)),
    )
    .slice(0, MAX_CORRECTION_COUNT);
}

function getProbability(combination: Correction[]): number {
  return combination.reduce(
    (product, {probability}) => (product * probability) / 2,
    1,
  );
}

function listCombinations(corrections: Correction[]): Correction[][] {
  let combinations: Correction[][] = [[]];
  for (const correction of corrections.slice(0, MAX_COMBINED_COUNT)) {
    const extensible = combinations.filter(
      combination =>
        combination.length < MAX_COMBINATION_SIZE &&
        combination.every(({rowIndex}) => rowIndex !== correction.rowIndex),
    );
    combinations = [
      ...combinations,
      ...extensible.map(combination => [...combination, correction]),
    ];
  }
  return [
    ...combinations.slice(1),
    ...corrections.slice(MAX_COMBINED_COUNT).map(correction => [correction]),
  ].filter(
    combination => getProbability(combination) >= MIN_COMBINATION_PROBABILITY,
  );
}

/** A label that recurs below different items can be an unknown kind of note. Lists a combination for each such label. */
function listRecurringNotes({rows, items}: Reconciliation): Correction[][] {
  return Object.values(
    groupBy(
      items.slice(1).filter(item => !item.itemCode),
      item => getTextKey(item.description),
    ),
  )
    .filter(
      group =>
        group.length > 1 &&
        !group.some(item => group.includes(items[items.indexOf(item) - 1]!)),
    )
    .map(group =>
      group
        .flatMap(item => item.rows)
        .map(row => ({
          rowIndex: rows.indexOf(row),
          row: {...row, kind: 'note'},
          probability: 1,
        })),
    );
}

/** Gives a row without a price that of another line of the same product, unless the lines would then exceed the total. */
function copyRepeatedPrices(reconciliation: Reconciliation): Reconciliation {
  const {rows, items, totalCents} = reconciliation;
  const itemRows = new Set(items.flatMap(item => item.rows));
  const result = reconcileRows(
    rows.map(row => {
      const item =
        row.kind === 'description' &&
        row.amountCents === null &&
        !itemRows.has(row) &&
        items.find(other => !other.quantity && isSameProduct(row, other));
      return item
        ? {...row, amountCents: item.amountCents, isInPriceColumn: true}
        : row;
    }),
  );
  const sumCents =
    sumBy(result.items, item => item.amountCents) + result.adjustmentCents;
  return reconciliation.matchesSubtotal || sumCents > (totalCents ?? Infinity)
    ? reconciliation
    : result;
}

/**
 * Returns the most probable correction that makes the receipt add up to its
 * total, or failing that to its subtotal.
 * `otherRows` are all rows of all readings of the same images.
 */
export function correctRows(
  reconciliation: Reconciliation,
  otherRows: ReceiptRow[],
): Reconciliation {
  const candidates = [
    ...listCombinations(listCorrections(reconciliation, otherRows)),
    ...listRecurringNotes(reconciliation),
  ]
    .map(combination => ({
      ...reconcileRows(
        combination.reduce(
          (rows, {rowIndex, row}) => rows.with(rowIndex, row),
          reconciliation.rows,
        ),
      ),
      probability: getProbability(combination),
    }))
    .filter(({isReconciled, matchesSubtotal}) =>
      reconciliation.matchesSubtotal
        ? isReconciled && matchesSubtotal
        : isReconciled || matchesSubtotal,
    );
  const reconciledCandidates = candidates.filter(
    ({isReconciled}) => isReconciled,
  );
  // The weight favors a total that the tender rows confirm.
  return (
    maxBy(
      reconciledCandidates.length > 0 ? reconciledCandidates : candidates,
      ({probability, totalWeight}) => Math.log(probability) + 2 * totalWeight,
    ) ?? copyRepeatedPrices(reconciliation)
  );
}
