import {findTypeByName, getTaxonomy} from '../groceries/taxonomy/taxonomy';
import {hasOtherForm} from './contrasts';
import type {VarietyFeatures} from './matchWeights';
import type {OfferTerms} from './offerTerms';
import type {LineVariety, VarietyKind} from './varietyWords';
import {getVocabulary, listNameStems} from './vocabulary';

/**
 * Compares the form of a line's product with a title's: fresh, frozen or canned, links or patties.
 * `missingStems` are the `titleStems` that the line lacks, and `extraKinds` those of the line's other words.
 */
export function compareForm(
  line: LineVariety,
  {brand, types}: OfferTerms,
  titleStems: readonly string[],
  missingStems: readonly string[],
  extraKinds: ReadonlySet<VarietyKind | null>,
): {features: VarietyFeatures; isConfirmed: boolean} {
  const isInAisle = (id: string): boolean =>
    types.some(({aisleId}) => aisleId === id);
  const isCut = [...line.stems].some(stem =>
    getVocabulary().cutWords.has(stem),
  );
  const lacksFresh = missingStems.includes('fresh');
  const lacksForm =
    (isInAisle('produce') ||
      (isInAisle('canned') && line.product.types[0]?.aisleId === 'meat')) &&
    missingStems.some(stem => ['frozen', 'canned'].includes(stem));
  const lastStem = titleStems[titleStems.length - 1] ?? '';
  const lastType = getTaxonomy().phrasesByKey.get(lastStem)?.type;
  const doubts = {
    lacksForm,
    hasOtherForm: hasOtherForm(line.product.words, titleStems),
    // "Date Bars" are no dates.
    lacksFormNoun:
      missingStems.includes(lastStem) &&
      lastType?.isForm === true &&
      types.every(
        type =>
          type.aisleId !== lastType.name &&
          !listNameStems(type).includes(lastStem),
      ),
    // "GRILLED CHICKEN" is no fresh chicken, and the corn of a cannery no fresh corn.
    mayBePrepared:
      lacksFresh &&
      (((extraKinds.has('flavor') || extraKinds.has('adjective')) &&
        isInAisle('meat')) ||
        (isInAisle('meat') && line.product.types[0]?.aisleId === 'frozen') ||
        line.brands.some(other =>
          other.types.some(({aisleId}) => aisleId === 'canned'),
        )),
    mayBePreserved: lacksFresh && isCut && isInAisle('produce'),
  };
  const mayBeMeatless =
    !brand &&
    line.brands.some(({impliedStems}) => impliedStems.includes('meatless')) &&
    types.some(
      ({categories, stems}) =>
        categories.includes('meat') ||
        findTypeByName(stems[0]!)?.aisleId === 'meat',
    );
  const isImitation =
    line.stems.has('imitation') && !titleStems.includes('imitation');
  return {
    features: {...doubts, suggestsForm: lacksForm && isCut},
    isConfirmed:
      !mayBeMeatless && !isImitation && !Object.values(doubts).some(Boolean),
  };
}
