import {createSteppedGetter, forEachInSteps, type Steps} from '../../common';
import {CUE_PHRASES} from '../cues';
import {VOCABULARIES} from '../vocabulary';
import {SUSPECT_WORDS} from '../vocabulary/suspectWords';
import {ENGLISH_LEXICON} from './english';
import {FRENCH_LEXICON} from './french';
import type {LanguageLexicon} from './languageLexicon';
import {SPANISH_LEXICON} from './spanish';

/** Sets of inflected words. */
interface Lexicon {
  knownWords: Set<string>;
  /** The words that name an ingredient by themselves. */
  ingredientWords: Set<string>;
  /** The words that indicate an allergen by themselves. */
  allergenWords: Set<string>;
  /** The `allergenWords` whose misspellings warn. */
  allergenNames: Set<string>;
  stapleWords: Set<string>;
  classWords: Set<string>;
  /** The words that are known only as part of a longer keyword. */
  fragmentWords: Set<string>;
  suspectWords: Set<string>;
}

/** Rarer keywords are omitted because ordinary words resemble them, as "melted" resembles "malted". */
const ALLERGEN_NAMES = `milk whey casein caseinate lactose cheese cream butter buttermilk yogurt egg albumen peanut groundnut nut almond
  cashew hazelnut walnut pecan pistachio macadamia wheat flour semolina gluten barley rye oat soy soya soybean sesame tahini fish anchovy
  anchovies salmon sardine tuna shellfish shrimp prawn crab lobster crustacean mollusc mollusk oyster scallop mustard celery lupin sulfite
  sulphite bisulfite metabisulfite metabisulphite
  lait lactoserum beurre creme fromage oeuf arachide cacahuete noix amande noisette pistache ble farine seigle avoine soja poisson
  crevette crustace mollusque moutarde celeri
  leche lactosa mantequilla queso huevo cacahuate mani nuez nueces almendra avellana pistacho trigo harina cebada centeno sesamo
  ajonjoli pescado camaron crustaceo molusco mostaza apio sulfito`;

function splitWords(text: string = ''): string[] {
  return text.match(/[a-z]+/g) ?? [];
}

/** Inflecting letters and particles would produce words of other languages. */
function isInflected(word: string): boolean {
  return word.length > 2;
}

/** Returns the one-word phrases of a list in the notation of `AllergenVocabulary`. */
function listSingleWords(...lists: (string | undefined)[]): string[] {
  return lists
    .join(',')
    .split(',')
    .flatMap(phrase => (/\S[\s-]+\S/.test(phrase) ? [] : splitWords(phrase)));
}

function* createLexicon(): Steps<Lexicon> {
  const knownWords = new Set<string>();
  const ingredientWords = new Set<string>();
  const allergenWords = new Set<string>();
  const allergenNames = new Set<string>();
  const classWords = new Set<string>();
  const stapleWords = new Set<string>();
  const fragmentWords = new Set<string>();

  function* addWords(
    words: string[],
    listPlurals: LanguageLexicon['listPlurals'],
    ...sets: Set<string>[]
  ): Steps<void> {
    const allSets = [knownWords, ...sets];
    yield* forEachInSteps(words, word => {
      for (const form of [
        word,
        ...(isInflected(word) ? listPlurals(word) : []),
      ]) {
        allSets.forEach(set => set.add(form));
      }
    });
    yield;
  }

  for (const language of [ENGLISH_LEXICON, FRENCH_LEXICON, SPANISH_LEXICON]) {
    const {listPlurals, getFeminineForm} = language;
    const descriptors = splitWords(language.descriptors);
    yield* addWords(splitWords(language.staples), listPlurals, stapleWords);
    yield* addWords(
      splitWords(language.ingredients),
      listPlurals,
      ingredientWords,
    );
    yield* addWords(splitWords(language.classes), listPlurals, classWords);
    yield* addWords(descriptors, listPlurals);
    if (getFeminineForm) {
      yield* addWords(
        descriptors.filter(isInflected).map(getFeminineForm),
        listPlurals,
      );
    }
  }
  // Phrases ignore a final `s` and no other inflection, so no other form of their words is known.
  const listPlurals = (word: string): string[] =>
    word.endsWith('s') ? [] : [`${word}s`];
  for (const vocabulary of Object.values(VOCABULARIES)) {
    const {
      keywords,
      roots,
      possibleKeywords,
      dishes,
      ambiguousWords,
      exclusions,
    } = vocabulary;
    yield* addWords(
      [...listSingleWords(dishes, ambiguousWords), ...splitWords(exclusions)],
      listPlurals,
    );
    yield* addWords(
      listSingleWords(possibleKeywords),
      listPlurals,
      allergenWords,
    );
    yield* addWords(
      listSingleWords(keywords, roots),
      listPlurals,
      ingredientWords,
      allergenWords,
    );
  }
  yield* addWords(
    CUE_PHRASES.flatMap(([list]) => splitWords(list)),
    listPlurals,
  );
  yield* addWords(splitWords(ALLERGEN_NAMES), listPlurals, allergenNames);
  for (const vocabulary of Object.values(VOCABULARIES)) {
    yield* addWords(
      splitWords(Object.values(vocabulary).join()).filter(
        word => !knownWords.has(word),
      ),
      listPlurals,
      fragmentWords,
    );
  }
  return {
    allergenNames,
    knownWords,
    ingredientWords,
    allergenWords,
    stapleWords,
    classWords,
    fragmentWords,
    suspectWords: new Set(SUSPECT_WORDS.split(/\s+/)),
  };
}

export const getLexicon = createSteppedGetter(createLexicon);

export function isKnownWord(word: string): boolean {
  return getLexicon().knownWords.has(word) || /^\d+$/.test(word);
}
