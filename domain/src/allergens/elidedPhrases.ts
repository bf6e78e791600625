import {type Item, selectNameWords} from './items';
import {findParentItem} from './sublists';
import type {Token} from './tokenize';

/** An item with the noun that it can share with other items. */
interface ElidedPhrase {
  item: Item;
  /** The item's tokens, followed by the noun's. */
  phrase: Token[];
  /** True if the item can as well be an ingredient of its own. */
  isAmbiguous: boolean;
}

const MAX_COORDINATED_ITEM_COUNT = 6;

/** Returns whether `item` can qualify a noun. A plural cannot: "peas and cashew nuts". */
function isQualifier({words}: Item): boolean {
  return selectNameWords(words).length <= 1 && !words.at(-1)!.endsWith('s');
}

/** Returns the item that ends a series of qualifiers, as "brazil nuts" does in "pea, cashew and brazil nuts". */
function findSeriesEnd(
  tokens: Token[],
  items: Item[],
  itemIndex: number,
): Item | undefined {
  const item = items
    .slice(itemIndex + 1, itemIndex + MAX_COORDINATED_ITEM_COUNT)
    .find(candidate => !isQualifier(candidate));
  const isCoordinated =
    item !== undefined &&
    (/^(and|or)$/.test(tokens[item.startIndex - 1]!.word) ||
      /[&/]/.test(tokens[item.startIndex]!.separator));
  return isCoordinated ? item : undefined;
}

/** Returns the readings of "nuts (pea, cashew)" and "pea and cashew nuts" that restore the noun after "pea". */
export function listElidedPhrases(
  tokens: Token[],
  items: Item[],
): ElidedPhrase[] {
  return items.flatMap((item, itemIndex) => {
    if (!isQualifier(item)) {
      return [];
    }
    const parentItem = findParentItem(tokens, items, item.startIndex);
    const lastItem = findSeriesEnd(tokens, items, itemIndex);
    const itemTokens = tokens.slice(item.startIndex, item.endIndex);
    return [parentItem, lastItem].flatMap(
      nounItem =>
        nounItem?.words.map(word => ({
          item,
          phrase: [
            ...itemTokens,
            {...tokens[nounItem.startIndex]!, word, separator: ' '},
          ],
          isAmbiguous: nounItem === lastItem,
        })) ?? [],
    );
  });
}
