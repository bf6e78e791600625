import {
  ApiError,
  createPhaseGetter,
  findActivationRefusal,
  type Offer,
  type Retailer,
} from '@cartpenny/domain';
import {keyBy} from 'es-toolkit/array/keyBy';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  ActivationService,
  type LocalActivation,
} from '../services/offers/ActivationService';
import {
  OfferFeedService,
  type OfferFeed,
} from '../services/offers/OfferFeedService';
import type {StoreDependencies} from './storeDependencies';
import type {TodayStore} from './todayStore';

export const OFFER_TASK_NAME = 'offers';
export const ACTIVATION_TASK_NAME = 'activations';

export interface OfferState {
  /** False until the region's feed has been downloaded once. */
  hasFeed: boolean;
  /** The region's offers that run today, activated ones as they were activated. The array keeps its identity until they change. */
  offers: Offer[];
  /** The feed and the activated offers, including ended ones that a receipt can still claim. */
  offersById: Record<string, Offer>;
  activationsByOfferId: Record<string, LocalActivation>;
  /** The retailers of all regions, by name. */
  retailers: Retailer[];
  retailersById: Record<string, Retailer>;
  activationEvents: Pick<ActivationService, 'refusals' | 'termChanges'>;
  /** Queues the activations that the rules allow, and rejects if they allow none. */
  activateOffers(offers: Offer[]): Promise<void>;
}
export type OfferStore = StoreApi<OfferState>;

export function createOfferStore({
  services,
  session,
  today,
}: StoreDependencies & {today: TodayStore}): OfferStore {
  const {device, sync} = services;
  const feedService = new OfferFeedService(services);
  const activationService = new ActivationService(services);
  let feed: OfferFeed | null = null;
  let activatedOffers: Offer[] = [];

  const store = createStore<OfferState>((_setState, getState) => ({
    hasFeed: false,
    offers: [],
    offersById: {},
    activationsByOfferId: {},
    retailers: [],
    retailersById: {},
    activationEvents: activationService,

    async activateOffers(offers) {
      const newOffers = offers.filter(
        ({id}) => !getState().activationsByOfferId[id],
      );
      const refusals = newOffers.map(offer =>
        findActivationRefusal(
          offer,
          session.getState().region,
          device.clock.now(),
          device.locale.getTimeZone(),
        ),
      );
      if (refusals[0] && refusals.every(Boolean)) {
        throw new ApiError(
          422,
          refusals[0],
          `none of ${newOffers.length} offers can be activated`,
        );
      }
      await activationService.activateOffers(
        newOffers.filter((_offer, index) => !refusals[index]),
      );
    },
  }));

  function combineOffers(): Pick<OfferState, 'offers' | 'offersById'> {
    const {region} = session.getState();
    const getPhase = createPhaseGetter(
      device.clock.now(),
      device.locale.getTimeZone(),
    );
    const activatedIds = new Set(activatedOffers.map(({id}) => id));
    const offersById = keyBy(feed?.offers ?? [], ({id}) => id);
    for (const offer of activatedOffers) {
      // Keeping the feed's equal object keeps `offers`, and so the matcher's index.
      if (!isEqual(offer, offersById[offer.id])) {
        offersById[offer.id] = offer;
      }
    }
    const offers = (feed ? Object.values(offersById) : []).filter(
      offer =>
        offer.regions.includes(region) &&
        getPhase(offer, activatedIds.has(offer.id)) === 'live',
    );
    const previousOffers = store.getState().offers;
    const isUnchanged =
      offers.length === previousOffers.length &&
      offers.every((offer, index) => offer === previousOffers[index]);
    return {offers: isUnchanged ? previousOffers : offers, offersById};
  }

  function applyFeed(nextFeed: OfferFeed | null): void {
    const previousFeed = feed;
    feed = nextFeed;
    const {offers, offersById} = combineOffers();
    if (feed !== previousFeed || offers !== store.getState().offers) {
      store.setState({hasFeed: feed !== null, offers, offersById});
    }
  }

  async function updateCatalog(
    getFeed: (region: string) => Promise<OfferFeed | null>,
    retailerRequest: Promise<Retailer[]>,
  ): Promise<void> {
    const {region} = session.getState();
    const [nextFeed, retailers] = await Promise.all([
      getFeed(region),
      retailerRequest,
    ]);
    store.setState({retailers, retailersById: keyBy(retailers, ({id}) => id)});
    if (region === session.getState().region) {
      applyFeed(nextFeed);
    }
  }

  sync.registerTask({
    name: OFFER_TASK_NAME,
    isPublic: true,
    isRegional: true,
    load: () =>
      updateCatalog(
        region => feedService.loadFeed(region),
        feedService.loadRetailers(),
      ),
    run() {
      // Expired offers leave the feed even if the request fails.
      applyFeed(feed);
      return updateCatalog(
        region => feedService.refreshFeed(region, feed),
        feedService.refreshRetailers(),
      );
    },
  });
  sync.registerTask({
    name: ACTIVATION_TASK_NAME,
    load: () => activationService.loadActivations(),
    run: () => activationService.refreshActivations(),
  });
  activationService.snapshots.subscribe(({activations, offers}) => {
    activatedOffers = offers;
    store.setState({
      activationsByOfferId: keyBy(activations, ({offerId}) => offerId),
      ...combineOffers(),
    });
  });
  today.subscribe(() => {
    applyFeed(feed);
    void sync.runTask(OFFER_TASK_NAME);
  });
  return store;
}
