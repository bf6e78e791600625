import {createSteppedGetter, mapInSteps} from '../../common';
import {createLazyGetter} from '../collections';
import compounds from '../taxonomy/compounds.json';
import staples from '../taxonomy/staples.json';
import {
  findTypeByName,
  isSameOrSubtype,
  type ProductType,
} from '../taxonomy/taxonomy';

/** Returns a test for the "name|name" types and their subtypes. "=name" excludes the subtypes. */
function createTypeFilter(joinedNames: string): (type: ProductType) => boolean {
  const entries = joinedNames.split('|').map(name => {
    const listedType = findTypeByName(name);
    if (!listedType) {
      throw new Error(`name must be a known type, received "${name}"`);
    }
    return {listedType, isExact: name.startsWith('=')};
  });
  return type =>
    entries.some(({listedType, isExact}) =>
      isExact ? type === listedType : isSameOrSubtype(type, listedType),
    );
}

export const getCompoundRules = createSteppedGetter(() =>
  mapInSteps(
    Object.entries(compounds.modifiersByHead),
    ([heads, modifiers]) => ({
      isHead: createTypeFilter(heads),
      isModifier: createTypeFilter(modifiers),
    }),
  ),
);

const getCommonItemFilter = createLazyGetter(() =>
  createTypeFilter(
    [...staples.map(name => `=${name}`), compounds.commonItems].join('|'),
  ),
);

/** True if `type` is on lists more often than it describes another product. */
export function isCommonItem(type: ProductType): boolean {
  return getCommonItemFilter()(type);
}

/** True for an adjective that shoppers put in front of many products, such as "unsalted". */
export function isCommonModifier(word: string): boolean {
  return compounds.commonModifiers.split(' ').includes(word);
}

/** True if `modifier` is a usual flavor or filling of `head`, as in "vanilla yogurt". */
export function isUsualCompound(
  modifier: ProductType,
  head: ProductType,
): boolean {
  return getCompoundRules().some(
    ({isHead, isModifier}) => isHead(head) && isModifier(modifier),
  );
}
