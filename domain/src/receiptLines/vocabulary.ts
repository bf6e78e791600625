import {
  appendToIndex,
  createLazyGetter,
  memoizeByKey,
} from '../groceries/collections';
import {stemWord} from '../groceries/stemWord';
import {
  findTypeByName,
  getTaxonomy,
  type ProductType,
} from '../groceries/taxonomy/taxonomy';
import {getWordClasses} from '../groceries/taxonomy/wordClasses';
import {getStems, tokenizeText} from '../groceries/tokens';
import words from './data/words.json';

export interface TypeName {
  type: ProductType;
  stems: string[];
  /** True for a name that is also a package or a form, such as "rolls". */
  isWeak: boolean;
}

const NAME_CONNECTORS = ['and', 'of', 'on', 'the', 'in', 'de'];

export const getType = memoizeByKey((name): ProductType => {
  const type = findTypeByName(name);
  if (!type) {
    throw new Error(`name must be a known type, received "${name}"`);
  }
  return type;
});

function splitStems(...lines: string[]): string[] {
  return lines.join(' ').split(' ').map(stemWord);
}

function createTypeNames(): TypeName[] {
  const {types, phrasesByKey} = getTaxonomy();
  const createName = (type: ProductType, name: string): TypeName => {
    const stems = getStems(tokenizeText(name));
    return {
      type,
      stems: stems.filter(stem => !NAME_CONNECTORS.includes(stem)),
      isWeak: phrasesByKey.get(stems.join(''))?.isWeak ?? false,
    };
  };
  return [
    ...types.flatMap(type =>
      [type.name, ...type.synonyms].map(name => createName(type, name)),
    ),
    ...Object.entries(words.typeNames).flatMap(([typeName, names]) =>
      names.split('|').map(name => createName(getType(typeName), name)),
    ),
  ];
}

/** The words of receipt lines other than brands. All sets hold stems. */
export const getVocabulary = createLazyGetter(() => {
  const {descriptors, dietary, flavorMarkers} = getWordClasses();
  const typeNames = createTypeNames();
  const namesByLastStem = new Map<string, TypeName[]>();
  const namesByType = new Map<ProductType, TypeName[]>();
  for (const name of typeNames) {
    appendToIndex(namesByLastStem, name.stems[name.stems.length - 1]!, name);
    appendToIndex(namesByType, name.type, name);
  }
  const stemsByAbbreviation = new Map<string, string[]>();
  for (const [word, abbreviations] of Object.entries(words.abbreviations)) {
    abbreviations
      .split(' ')
      .forEach(text =>
        appendToIndex(stemsByAbbreviation, text, stemWord(word)),
      );
  }
  const contrasts = words.contrasts.map(contrast =>
    contrast
      .split(', ')
      .map(value => value.split('|').map(name => splitStems(name))),
  );
  const defaultVarieties = new Set(splitStems(words.defaultVarieties));
  const markedVarieties = new Set(splitStems(words.markedVarieties));
  const flavors = new Set(splitStems(...words.flavors));
  const varieties = new Set(splitStems(...words.varieties));
  const neutralWords = new Set(
    [
      ...descriptors,
      ...flavorMarkers,
      ...defaultVarieties,
      ...splitStems(...words.neutralWords),
    ].filter(stem => !varieties.has(stem)),
  );
  const adjectives = new Set([
    ...neutralWords,
    ...dietary,
    ...markedVarieties,
    ...flavors,
    ...varieties,
  ]);
  return {
    namesByLastStem,
    namesByType,
    stemsByAbbreviation,
    phrasesByAbbreviation: new Map(Object.entries(words.phraseAbbreviations)),
    /** Each contrast lists values that exclude one another; each value lists its names. */
    contrasts,
    /** Varieties that a receipt need not print, such as "original". */
    defaultVarieties,
    /** Varieties that a receipt always prints, such as "diet". */
    markedVarieties,
    /** Flavors beside the taxonomy's. */
    flavors,
    /** Words that do not distinguish products. */
    neutralWords,
    /** Words that describe a product and do not name one. */
    adjectives,
    /** Subtypes that overlap their siblings, as shredded cheese does cheddar. */
    facetTypes: new Set(words.facetTypes.split('|').map(getType)),
    /** Values of contrasts that a receipt need not print. */
    unprintedWords: new Set(splitStems(words.unprintedWords)),
    nonProductWords: new Set(splitStems(words.nonProductWords)),
    genericBrandWords: new Set(splitStems(words.genericBrandWords)),
    allWords: new Set([
      ...adjectives,
      ...contrasts.flat(3),
      ...splitStems(...Object.keys(words.abbreviations)),
      ...typeNames.flatMap(({stems}) => stems),
    ]),
  };
});

/** Returns all names of `type` and of its ancestors. */
export function listTypeNames(type: ProductType): TypeName[] {
  return [type, ...type.ancestors].flatMap(
    namedType => getVocabulary().namesByType.get(namedType) ?? [],
  );
}

export function listNameStems(type: ProductType): string[] {
  return listTypeNames(type).flatMap(({stems}) => stems);
}
