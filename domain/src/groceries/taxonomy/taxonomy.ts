import {createSteppedGetter, forEachInSteps, type Steps} from '../../common';
import {appendToIndex} from '../collections';
import {getPhraseKey, tokenizeText} from '../tokens';
import {AISLE_FILES, type TypeEntry} from './aisleFiles';
import type {AisleId} from './aisleList';
import phrases from './phrases.json';
import typeRoles from './typeRoles.json';

export interface ProductType {
  name: string;
  synonyms: string[];
  stems: string[];
  aisleId: AisleId;
  categories: readonly string[];
  /** From the parent to the root. */
  ancestors: ProductType[];
  /** Groups in other trees that also contain the type, as "wipes" contains baby wipes. */
  groups: ProductType[];
  /** Whether the name also describes other products: often (flavor), sometimes (ingredient) or rarely. */
  role: 'flavor' | 'ingredient' | 'product';
  /** True if the type's varieties are different products, as with "fruit". */
  isGeneric: boolean;
  /** True for a generic type that states only a form, such as "sauce" or "mix". */
  isForm: boolean;
  /** The multi-word names under the type's root, by first stem. Shared by the whole tree. */
  relatedNames: Map<string, {stems: string[]; type: ProductType}[]>;
}

export interface Phrase {
  key: string;
  kind: 'type' | 'brand' | 'modifier';
  /** The type that the phrase names or, for a brand, implies. */
  type: ProductType | null;
  /** True for a name that is also a package ("rolls"), or a brand that also sells other types. */
  isWeak: boolean;
  isMultiWord: boolean;
}

interface Taxonomy {
  types: ProductType[];
  brandNames: string[];
  phrasesByKey: Map<string, Phrase>;
  /** Maps each stem of a type name to one of its spellings. */
  typeWords: Map<string, string>;
  brandWords: Map<string, string>;
}

/** Returns the stems of `name`. */
function addPhrase(
  taxonomy: Taxonomy,
  name: string,
  kind: Phrase['kind'],
  type: ProductType | null,
): string[] {
  const words = kind === 'brand' ? taxonomy.brandWords : taxonomy.typeWords;
  const stems = tokenizeText(name).map(({stem, word}) => {
    words.set(stem, word);
    return stem;
  });
  const key = stems.join('');
  if (!taxonomy.phrasesByKey.has(key)) {
    taxonomy.phrasesByKey.set(key, {
      key,
      kind,
      type,
      isWeak: false,
      isMultiWord: stems.length > 1,
    });
  }
  if (kind === 'brand') {
    taxonomy.brandNames.push(name);
  }
  return stems;
}

function addType(
  taxonomy: Taxonomy,
  joinedNames: string,
  aisleId: keyof typeof AISLE_FILES,
  parent?: ProductType,
): ProductType {
  const names = joinedNames.split('|');
  const type: ProductType = {
    name: names[0]!,
    synonyms: names.slice(1),
    stems: [],
    aisleId,
    categories: AISLE_FILES[aisleId].categories,
    ancestors: parent ? [parent].concat(parent.ancestors) : [],
    groups: [],
    role: 'product',
    isGeneric: false,
    isForm: false,
    relatedNames: parent?.relatedNames ?? new Map(),
  };
  taxonomy.types.push(type);
  names.forEach((name, index) => {
    const stems = addPhrase(taxonomy, name, 'type', type);
    if (index === 0) {
      type.stems = stems;
    }
    if (stems.length > 1) {
      appendToIndex(type.relatedNames, stems[0]!, {stems, type});
    }
  });
  return type;
}

function* addTypes(
  taxonomy: Taxonomy,
  entries: TypeEntry[],
  aisleId: keyof typeof AISLE_FILES,
  parent?: ProductType,
): Steps<void> {
  for (const entry of entries) {
    yield;
    if (typeof entry === 'string') {
      addType(taxonomy, entry, aisleId, parent);
    } else {
      for (const [joinedNames, subtypes = []] of Object.entries(entry)) {
        const type = addType(taxonomy, joinedNames, aisleId, parent);
        yield* addTypes(taxonomy, subtypes, aisleId, type);
      }
    }
  }
}

function getPhrase(
  taxonomy: Taxonomy,
  name: string,
  kind: Phrase['kind'] = 'type',
): Phrase {
  const phrase = taxonomy.phrasesByKey.get(getPhraseKey(tokenizeText(name)));
  if (phrase?.kind !== kind) {
    throw new Error(`name must be a known ${kind}, received "${name}"`);
  }
  return phrase;
}

function assignRoles(taxonomy: Taxonomy): void {
  const getTypes = (names: string[]): Set<ProductType> =>
    new Set(names.flatMap(name => getPhrase(taxonomy, name).type ?? []));
  const flavors = getTypes(typeRoles.flavors);
  const ingredients = getTypes(typeRoles.ingredients);
  const genericTypes = getTypes(typeRoles.generic);
  const forms = getTypes(typeRoles.forms);
  // Parents precede their subtypes, so a role is inherited in one pass.
  for (const type of taxonomy.types) {
    type.isForm = forms.has(type);
    type.isGeneric = type.isForm || genericTypes.has(type);
    if (flavors.has(type)) {
      type.role = 'flavor';
    } else if (ingredients.has(type)) {
      type.role = 'ingredient';
    } else {
      type.role = type.ancestors[0]?.role ?? 'product';
    }
  }
  for (const [groupName, names] of Object.entries(typeRoles.groups)) {
    getTypes(names).forEach(type => type.groups.push(...getTypes([groupName])));
  }
  for (const name of typeRoles.weakNames) {
    getPhrase(taxonomy, name).isWeak = true;
  }
  for (const name of typeRoles.weakBrands) {
    getPhrase(taxonomy, name, 'brand').isWeak = true;
  }
}

export const getTaxonomy = createSteppedGetter(function* (): Steps<Taxonomy> {
  const taxonomy: Taxonomy = {
    types: [],
    brandNames: [],
    phrasesByKey: new Map(),
    typeWords: new Map(),
    brandWords: new Map(),
  };
  for (const aisleId of Object.keys(
    AISLE_FILES,
  ) as (keyof typeof AISLE_FILES)[]) {
    yield* addTypes(taxonomy, AISLE_FILES[aisleId].types, aisleId);
  }
  for (const {brands} of Object.values(AISLE_FILES)) {
    for (const [typeName, joinedBrands] of Object.entries(brands)) {
      const {type} = getPhrase(taxonomy, typeName);
      joinedBrands
        .split('|')
        .forEach(brand => addPhrase(taxonomy, brand, 'brand', type));
      yield;
    }
  }
  yield* forEachInSteps(phrases.brands, name =>
    addPhrase(taxonomy, name, 'brand', null),
  );
  yield* forEachInSteps(phrases.modifiers, name =>
    addPhrase(taxonomy, name, 'modifier', null),
  );
  assignRoles(taxonomy);
  return taxonomy;
});

export function isSameOrSubtype(
  type: ProductType,
  ancestor: ProductType,
): boolean {
  return type === ancestor || type.ancestors.includes(ancestor);
}

export function findTypeByName(name: string): ProductType | null {
  return (
    getTaxonomy().phrasesByKey.get(getPhraseKey(tokenizeText(name)))?.type ??
    null
  );
}
