import type {RecognizedBox} from '../../../integrations/ocr/textBox';

const MIN_PRINT_CONFIDENCE = 0.9;
const MIN_ANCHOR_LENGTH = 10;
const MIN_ANCHOR_COUNT = 15;
/** In box heights. */
const PAPER_MARGIN = 1;

/** Removes badly read text beside the paper, whose edges are those of the amounts and long boxes that read well. */
export function removeBackground(boxes: RecognizedBox[]): RecognizedBox[] {
  const hasAmount = (text: string): boolean => /\d[.,:]\d\d/.test(text);
  const anchors = boxes.filter(
    ({text, confidence}) =>
      confidence >= MIN_PRINT_CONFIDENCE &&
      (text.length >= MIN_ANCHOR_LENGTH || hasAmount(text)),
  );
  if (anchors.length < MIN_ANCHOR_COUNT) {
    return boxes;
  }
  // The outermost anchor on each side can itself be background.
  const paperLeft = anchors
    .map(box => box.left)
    .sort((first, second) => first - second)[1]!;
  const paperRight = anchors
    .map(box => box.right)
    .sort((first, second) => second - first)[1]!;
  return boxes.filter(
    ({text, confidence, left, right, height}) =>
      confidence >= MIN_PRINT_CONFIDENCE ||
      hasAmount(text) ||
      (right > paperLeft - PAPER_MARGIN * height &&
        left < paperRight + PAPER_MARGIN * height),
  );
}
