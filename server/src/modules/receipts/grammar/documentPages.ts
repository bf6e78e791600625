import {sortBy} from 'es-toolkit';
import {
  getCenterY,
  type RecognizedBox,
  type RecognizedPage,
} from '../../../integrations/ocr/textBox';
import {MAIL_DATE_PATTERN} from './orders/orderFields';

const PRINT_DATE_PATTERN =
  /^\d\d?\/\d\d?\/\d{2,4}(?:,? \d\d?:\d\d(?:\s?[AP]M)?)?$/;
const PAGE_NUMBER_PATTERN = /^(?:Page )?\d+ ?(?:\/|of) ?\d+$/;
/** In page widths. */
const PRINT_MARGIN = 0.06;
/** In text heights. */
const MAX_WRAP_DISTANCE = 1.45;
const MIN_WRAP_DISTANCE = 0.25;

function measureDistance(box: RecognizedBox, other: RecognizedBox): number {
  return (getCenterY(box) - getCenterY(other)) / box.height;
}

function isOnLine(box: RecognizedBox, other: RecognizedBox): boolean {
  return Math.abs(measureDistance(box, other)) < MIN_WRAP_DISTANCE;
}

/** Removes the date that a browser prints in a PDF's margin, and the margin lines that would interrupt the text. */
export function removePrintMargins(
  page: RecognizedPage,
  pageIndex: number,
  pages: RecognizedPage[],
): RecognizedPage {
  const anchors = page.boxes.filter(
    box =>
      Math.min(getCenterY(box), page.imageHeight - getCenterY(box)) <
        PRINT_MARGIN * page.imageWidth &&
      (PRINT_DATE_PATTERN.test(box.text) || PAGE_NUMBER_PATTERN.test(box.text)),
  );
  // The first header and the last footer can name the store.
  const isBetweenPages = (box: RecognizedBox): boolean =>
    pageIndex !==
    (getCenterY(box) < page.imageHeight / 2 ? 0 : pages.length - 1);
  return {
    ...page,
    boxes: page.boxes.filter(
      box =>
        !anchors.some(
          anchor =>
            anchor === box || (isOnLine(box, anchor) && isBetweenPages(box)),
        ),
    ),
  };
}

/**
 * Returns the page as a register would print it: without a message's date, and
 * with one box for a description that a table cell wraps above and below its price.
 */
export function normalizeRegisterPage(page: RecognizedPage): RecognizedPage {
  let boxes = page.boxes.filter(box => !MAIL_DATE_PATTERN.test(box.text));
  const loneBoxes = boxes.filter(
    box =>
      !/\d\.\d\d\b/.test(box.text) &&
      !boxes.some(other => other !== box && isOnLine(box, other)),
  );
  for (const price of page.boxes.filter(box =>
    /\d\.\d\d ?[A-Z]$/.test(box.text),
  )) {
    const [upper, lower] = [-1, 1].map(direction =>
      loneBoxes.find(box => {
        const distance = direction * measureDistance(box, price);
        return (
          distance > 0 && distance < MAX_WRAP_DISTANCE && boxes.includes(box)
        );
      }),
    );
    const lineBoxes = boxes.filter(box => isOnLine(box, price));
    if (
      !upper ||
      !lower ||
      Math.abs(upper.left - lower.left) > upper.height / 3 ||
      !lineBoxes.some(box => box.left < upper.left - upper.height)
    ) {
      continue;
    }
    const text = sortBy(lineBoxes, ['left'])
      .map(box => box.text)
      .join(' ');
    const [, code, middle, amount] =
      /^(\D{0,2}\d+ )(.*?)(\S+ ?[A-Z])$/.exec(text) ?? [];
    if (code) {
      boxes = [
        ...boxes.filter(
          box => box !== upper && box !== lower && !lineBoxes.includes(box),
        ),
        {
          ...price,
          left: Math.min(...lineBoxes.map(box => box.left)),
          text: `${code}${upper.text} ${middle}${lower.text} ${amount}`,
        },
      ];
    }
  }
  return {...page, boxes};
}
