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
  /** Applies if neither `aisleId` nor `text` gives an aisle. */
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

const findTypePictureName = memoizeByKey((text): string | null => {
  const {primaryType} = parseItemQuery(text);
  const types = primaryType ? [primaryType, ...primaryType.ancestors] : [];
  return (
    types.map(type => getPictureNamesByType().get(type)).find(Boolean) ?? null
  );
});

function resolveAisleId({text, aisleId, category}: PictureSubject): AisleId {
  const statedId = aisleId ?? (text ? findAisle(text).id : 'other');
  return statedId === 'other' && category
    ? AISLE_IDS_BY_CATEGORY[category]
    : statedId;
}

/** Returns the picture of the subject's product type, or else of its aisle. */
export function findFoodPicture(subject: PictureSubject): {
  name: string;
  aisleId: AisleId;
} {
  const aisleId = resolveAisleId(subject);
  const name = subject.text ? findTypePictureName(subject.text) : null;
  return {name: name ?? PICTURE_NAMES_BY_AISLE[aisleId], aisleId};
}
