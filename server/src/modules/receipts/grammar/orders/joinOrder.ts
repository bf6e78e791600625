import {MAX_RECEIPT_LINE_COUNT} from '@cartpenny/domain';
import {difference, groupBy, maxBy, sortBy, sumBy, uniqBy} from 'es-toolkit';
import {
  getCenterY,
  type RecognizedPage,
} from '../../../../integrations/ocr/textBox';
import type {JoinedReceipt} from '../joinPages';
import type {ReceiptRow} from '../receiptRow';
import {reconcileRows} from '../reconcile';
import {calculateSimilarity, getTextKey} from '../textSimilarity';
import {listUnchargedEntries, STATUS_RULES} from './chargedEntries';
import {findCharges} from './findCharges';
import {findEntries, type Entry} from './findEntries';
import {createItemRow, PRICE_RULES} from './itemRows';
import {removePictureText} from './nameColumn';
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
const MIN_EDGE_NAME_SIMILARITY = 0.75;
/** Bounds the work on a document that is no receipt, which is quadratic in its tokens. */
const MAX_TOKEN_COUNT = 8 * MAX_RECEIPT_LINE_COUNT;

function readSegment(lines: Cell[][]): Segment {
  const allTokens = removePictureText(
    tokenizeLines(lines).slice(0, MAX_TOKEN_COUNT),
  );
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

/** Returns the similarity of two entries' names if they share a price, or else 0. A screenshot's edge can cut a name. */
function scoreRepetition(first: Entry, second: Entry): number {
  if (
    !first.prices.some(price =>
      second.prices.some(
        other =>
          other.cents === price.cents && other.isStruck === price.isStruck,
      ),
    )
  ) {
    return 0;
  }
  const [firstKey = '', secondKey = ''] = [first, second].map(entry =>
    getTextKey(joinTexts(entry.nameTokens)),
  );
  return Math.max(
    calculateSimilarity(firstKey, secondKey),
    firstKey.includes(secondKey) || secondKey.includes(firstKey)
      ? MIN_NAME_SIMILARITY
      : 0,
  );
}

/** Groups the entries that show the same item on different screenshots. */
function groupRepeats(entriesBySegment: Entry[][]): Entry[][] {
  const groups: Entry[][] = [];
  for (const entries of entriesBySegment) {
    const earlierGroups = new Set(groups);
    const lastGroup = groups.at(-1);
    for (const entry of entries) {
      const isAtEdge = entry === entries[0] || entry === entries.at(-1);
      const group = maxBy([...earlierGroups], ([first]) =>
        scoreRepetition(first!, entry),
      );
      if (
        group &&
        scoreRepetition(group[0]!, entry) >=
          (isAtEdge || group === lastGroup
            ? MIN_EDGE_NAME_SIMILARITY
            : MIN_NAME_SIMILARITY)
      ) {
        group.push(entry);
        earlierGroups.delete(group);
      } else {
        groups.push([entry]);
      }
    }
  }
  return groups;
}

/** A screenshot that shows only the struck one of an item's prices does not decide. */
function isUncharged(group: Entry[], unchargedEntries: Set<Entry>): boolean {
  const priceCount = Math.max(...group.map(entry => entry.prices.length));
  return group.some(
    entry => entry.prices.length === priceCount && unchargedEntries.has(entry),
  );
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
        .filter(group => !isUncharged(group, unchargedEntries))
        .map(group =>
          maxBy(
            group,
            entry =>
              joinTexts([...entry.nameTokens, ...entry.prices]).length +
              Object.keys(entry.details).length,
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
    summaryRows,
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
      ...sortBy(
        [...itemRows, ...adjustmentRows],
        ['imageIndex', row => getCenterY(row.boxes[0]!)],
      ),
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
