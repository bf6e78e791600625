import {createPhaseGetter, offerSchema, type Offer} from '@cartpenny/domain';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import {Emitter} from '../../utils/emitter';
import type {AccountServices} from '../accountServices';
import {FeedReplica} from '../sync/FeedReplica';
import {FeedView} from '../sync/FeedView';
import {updateOfferMatcher} from '../trip/matchers';

export interface OfferFeed {
  /** False until a page of the region's feed has been downloaded once. */
  hasFeed: boolean;
  /** The region's offers that run today, activated ones as they were activated. The array keeps its identity until they change. */
  offers: Offer[];
  /** The feed and the activated offers, including ended ones that a receipt can still claim. */
  offersById: Record<string, Offer>;
}

/** Keeps one region's whole feed on the device, so that search and list matching work offline. */
export class OfferFeedService {
  readonly changes = new Emitter<OfferFeed>();
  private readonly replica: FeedReplica<Offer>;
  private readonly view: FeedView<Offer>;
  private readonly feedOffersById = new Map<string, Offer>();
  private readonly offersById: Record<string, Offer> = {};
  private activatedOffersById = new Map<string, Offer>();
  private feed: OfferFeed = {hasFeed: false, offers: [], offersById: {}};
  private hasUnpublishedOffers = true;
  private hasLoaded = false;

  constructor(
    private readonly services: AccountServices,
    private readonly region: string,
  ) {
    this.view = new FeedView(this.createFilter());
    this.replica = new FeedReplica(services.database, {
      feedKey: `offers/${region}`,
      recordSchema: offerSchema,
      getEndTime: ({endsAt}) => endsAt,
      fetchPage: cursor =>
        services.api.offers.listChanges({query: {region, cursor}}),
      setRecord: (id, offer) => {
        if (offer) {
          this.feedOffersById.set(id, offer);
        } else {
          this.feedOffersById.delete(id);
        }
        this.combineOffer(id);
      },
      onPageSaved: () => {
        // Screens work in proportion to the feed's size, so a long download is shown each time that it doubles.
        if (this.view.countVisibleRecords() >= 2 * this.feed.offers.length) {
          this.publishFeed();
        }
      },
    });
  }

  getChangeQuery(): {region: string; cursor?: string} {
    return {region: this.region, cursor: this.replica.getCursor()};
  }

  /** Reads a constant number of offers, so that the feed's size does not delay the first screen. */
  async loadFirstOffers(): Promise<void> {
    await this.replica.loadNextSlice();
    this.hasLoaded = true;
    this.activatedOffersById.forEach(({id}) => this.combineOffer(id));
    this.publishFeed();
  }

  async loadRemainingOffers(): Promise<void> {
    await this.replica.loadRemainingSlices();
    this.publishFeed();
  }

  async downloadChanges(): Promise<void> {
    try {
      await this.replica.downloadChanges();
    } finally {
      await this.applyCurrentTime();
    }
  }

  /** Adds the offers that have started and removes those that have ended. */
  async applyCurrentTime(): Promise<void> {
    const filtering = this.view.setFilter(this.createFilter());
    this.publishFeed();
    await filtering;
    this.publishFeed();
  }

  /** Takes effect at the next `updateFeed`. */
  setActivatedOffers(offers: Offer[]): void {
    const previousIds = Array.from(this.activatedOffersById.keys());
    this.activatedOffersById = new Map(offers.map(offer => [offer.id, offer]));
    // The order of the offers must not depend on whether they or the activations load first.
    if (this.hasLoaded) {
      new Set([...previousIds, ...this.activatedOffersById.keys()]).forEach(
        id => this.combineOffer(id),
      );
    }
  }

  private publishFeed(): void {
    const previousFeed = this.feed;
    if (this.updateFeed() !== previousFeed) {
      this.changes.emit(this.feed);
    }
  }

  /** Returns the current feed without emitting it. */
  updateFeed(): OfferFeed {
    const hasFeed = this.replica.state !== null;
    const changes = hasFeed ? this.view.takeChanges() : null;
    if (changes) {
      updateOfferMatcher(this.feed.offers, changes);
    }
    if (changes || this.hasUnpublishedOffers || hasFeed !== this.feed.hasFeed) {
      this.hasUnpublishedOffers = false;
      // The proxy gives subscribers a new identity without a copy of the feed.
      this.feed = {
        hasFeed,
        offers: changes?.records ?? this.feed.offers,
        offersById: new Proxy(this.offersById, {}),
      };
    }
    return this.feed;
  }

  close(): void {
    this.replica.close();
  }

  private createFilter(): (offer: Offer) => boolean {
    const {clock, locale} = this.services.device;
    const getPhase = createPhaseGetter(clock.now(), locale.getTimeZone());
    return offer =>
      offer.regions.includes(this.region) &&
      getPhase(offer, this.activatedOffersById.has(offer.id)) === 'live';
  }

  private combineOffer(id: string): void {
    const previousOffer = this.offersById[id];
    const activatedOffer = this.activatedOffersById.get(id);
    // Keeping an equal object keeps `offers`, and so the matcher's cached results.
    const offer =
      activatedOffer && isEqual(activatedOffer, previousOffer)
        ? previousOffer
        : (activatedOffer ?? this.feedOffersById.get(id));
    if (offer) {
      this.offersById[id] = offer;
    } else {
      delete this.offersById[id];
    }
    this.hasUnpublishedOffers ||= offer !== previousOffer;
    this.view.setRecord(id, offer);
  }
}
