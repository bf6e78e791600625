import {
  ApiError,
  findActivationRefusal,
  routeTable,
  type Offer,
  type Retailer,
} from '@cartpenny/domain';
import {keyBy} from 'es-toolkit/array/keyBy';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  ActivationService,
  type LocalActivation,
} from '../services/offers/ActivationService';
import {
  OfferFeedService,
  type OfferFeed,
} from '../services/offers/OfferFeedService';
import {RetailerService} from '../services/offers/RetailerService';
import {waitForAllSteps} from '../services/sync/feedSteps';
import {createRead} from '../services/sync/ReadBatcher';
import type {StoreDependencies} from './storeDependencies';
import type {TodayStore} from './todayStore';

export const OFFER_TASK_NAME = 'offers';
export const ACTIVATION_TASK_NAME = 'activations';

export interface OfferState extends OfferFeed {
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
  const retailerService = new RetailerService(services);
  const activationService = new ActivationService(services);
  let activatedOffers: Offer[] = [];
  let feedService = createFeedService();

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

  function createFeedService(): OfferFeedService {
    const service = new OfferFeedService(services, session.getState().region);
    service.setActivatedOffers(activatedOffers);
    service.changes.subscribe(
      feed => service === feedService && store.setState(feed),
    );
    return service;
  }

  function setRetailers(retailers: Retailer[]): void {
    if (retailers !== store.getState().retailers) {
      store.setState({
        retailers,
        retailersById: keyBy(retailers, ({id}) => id),
      });
    }
  }

  sync.registerTask({
    name: OFFER_TASK_NAME,
    isPublic: true,
    isRegional: true,
    notificationKinds: ['offers'],
    async load() {
      feedService.close();
      feedService = createFeedService();
      await Promise.all([
        retailerService.loadRetailers().then(setRetailers),
        feedService.loadFirstOffers(),
      ]);
    },
    listReads: () => [
      createRead(routeTable.offers.listRetailers),
      createRead(routeTable.offers.listChanges, feedService.getChangeQuery()),
    ],
    run: () =>
      waitForAllSteps([
        retailerService
          .refreshRetailers(store.getState().retailers)
          .then(setRetailers),
        feedService.loadRemainingOffers(),
        feedService.downloadChanges(),
      ]),
  });
  sync.registerTask({
    name: ACTIVATION_TASK_NAME,
    notificationKinds: ['money', 'offers'],
    load: () => activationService.loadActivations(),
    listReads: () => [createRead(routeTable.offers.listActivations)],
    run: () => activationService.refreshActivations(),
  });
  activationService.snapshots.subscribe(({activations, offers}) => {
    activatedOffers = offers;
    feedService.setActivatedOffers(offers);
    store.setState({
      activationsByOfferId: keyBy(activations, ({offerId}) => offerId),
      ...feedService.updateFeed(),
    });
  });
  today.subscribe(() => {
    void feedService.applyCurrentTime();
    void sync.runTasks([OFFER_TASK_NAME]);
  });
  return store;
}
