import {getVocabulary} from './vocabulary';

/** Compares the values that exclude one another, such as sliced and shredded. */
export function compareContrasts(
  offerStems: readonly string[],
  lineStems: ReadonlySet<string>,
  isImplied: (stem: string) => boolean,
): 'same' | 'unstated' | 'different' {
  const isOnLine = (names: string[][]): boolean =>
    names.some(name => name.every(stem => lineStems.has(stem)));
  let result: 'same' | 'unstated' = 'same';
  for (const values of new Set(
    offerStems.flatMap(stem => getVocabulary().contrastsByStem.get(stem) ?? []),
  )) {
    const offerValues = values.filter(names =>
      names.some(name => name.every(stem => offerStems.includes(stem))),
    );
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
        names.some(name => name.every(stem => lineStems.has(stem))),
    );
}
