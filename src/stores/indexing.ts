import {prepareAllergenCheck, prepareItemEntry, type Steps} from '@cartpenny/domain';
import {Mutex} from 'async-mutex';
import {indexOffersInBatches} from '../services/trip/matchers';
import {runInSlices} from '../utils/runInSlices';
import {waitForMacrotask} from '../utils/waitForMacrotask';
import type {OfferStore} from './offerStore';
import type {StoreDependencies} from './storeDependencies';

const INDEXING_TASK_NAME = 'indexing';

function* prepareTables(): Steps<void> {
  yield* prepareItemEntry();
  yield* prepareAllergenCheck();
}

/** Builds the matching tables and the offer index in slices after the launch, so that no tap or keystroke has to. */
export function startIndexing({services: {signal, sync}, offers}: StoreDependencies & {offers: OfferStore}): void {
  const mutex = new Mutex();

  async function buildIndexes(): Promise<void> {
    await waitForMacrotask();
    await runInSlices(prepareTables(), {signal});
    await indexOffersInBatches(offers.getState().offers, signal);
    // Subscribers read the matcher again, which may have been replaced.
    offers.setState({});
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
    (state, previousState) => state.offers !== previousState.offers && sync.runTask(INDEXING_TASK_NAME),
  );
}
