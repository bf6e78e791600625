import type {Steps} from '../common';
import {getCuesByKey} from './aisleCues';
import {getCompoundRules} from './entry/compounds';
import {getKeysByEnding} from './phraseSpans';
import {getTaxonomyCorrectionFinder} from './spelling';
import {getNameGroups} from './suggestItems';
import {getTaxonomy} from './taxonomy/taxonomy';

/** Builds the tables that the first classification of a text would otherwise build. */
export function* prepareMatching(): Steps<void> {
  yield* getTaxonomy.prepare();
  yield* getKeysByEnding.prepare();
  yield* getCuesByKey.prepare();
  getTaxonomyCorrectionFinder();
  yield;
}

/** As `prepareMatching`, for parsing and completing typed items. */
export function* prepareItemEntry(): Steps<void> {
  yield* prepareMatching();
  yield* getNameGroups.prepare();
  yield* getCompoundRules.prepare();
}
