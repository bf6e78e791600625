import {classifyLabel} from '../labels';
import {isAligned} from './nameColumn';
import {joinTexts} from './textLines';
import {filterTokens, type Token, type TokenOf} from './tokenizeLines';

/** In text heights. */
const MAX_WRAP_DISTANCE = 1.5;
/** OCR fits a box to its glyphs, so a line without descenders is lower than its type. */
const MAX_RECOGNIZED_WRAP_DISTANCE = 1.7;
const MAX_FORMER_PRICE_SCALE = 0.9;
const MIN_DETAIL_LINE_SHARE = 0.6;
/** Names in other columns can come between the lines of one name. */
const OPEN_NAME_COUNT = 3;

/** Joins the lines of each wrapped name. The last word of a name can look like a label. */
export function groupNames(tokens: Token[]): Token[][] {
  const prices = filterTokens(tokens, 'price').filter(price => !price.isStruck);
  const nameLineIndexes = new Set(
    filterTokens(tokens, 'name').map(token => token.lineIndex),
  );
  const quantityLines = filterTokens(tokens, 'details').filter(
    ({lineIndex, details}) =>
      (details.unitCount || details.weight) && !nameLineIndexes.has(lineIndex),
  );
  // Where a quantity line ends each item, a second price beside a name is a former price.
  const hasQuantityLines =
    quantityLines.length >=
      Math.max(2, MIN_DETAIL_LINE_SHARE * prices.length) &&
    quantityLines.some(({details}) => details.unitCount === 1);
  const findPrice = ({y, height}: Token): TokenOf<'price'> | undefined =>
    prices.find(
      price => Math.abs(price.y - y) < 0.5 * Math.max(height, price.height),
    );

  function continuesName(nameTokens: Token[], token: Token): boolean {
    const previous = nameTokens.at(-1)!;
    const maxDistance =
      token.boxes[0]!.confidence < 1
        ? MAX_RECOGNIZED_WRAP_DISTANCE
        : MAX_WRAP_DISTANCE;
    if (
      !isAligned(previous, token) ||
      token.y - previous.y >
        maxDistance * Math.max(token.height, previous.height)
    ) {
      return false;
    }
    const upperPrice = nameTokens.map(findPrice).find(Boolean);
    if (!upperPrice) {
      return (
        nameTokens.length > 1 || classifyLabel(previous.text) !== 'department'
      );
    }
    const price = findPrice(token) ?? upperPrice;
    return (
      price === upperPrice ||
      hasQuantityLines ||
      (price.cents > upperPrice.cents &&
        price.height < MAX_FORMER_PRICE_SCALE * upperPrice.height &&
        quantityLines.length > 0)
    );
  }

  const names: Token[][] = [];
  for (const token of tokens.filter(
    ({kind}) => kind === 'name' || kind === 'label',
  )) {
    const name = names
      .slice(-OPEN_NAME_COUNT)
      .findLast(nameTokens => continuesName(nameTokens, token));
    if (name) {
      name.push(token);
    } else if (token.kind === 'name') {
      names.push([token]);
    }
  }
  return names.filter(name =>
    /[a-z]{3}/i.test(
      joinTexts(name).replace(/\b(?:lbs|each|count|pack|gal)\b/gi, ''),
    ),
  );
}
