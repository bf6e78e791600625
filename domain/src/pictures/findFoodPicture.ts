import {createLazyGetter, memoizeByKey} from '../groceries/collections';
import {findAisle} from '../groceries/findAisle';
import {parseItemQuery} from '../groceries/itemQuery';
import type {AisleId} from '../groceries/taxonomy/aisleList';
import {findTypeByName} from '../groceries/taxonomy/taxonomy';
import type {OfferCategory} from '../offers/offer';
import {PICTURE_NAMES_BY_AISLE, TYPE_NAMES_BY_PICTURE} from './pictureNames';

export interface PictureSubject {
  /** A list item, a product title or the name of a product type. */
  text?: string;
  /** Overrides the aisle that `text` implies. */
  aisleId?: AisleId;
  /** Overrides a `text` that names no product of this category. */
  category?: OfferCategory;
}

const AISLE_IDS_BY_CATEGORY: Record<OfferCategory, AisleId> = {
  produce: 'produce',
  dairy: 'dairy',
  meat: 'meat',
  bakery: 'bakery',
  frozen: 'frozen',
  pantry: 'canned',
  snacks: 'snacks',
  beverages: 'beverages',
  household: 'cleaning',
  personal_care: 'personalCare',
  baby: 'baby',
  pet: 'pet',
};

const getPictureNamesByType = createLazyGetter(
  () =>
    new Map(
      Object.entries(TYPE_NAMES_BY_PICTURE).flatMap(([name, typeNames]) =>
        typeNames
          .split('|')
          .map(typeName => [findTypeByName(typeName), name] as const),
      ),
    ),
);

const findProductType = memoizeByKey(text => parseItemQuery(text).primaryType);

/** Returns the picture of the subject's product type, or else of its aisle. */
export function findFoodPicture({text, aisleId, category}: PictureSubject): {
  name: string;
  aisleId: AisleId;
} {
  const type = text ? findProductType(text) : null;
  if (!text || !type || (category && !type.categories.includes(category))) {
    const id =
      aisleId ?? (category ? AISLE_IDS_BY_CATEGORY[category] : 'other');
    return {name: PICTURE_NAMES_BY_AISLE[id], aisleId: id};
  }
  const id = aisleId ?? findAisle(text).id;
  const name = [type, ...type.ancestors]
    .map(candidate => getPictureNamesByType().get(candidate))
    .find(Boolean);
  return {name: name ?? PICTURE_NAMES_BY_AISLE[id], aisleId: id};
}
