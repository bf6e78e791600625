import type {Steps} from '../common';
import {getOmissionIndex} from './completeness';
import {getCueIndex} from './cues';
import {getKeywordIndex} from './findKeywords';
import {getLexicon} from './lexicon';
import {getRemarkIndex} from './remarks';

/** Builds the vocabulary that the first allergen check would otherwise build. */
export function* prepareAllergenCheck(): Steps<void> {
  yield* getLexicon.prepare();
  yield* getKeywordIndex.prepare();
  yield* getCueIndex.prepare();
  yield* getRemarkIndex.prepare();
  yield* getOmissionIndex.prepare();
}
