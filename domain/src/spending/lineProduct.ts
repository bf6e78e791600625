import {uniq} from 'es-toolkit/array/uniq';
import {findAisle} from '../groceries';
import {memoizeByKey} from '../groceries/collections';
import {expandTypes} from '../groceries/productProfile';
import {stemWord} from '../groceries/stemWord';
import {OTHER_AISLE, type AisleId} from '../groceries/taxonomy/aisleList';
import type {ProductType} from '../groceries/taxonomy/taxonomy';
import {createToken} from '../groceries/tokens';
import {getAliasKey} from '../receiptLines';
import {readReceiptLine} from '../receiptLines/readReceiptLine';
import {isTypeDoubtful} from '../receiptLines/typeCertainty';

/** What a receipt line sells, as far as its description tells. */
export interface LineProduct {
  /** Equal for the spellings of one product, in any size and under any store brand. */
  productKey: string;
  /** Empty if the description states no size. */
  sizeKey: string;
  /** The product's type in a shopper's words, such as "greek yogurt"; null if it is in doubt. */
  productName: string | null;
  aisleId: AisleId;
  /** The printed words, their expansions, the brand and the type with its supertypes. */
  searchWords: string[];
}

/** The limit of a preference key. */
export const MAX_PRODUCT_KEY_LENGTH = 200;
const STORAGE_FORM_STEMS = ['frozen', 'canned', 'dried'];

/** The type decides, except that frozen peas are not produce. */
function findTypeAisleId(type: ProductType, stems: string[]): AisleId {
  const form = STORAGE_FORM_STEMS.find(stem => stems.includes(stem));
  return form ? findAisle(`${form} ${type.name}`).id : type.aisleId;
}

export const identifyProduct = memoizeByKey((description): LineProduct => {
  const reading = readReceiptLine(description);
  const {text, sizes, brand, brandMatches, product} = reading;
  const tokens = text.match(/[^ ,]+/g) ?? [];
  const [type] = product.types;
  const stems = [
    ...product.words
      .filter(word => word.text !== ',')
      .map(
        word =>
          (word.stems.length === 1
            ? word.stems[0]
            : word.stems.find(stem => product.head?.stems.includes(stem))) ??
          stemWord(word.text),
      ),
    ...(brand?.isFrozen ? ['frozen'] : []),
  ];
  const names = [
    description,
    ...brandMatches.map(match => match.brand.name),
    ...expandTypes(
      type ? [type] : [],
      stems.map(stem => createToken(stem, stem)),
    ).map(({name}) => name),
  ];
  const keyParts = [
    ...stems,
    ...(brand && brand.kind !== 'store' ? [getAliasKey(brand.name)] : []),
  ];
  const fallbackAisle = tokens.length === 0 ? OTHER_AISLE : undefined;
  return {
    productKey: (
      uniq(keyParts).sort().join(' ') || description.toLowerCase()
    ).slice(0, MAX_PRODUCT_KEY_LENGTH),
    sizeKey: sizes
      .map(
        ({dimension, min, max}) =>
          `${dimension} ${Math.round((min + max) / 2)}`,
      )
      .sort()
      .join(' '),
    productName: type && !isTypeDoubtful(reading) ? type.name : null,
    aisleId: type
      ? findTypeAisleId(type, stems)
      : (fallbackAisle ?? findAisle(description)).id,
    searchWords: uniq(
      [...names.flatMap(name => name.split(/\s+/)), ...tokens, ...stems]
        .map(getAliasKey)
        .filter(Boolean)
        .flatMap(word => [word, stemWord(word)]),
    ),
  };
});
