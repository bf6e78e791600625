import {createSteppedGetter} from '../common';
import {createPhraseIndex, findPhrases, type PhraseMatch} from './phraseIndex';
import {isSentenceBoundary, type Token} from './tokenize';

/** A phrase that sets the meaning of the allergen keywords after it. */
export type Cue = PhraseMatch<
  'declaration' | 'precaution' | 'negation' | 'listNegation' | 'disclaimer'
>;

const DECLARATIONS =
  'contain, ingredient, contient, contiene, ingrediente, enthalt';
const PRECAUTIONS = `may|might|can|could contain|include, may also contain, may contain ingredient,
  traces, trace of|amount, facility, facilities, factory, equipment, premises, cross contact|contamination,
  same|shared|production line, on a line, in a plant|bakery|kitchen,
  facility|factory|equipment|plant that|which contain|also-contain,
  peut|peuvent|pourrait contenir, peut aussi|egalement contenir, trace de|d|eventuelle|possible,
  presence possible|eventuelle, atelier, usine, etablissement,
  puede|pueden|podria contener, traza, instalacion, instalaciones, equipo, en una planta|fabrica|linea,
  spuren, puo contenere, tracce`;
const NEGATIONS = 'no, no added, without, sans, sin, ohne, senza';
const LIST_NEGATIONS = `contain no, not|t contain|process|handle, free from|of, made without,
  contient pas de|d, contient ni, exempt|exempte de|d, no contiene, libre|exento|exenta de`;
const DISCLAIMERS =
  'not, cannot, can t, isn t, unable, pas, non garanti|garantie, no es|garantiza|garantizamos';

export const CUE_PHRASES: [list: string, kind: Cue['value']][] = [
  [DECLARATIONS, 'declaration'],
  [PRECAUTIONS, 'precaution'],
  [NEGATIONS, 'negation'],
  [LIST_NEGATIONS, 'listNegation'],
  [DISCLAIMERS, 'disclaimer'],
];

export const getCueIndex = createSteppedGetter(() =>
  createPhraseIndex(CUE_PHRASES),
);

/** Returns the leftmost-longest cues, so that "may contain" is not also read as "contain". */
export function findCues(tokens: Token[]): Cue[] {
  const cues: Cue[] = [];
  for (const cue of findPhrases(tokens, getCueIndex())) {
    if (cues.at(-1)?.startIndex === cue.startIndex) {
      cues.pop();
    }
    if (cue.startIndex >= (cues.at(-1)?.endIndex ?? 0)) {
      cues.push(cue);
    }
  }
  return cues;
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/**
 * Returns, per token, whether it is in a "may contain" or facility statement. A statement ends
 * with its sentence, with the bracket around it, or at a declaration such as "contains".
 */
export function markPrecautionaryTokens(
  tokens: Token[],
  cues: Cue[],
): boolean[] {
  const cueKindsByIndex = new Map(cues.map(cue => [cue.startIndex, cue.value]));
  let isPrecautionary = false;
  let bracketDepth = 0;
  return tokens.map(({separator}, index) => {
    const cueKind = cueKindsByIndex.get(index);
    bracketDepth -= countMatches(separator, /[)\]}]/g);
    if (
      bracketDepth < 0 ||
      cueKind === 'declaration' ||
      isSentenceBoundary(tokens, index)
    ) {
      isPrecautionary = false;
    }
    bracketDepth += countMatches(separator, /[([{]/g);
    if (cueKind === 'precaution' && !isPrecautionary) {
      isPrecautionary = true;
      bracketDepth = 0;
    }
    return isPrecautionary;
  });
}

/** Returns, per token, whether a disclaimer precedes it in its sentence, as in "not guaranteed nut-free". */
export function markDisclaimedTokens(tokens: Token[], cues: Cue[]): boolean[] {
  const disclaimerIndexes = new Set(
    cues.filter(cue => cue.value === 'disclaimer').map(cue => cue.startIndex),
  );
  let isDisclaimed = false;
  return tokens.map((_token, index) => {
    isDisclaimed =
      disclaimerIndexes.has(index) ||
      (isDisclaimed && !isSentenceBoundary(tokens, index));
    return isDisclaimed;
  });
}
