import {createNotFoundError} from '@cartpenny/domain';
import type {RouteHandlers} from '../../http/routeHandler';
import {readFeedPage} from '../sync';
import {activateOffers, listActivatedOffers} from './activationService';
import {createOfferFeedSource, readFeedVersion} from './feedRepository';
import {
  isOfferCanceled,
  isCatalogImage,
  listCurrentOffers,
  listRetailers,
} from './offerRepository';
import {findShopperOffers, substituteActivatedOffers} from './shopperOffers';

export const offerHandlers: RouteHandlers<'offers'> = {
  async listOffers({database, clock}, {user, query}) {
    const offers = await listCurrentOffers(database, {
      ...query,
      region: user?.region ?? query.region,
      now: clock.now(),
    });
    return {
      offers:
        user && query.terms === 'activated'
          ? await substituteActivatedOffers(database, user.id, offers)
          : offers,
      nextCursor: offers[query.limit - 1]?.id ?? null,
    };
  },

  getFeedVersion: ({database, clock}, {user, query}) =>
    readFeedVersion(database, {
      region: user?.region ?? query.region,
      now: clock.now(),
    }),

  listChanges: ({database, clock}, {query: {region, cursor}}) =>
    readFeedPage(
      database,
      createOfferFeedSource(database, {region, now: clock.now()}),
      cursor,
    ),

  listActivations: (context, {user}) => listActivatedOffers(context, user),

  activateOffers: (context, {user, body}) =>
    activateOffers(context, user, body.operations),

  async getOfferImage({database, mediaStorage}, {params: {key}}) {
    if (!(await isCatalogImage(database, key))) {
      throw createNotFoundError('offer image', key);
    }
    return {filePath: mediaStorage.getImagePath(key), isPublic: true};
  },

  async getOffer({database}, {user, params: {offerId}}) {
    const [offer] = await findShopperOffers(database, user?.id, [offerId]);
    if (
      !offer ||
      (!offer.activation && (await isOfferCanceled(database, offerId)))
    ) {
      throw createNotFoundError('offer', offerId);
    }
    return offer;
  },

  listRetailers: async ({database}) => ({
    retailers: await listRetailers(database),
  }),
};
