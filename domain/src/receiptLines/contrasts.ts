import {stemWord} from '../groceries/stemWord';
import type {ProductType} from '../groceries/taxonomy/taxonomy';
import {MAX_CLEAR_COST, type LineWord} from './lookUpWord';
import {getVocabulary, listScopes} from './vocabulary';

const NEGATIONS = ['no', 'non', 'without', 'zero', '0%'];

function hasAnyName(stems: ReadonlySet<string>, names: string[][]): boolean {
  return names.some(name => name.every(stem => stems.has(stem)));
}

/** Compares the values that exclude one another, such as sliced and shredded. */
export function compareContrasts(
  offerStems: readonly string[],
  lineStems: ReadonlySet<string>,
  isImplied: (stem: string) => boolean,
): 'same' | 'unstated' | 'different' {
  const isOnLine = (names: string[][]): boolean => hasAnyName(lineStems, names);
  const offerStemSet = new Set(offerStems);
  let result: 'same' | 'unstated' = 'same';
  for (const values of new Set(
    offerStems.flatMap(stem => getVocabulary().contrastsByStem.get(stem) ?? []),
  )) {
    const offerValues = values.filter(names => hasAnyName(offerStemSet, names));
    if (offerValues.length > 0 && !offerValues.some(isOnLine)) {
      if (values.some(isOnLine)) {
        return 'different';
      }
      result = offerValues.flat().some(name => name.every(isImplied))
        ? result
        : 'unstated';
    }
  }
  return result;
}

/** True if a contrast lists another name for `phraseStems` that the line has, as "diet" for "sugar free". */
export function hasSynonym(
  phraseStems: readonly string[],
  lineStems: ReadonlySet<string>,
): boolean {
  return (getVocabulary().contrastsByStem.get(phraseStems[0]!) ?? [])
    .flat()
    .some(
      names =>
        names.some(name => String(name) === String(phraseStems)) &&
        hasAnyName(lineStems, names),
    );
}

function printsOtherValue(
  words: readonly LineWord[],
  offerStems: readonly string[],
  contrasts: readonly string[][][][],
): boolean {
  const offerStemSet = new Set(offerStems);
  const likelyStems = new Set(words.flatMap(({stems}) => stems));
  // "GRN" can be "ground", and is likelier "green".
  const clearStems = new Set(
    words.flatMap(({stems, spellingCost}) =>
      spellingCost <= MAX_CLEAR_COST ? stems.slice(0, 1) : [],
    ),
  );
  // The title's "shelled" is a likely reading of "SHELL", but not of "IN SHELL".
  const printedStems = new Set(words.map(({text}) => stemWord(text)));
  return contrasts.some(values => {
    const offerNames = values
      .filter(names => hasAnyName(offerStemSet, names))
      .flat();
    const otherPhrases = values
      .flat()
      .filter(name => name.length > 1 && !offerNames.includes(name));
    return (
      offerNames.length > 0 &&
      ((!hasAnyName(likelyStems, offerNames) &&
        hasAnyName(clearStems, values.flat())) ||
        (!hasAnyName(printedStems, offerNames) &&
          hasAnyName(printedStems, otherPhrases)))
    );
  });
}

/** True if `words` clearly print another value than `offerStems` of a contrast that holds for `offerTypes`: tuna in oil against tuna in water. */
export function hasScopedContrast(
  words: readonly LineWord[],
  offerStems: readonly string[],
  offerTypes: readonly ProductType[],
): boolean {
  const offerScopes = offerTypes.flatMap(listScopes);
  return printsOtherValue(
    words,
    offerStems,
    getVocabulary().scopedContrasts.flatMap(({scopes, contrasts}) =>
      scopes.some(scope => offerScopes.includes(scope)) ? contrasts : [],
    ),
  );
}

/** True if `words` clearly print a form such as "patties", and not that of `offerStems`, such as "links". */
export function hasOtherForm(
  words: readonly LineWord[],
  offerStems: readonly string[],
): boolean {
  return printsOtherValue(words, offerStems, [getVocabulary().forms]);
}

/** True if `words` negate one of `offerStems`, which negate nothing: "NO PULP" or "PULP FREE" against "with Pulp". */
export function negatesOfferStem(
  words: readonly LineWord[],
  offerStems: readonly string[],
): boolean {
  return (
    !offerStems.some(stem => stem === 'free' || NEGATIONS.includes(stem)) &&
    words.some(
      ({stems}, index) =>
        (NEGATIONS.includes(words[index - 1]?.stems[0] ?? '') ||
          words[index + 1]?.stems[0] === 'free') &&
        stems.some(
          stem =>
            offerStems.includes(stem) &&
            getVocabulary().negatableWords.has(stem),
        ),
    )
  );
}
