import {createSteppedGetter} from '../common';
import {createPhraseIndex, findPhrases, type PhraseMatch} from './phraseIndex';
import {continuesPhrase, isSentenceBoundary, type Token} from './tokenize';

/** A phrase that sets the meaning of the allergen keywords after it. */
export type Cue = PhraseMatch<
  'declaration' | 'precaution' | 'negation' | 'listNegation' | 'disclaimer'
>;

const DECLARATIONS =
  'contain, ingredient, contient, contiene, ingrediente, enthalt';
const PRECAUTIONS = `may|might|can|could contain|include, may also contain, may contain ingredient,
  traces, trace of|amount, facility, facilities, factory, equipment, premises, workshop, cross contact|contamination,
  same|shared|production line, on a line, in a plant|bakery|kitchen,
  also|that|which handle|processes|use|pack|manufacture, alongside,
  facility|factory|equipment|plant that|which contain|also-contain,
  peut|peuvent|pourrait contenir, peut aussi|egalement contenir, trace de|d|eventuelle|possible,
  presence possible|eventuelle, atelier, usine, etablissement, qui utilise|manipule|traite,
  puede|pueden|podria contener, traza, instalacion, instalaciones, equipo, en una planta|fabrica|linea, que|tambien procesa|procesan|manipula|maneja,
  spuren, puo contenere, tracce`;
const NEGATIONS = 'no, no added, without, sans, sin, ohne, senza';
const LIST_NEGATIONS = `contain no, not|t contain|process|handle, free from|of, made without,
  contient pas de|d, contient ni, exempt|exempte de|d, no contiene, libre|exento|exenta de`;
const DISCLAIMERS = `not, cannot, can t, isn t, aren t, unable, no longer|guarantee, almost, virtually, nearly, practically, mostly, usually,
  pas, non garanti|garantie, presque, pratiquement, no es|garantiza|garantizamos, casi, practicamente`;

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

/** Returns whether `tokens[index]` starts a claim such as "non nut-free", "99% nut-free" or "Nut-free: no". */
function isRetractedClaim(tokens: Token[], index: number): boolean {
  if (tokens[index + 1]?.word !== 'free') {
    return false;
  }
  const previousText =
    (tokens[index - 1]?.word ?? '') + tokens[index]!.separator;
  const nextToken = tokens[index + 2];
  return (
    /^non[ -]$/.test(previousText) ||
    /^\?|^,? except$/.test(
      nextToken ? nextToken.separator + nextToken.word : '',
    ) ||
    (/^9\d? ?% $/.test(previousText) && !continuesPhrase(nextToken)) ||
    (/^(no|false|0)$/.test(nextToken?.word ?? '') &&
      !continuesPhrase(tokens[index + 3]))
  );
}

/** Returns, per token, whether its sentence disclaims it, as in "not guaranteed nut-free". */
export function markDisclaimedTokens(tokens: Token[], cues: Cue[]): boolean[] {
  const disclaimerIndexes = new Set(
    cues.filter(cue => cue.value === 'disclaimer').map(cue => cue.startIndex),
  );
  let isDisclaimed = false;
  return tokens.map((_token, index) => {
    isDisclaimed =
      disclaimerIndexes.has(index) ||
      (isDisclaimed && !isSentenceBoundary(tokens, index));
    return isDisclaimed || isRetractedClaim(tokens, index);
  });
}
