import {median, sortBy} from 'es-toolkit';
import {
  getBoxWidth,
  getCenterY,
  type TextBox,
} from '../../../integrations/ocr/textBox';
import type {DecodedBox} from './readBox';

/** In box heights. Neighboring boxes overlap by their margins. */
const MAX_HORIZONTAL_OVERLAP = 0.8;
const MIN_ROW_DISTANCE = 0.45;
/** In characters. */
const WHOLE_PRICE_BONUS = 2;

function coversSameText(first: TextBox, second: TextBox): boolean {
  const left = Math.max(first.left, second.left);
  const right = Math.min(first.right, second.right);
  const x = (left + right) / 2;
  return (
    right - left >
      Math.min(
        MAX_HORIZONTAL_OVERLAP * Math.min(first.height, second.height),
        0.6 * Math.min(getBoxWidth(first), getBoxWidth(second)),
      ) &&
    Math.abs(getCenterY(first, x) - getCenterY(second, x)) <
      MIN_ROW_DISTANCE * Math.max(first.height, second.height)
  );
}

/** Detection fails in other places at each scale. Keeps the most legible of the boxes that cover the same text. */
export function fuseBoxes(boxes: DecodedBox[]): DecodedBox[] {
  const textHeight = median(boxes.map(box => box.height));
  // A tall box can span two rows and read only one of them.
  const scoreBox = ({text, meanProbability, height}: DecodedBox): number =>
    (text.replaceAll(' ', '').length +
      (/\d\.\d\d/.test(text) ? WHOLE_PRICE_BONUS : 0)) *
    meanProbability ** 10 *
    Math.min(1, (1.2 * textHeight) / height) ** 3;
  const fusedBoxes: DecodedBox[] = [];
  for (const box of sortBy(boxes, [candidate => -scoreBox(candidate)])) {
    if (!fusedBoxes.some(other => coversSameText(box, other))) {
      fusedBoxes.push(box);
    }
  }
  return sortBy(fusedBoxes, [box => getCenterY(box)]);
}
