import {memoizeByKey} from './collections';
import {parseItemQuery} from './itemQuery';
import {
  AISLES,
  OTHER_AISLE,
  type Aisle,
  type AisleId,
} from './taxonomy/aisleList';

const findAisleId = memoizeByKey((text): AisleId | null => {
  const {primaryType, stems} = parseItemQuery(text);
  const hasStem = (...candidates: string[]): boolean =>
    candidates.some(stem => stems.includes(stem));
  if (hasStem('frozen')) {
    return 'frozen';
  }
  if (primaryType?.aisleId === 'produce' || primaryType?.aisleId === 'meat') {
    if (hasStem('can', 'canned', 'tinned', 'jarred')) {
      return 'canned';
    }
    if (
      hasStem('dried', 'ground') &&
      primaryType.ancestors.some(type => type.name === 'herbs')
    ) {
      return 'spices';
    }
  }
  return primaryType?.aisleId ?? null;
});

/** Returns the element of AISLES in which the item is shelved, or the "Other" aisle. */
export function findAisle(text: string): Aisle {
  const aisleId = findAisleId(text);
  return AISLES.find(aisle => aisle.id === aisleId) ?? OTHER_AISLE;
}
