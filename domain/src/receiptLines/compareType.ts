import {
  isSameOrSubtype,
  type ProductType,
} from '../groceries/taxonomy/taxonomy';
import {getVocabulary, listTypeNames} from './vocabulary';

/** `broader` means that the line's product may or may not be of the offer's type. */
export type TypeComparison = 'same' | 'broader' | 'different';

/** True if `type` is a kind of `group` in another tree, as soy sauce is a sauce. */
function isInGroup(type: ProductType, group: ProductType): boolean {
  return [type, ...type.ancestors].some(
    other =>
      other.groups.includes(group) ||
      getVocabulary().groupsByType.get(other)?.includes(group) ||
      (group.isForm && other.stems[other.stems.length - 1] === group.stems[0]),
  );
}

export function compareType(
  lineType: ProductType,
  lineStems: ReadonlySet<string>,
  offerType: ProductType,
): TypeComparison {
  if (isSameOrSubtype(lineType, offerType) || isInGroup(lineType, offerType)) {
    return 'same';
  }
  const sharedType = [lineType, ...lineType.ancestors].find(type =>
    isSameOrSubtype(offerType, type),
  );
  if (!sharedType) {
    return isInGroup(offerType, lineType) ? 'broader' : 'different';
  }
  const {namesByType, facetTypes} = getVocabulary();
  const isFacet = facetTypes.has(lineType) || facetTypes.has(offerType);
  if (sharedType !== lineType && sharedType.isGeneric && !isFacet) {
    return 'different';
  }
  // "SHRD CHEDDAR" is shredded cheese.
  const impliedStems = listTypeNames(sharedType).flatMap(
    ({stems, isShorthand}) => (isShorthand ? [] : stems),
  );
  const isNamed = namesByType
    .get(offerType)!
    .some(
      ({stems}) =>
        stems.every(
          stem => lineStems.has(stem) || impliedStems.includes(stem),
        ) &&
        stems.some(
          stem => lineStems.has(stem) && !sharedType.stems.includes(stem),
        ),
    );
  if (isNamed) {
    return 'same';
  }
  return sharedType === lineType ||
    facetTypes.has(lineType) !== facetTypes.has(offerType)
    ? 'broader'
    : 'different';
}
