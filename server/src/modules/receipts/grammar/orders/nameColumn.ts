import {maxBy, sumBy} from 'es-toolkit';
import {filterTokens, type Token} from './tokenizeLines';

/** Distances in text heights. */
const MAX_ALIGNMENT_OFFSET = 0.8;
const MAX_PRICE_DISTANCE = 3;
const MAX_PICTURE_OVERHANG = 1.3;

export function isAligned(first: Token, second: Token): boolean {
  return (
    Math.abs(first.left - second.left) <
    MAX_ALIGNMENT_OFFSET * Math.min(first.height, second.height)
  );
}

function isItemText({kind}: Token): boolean {
  return kind === 'name' || kind === 'details';
}

/** Returns a name in the column that has the most text near prices. */
export function findNameColumn(tokens: Token[]): Token | undefined {
  const prices = filterTokens(tokens, 'price');
  const itemTokens = tokens.filter(
    token =>
      isItemText(token) &&
      prices.some(
        price =>
          price.right > token.left &&
          Math.abs(price.y - token.y) < MAX_PRICE_DISTANCE * price.height,
      ),
  );
  return maxBy(filterTokens(itemTokens, 'name'), token =>
    sumBy(itemTokens, other =>
      isAligned(token, other) ? other.text.length : 0,
    ),
  );
}

/** Removes the words that OCR reads on product pictures, which lie left of the names. Headings, summary labels and quantity badges there stay. */
export function removePictureText(tokens: Token[]): Token[] {
  const column = findNameColumn(tokens);
  if (!column || tokens.every(({boxes}) => boxes[0]!.confidence === 1)) {
    return tokens;
  }
  const columnTokens = tokens.filter(
    token =>
      (isItemText(token) || token.kind === 'price') && isAligned(token, column),
  );
  return tokens.filter(
    token =>
      token.right > column.left ||
      token.kind === 'count' ||
      !(
        isItemText(token) ||
        (columnTokens.length > 1 &&
          columnTokens.some(
            ({y, height}) =>
              Math.abs(y - token.y) < MAX_PICTURE_OVERHANG * height,
          ))
      ),
  );
}
