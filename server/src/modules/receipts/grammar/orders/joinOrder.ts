import {MAX_RECEIPT_LINE_COUNT} from '@cartpenny/domain';
import {difference, groupBy, maxBy, sumBy, uniqBy} from 'es-toolkit';
import type {RecognizedPage} from '../../../../integrations/ocr/textBox';
import type {JoinedReceipt} from '../joinPages';
import type {ReceiptRow} from '../receiptRow';
import {reconcileRows} from '../reconcile';
import {calculateSimilarity, getTextKey} from '../textSimilarity';
import {listUnchargedEntries, STATUS_RULES} from './chargedEntries';
import {findCharges} from './findCharges';
import {findEntries, type Entry} from './findEntries';
import {createItemRow, PRICE_RULES} from './itemRows';
import {findSummary, rankTotal, type OrderSummary} from './orderSummary';
import {joinTexts, type Cell} from './textLines';
import {tokenizeLines, type Token} from './tokenizeLines';

/** A whole document, or one screenshot. */
interface Segment extends OrderSummary {
  tokens: Token[];
  entries: Entry[];
  /** The entries on the side of the summary that looks more like the order. */
  mainEntries: Entry[];
}

const MIN_NAME_SIMILARITY = 0.9;
/** Bounds the work on a document that is no receipt, which is quadratic in its tokens. */
const MAX_TOKEN_COUNT = 8 * MAX_RECEIPT_LINE_COUNT;

function readSegment(lines: Cell[][]): Segment {
  const allTokens = tokenizeLines(lines).slice(0, MAX_TOKEN_COUNT);
  const charges = findCharges(allTokens);
  const tokens = difference(
    allTokens,
    charges.flatMap(charge => charge.tokens),
  );
  const summary = findSummary(
    charges,
    findEntries(tokens).slice(0, MAX_RECEIPT_LINE_COUNT),
  );
  const sides = [summary.upperEntries, summary.lowerEntries];
  return {
    ...summary,
    tokens,
    entries: sides.flat(),
    mainEntries: maxBy(sides, side =>
      sumBy(side, ({details}) =>
        details.unitCount || details.weight ? 10 : 1,
      ),
    )!,
  };
}

/** The edge of a screenshot can cut off a part of a name. */
function isRepeatedEntry(first: Entry, second: Entry): boolean {
  const [firstKey = '', secondKey = ''] = [first, second].map(entry =>
    getTextKey(joinTexts(entry.nameTokens)),
  );
  return (
    first.prices.some(price =>
      second.prices.some(
        other =>
          other.cents === price.cents && other.isStruck === price.isStruck,
      ),
    ) &&
    (firstKey.includes(secondKey) ||
      secondKey.includes(firstKey) ||
      calculateSimilarity(firstKey, secondKey) >= MIN_NAME_SIMILARITY)
  );
}

/** Groups the entries that show the same item on different screenshots. */
function groupRepeats(entriesBySegment: Entry[][]): Entry[][] {
  const groups: Entry[][] = [];
  for (const entries of entriesBySegment) {
    const earlierGroups = new Set(groups);
    for (const entry of entries) {
      const group = [...earlierGroups].find(([first]) =>
        isRepeatedEntry(first!, entry),
      );
      if (group) {
        group.push(entry);
        earlierGroups.delete(group);
      } else {
        groups.push([entry]);
      }
    }
  }
  return groups;
}

/** Keeps the rows that no earlier screenshot shows. */
function mergeRows(rowsBySegment: ReceiptRow[][]): ReceiptRow[] {
  return rowsBySegment.reduce(
    (mergedRows, rows) => [
      ...mergedRows,
      ...rows.filter(
        row =>
          !mergedRows.some(
            ({kind, amountCents}) =>
              kind === row.kind && amountCents === row.amountCents,
          ),
      ),
    ],
    [],
  );
}

/** Yields the possible lists of charged items, most probable first. */
function* generateItemRows(segments: Segment[]): Generator<ReceiptRow[]> {
  const selections = [
    segments.map(({mainEntries}) => mainEntries),
    segments.map(({entries}) => entries),
    segments.map(({entries, mainEntries}) => difference(entries, mainEntries)),
  ];
  const groupings = uniqBy(
    selections.flatMap(selection => [
      groupRepeats(selection),
      selection.flat().map(entry => [entry]),
    ]),
    groups => groups.map(([entry]) => entry!.nameTokens[0]!.lineIndex).join(),
  );
  for (const statusRule of STATUS_RULES) {
    const unchargedEntries = new Set(
      segments.flatMap(({entries, tokens}) =>
        listUnchargedEntries(entries, tokens, statusRule),
      ),
    );
    for (const groups of groupings) {
      const entries = groups
        .filter(group => !group.some(entry => unchargedEntries.has(entry)))
        .map(group =>
          maxBy(
            group,
            entry => joinTexts(entry.nameTokens).length + entry.tokens.length,
          )!,
        );
      for (const priceRule of PRICE_RULES) {
        yield entries.map(entry => createItemRow(entry, priceRule));
      }
    }
  }
}

/**
 * Rewrites the free layout of an online order as the rows that a register would
 * print, in the most probable way that adds up to the total or to a subtotal.
 * The pages of a document are continuous, while screenshots can overlap.
 */
export function joinOrder(
  pages: RecognizedPage[],
  lines: Cell[][],
  isContinuous: boolean,
): JoinedReceipt {
  const segments = (
    isContinuous
      ? [lines]
      : Object.values(groupBy(lines, line => line[0]!.imageIndex))
  ).map(readSegment);
  const totalRow = maxBy(
    segments.flatMap(segment => segment.totalRow ?? []),
    rankTotal,
  );
  const summaryRows = mergeRows(segments.map(segment => segment.summaryRows));
  const adjustmentRows = mergeRows([
    isContinuous ? [] : summaryRows,
    ...segments.map(segment => segment.adjustmentRows),
  ]).filter(row => !summaryRows.includes(row));
  const triedSumsCents = new Set<number>();
  let best: JoinedReceipt | undefined;
  for (const itemRows of generateItemRows(segments)) {
    const sumCents = sumBy(itemRows, row => row.amountCents!);
    if (triedSumsCents.has(sumCents)) {
      continue;
    }
    triedSumsCents.add(sumCents);
    const rows = [
      ...itemRows,
      ...adjustmentRows,
      ...summaryRows,
      ...(totalRow ? [totalRow] : []),
    ];
    const candidate = {
      ...reconcileRows(rows),
      totalCents: totalRow ? Math.abs(totalRow.amountCents!) : null,
      pages,
      printedRows: rows,
      repeatedSegments: [],
      imageOrder: [...pages.keys()],
      detachedImageIndexes: [],
    };
    if (candidate.isReconciled || candidate.matchesSubtotal) {
      return candidate;
    }
    best ??= candidate;
  }
  return best!;
}
