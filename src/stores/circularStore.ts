import {
  createDealIndex,
  getCalendarDate,
  isDealCurrent,
  type CalendarDate,
  type CircularDeal,
  type DealIndex,
} from '@cartpenny/domain';
import {groupBy} from 'es-toolkit/array/groupBy';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  CircularService,
  type CircularFeed,
} from '../services/circulars/CircularService';
import type {StoreDependencies} from './storeDependencies';
import type {TodayStore} from './todayStore';

export const CIRCULAR_TASK_NAME = 'circulars';

/** The region's deals that run on the device's local date. */
interface CircularState {
  /** False until the deals have been read from the device or downloaded. */
  hasFeed: boolean;
  dealsByRetailerId: Record<string, CircularDeal[]>;
  dealIndex: DealIndex;
}
export type CircularStore = StoreApi<CircularState>;

function createCircularState(deals?: CircularDeal[]): CircularState {
  return {
    hasFeed: deals !== undefined,
    dealsByRetailerId: groupBy(deals ?? [], deal => deal.retailerId),
    dealIndex: createDealIndex(deals ?? []),
  };
}

export function createCircularStore({
  services,
  session,
  today,
}: StoreDependencies & {today: TodayStore}): CircularStore {
  const {clock, locale} = services.device;
  const circularService = new CircularService(services);
  const store = createStore<CircularState>(() => createCircularState());
  let feed: CircularFeed | null = null;
  let appliedDate: CalendarDate | null = null;

  function getLocalDate(): CalendarDate {
    return getCalendarDate(clock.now(), locale.getTimeZone());
  }

  function applyFeed(nextFeed: CircularFeed | null): void {
    const date = getLocalDate();
    const regionFeed =
      nextFeed?.region === session.getState().region ? nextFeed : null;
    if (regionFeed !== feed || date !== appliedDate) {
      feed = regionFeed;
      appliedDate = date;
      store.setState(
        createCircularState(
          feed?.deals.filter(deal => isDealCurrent(deal, date)),
        ),
      );
    }
  }

  services.sync.registerTask({
    name: CIRCULAR_TASK_NAME,
    isPublic: true,
    isRegional: true,
    // No first screen shows deals, so reading them is left to `run`, which does not delay the launch.
    load: async () => applyFeed(feed),
    async run() {
      const {region} = session.getState();
      const knownFeed = feed ?? (await circularService.loadFeed(region));
      applyFeed(knownFeed);
      applyFeed(
        await circularService.refreshFeed(region, getLocalDate(), knownFeed),
      );
    },
  });
  today.subscribe(() => {
    applyFeed(feed);
    void services.sync.runTask(CIRCULAR_TASK_NAME);
  });
  return store;
}
