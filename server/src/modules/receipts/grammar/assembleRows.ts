import {median} from 'es-toolkit';
import {
  getBoxWidth,
  getCenterY,
  type RecognizedBox,
} from '../../../integrations/ocr/textBox';
import {alignPrices} from './alignPrices';
import {parseRow, type RowContent} from './parseRow';
import {createRowTracer, type TraceRow} from './slopeField';

/** Boxes of one row, from left to right. */
type Fragment = RecognizedBox[];

/** Returns how far `right` lies below the row of `left`, in text heights; Infinity if it cannot continue that row. */
type MeasureOffset = (left: Fragment, right: Fragment) => number;

/** Distances in text heights. */
const MAX_ADJACENT_GAP = 1.5;
const MAX_JOIN_OFFSET = 0.5;
const MAX_PRICE_OFFSET = 1.5;

const FLAGGED_PRICE_PATTERN = /^\d+\.\d\d ?[A-Z]$/;

function parseFragment(fragment: Fragment): RowContent {
  return parseRow(fragment.map(box => box.text));
}

/** Joins fragments end to start, nearest and best aligned first. */
function joinFragments(
  fragments: Fragment[],
  measureOffset: MeasureOffset,
  maxGap: number,
): Fragment[] {
  const links = fragments.flatMap(left =>
    fragments.flatMap(right => {
      const gap = (right[0]!.left - left.at(-1)!.right) / right[0]!.height;
      const offset =
        gap <= maxGap ? Math.abs(measureOffset(left, right)) : Infinity;
      return offset <= MAX_JOIN_OFFSET
        ? [{left, right, cost: offset + 0.3 * gap}]
        : [];
    }),
  );
  const successors = new Map<Fragment, Fragment>();
  const continuations = new Set<Fragment>();
  for (const {left, right} of links.sort(
    (first, second) => first.cost - second.cost,
  )) {
    if (!successors.has(left) && !continuations.has(right)) {
      successors.set(left, right);
      continuations.add(right);
    }
  }
  const collectBoxes = (fragment: Fragment | undefined): Fragment =>
    fragment ? [...fragment, ...collectBoxes(successors.get(fragment))] : [];
  return fragments
    .filter(fragment => !continuations.has(fragment))
    .map(collectBoxes);
}

function getLabelCost(label: RowContent): number {
  if (
    label.kind === 'department' ||
    label.kind === 'void' ||
    /\d:\d\d|\d-\d{4}|#.*#|TARE/i.test(label.text)
  ) {
    return 0.8;
  }
  if (label.amountCents !== null) {
    return 0.5;
  }
  if (label.kind === 'description') {
    return label.description && label.itemCode ? -0.2 : 0;
  }
  return label.kind === 'note' ? 0 : -0.8;
}

function createOffsetMeasure(
  traceRow: TraceRow,
  textHeight: number,
): MeasureOffset {
  return (leftFragment, rightFragment) => {
    const left = leftFragment.at(-1)!;
    const right = rightFragment[0]!;
    // The ends of a center line are extrapolated, so the row is traced from inside the boxes.
    const startX = left.right - Math.min(left.height, getBoxWidth(left) / 2);
    const endX = right.left + Math.min(right.height, getBoxWidth(right) / 2);
    const startY = getCenterY(left, startX);
    const endY = getCenterY(right, endX);
    if (
      endX - startX < 0.2 * textHeight ||
      Math.abs(endY - startY) > 2 * textHeight + 0.25 * (endX - startX)
    ) {
      return Infinity;
    }
    return (
      (endY - traceRow({x: startX, y: startY}, endX)) /
      Math.max(textHeight, Math.min(left.height, right.height))
    );
  };
}

function sortFromTop(
  traceRow: TraceRow,
  fragments: Fragment[],
  referenceX: number,
): Fragment[] {
  return fragments
    .map(fragment => {
      const box =
        fragment.find(({right}) => right >= referenceX) ?? fragment.at(-1)!;
      const x = Math.max(box.left, Math.min(box.right, referenceX));
      return {fragment, y: traceRow({x, y: getCenterY(box, x)}, referenceX)};
    })
    .sort((upper, lower) => upper.y - lower.y)
    .map(({fragment}) => fragment);
}

/** Only an item's price has a tax flag. Moves one from a savings row to an adjacent item that has no price. */
function reassignFlaggedPrices(rows: Fragment[]): Fragment[] {
  const needsPrice = (row: Fragment | undefined): boolean => {
    const content = row && parseFragment(row);
    return (
      content?.kind === 'description' &&
      content.amountCents === null &&
      content.description.length > 3
    );
  };
  for (const [index, row] of rows.entries()) {
    if (
      FLAGGED_PRICE_PATTERN.test(row.at(-1)!.text) &&
      ['discount', 'note'].includes(parseFragment(row).kind)
    ) {
      [rows[index - 1], rows[index + 1]].find(needsPrice)?.push(row.pop()!);
    }
  }
  return rows;
}

/** Groups a page's boxes into rows, from top to bottom, following curl and creases. */
export function assembleRows(boxes: RecognizedBox[]): RecognizedBox[][] {
  const textHeight = median(boxes.map(box => box.height));
  const centerX = median(boxes.map(box => (box.left + box.right) / 2));
  const traceRow = createRowTracer(boxes, textHeight);
  const measureOffset = createOffsetMeasure(traceRow, textHeight);
  const fragments = joinFragments(
    boxes.map(box => [box]),
    measureOffset,
    MAX_ADJACENT_GAP,
  );
  const priceFragments = fragments.filter(fragment => {
    const {text, amountCents} = parseFragment(fragment);
    return (
      fragment[0]!.left > centerX &&
      amountCents !== null &&
      !/[a-z]{3}.*\d/i.test(text)
    );
  });
  const priceX = median(priceFragments.map(fragment => fragment[0]!.left));
  // A tax flag that is detached from its price would end the label's row before the price.
  const isDetachedFlag = (fragment: Fragment): boolean =>
    priceFragments.length > 0 &&
    fragment[0]!.left > priceX &&
    fragment.every(({text}) => text.length <= 2 && !/\d\d/.test(text));
  const prices = sortFromTop(
    traceRow,
    joinFragments(priceFragments, measureOffset, Infinity),
    priceX,
  );
  const labels = sortFromTop(
    traceRow,
    joinFragments(
      fragments.filter(
        fragment =>
          !priceFragments.includes(fragment) && !isDetachedFlag(fragment),
      ),
      measureOffset,
      Infinity,
    ),
    centerX,
  );
  const labelCosts = labels.map(label => getLabelCost(parseFragment(label)));
  const labelIndexes = alignPrices(
    prices.map(price => ({
      y: getCenterY(price[0]!) / textHeight,
      candidates: labels
        .map((label, labelIndex) => ({
          labelIndex,
          offset: measureOffset(label, price),
          labelCost: labelCosts[labelIndex]!,
        }))
        .filter(({offset}) => Math.abs(offset) <= MAX_PRICE_OFFSET),
    })),
  );
  const rows = sortFromTop(
    traceRow,
    [
      ...labels.map((label, labelIndex) => [
        ...label,
        ...(prices[labelIndexes.indexOf(labelIndex)] ?? []),
      ]),
      ...prices.filter((_, priceIndex) => labelIndexes[priceIndex] === null),
    ],
    median(labels.map(label => label[0]!.left)) + 2 * textHeight,
  );
  return reassignFlaggedPrices(rows);
}
