export {listActivatedOffers} from './activationService';
export {selectIsEndable} from './endRepository';
export {endOfferEarly, offerJobHandlers} from './endService';
export {insertReceiptAlias} from './identifierRepository';
export {matchOffersToLines} from './lineMatchService';
export {
  assignMailbox,
  assignMissingMailboxes,
  lockMailbox,
} from './mailboxService';
export {
  findOffers,
  isCatalogImage,
  listOffersOnDate,
  listRetailers,
  lockLimitedOffers,
  lockOfferWrites,
} from './offerRepository';
export {offerHandlers} from './offerRoutes';
export type {OfferTables} from './offerTables';
export {
  incrementRedeemedCount,
  selectMailboxUserIds,
} from './redemptionRepository';
export {assertRetailerExists, isRetailerMissing} from './retailerService';
export {
  findShopperOffers,
  getMinClaimableEndsAt,
  listShopperOffers,
  type ActivatedOffer,
  type ShopperOffer,
  type StoredActivation,
} from './shopperOffers';
export {honoredUntil, selectActivatedTitle} from './versionRepository';
