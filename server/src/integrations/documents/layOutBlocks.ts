import {memoize, sum} from 'es-toolkit';
import type {Bounds} from '../ocr/textBox';
import {isPriceBlock, type Block, type Span} from './blocks';
import {assertPageCount, MAX_PAGE_HEIGHT, PAGE_WIDTH} from './renderedPage';

export type PositionedSpan = Span & Bounds;

/** Sizes in pixels. */
export const FONT_SIZE = 26;
const LINE_HEIGHT = 31;
/** Large enough for the grammar to tell a new paragraph from a wrapped line. */
const PARAGRAPH_GAP = 17;
const COLUMN_GAP = 32;
const PAGE_MARGIN = 60;
/** The cells of a row are stacked if they would have to wrap at less than this. */
const MIN_COLUMN_WIDTH = 200;
/** Splits text after spaces, and within a word that could be wider than a column. */
const WORD_PATTERN = /\S{1,24} ?| /g;

/** Returns the width to which the widest cells must wrap, so that all fit in `availableWidth`. */
function findMaxCellWidth(widths: number[], availableWidth: number): number {
  let remainingWidth = availableWidth;
  for (const [index, width] of widths
    .toSorted((left, right) => left - right)
    .entries()) {
    const equalShare = remainingWidth / (widths.length - index);
    if (width > equalShare) {
      return equalShare;
    }
    remainingWidth -= width;
  }
  return Infinity;
}

/** Positions text on one page of `PAGE_WIDTH`, with the cells of a row as columns and prices at the right margin. */
export function layOutBlocks(
  blocks: Block[],
  measureText: (text: string) => number,
): {spans: PositionedSpan[]; height: number} {
  const positionedSpans: PositionedSpan[] = [];

  const measureBlock: (block: Block) => number = memoize((block: Block) => {
    if (block.kind === 'paragraph') {
      return (
        1 +
        measureText(
          block.spans
            .map(({text, isStruck}) => (isStruck ? ` ${text} ` : text))
            .join('')
            .replace(/ +/g, ' ')
            .trim(),
        )
      );
    }
    const widths = block.children.map(child => measureBlock(child));
    return block.kind === 'row'
      ? sum(widths) + COLUMN_GAP * (widths.length - 1)
      : widths.reduce((left, right) => Math.max(left, right), 0);
  });

  function layOutParagraph(
    spans: Span[],
    left: number,
    right: number,
    top: number,
  ): number {
    let previous: PositionedSpan | undefined;
    for (const {text, isStruck} of spans) {
      for (const [word] of text.matchAll(WORD_PATTERN)) {
        if (word === ' ' && (!previous || previous.text.endsWith(' '))) {
          continue;
        }
        const isSameStyle = previous?.isStruck === isStruck || word === ' ';
        const wordLeft = previous
          ? isSameStyle
            ? previous.left + measureText(previous.text)
            : previous.right + measureText(' ')
          : left;
        const width = measureText(word.trimEnd());
        const wraps =
          previous !== undefined && word !== ' ' && wordLeft + width > right;
        if (previous && isSameStyle && !wraps) {
          previous.text += word;
          previous.right = previous.left + measureText(previous.text.trimEnd());
          continue;
        }
        const lineTop: number =
          (previous?.top ?? top) + (wraps ? LINE_HEIGHT : 0);
        const spanLeft = wraps ? left : wordLeft;
        assertPageCount(lineTop / MAX_PAGE_HEIGHT);
        previous = {
          text: word,
          isStruck,
          left: spanLeft,
          right: spanLeft + width,
          top: lineTop,
          bottom: lineTop + LINE_HEIGHT,
        };
        positionedSpans.push(previous);
      }
    }
    return previous ? previous.bottom + PARAGRAPH_GAP : top;
  }

  /** Returns the top of what follows `block`. */
  function layOutBlock(
    block: Block,
    left: number,
    right: number,
    top: number,
  ): number {
    if (block.kind === 'paragraph') {
      return layOutParagraph(block.spans, left, right, top);
    }
    const {kind, children} = block;
    const maxCellWidth =
      kind === 'row'
        ? findMaxCellWidth(
            children.map(child => measureBlock(child)),
            right - left + 1 - COLUMN_GAP * (children.length - 1),
          )
        : 0;
    if (maxCellWidth < MIN_COLUMN_WIDTH) {
      return children.reduce(
        (childTop, child) => layOutBlock(child, left, right, childTop),
        top,
      );
    }
    let nextLeft = left;
    return Math.max(
      ...children.map(cell => {
        const width = Math.min(maxCellWidth, measureBlock(cell));
        const cellLeft =
          cell === children.at(-1) && isPriceBlock(cell)
            ? right - width
            : nextLeft;
        nextLeft += width + COLUMN_GAP;
        return layOutBlock(cell, cellLeft, cellLeft + width, top);
      }),
    );
  }

  const bottom = layOutBlock(
    {kind: 'stack', children: blocks},
    PAGE_MARGIN,
    PAGE_WIDTH - PAGE_MARGIN,
    PAGE_MARGIN,
  );
  return {
    spans: positionedSpans.map(span => ({...span, text: span.text.trimEnd()})),
    height: bottom + PAGE_MARGIN,
  };
}
