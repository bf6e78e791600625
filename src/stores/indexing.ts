import {
  prepareAllergenCheck,
  prepareItemEntry,
  prepareLineReading,
  type Steps,
} from '@cartpenny/domain';
import {Mutex} from 'async-mutex';
import {getOfferMatcher, indexOffersInBatches} from '../services/trip/matchers';
import {runInSlices} from '../utils/runInSlices';
import {waitForMacrotask} from '../utils/waitForMacrotask';
import type {OfferStore} from './offerStore';
import type {StoreDependencies} from './storeDependencies';

const INDEXING_TASK_NAME = 'indexing';

function* prepareTables(): Steps<void> {
  yield* prepareItemEntry();
  yield* prepareLineReading();
  yield* prepareAllergenCheck();
}

/** Builds the matching tables and the offer index in slices after the launch, so that no tap or keystroke has to. */
export function startIndexing({
  services: {signal, sync},
  offers,
}: StoreDependencies & {offers: OfferStore}): void {
  const mutex = new Mutex();

  async function buildIndexes(): Promise<void> {
    const matcher = getOfferMatcher(offers.getState().offers);
    await waitForMacrotask();
    await runInSlices(prepareTables(), {signal});
    await indexOffersInBatches(offers.getState().offers, signal);
    if (getOfferMatcher(offers.getState().offers) !== matcher) {
      // Subscribers then read the new matcher.
      offers.setState({});
    }
  }

  sync.registerTask({
    name: INDEXING_TASK_NAME,
    isPublic: true,
    notificationKinds: [],
    async run() {
      // A refresh does not wait for the indexes.
      void mutex.runExclusive(buildIndexes);
    },
  });
  offers.subscribe(
    (state, previousState) =>
      state.offers !== previousState.offers && sync.runTask(INDEXING_TASK_NAME),
  );
}
