import {
  createSteppedGetter,
  forEachInSteps,
  mapInSteps,
  type Steps,
} from '../common/steps';
import {appendToIndex, memoizeByKey} from '../groceries/collections';
import {stemWord} from '../groceries/stemWord';
import {
  findTypeByName,
  getTaxonomy,
  type ProductType,
} from '../groceries/taxonomy/taxonomy';
import {getWordClasses} from '../groceries/taxonomy/wordClasses';
import {getStems, tokenizeText} from '../groceries/tokens';
import shorthands from './data/typeNames.json';
import typeWords from './data/typeWords.json';
import words from './data/words.json';

export interface TypeName {
  type: ProductType;
  stems: string[];
  /** True for a name that is also a package or a form, such as "rolls". */
  isWeak: boolean;
  /** True for a name that only receipts use, such as "honey wheat" for bread. */
  isShorthand: boolean;
  /** True for a name of only some of the type's products, such as "ham steak" for ham. */
  isVariety: boolean;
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

function parseContrast(text: string): string[][][] {
  return text
    .split(', ')
    .map(value => value.split('|').map(name => splitStems(name)));
}

function* buildStemSet(lines: readonly string[]): Steps<Set<string>> {
  return new Set(yield* mapInSteps(lines.join(' ').split(' '), stemWord));
}

function* buildTypeNames(): Steps<TypeName[]> {
  const {types, phrasesByKey} = getTaxonomy();
  const varietyNames = words.varietyNames.split('|');
  const createName = (type: ProductType, name: string): TypeName => {
    const stems = getStems(tokenizeText(name));
    return {
      type,
      stems: stems.filter(stem => !NAME_CONNECTORS.includes(stem)),
      isWeak: phrasesByKey.get(stems.join(''))?.isWeak ?? false,
      isShorthand: !phrasesByKey.has(stems.join('')),
      isVariety: varietyNames.includes(name),
    };
  };
  const taxonomyNames = yield* mapInSteps(types, type =>
    [type.name, ...type.synonyms].map(name => createName(type, name)),
  );
  const receiptNames = yield* mapInSteps(
    Object.entries(shorthands),
    ([typeName, names]) =>
      names.split('|').map(name => createName(getType(typeName), name)),
  );
  return taxonomyNames.concat(receiptNames).flat();
}

/** The words of receipt lines other than brands. All sets hold stems. */
export const getVocabulary = createSteppedGetter(function* () {
  const {descriptors, dietary, flavorMarkers} = getWordClasses();
  const typeNames = yield* buildTypeNames();
  const namesByLastStem = new Map<string, TypeName[]>();
  const namesByType = new Map<ProductType, TypeName[]>();
  const nameStems = new Set<string>();
  yield* forEachInSteps(typeNames, name => {
    name.stems.forEach(stem => nameStems.add(stem));
    appendToIndex(namesByLastStem, name.stems[name.stems.length - 1]!, name);
    appendToIndex(namesByType, name.type, name);
  });
  const stemsByAbbreviation = new Map<string, string[]>();
  yield* forEachInSteps(
    Object.entries(words.abbreviations),
    ([word, abbreviations]) =>
      abbreviations
        .split(' ')
        .forEach(text =>
          appendToIndex(stemsByAbbreviation, text, stemWord(word)),
        ),
  );
  const contrasts = words.contrasts.map(parseContrast);
  const scopedContrasts = Object.entries(words.scopedContrasts).map(
    ([scopes, text]) => ({
      scopes: scopes.split('|'),
      contrasts: text.split('; ').map(parseContrast),
    }),
  );
  const contrastsByStem = new Map<string, string[][][][]>();
  contrasts.forEach(values =>
    values
      .flat(2)
      .forEach(stem => appendToIndex(contrastsByStem, stem, values)),
  );
  const defaultVarieties = new Set(splitStems(words.defaultVarieties));
  const markedVarieties = new Set(splitStems(words.markedVarieties));
  const flavors = yield* buildStemSet(words.flavors);
  const varieties = yield* buildStemSet(words.varieties);
  // On a receipt these sales words are brands.
  const brandWords = splitStems(words.brandWords);
  const neutralWords = new Set(
    [
      ...descriptors,
      ...flavorMarkers,
      ...defaultVarieties,
      ...splitStems(...words.neutralWords),
    ].filter(stem => !varieties.has(stem) && !brandWords.includes(stem)),
  );
  const adjectives = new Set([
    ...neutralWords,
    ...dietary,
    ...markedVarieties,
    ...flavors,
    ...varieties,
  ]);
  const frequentWords = yield* buildStemSet(Object.keys(words.abbreviations));
  const origins = yield* buildStemSet(words.origins);
  const otherNouns = yield* buildStemSet(words.otherNouns);
  const dishNouns = new Set(splitStems(words.dishNouns));
  const groupsByType = new Map<ProductType, ProductType[]>();
  for (const [group, names] of Object.entries(words.typeGroups)) {
    names
      .split('|')
      .forEach(name =>
        appendToIndex(groupsByType, getType(name), getType(group)),
      );
  }
  const usualStems = new Set<string>();
  const usualStemsByType = new Map<ProductType, string[]>();
  for (const [name, text] of Object.entries(typeWords)) {
    const stems = splitStems(text);
    usualStemsByType.set(getType(name), stems);
    stems.forEach(stem => usualStems.add(stem));
    yield;
  }
  return {
    /** The words that describe the products of a type, most frequent first. */
    usualStemsByType,
    namesByLastStem,
    namesByType,
    /** The stems of all types' names. */
    nameStems,
    stemsByAbbreviation,
    phrasesByAbbreviation: new Map(
      Object.entries(words.phraseAbbreviations).map(([text, phrases]) => [
        text,
        phrases.split('|').map(phrase => splitStems(phrase)),
      ]),
    ),
    /** The words that have usual abbreviations, which are the most frequent. */
    frequentWords,
    /** Words that can precede a line's brand. */
    markers: new Set(splitStems(words.markers)),
    /** Names of types that, in the singular, more often describe another product: "SALAMI PLATE". */
    weakNouns: new Set(splitStems(words.weakNouns)),
    /** Names of products outside the taxonomy. */
    otherNouns,
    /** Dishes that a line can name before their ingredients: "OMELET HAM CHEDDAR". */
    dishNouns,
    /** What a product is sold with or without. */
    negatableWords: new Set(splitStems(words.negatableWords)),
    /** The types whose offers also cover a type, beside the taxonomy's groups. */
    groupsByType,
    /** Countries and regions, which can follow a product's name. */
    origins,
    /** The types that shoppers buy most often. */
    frequentTypes: new Set(words.frequentTypes.split('|').map(getType)),
    /** Subtypes that a line which names only the parent usually means. */
    defaultTypes: new Set(words.defaultTypes.split('|').map(getType)),
    /** Each contrast lists values that exclude one another; each value lists its names. */
    contrastsByStem,
    /** Contrasts that hold only in `scopes`, which are aisle IDs or type names. A receipt need not print their values. */
    scopedContrasts,
    /** A contrast among the forms of all products, of which a product can have several. */
    forms: parseContrast(words.forms),
    /** Varieties that a receipt need not print, such as "original". */
    defaultVarieties,
    /** Varieties that a receipt always prints, such as "diet". */
    markedVarieties,
    markedPhrases: words.markedPhrases
      .split('|')
      .map(phrase => splitStems(phrase)),
    /** Subtypes that a receipt always names, such as instant coffee. */
    markedTypes: new Set(words.markedTypes.split('|').map(getType)),
    /** Neutral words that restrict a title, as in "Smoked Cheddar". */
    qualifiers: new Set(splitStems(words.qualifiers)),
    /** Qualifiers that a receipt often omits. */
    usualQualifiers: new Set(splitStems(words.usualQualifiers)),
    /** Words of a type's names that fit only some of its products, as "tamari" does soy sauce. */
    narrowNames: new Set(splitStems(words.narrowNames)),
    /** Words that do not describe fresh produce. */
    processedWords: new Set(splitStems(...words.processedWords)),
    /** Phrases that describe only the listed types, as "pitted" does olives and dates. */
    typeCues: Object.entries(words.typeCues).flatMap(([names, phrases]) =>
      phrases.split('|').map(phrase => ({
        stems: splitStems(phrase),
        types: names.split('|').map(getType),
      })),
    ),
    /** Flavors beside the taxonomy's. */
    flavors,
    /** Words that do not distinguish products. */
    neutralWords,
    /** Words that describe a product and do not name one. */
    adjectives,
    /** Subtypes that overlap their siblings, as shredded cheese does cheddar. */
    facetTypes: new Set(words.facetTypes.split('|').map(getType)),
    /** Words that produce has more often when it is canned or frozen. */
    cutWords: new Set(splitStems(words.cutWords)),
    /** Words that only frozen products have. */
    frozenWords: new Set(splitStems(words.frozenWords)),
    /** Words of a title that restrict no product. */
    titleFillers: new Set(splitStems(words.titleFillers)),
    /** Words of a title that usually describe a brand's whole range, so that receipts omit them. */
    claims: new Set(splitStems(words.claims)),
    /** The words that describe nearly every product of an aisle or a type, by its ID or name. */
    impliedStemsByScope: new Map(
      Object.entries(words.impliedWords).flatMap(([scopes, text]) =>
        scopes.split('|').map(scope => [scope, splitStems(text)] as const),
      ),
    ),
    /** Values of contrasts that a receipt need not print. */
    unprintedWords: new Set(splitStems(words.unprintedWords)),
    nonProductWords: new Set(splitStems(words.nonProductWords)),
    genericBrandWords: new Set(splitStems(words.genericBrandWords)),
    allWords: new Set([
      ...adjectives,
      ...contrasts.flat(3),
      ...scopedContrasts.flatMap(entry => entry.contrasts.flat(3)),
      ...frequentWords,
      ...otherNouns,
      ...dishNouns,
      ...origins,
      ...(yield* buildStemSet(words.nameWords)),
      ...nameStems,
      ...usualStems,
    ]),
  };
});

const FREQUENT_STEM_PRIOR = 6.5;
const STEM_PRIOR = 7.5;
export const RARE_STEM_PRIOR = 8.3;

/** Returns the cost of `stem` occurring on a line. */
export function getStemPrior(stem: string): number {
  const {frequentWords, adjectives, namesByLastStem} = getVocabulary();
  if (frequentWords.has(stem)) {
    return FREQUENT_STEM_PRIOR;
  }
  return adjectives.has(stem) || namesByLastStem.has(stem)
    ? STEM_PRIOR
    : RARE_STEM_PRIOR;
}

/** Returns all names of `type` and of its ancestors. */
export function listTypeNames(type: ProductType): TypeName[] {
  return [type, ...type.ancestors].flatMap(
    namedType => getVocabulary().namesByType.get(namedType) ?? [],
  );
}

/** Returns the words that describe the products of `type` and of its ancestors. */
export function listUsualStems(type: ProductType): string[] {
  return [type, ...type.ancestors].flatMap(
    other => getVocabulary().usualStemsByType.get(other) ?? [],
  );
}

export function listNameStems(type: ProductType): string[] {
  return listTypeNames(type).flatMap(({stems}) => stems);
}

/** Returns the aisle IDs and type names under which data can describe `type`. */
export function listScopes(type: ProductType): string[] {
  return [
    type.aisleId,
    ...[type, ...type.ancestors, ...type.groups].map(({name}) => name),
  ];
}
